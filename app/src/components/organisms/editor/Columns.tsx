import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useColumn } from '@/hooks'
import { SPACE } from '@/theme'

const GAP = 30

/** A week of days, each wide enough for a thumb. */
export const WEEK_WIDTH = 340

export const useColumnWidth = () => {
	const whole = useColumn().width - 2 * SPACE.gutter
	const half = Math.floor((whole - GAP) / 2)
	const isSplit = half >= WEEK_WIDTH
	return { isSplit, width: isSplit ? half : whole }
}

/** Side by side at a desk, and one under the other on a phone. */
export const Columns = ({ children, aside }: { children: ReactNode; aside: ReactNode }) => {
	const { isSplit } = useColumnWidth()
	return (
		<View style={isSplit ? styles.row : styles.stack}>
			<View style={[styles.stack, isSplit && styles.half]}>{children}</View>
			<View style={[styles.stack, isSplit && styles.half]}>{aside}</View>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: GAP },
	stack: { gap: SPACE.gutter },
	half: { flex: 1 }
})
