import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { LOOKS, Text, Touchable } from '@/components/atoms'
import { useColumn } from '@/hooks'
import { SPACE, TARGET } from '@/theme'
import { formatDate } from '@/utils'

const WEEK = 7
const GAP = 3
const MIN_WEEK_WIDTH = WEEK * (TARGET + GAP)

interface Day {
	date: string
	filled: boolean
	/** A few characters under the date. */
	caption: string
	/** What being filled, or not, means. It is read out after the date. */
	meaning: string
}

interface Props {
	days: Day[]
	onPress: (date: string) => void
}

const Cell = ({ date, filled, caption, meaning, onPress }: Day & Pick<Props, 'onPress'>) => {
	const look = filled ? 'primary' : 'surface'
	const quiet = { variant: 'hint', colour: filled ? 'onFill' : 'muted', numberOfLines: 1 } as const
	return (
		<Touchable
			look={look}
			aria-label={`${formatDate(date, 'EEE d MMM')}: ${meaning}`}
			onPress={() => onPress(date)}
			style={styles.cell}>
			<Text {...quiet} maxFontSizeMultiplier={1.3}>
				{formatDate(date, 'EEE')}
			</Text>
			<Text variant='heading' colour={LOOKS[look].label} maxFontSizeMultiplier={1.3}>
				{formatDate(date, 'd')}
			</Text>
			<Text {...quiet} maxFontSizeMultiplier={1.3}>
				{caption}
			</Text>
		</Touchable>
	)
}

/** A week to a row, unless that would make a day too narrow for a thumb. */
export const DayGrid = ({ days, onPress }: Props) => {
	const perRow = useColumn().contentWidth < MIN_WEEK_WIDTH ? 5 : WEEK
	return (
		<View style={styles.grid}>
			{days.map(day => (
				<View key={day.date} style={styles.place(perRow)}>
					<Cell {...day} onPress={onPress} />
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
	// Rounded down, or the last of a row could wrap.
	place: (perRow: number) => ({
		width: `${Math.floor(9999 / perRow) / 100}%`,
		padding: GAP / 2
	}),
	cell: { alignItems: 'center', paddingVertical: SPACE.small }
})
