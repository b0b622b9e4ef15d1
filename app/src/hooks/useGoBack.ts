import { useNavigation } from '@react-navigation/native'
import { useGoToStart } from './useGoToStart'

export const useGoBack = (): (() => void) => {
	const navigation = useNavigation()
	const goToStart = useGoToStart()
	// A screen opened by a link has nothing behind it.
	return () => (navigation.canGoBack() ? navigation.goBack() : goToStart())
}
