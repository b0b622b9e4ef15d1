import { StackActions, useNavigation } from '@react-navigation/native'

/** Pushes, so that Back retraces a path from one work to the next. */
export const useOpenWork = (): ((work: { id: string }) => void) => {
	const navigation = useNavigation()
	return ({ id }) => {
		// The screen still receives taps during the transition, but is no longer focused.
		if (navigation.isFocused()) navigation.dispatch(StackActions.push('WorkDetail', { id }))
	}
}
