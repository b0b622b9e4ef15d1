import SavedOn from '@material-symbols/svg-400/outlined/bookmark-fill.svg'
import SavedOff from '@material-symbols/svg-400/outlined/bookmark.svg'
import ExploreOn from '@material-symbols/svg-400/outlined/explore-fill.svg'
import ExploreOff from '@material-symbols/svg-400/outlined/explore.svg'
import HomeOn from '@material-symbols/svg-400/outlined/home-fill.svg'
import HomeOff from '@material-symbols/svg-400/outlined/home.svg'
import ProfileOn from '@material-symbols/svg-400/outlined/person-fill.svg'
import ProfileOff from '@material-symbols/svg-400/outlined/person.svg'
import Magnifier from '@material-symbols/svg-400/outlined/search.svg'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Explore } from './screens/Explore'
import { Home } from './screens/Home'
import { Profile } from './screens/Profile'
import { Saved } from './screens/Saved'
import { Search } from './screens/Search'
import { TabBar, tabOptions } from './TabBar'

export const TabNavigator = createBottomTabNavigator({
	tabBar: props => <TabBar {...props} />,
	screenOptions: { headerShown: false },
	screens: {
		Home: { screen: Home, linking: '', options: tabOptions('Home', HomeOff, HomeOn) },
		Explore: {
			screen: Explore,
			linking: 'explore',
			options: tabOptions('Explore', ExploreOff, ExploreOn)
		},
		Search: {
			screen: Search,
			linking: 'search',
			options: tabOptions('Search', Magnifier, Magnifier)
		},
		Saved: { screen: Saved, linking: 'saved', options: tabOptions('Saved', SavedOff, SavedOn) },
		Profile: {
			screen: Profile,
			linking: 'profile',
			options: tabOptions('Profile', ProfileOff, ProfileOn)
		}
	}
})
