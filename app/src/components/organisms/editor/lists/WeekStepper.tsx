import Earlier from '@material-symbols/svg-400/outlined/chevron_left.svg'
import Later from '@material-symbols/svg-400/outlined/chevron_right.svg'
import { IconButton, Wrap } from '@/components/atoms'
import { PreferenceRow } from '@/components/molecules'
import { formatDate, weekLabel } from '@/utils'
import { daysAfter } from '../days'

interface Props {
	weekStart: string
	onChange: (weekStart: string) => void
}

export const WeekStepper = ({ weekStart, onChange }: Props) => (
	<PreferenceRow
		label={weekLabel(weekStart)}
		hint={`Shows from ${formatDate(weekStart, 'EEEE d MMMM')}`}
		trailing={
			<Wrap gap={0}>
				<IconButton
					icon={Earlier}
					label='A week earlier'
					onPress={() => onChange(daysAfter(weekStart, -7))}
				/>
				<IconButton
					icon={Later}
					label='A week later'
					onPress={() => onChange(daysAfter(weekStart, 7))}
				/>
			</Wrap>
		}
	/>
)
