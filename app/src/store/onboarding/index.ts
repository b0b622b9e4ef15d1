export { onboardingChoiceMade, onboardingStepOpened } from './onboarding.slice'
