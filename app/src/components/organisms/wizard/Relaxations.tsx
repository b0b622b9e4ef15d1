import type { Relaxation } from '@tercet/contract'
import { useFormContext } from 'react-hook-form'
import { Button } from '@/components/atoms'
import { Section } from '@/components/molecules'
import { counted, dotted } from '@/utils'
import { fromRequest, type WizardForm } from './form'
import { relaxationInWords } from './words'

interface Props {
	title: string
	relaxations: Relaxation[]
	/** Fills the first, where it is the screen's main action. */
	leading?: boolean
}

export const Relaxations = ({ title, relaxations, leading }: Props) => {
	const { reset } = useFormContext<WizardForm>()
	return (
		<Section title={title}>
			{relaxations.map((relaxation, index) => (
				<Button
					key={index}
					look={leading && index === 0 ? 'primary' : 'surface'}
					label={dotted(relaxationInWords(relaxation), counted(relaxation.adds, 'more', 'more'))}
					onPress={() => reset(fromRequest(relaxation.request))}
				/>
			))}
		</Section>
	)
}
