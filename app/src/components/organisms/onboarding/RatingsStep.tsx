import Upload from '@material-symbols/svg-400/outlined/upload.svg'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { PreferenceRow, Question } from '@/components/molecules'
import { useAppDispatch } from '@/hooks'
import { sendQueue, useUpdateMeMutation } from '@/store'
import { QuickRatings } from '../QuickRatings'
import { Step } from './Step'

export const RatingsStep = () => {
	const dispatch = useAppDispatch()
	const navigation = useNavigation()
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
			<PreferenceRow
				look='surface'
				icon={Upload}
				label='Or import your history'
				hint='Letterboxd, Goodreads, Netflix and more'
				onPress={() => navigation.navigate('ImportHistory')}
			/>
			<QuickRatings />
		</Step>
	)
}
