import FilterOff from '@material-symbols/svg-400/outlined/filter_alt_off.svg'
import { WIZARD_RESULTS, type Relaxation } from '@tercet/contract'
import { useFormContext } from 'react-hook-form'
import { Button } from '@/components/atoms'
import { StateBlock } from '@/components/molecules'
import { showSnackbar } from '@/store'
import { fromRequest, type QuestionStep, type WizardForm } from './form'
import { Relaxations } from './Relaxations'
import { relaxationInWords } from './words'

interface Props {
	relaxations: Relaxation[]
	onRevise: (step: QuestionStep) => void
}

export const NoMatches = ({ relaxations, onRevise }: Props) => {
	const { reset } = useFormContext<WizardForm>()
	const gentlest = relaxations.find(({ adds }) => adds >= WIZARD_RESULTS) ?? relaxations[0]
	const relax = () => {
		if (gentlest) {
			reset(fromRequest(gentlest.request))
			showSnackbar({ text: `Filters relaxed · ${relaxationInWords(gentlest)}` })
		} else onRevise('genres')
	}

	return (
		<>
			<StateBlock
				icon={FilterOff}
				title='Nothing fits all of that'
				hint={
					gentlest
						? 'Loosen your answers a little and there will be something.'
						: 'We have nothing new for you in those genres. Try some others.'
				}>
				<Button label='Relax filters' onPress={relax} />
			</StateBlock>
			{gentlest && <Relaxations title='Or choose what to loosen' relaxations={relaxations} />}
		</>
	)
}
