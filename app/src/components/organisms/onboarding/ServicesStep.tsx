import { Question } from '@/components/molecules'
import type { Art } from '@/covers'
import { useAppDispatch, useAppSelector, useUser } from '@/hooks'
import {
	onboardingChoiceMade,
	onboardingStepSaved,
	useSetMyServicesMutation,
	useUpdateMeMutation
} from '@/store'
import { CountryPicker, ServicePicker } from '../services'
import { Step } from './Step'

const ART: Art = { motif: 'sofa', palette: 'lagoon' }

export const ServicesStep = () => {
	const dispatch = useAppDispatch()
	const user = useUser()
	const choices = useAppSelector(state => state.onboarding.choices)
	const [updateMe, savingCountry] = useUpdateMeMutation()
	const [setMyServices, savingServices] = useSetMyServicesMutation()
	const { country, serviceIds } = { ...user, ...choices }

	const leave = async () => {
		if (country !== user.country && (await updateMe({ body: { country } })).error) return
		if (choices.serviceIds && (await setMyServices({ body: { serviceIds } })).error) return
		dispatch(onboardingStepSaved(2))
	}

	return (
		<Step
			title='Your services'
			saving={country === user.country ? savingServices : savingCountry}
			onSkip={() => void leave()}
			next={{ label: 'Continue', onPress: () => void leave() }}>
			<Question
				title='Where do you watch?'
				hint='Tick the services you pay for, and we will pick from what they carry.'
				art={ART}
			/>
			<CountryPicker
				country={country}
				consequence={
					serviceIds.length > 0
						? 'Each country has its own services, so you will tick yours again.'
						: undefined
				}
				onChange={code => dispatch(onboardingChoiceMade({ country: code, serviceIds: [] }))}
			/>
			<ServicePicker
				country={country}
				serviceIds={serviceIds}
				onChange={ids => dispatch(onboardingChoiceMade({ serviceIds: ids }))}
			/>
		</Step>
	)
}
