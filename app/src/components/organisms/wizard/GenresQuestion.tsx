import {
	genreLabel,
	genresOfferedFor,
	MEDIUM_NAMES,
	subcategoriesUnder,
	type Genre,
	type WizardCounts
} from '@tercet/contract'
import { useController, useFormContext } from 'react-hook-form'
import { Chip, Wrap } from '@/components/atoms'
import { Question } from '@/components/molecules'
import { toggled } from '@/utils'
import { useAnswers, type WizardForm } from './form'

export const GenresQuestion = ({ counts }: { counts?: WizardCounts }) => {
	const { setValue } = useFormContext<WizardForm>()
	const { field } = useController<WizardForm, 'genres'>({ name: 'genres' })
	const { medium, subcategories } = useAnswers()

	const choose = (genres: Genre[]) => {
		field.onChange(genres)
		const offered = subcategoriesUnder(genres)
		setValue(
			'subcategories',
			subcategories.filter(id => offered.includes(id))
		)
	}
	const isEmpty = (genre: Genre) => counts?.genres.some(({ id, count }) => id === genre && !count)

	return (
		<>
			<Question title={`What kind of ${MEDIUM_NAMES[medium].one}?`} hint='Choose one or more.' />
			<Wrap role='group' aria-label='Genres'>
				{genresOfferedFor(medium).map(genre => (
					<Chip
						key={genre}
						label={genreLabel(genre, medium)}
						detail={isEmpty(genre) ? 'none' : undefined}
						selected={field.value.includes(genre)}
						onPress={() => choose(toggled(field.value, genre))}
					/>
				))}
			</Wrap>
		</>
	)
}
