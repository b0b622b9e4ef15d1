import { ActivityIndicator } from 'react-native'
import { useUnistyles } from 'react-native-unistyles'
import type { Colour } from '@/theme'

export const Spinner = ({ colour = 'muted' }: { colour?: Colour }) => {
	const { theme } = useUnistyles()
	return <ActivityIndicator accessible accessibilityLabel='Loading' color={theme.colours[colour]} />
}
