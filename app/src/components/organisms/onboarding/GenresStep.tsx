import {
	genresOfferedFor,
	LIMITS,
	MEDIA,
	MEDIUM_NAMES,
	type FavouriteGenres,
	type Medium
} from '@tercet/contract'
import { useState } from 'react'
import { Question } from '@/components/molecules'
import { useAppDispatch, useAppSelector, useUser } from '@/hooks'
import { onboardingChoiceMade, onboardingStepSaved, useUpdateMeMutation } from '@/store'
import { GenrePicker } from '../GenrePicker'
import { Step } from './Step'

export const GenresStep = () => {
	const dispatch = useAppDispatch()
	const user = useUser()
	const chosen = useAppSelector(state => state.onboarding.choices.favouriteGenres)
	const [medium, setMedium] = useState<Medium>('film')
	const [updateMe, saving] = useUpdateMeMutation()

	const genres = chosen ?? user.favouriteGenres
	const missing = LIMITS.favouriteGenresAsked - genres[medium].length
	const following = MEDIA[MEDIA.indexOf(medium) + 1]
	const onward = following ? `Next: ${MEDIUM_NAMES[following].many}` : 'Continue'

	const choose = (favouriteGenres: FavouriteGenres) =>
		void dispatch(onboardingChoiceMade({ favouriteGenres }))

	const leave = async () => {
		if (chosen && (await updateMe({ body: { favouriteGenres: chosen } })).error) return
		dispatch(onboardingStepSaved(1))
	}

	// Taste mostly carries over, so the next medium starts from this one.
	const moveTo = (next: Medium) => {
		const carried = genresOfferedFor(next).filter(genre => genres[medium].includes(genre))
		if (genres[next].length === 0) choose({ ...genres, [next]: carried })
		setMedium(next)
	}

	return (
		<Step
			title='Your taste'
			saving={saving}
			onSkip={() => void leave()}
			next={{
				label: missing > 0 ? `Choose ${missing} more` : onward,
				disabled: missing > 0,
				onPress: following ? () => moveTo(following) : () => void leave()
			}}>
			<Question
				title={`Which ${MEDIUM_NAMES[medium].many} do you love?`}
				hint={`Choose at least ${LIMITS.favouriteGenresAsked} genres. You can change them whenever you like.`}
			/>
			<GenrePicker medium={medium} onMediumChange={setMedium} genres={genres} onChange={choose} />
		</Step>
	)
}
