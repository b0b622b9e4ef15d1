import { SUBCATEGORIES, type WizardCounts } from '@tercet/contract'
import { useController } from 'react-hook-form'
import { Chip, Skeleton, Text, Wrap } from '@/components/atoms'
import { Question } from '@/components/molecules'
import { TARGET } from '@/theme'
import { formatCount, toggled } from '@/utils'
import type { WizardForm } from './form'

const SKELETON_WIDTHS = [120, 150, 90, 130, 110, 140]

export const SubcategoriesQuestion = ({ counts }: { counts?: WizardCounts }) => {
	const { field } = useController<WizardForm, 'subcategories'>({ name: 'subcategories' })
	const offered = counts?.subcategories
		.filter(({ id, count }) => count > 0 || field.value.includes(id))
		.sort((a, b) => b.count - a.count)

	return (
		<>
			<Question title='Anything in particular?' hint='Choose any that appeal, or none.' />
			<Wrap role='group' aria-label='Subcategories'>
				{offered?.map(({ id, count }) => (
					<Chip
						key={id}
						label={SUBCATEGORIES[id].label}
						detail={count > 0 ? formatCount(count) : 'none'}
						selected={field.value.includes(id)}
						onPress={() => field.onChange(toggled(field.value, id))}
					/>
				)) ?? SKELETON_WIDTHS.map(width => <Skeleton key={width} width={width} height={TARGET} />)}
			</Wrap>
			{offered?.length === 0 && <Text colour='muted'>There is nothing more to narrow down.</Text>}
		</>
	)
}
