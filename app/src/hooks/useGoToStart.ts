import { StackActions, useNavigation } from '@react-navigation/native'

/** Goes to where the app opens for this person: Sign-in, their next step, or the tabs. */
export const useGoToStart = (): (() => void) => {
	const navigation = useNavigation()
	return () => {
		const first = navigation.getState()?.routeNames[0]
		if (first) navigation.dispatch(StackActions.popTo(first))
	}
}
