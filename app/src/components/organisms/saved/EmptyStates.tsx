import FilterOff from '@material-symbols/svg-400/outlined/filter_list_off.svg'
import { useNavigation } from '@react-navigation/native'
import { StateBlock } from '@/components/molecules'
import type { SavedList } from '@/store'
import type { SavedViewProps } from './SavedFilters'

const NO_FILTERS = { medium: undefined, kind: undefined, onMyServices: false }

const EMPTY = {
	watchlist: {
		art: { motif: 'sofa', palette: 'mint' },
		title: 'Nothing saved yet',
		hint: 'Tap Save on any film, series or book, and it waits for you here.'
	},
	history: {
		art: { motif: 'hourglass', palette: 'dusk' },
		title: 'No history yet',
		hint: 'Whatever you like, dislike, watch or read is listed here.'
	}
} as const

export const NothingMatches = ({ view, onChange }: SavedViewProps) => (
	<StateBlock
		icon={FilterOff}
		title='Nothing matches'
		hint={`Your ${view.list} has nothing that fits these filters.`}
		action={{ label: 'Show everything', onPress: () => onChange(NO_FILTERS) }}
	/>
)

export const NothingSaved = ({ list }: { list: SavedList }) => {
	const navigation = useNavigation()
	const openHome = () => navigation.navigate('Tabs', { screen: 'Home' })
	return <StateBlock {...EMPTY[list]} action={{ label: 'See today’s picks', onPress: openHome }} />
}
