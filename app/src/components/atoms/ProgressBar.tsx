import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { MOTION_MS, RADIUS } from '@/theme'

interface Props {
	label: string
	value: number
	max?: number
}

export const ProgressBar = ({ label, value, max = 1 }: Props) => {
	const percent = Math.round(Math.min(1, value / max) * 100)
	const grow = useAnimatedStyle(() => ({
		width: withTiming(`${percent}%` as const, { duration: MOTION_MS })
	}))
	return (
		<View
			accessible
			role='progressbar'
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}>
			<Animated.View style={grow}>
				<View style={styles.fill} />
			</Animated.View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	track: { borderRadius: RADIUS.round, backgroundColor: theme.colours.surface },
	fill: { height: 4, borderRadius: RADIUS.round, backgroundColor: theme.colours.primaryText }
}))
