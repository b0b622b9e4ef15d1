import { genreLabel, SUBCATEGORIES } from '@tercet/contract'
import { useFormContext } from 'react-hook-form'
import { Chip, Wrap } from '@/components/atoms'
import { useUser } from '@/hooks'
import { canFilterByServices } from '@/utils'
import { useAnswers, type QuestionStep, type WizardForm } from './form'
import { limitsInWords } from './lengths'

const inBrief = ([first, ...others]: string[]) =>
	others.length > 0 ? `${first} +${others.length}` : first

/** The answers behind the results. Each leads back to its question. */
export const AnswerChips = ({ onRevise }: { onRevise: (step: QuestionStep) => void }) => {
	const user = useUser()
	const { setValue } = useFormContext<WizardForm>()
	const { medium, genres, limits, subcategories, onlyMyServices } = useAnswers()
	const answers = [
		['genres', inBrief(genres.map(genre => genreLabel(genre, medium)))],
		['length', limitsInWords(limits)],
		['subcategories', inBrief(subcategories.map(id => SUBCATEGORIES[id].label))]
	] as const

	return (
		<Wrap role='group' aria-label='Your answers'>
			{answers.map(([step, label]) =>
				label ? (
					<Chip
						key={step}
						label={label}
						aria-label={`${label}: change ${step}`}
						onPress={() => onRevise(step)}
					/>
				) : null
			)}
			{medium !== 'book' && canFilterByServices(user) && (
				<Chip
					label='My services'
					selected={onlyMyServices}
					onPress={() => setValue('onlyMyServices', !onlyMyServices)}
				/>
			)}
		</Wrap>
	)
}
