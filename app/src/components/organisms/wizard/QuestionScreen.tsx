import { useFormState } from 'react-hook-form'
import { Button, Text } from '@/components/atoms'
import { Banner, type HeaderProps } from '@/components/molecules'
import { useAnnouncement } from '@/hooks'
import { failureOf, useCountWizardMatchesQuery } from '@/store'
import { Screen } from '../Screen'
import { toRequest, useAnswers, type QuestionStep } from './form'
import { GenresQuestion } from './GenresQuestion'
import { LengthQuestion } from './LengthQuestion'
import { ServicesSwitch } from './ServicesSwitch'
import { SubcategoriesQuestion } from './SubcategoriesQuestion'
import { countedWorks } from './words'

/** `unasked` blanks the later answers, which may be left from the last run and are not on show. */
const QUESTIONS = {
	genres: { Ask: GenresQuestion, next: 'Next: length', unasked: { limits: {}, subcategories: [] } },
	length: { Ask: LengthQuestion, next: 'Next: subcategories', unasked: { subcategories: [] } },
	subcategories: { Ask: SubcategoriesQuestion, next: undefined, unasked: {} }
}

interface Props extends HeaderProps {
	step: QuestionStep
	/** True when the person came from the results to change this one answer. */
	isRevising: boolean
	onNext: () => void
}

export const QuestionScreen = ({ step, isRevising, onNext, ...header }: Props) => {
	const { Ask, next, unasked } = QUESTIONS[step]
	const answers = useAnswers()
	const { isValid } = useFormState()
	const { data, error, refetch } = useCountWizardMatchesQuery({
		body: toRequest(isRevising ? answers : { ...answers, ...unasked })
	})
	const counts = error ? undefined : data
	const following = isRevising ? undefined : next
	const tally =
		counts &&
		[
			countedWorks(counts.total, answers.medium),
			counts.total === 1 ? 'matches' : 'match',
			...(following ? ['so far'] : [])
		].join(' ')
	useAnnouncement(tally)

	return (
		<Screen
			key={step}
			{...header}
			footer={
				<>
					{error ? (
						<Banner
							isError
							text={failureOf(error).detail}
							action={{ label: 'Try again', onPress: () => void refetch() }}
						/>
					) : (
						<Text variant='meta' colour={counts?.total === 0 ? 'dangerText' : 'muted'} centred>
							{tally ?? 'Counting'}
						</Text>
					)}
					<Button label={following ?? 'Show my matches'} disabled={!isValid} onPress={onNext} />
				</>
			}>
			<Ask counts={counts} />
			{answers.medium !== 'book' && <ServicesSwitch />}
		</Screen>
	)
}
