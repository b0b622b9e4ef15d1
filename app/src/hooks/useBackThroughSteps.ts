import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useStepBack } from './useStepBack'

/** Like `useStepBack`, for iOS's swipe and a browser's Back too. Going to the start still leaves. */
export const useBackThroughSteps = (stepBack?: () => void) => {
	const navigation = useNavigation()
	useStepBack(stepBack)
	usePreventRemove(stepBack !== undefined, ({ data: { action } }) => {
		if (action.type === 'POP_TO') navigation.dispatch(action)
		else stepBack?.()
	})
}
