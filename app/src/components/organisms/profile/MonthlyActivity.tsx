import type { CultureDna } from '@tercet/contract'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { CHART_COLOURS, SPACE } from '@/theme'
import { counted, formatCount, formatDate } from '@/utils'

const TALLEST_BAR = 56
const EMPTY_BAR = 3

export const MonthlyActivity = ({ months }: Pick<CultureDna, 'months'>) => {
	const busiest = Math.max(1, ...months.map(({ count }) => count))
	return (
		<View style={styles.months}>
			{months.map(({ month, count }) => (
				<View
					key={month}
					accessible
					role='img'
					aria-label={`${formatDate(month, 'MMMM')}: ${counted(count, 'interaction')}`}
					style={styles.month}>
					{count > 0 && (
						<Text variant='badge' centred maxFontSizeMultiplier={1.4}>
							{formatCount(count)}
						</Text>
					)}
					<View style={styles.bar(count / busiest)} />
					<Text variant='hint' colour='muted' centred maxFontSizeMultiplier={1.4}>
						{formatDate(month, 'MMM')}
					</Text>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	months: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
	month: { flex: 1, gap: SPACE.small },
	bar: (share: number) => ({
		height: EMPTY_BAR + share * TALLEST_BAR,
		borderRadius: 4,
		backgroundColor: share > 0 ? CHART_COLOURS[0] : theme.colours.divider
	})
}))
