import { SUBCATEGORIES, type WizardCounts } from '@tercet/contract'
import { useController } from 'react-hook-form'
import { Skeleton, Text } from '@/components/atoms'
import { ArtCheckboxes, Question } from '@/components/molecules'
import { getSubcategoryArt, type Art } from '@/covers'
import { useAnswers, type WizardForm } from './form'
import { countedWorks } from './words'

const ART: Art = { motif: 'lens', palette: 'harbour' }
/** Fits "Mockumentary". */
const MIN_LABEL_WIDTH = 116
const SKELETON_HEIGHT = 200

export const SubcategoriesQuestion = ({ counts }: { counts?: WizardCounts }) => {
	const { medium } = useAnswers()
	const { field } = useController<WizardForm, 'subcategories'>({ name: 'subcategories' })
	const options = counts?.subcategories
		.filter(({ id, count }) => count > 0 || field.value.includes(id))
		.sort((a, b) => b.count - a.count)
		.map(({ id, count }) => ({
			id,
			label: SUBCATEGORIES[id].label,
			detail: countedWorks(count, medium),
			art: getSubcategoryArt(id)
		}))

	return (
		<>
			<Question title='Anything in particular?' hint='Choose any that appeal, or none.' art={ART} />
			{options ? (
				<ArtCheckboxes
					label='Subcategories'
					options={options}
					minLabelWidth={MIN_LABEL_WIDTH}
					selectedIds={field.value}
					onChange={field.onChange}
				/>
			) : (
				<Skeleton height={SKELETON_HEIGHT} />
			)}
			{options?.length === 0 && <Text colour='muted'>There is nothing more to narrow down.</Text>}
		</>
	)
}
