import { useNavigation } from '@react-navigation/native'
import { useGoToStart } from './useGoToStart'

export const useGoBack = (): (() => void) => {
	const navigation = useNavigation()
	const goToStart = useGoToStart()
	return () => {
		// A second tap during the transition would close the screen behind this one too.
		if (!navigation.isFocused()) return
		// A screen opened by a link has nothing behind it.
		if (navigation.canGoBack()) navigation.goBack()
		else goToStart()
	}
}
