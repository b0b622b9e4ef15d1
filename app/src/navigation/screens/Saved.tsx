import Swap from '@material-symbols/svg-400/outlined/swap_horiz.svg'
import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { GAME_CANDIDATES, HistoryKind, Medium, SavedSort } from '@tercet/contract'
import { z } from 'zod'
import { Button, Text } from '@/components/atoms'
import { Screen } from '@/components/organisms'
import { ListTabs, SavedWorks, useSavedEntries } from '@/components/organisms/saved'
import { useAppDispatch, useIsOnline, useUser } from '@/hooks'
import { startGame, type SavedView } from '@/store'
import { canFilterByServices, counted } from '@/utils'

/** They may come from a link, as text. */
const Params = z.object({
	list: z.enum(['watchlist', 'history']).catch('watchlist'),
	sort: SavedSort.catch('newest'),
	medium: Medium.optional().catch(undefined),
	kind: HistoryKind.optional().catch(undefined),
	onMyServices: z.boolean().or(z.stringbool()).catch(false)
})

export const Saved = ({ route }: StaticScreenProps<Partial<SavedView> | undefined>) => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const hasServices = canFilterByServices(useUser())
	const { kind, onMyServices, ...shared } = Params.parse(route.params ?? {})
	const view: SavedView =
		shared.list === 'history'
			? { ...shared, kind }
			: { ...shared, onMyServices: onMyServices && hasServices }
	const saved = useSavedEntries(view)

	const change = (params: Partial<SavedView>) =>
		navigation.dispatch(CommonActions.setParams(params))
	const play = () => {
		void dispatch(
			startGame({ fromWatchlist: true, medium: view.medium, onlyMyServices: view.onMyServices })
		)
		navigation.navigate('ThisOrThat')
	}
	const canPlay = isOnline && view.list === 'watchlist' && saved.total >= GAME_CANDIDATES

	return (
		<Screen
			title='Saved'
			back={false}
			scroll={false}
			trailing={
				saved.total > 0 && (
					<Text variant='meta' colour='muted'>
						{counted(saved.total, 'title')}
					</Text>
				)
			}
			footer={canPlay && <Button label='Decide with This or That' icon={Swap} onPress={play} />}>
			<ListTabs view={view} onChange={change} />
			<SavedWorks key={view.list} saved={saved} view={view} onChange={change} />
		</Screen>
	)
}
