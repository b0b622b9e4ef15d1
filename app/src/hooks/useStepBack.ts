import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { holdBackButton } from '@/device/backButton'

/** On a screen made of steps, Android's back button goes to the step before, if there is one. */
export const useStepBack = (stepBack?: () => void) => {
	const isFocused = useIsFocused()
	useEffect(
		() => (isFocused && stepBack ? holdBackButton(stepBack) : undefined),
		[isFocused, stepBack]
	)
}
