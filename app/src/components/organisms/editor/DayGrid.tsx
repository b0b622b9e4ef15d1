import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { LOOKS, Text, Touchable } from '@/components/atoms'
import { SPACE } from '@/theme'
import { formatDate } from '@/utils'

const WEEK = 7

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

/** Fourteen days in two rows. */
export const DayGrid = ({ days, onPress }: Props) => (
	<View style={styles.grid}>
		{[0, WEEK].map(start => (
			<View key={start} style={styles.week}>
				{days.slice(start, start + WEEK).map(day => (
					<Cell key={day.date} {...day} onPress={onPress} />
				))}
			</View>
		))}
	</View>
)

const styles = StyleSheet.create({
	grid: { gap: SPACE.small },
	week: { flexDirection: 'row', gap: SPACE.small },
	cell: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: SPACE.small }
})
