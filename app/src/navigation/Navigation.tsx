import { createStaticNavigation, DefaultTheme } from '@react-navigation/native'
import { useUnistyles } from 'react-native-unistyles'
import { LINK_PREFIXES } from '@/device/settings'
import { hideSplash } from '@/device/splash'
import { useAppSelector } from '@/hooks'
import { dotted } from '@/utils'
import { StackNavigator } from './StackNavigator'

const Container = createStaticNavigation(StackNavigator)

const LINKING = { enabled: true, prefixes: LINK_PREFIXES }

export const Navigation = () => {
	const { isDark, colours } = useUnistyles().theme
	// A link must wait until it is known who is signed in.
	if (!useAppSelector(state => state.session.restored)) return null

	return (
		<Container
			linking={LINKING}
			theme={{
				...DefaultTheme,
				dark: isDark,
				colors: { ...DefaultTheme.colors, background: colours.page }
			}}
			documentTitle={{
				formatter: (options?: { title?: string }) => dotted(options?.title, 'Tercet')
			}}
			onReady={hideSplash}
		/>
	)
}
