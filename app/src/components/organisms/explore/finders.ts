import type { NavigationProp } from '@react-navigation/native'
import type { ArtCardProps } from '@/components/molecules'

interface Finder extends Pick<ArtCardProps, 'title' | 'pitch' | 'icon' | 'art'> {
	open: (navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>) => void
}

/** The ways to find something. Each is a card on Explore and a shortcut on Home. */
export const FINDERS: Finder[] = []
