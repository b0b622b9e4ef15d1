import { WIZARD_RESULTS, type WizardAnswers } from '@tercet/contract'
import { View } from 'react-native'
import { Button, Text } from '@/components/atoms'
import {
	Grid,
	QueryState,
	WorkRow,
	WorkRowSkeletons,
	type HeaderProps
} from '@/components/molecules'
import { ServiceHint } from '../bulletin'
import { Screen } from '../Screen'
import { WorkActions } from '../WorkActions'
import { AnswerChips } from './AnswerChips'
import type { QuestionStep } from './form'
import { NoMatches } from './NoMatches'
import { Relaxations } from './Relaxations'
import { useMatches } from './useMatches'

const NUMBERS = ['no', 'one', 'two', 'three', 'four', 'five']

const endOfMatches = (total: number) => {
	if (total >= WIZARD_RESULTS) return 'That is all of them.'
	return `Only ${NUMBERS[total]} ${total === 1 ? 'fits' : 'fit'}.`
}

interface Props extends HeaderProps {
	request: WizardAnswers
	onRevise: (step: QuestionStep) => void
}

export const ResultsScreen = ({ request, onRevise, ...header }: Props) => {
	const { shown, total, spare, relaxations, pending, showMore } = useMatches(request)

	const whatNext = () => {
		if (pending) {
			return <QueryState query={pending} skeleton={shown.length === 0 && <WorkRowSkeletons />} />
		}
		if (total === 0) return <NoMatches relaxations={relaxations} onRevise={onRevise} />
		if (spare > 0) {
			const label = `Show ${NUMBERS[Math.min(spare, WIZARD_RESULTS)]} more`
			return <Button look='surface' label={label} onPress={showMore} />
		}
		if (relaxations.length === 0)
			return (
				<Text colour='muted' centred>
					{endOfMatches(total)}
				</Text>
			)
		const title = `${endOfMatches(total)} Loosen one thing?`
		return <Relaxations leading title={title} relaxations={relaxations} />
	}

	const [firstRow, ...otherRows] = shown.map(
		(match, index) =>
			match && (
				// Keyed by index, so that screen reader focus stays when the next match replaces this one.
				<WorkRow
					key={index}
					{...match}
					position={index + 1}
					showSummary
					footer={<WorkActions work={match.work} inRow />}
				/>
			)
	)

	return (
		<Screen {...header}>
			<AnswerChips onRevise={onRevise} />
			{request.medium !== 'book' && <ServiceHint />}
			<View>
				{firstRow}
				<Grid>{otherRows}</Grid>
			</View>
			{whatNext()}
		</Screen>
	)
}
