import Person from '@material-symbols/svg-400/outlined/account_circle.svg'
import Inbox from '@material-symbols/svg-400/outlined/inbox.svg'
import Bookmark from '@material-symbols/svg-400/outlined/bookmark.svg'
import Flag from '@material-symbols/svg-400/outlined/flag.svg'
import History from '@material-symbols/svg-400/outlined/history.svg'
import Television from '@material-symbols/svg-400/outlined/live_tv.svg'
import Pen from '@material-symbols/svg-400/outlined/stylus_note.svg'
import Masks from '@material-symbols/svg-400/outlined/theater_comedy.svg'
import { useNavigation } from '@react-navigation/native'
import { Grid, PreferenceRow } from '@/components/molecules'
import { useIsEditor } from '@/hooks'
import type { SavedList } from '@/store'

export const ProfileLinks = () => {
	const navigation = useNavigation()
	const openSaved = (list: SavedList) =>
		navigation.navigate('Tabs', { screen: 'Saved', params: { list } })
	const isEditor = useIsEditor()
	return (
		<Grid>
			{isEditor && (
				<PreferenceRow
					icon={Pen}
					label='Editor Console'
					onPress={() => navigation.navigate('EditorConsole')}
				/>
			)}
			<PreferenceRow
				icon={Television}
				label='My Services'
				onPress={() => navigation.navigate('MyServices')}
			/>
			<PreferenceRow
				icon={Masks}
				label='Favourite Genres'
				onPress={() => navigation.navigate('FavouriteGenres')}
			/>
			<PreferenceRow icon={Bookmark} label='Watchlist' onPress={() => openSaved('watchlist')} />
			<PreferenceRow icon={History} label='History' onPress={() => openSaved('history')} />
			<PreferenceRow
				icon={Inbox}
				label='Shared With Me'
				onPress={() => navigation.navigate('SharedWithMe')}
			/>
			<PreferenceRow
				icon={Flag}
				label='Report a Problem'
				onPress={() => navigation.navigate('ReportProblem', { from: 'Profile' })}
			/>
			<PreferenceRow icon={Person} label='Account' onPress={() => navigation.navigate('Account')} />
		</Grid>
	)
}
