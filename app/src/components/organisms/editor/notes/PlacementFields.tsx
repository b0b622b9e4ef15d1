import Calendar from '@material-symbols/svg-400/outlined/calendar_today.svg'
import type { EditorNote } from '@tercet/contract'
import { useState } from 'react'
import { Button, Text } from '@/components/atoms'
import { PreferenceRow } from '@/components/molecules'
import { Sheet } from '../../Sheet'
import { DaysPicker } from './DaysPicker'
import { SegmentPicker } from './SegmentPicker'
import { spanLabel } from './words'

export type NotePlacement = Pick<EditorNote, 'date' | 'lastDate' | 'segment'>

interface Props {
	placement: NotePlacement
	onChange: (placement: NotePlacement) => void
}

export const PlacementFields = ({ placement, onChange }: Props) => {
	const [open, setOpen] = useState(false)
	return (
		<>
			<PreferenceRow
				look='surface'
				icon={Calendar}
				label='Days'
				value={spanLabel(placement)}
				onPress={() => setOpen(true)}
			/>
			<SegmentPicker
				segment={placement.segment}
				onChange={segment => onChange({ ...placement, segment })}
			/>
			<Sheet visible={open} title='When does it run?' onClose={() => setOpen(false)}>
				<DaysPicker {...placement} onChange={span => onChange({ ...placement, ...span })} />
				<Text variant='meta' colour='muted'>
					Nobody gets a note twice, so a longer run only gives it more chances.
				</Text>
				<Button label='Done' onPress={() => setOpen(false)} />
			</Sheet>
		</>
	)
}
