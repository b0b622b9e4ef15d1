export { onboardingChoiceMade, onboardingStepOpened, onboardingStepSaved } from './onboarding.slice'
