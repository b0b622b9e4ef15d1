import { MEDIA, MEDIUM_NAMES } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Chip, Wrap } from '@/components/atoms'
import { useUser } from '@/hooks'
import type { SavedView } from '@/store'
import { canFilterByServices } from '@/utils'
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
			<Wrap role='radiogroup' aria-label='Medium'>
				{[undefined, ...MEDIA].map(medium => (
					<Chip
						key={medium ?? 'all'}
						role='radio'
						label={medium ? MEDIUM_NAMES[medium].pluralLabel : 'All'}
						selected={medium === view.medium}
						onPress={() => onChange({ medium })}
						style={styles.medium}
					/>
				))}
			</Wrap>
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
	medium: { flexGrow: 1 },
	apart: { justifyContent: 'space-between' }
})
