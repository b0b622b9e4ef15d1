import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { sharePath } from '@tercet/contract'
import { editorScreens } from './editorScreens'
import { About } from './screens/About'
import { Account } from './screens/Account'
import { CuratedList } from './screens/CuratedList'
import { EarlierPicks } from './screens/EarlierPicks'
import { FavouriteGenres } from './screens/FavouriteGenres'
import { ImportHistory } from './screens/ImportHistory'
import { Mood } from './screens/Mood'
import { MyServices } from './screens/MyServices'
import { Onboarding } from './screens/Onboarding'
import { Privacy } from './screens/Privacy'
import { ReportProblem } from './screens/ReportProblem'
import { SharedLink } from './screens/SharedLink'
import { SharedWithMe } from './screens/SharedWithMe'
import { SignIn } from './screens/SignIn'
import { ThisOrThat } from './screens/ThisOrThat'
import { Wizard } from './screens/Wizard'
import { WorkDetail } from './screens/WorkDetail'
import { YourName } from './screens/YourName'
import {
	useIsNamed,
	useIsOnboarding,
	useIsSettled,
	useIsSettledEditor,
	useIsSignedOut,
	useIsUnnamed
} from './stages'
import { TabNavigator } from './TabNavigator'

/** The first screen whose `if` holds is where the app opens, so screens for everyone come last. */
export const StackNavigator = createNativeStackNavigator({
	screenOptions: { headerShown: false },
	groups: {
		Arriving: {
			screens: {
				SignIn: { if: useIsSignedOut, screen: SignIn, linking: 'sign-in' },
				YourName: { if: useIsUnnamed, screen: YourName, linking: 'your-name' },
				Onboarding: { if: useIsOnboarding, screen: Onboarding, linking: 'welcome' }
			}
		},
		Settled: {
			if: useIsSettled,
			screens: {
				Tabs: TabNavigator,
				About: { screen: About, linking: 'about' },
				Account: { screen: Account, linking: 'account' },
				CuratedList: { screen: CuratedList, linking: 'lists/:id' },
				EarlierPicks: { screen: EarlierPicks, linking: 'earlier-picks' },
				FavouriteGenres: { screen: FavouriteGenres, linking: 'favourite-genres' },
				Mood: { screen: Mood, linking: 'mood' },
				MyServices: { screen: MyServices, linking: 'my-services' },
				ReportProblem: { screen: ReportProblem, linking: 'report' },
				SharedWithMe: { screen: SharedWithMe, linking: 'shared-with-me' },
				ThisOrThat: { screen: ThisOrThat, linking: 'this-or-that' },
				Wizard: { screen: Wizard, linking: 'wizard' },
				WorkDetail: { screen: WorkDetail, linking: 'works/:id' }
			}
		},
		Named: {
			if: useIsNamed,
			screens: { ImportHistory: { screen: ImportHistory, linking: 'import' } }
		},
		Editing: { if: useIsSettledEditor, screens: editorScreens },
		ForEveryone: {
			screens: {
				Privacy: { screen: Privacy, linking: 'privacy' },
				SharedLink: { screen: SharedLink, linking: sharePath(':token') }
			}
		}
	}
})

type Stack = typeof StackNavigator

declare module '@react-navigation/core' {
	// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how routes get their types
	interface RootNavigator extends Stack {}
}
