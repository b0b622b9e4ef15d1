import type { Work } from '@tercet/contract'
import { Button, Text } from '@/components/atoms'
import { ServiceBadges } from '@/components/molecules'
import { workFacts } from '@/utils'
import { Sheet } from '../Sheet'
import { Summary, WorkFacts } from '../work'

interface Props {
	work: Work
	onChoose: () => void
	onClose: () => void
}

export const CandidateDetails = ({ work, onChoose, onClose }: Props) => (
	<Sheet visible title={work.title} onClose={onClose}>
		<Text variant='meta' colour='muted'>
			{workFacts(work)}
		</Text>
		<ServiceBadges work={work} />
		<Summary text={work.summary} />
		<WorkFacts work={work} />
		<Button
			label='This one'
			onPress={() => {
				onClose()
				onChoose()
			}}
		/>
	</Sheet>
)
