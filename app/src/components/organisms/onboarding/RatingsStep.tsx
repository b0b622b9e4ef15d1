import { Question } from '@/components/molecules'
import { useState } from 'react'
import { useAppDispatch } from '@/hooks'
import { sendQueue, useUpdateMeMutation } from '@/store'
import { QuickRatings } from '../QuickRatings'
import { Step } from './Step'

export const RatingsStep = () => {
	const dispatch = useAppDispatch()
	const [updateMe, { error }] = useUpdateMeMutation()
	const [isLoading, setIsLoading] = useState(false)

	const finish = async () => {
		setIsLoading(true)
		// The first bulletin is made as Home opens, and should know these ratings.
		await dispatch(sendQueue())
		await updateMe({ body: { onboardingDone: true } })
		setIsLoading(false)
	}

	return (
		<Step
			title='A head start'
			saving={{ isLoading, error }}
			onSkip={() => void finish()}
			next={{ label: 'Show my picks', onPress: () => void finish() }}>
			<Question title='Know any of these?' hint='Rate those you know and swap the rest.' />
			<QuickRatings />
		</Step>
	)
}
