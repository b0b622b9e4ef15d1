import { BackHandler, Platform } from 'react-native'

/** Takes over Android's back button until the returned function is called. */
export const holdBackButton = (onPress: () => void) => {
	if (Platform.OS !== 'android') return undefined
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		onPress()
		return true
	})
	return () => subscription.remove()
}
