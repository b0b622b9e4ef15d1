import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Touchable } from '@/components/atoms'
import { SPACE } from '@/theme'
import type { SavedViewProps } from './SavedFilters'

const TABS = [
	{ list: 'watchlist', label: 'Watchlist' },
	{ list: 'history', label: 'History' }
] as const

export const ListTabs = ({ view, onChange }: SavedViewProps) => (
	<View role='tablist' style={styles.tabs}>
		{TABS.map(({ list, label }) => {
			const selected = list === view.list
			return (
				<Touchable
					key={list}
					role='tab'
					aria-selected={selected}
					onPress={() => onChange({ list })}
					style={styles.tab(selected)}>
					<Text variant='button' colour={selected ? 'text' : 'muted'} centred>
						{label}
					</Text>
				</Touchable>
			)
		})}
	</View>
)

const styles = StyleSheet.create(theme => ({
	tabs: { flexDirection: 'row', marginTop: -SPACE.gutter },
	tab: (selected: boolean) => ({
		flex: 1,
		justifyContent: 'center',
		borderRadius: 0,
		borderBottomWidth: 2,
		borderBottomColor: selected ? theme.colours.primaryText : theme.colours.divider
	})
}))
