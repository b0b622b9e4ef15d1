import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Chip, Wrap } from '@/components/atoms'
import { Segments } from '@/components/molecules'
import { useUser } from '@/hooks'
import type { SavedView } from '@/store'
import { canFilterByServices, MEDIUM_SCOPES } from '@/utils'
import { ChoiceChip } from './ChoiceChip'

const SORTS = [
	{ value: 'newest', label: 'Latest first' },
	{ value: 'oldest', label: 'Earliest first' },
	{ value: 'title', label: 'Title, A to Z' },
	{ value: 'year', label: 'Newest release' },
	{ value: 'acclaim', label: 'Best rated' }
] as const

const KINDS = [
	{ value: undefined, label: 'Everything' },
	{ value: 'like', label: 'Liked' },
	{ value: 'dislike', label: 'Disliked' },
	{ value: 'watched', label: 'Watched' },
	{ value: 'read', label: 'Read' }
] as const

export interface SavedViewProps {
	view: SavedView
	onChange: (change: Partial<SavedView>) => void
}

export const SavedFilters = ({ view, onChange }: SavedViewProps) => {
	const user = useUser()
	const { list, sort, kind, onMyServices = false } = view
	return (
		<View style={styles.filters}>
			<Segments
				label='Medium'
				options={MEDIUM_SCOPES}
				value={view.medium ?? 'all'}
				onChange={scope => onChange({ medium: scope === 'all' ? undefined : scope })}
			/>
			<Wrap style={styles.apart}>
				<ChoiceChip
					title='Sort by'
					options={SORTS}
					value={sort}
					onChange={value => onChange({ sort: value })}
				/>
				{list === 'history' && (
					<ChoiceChip
						title='Show'
						options={KINDS}
						value={kind}
						onChange={value => onChange({ kind: value })}
					/>
				)}
				{list === 'watchlist' && canFilterByServices(user) && (
					<Chip
						label='On my services'
						selected={onMyServices}
						onPress={() => onChange({ onMyServices: !onMyServices })}
					/>
				)}
			</Wrap>
		</View>
	)
}

const styles = StyleSheet.create({
	filters: { gap: 8 },
	apart: { justifyContent: 'space-between' }
})
