import Earlier from '@material-symbols/svg-400/outlined/chevron_left.svg'
import Later from '@material-symbols/svg-400/outlined/chevron_right.svg'
import type { EditorNote } from '@tercet/contract'
import { useState } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { IconButton, Text, Wrap } from '@/components/atoms'
import { Stepper } from '@/components/molecules'
import { counted, formatDate } from '@/utils'
import { DayGrid } from '../DayGrid'
import { daysAfter, daysFrom, today } from '../days'

const FORTNIGHT = 14
const LENGTHS = [1, 2, 3, 4, 5, 6, 7, 10, 14, 21, 28]

type Span = Pick<EditorNote, 'date' | 'lastDate'>

export const DaysPicker = ({
	date,
	lastDate,
	onChange
}: Span & { onChange: (span: Span) => void }) => {
	const [page, setPage] = useState(() => Math.floor(daysFrom(today(), date) / FORTNIGHT))
	const length = daysFrom(date, lastDate) + 1
	const choose = (first: string, days: number) =>
		onChange({ date: first, lastDate: daysAfter(first, days - 1) })

	const days = Array.from({ length: FORTNIGHT }, (_, position) => {
		const day = daysAfter(today(), page * FORTNIGHT + position)
		const filled = date <= day && day <= lastDate
		const meaning = filled ? 'the note runs' : 'start here'
		return { date: day, filled, caption: formatDate(day, 'MMM'), meaning }
	})

	return (
		<>
			<Wrap gap={0}>
				<Text variant='control' colour='muted' style={styles.label}>
					First day
				</Text>
				<IconButton
					icon={Earlier}
					label='Earlier days'
					disabled={page <= 0}
					onPress={() => setPage(page - 1)}
				/>
				<IconButton icon={Later} label='Later days' onPress={() => setPage(page + 1)} />
			</Wrap>
			<DayGrid days={days} onPress={first => choose(first, length)} />
			<Stepper
				label='Runs for'
				stops={LENGTHS}
				value={length}
				inWords={count => counted(count, 'day')}
				onChange={count => choose(date, count)}
			/>
		</>
	)
}

const styles = StyleSheet.create({ label: { flex: 1 } })
