import { GenresStep, RatingsStep, ServicesStep } from '@/components/organisms/onboarding'
import { useAppSelector } from '@/hooks'

export const Onboarding = () => {
	const step = useAppSelector(state => state.onboarding.step)
	if (step === 1) return <GenresStep />
	return step === 2 ? <ServicesStep /> : <RatingsStep />
}
