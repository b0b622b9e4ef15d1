import Face from '@material-symbols/svg-400/outlined/mood.svg'
import Magnifier from '@material-symbols/svg-400/outlined/search.svg'
import Swap from '@material-symbols/svg-400/outlined/swap_horiz.svg'
import Wand from '@material-symbols/svg-400/outlined/wand_stars.svg'
import type { NavigationProp } from '@react-navigation/native'
import type { ArtCardProps } from '@/components/molecules'

interface Finder extends Pick<ArtCardProps, 'title' | 'pitch' | 'icon' | 'art'> {
	open: (navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>) => void
}

/** The ways to find something. Each is a card on Explore and a shortcut on Home. */
export const FINDERS: Finder[] = [
	{
		title: 'Wizard',
		pitch: 'Five that fit the time you have tonight',
		icon: Wand,
		art: { motif: 'wizardHat', palette: 'violet' },
		open: navigation => navigation.navigate('Wizard')
	},
	{
		title: 'This or That',
		pitch: 'Ten quick rounds, and one winner',
		icon: Swap,
		art: { motif: 'scales', palette: 'tangerine' },
		open: navigation => navigation.navigate('ThisOrThat')
	},
	{
		title: 'Mood',
		pitch: 'Say how you feel, in your own words',
		icon: Face,
		art: { motif: 'rainbow', palette: 'morning' },
		open: navigation => navigation.navigate('Mood')
	},
	{
		title: 'Mind Search',
		pitch: 'For the one whose name escapes you',
		icon: Magnifier,
		art: { motif: 'lens', palette: 'petrol' },
		open: navigation => navigation.navigate('Tabs', { screen: 'Search' })
	}
]
