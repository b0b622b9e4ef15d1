import HomeOn from '@material-symbols/svg-400/outlined/home-fill.svg'
import HomeOff from '@material-symbols/svg-400/outlined/home.svg'
import ProfileOn from '@material-symbols/svg-400/outlined/person-fill.svg'
import ProfileOff from '@material-symbols/svg-400/outlined/person.svg'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Home } from './screens/Home'
import { Profile } from './screens/Profile'
import { TabBar, tabOptions } from './TabBar'

export const TabNavigator = createBottomTabNavigator({
	tabBar: props => <TabBar {...props} />,
	screenOptions: { headerShown: false },
	screens: {
		Home: { screen: Home, linking: '', options: tabOptions('Home', HomeOff, HomeOn) },
		Profile: {
			screen: Profile,
			linking: 'profile',
			options: tabOptions('Profile', ProfileOff, ProfileOn)
		}
	}
})
