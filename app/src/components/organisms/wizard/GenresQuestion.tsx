import { MEDIUM_NAMES, subcategoriesUnder, type Genre, type WizardCounts } from '@tercet/contract'
import { useController, useFormContext } from 'react-hook-form'
import { GenreGrid, Question } from '@/components/molecules'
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
			<GenreGrid
				label='Genres'
				medium={medium}
				selectedGenres={field.value}
				getDetail={genre => (isEmpty(genre) ? 'No matches' : undefined)}
				onChange={choose}
			/>
		</>
	)
}
