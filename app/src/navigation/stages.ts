import { useAppSelector, useIsEditor } from '@/hooks'
import { selectSignedInUser, type RootState } from '@/store'

const selectStage = (state: RootState) => {
	const user = selectSignedInUser(state)
	if (!user) return 'signed-out'
	if (!user.displayName) return 'unnamed'
	return user.onboardingDone ? 'settled' : 'onboarding'
}

export const useIsSignedOut = () => useAppSelector(selectStage) === 'signed-out'
export const useIsUnnamed = () => useAppSelector(selectStage) === 'unnamed'
export const useIsOnboarding = () => useAppSelector(selectStage) === 'onboarding'
export const useIsSettled = () => useAppSelector(selectStage) === 'settled'
export const useIsNamed = () => [useIsOnboarding(), useIsSettled()].some(Boolean)
export const useIsSettledEditor = () => [useIsSettled(), useIsEditor()].every(Boolean)
