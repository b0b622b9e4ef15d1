import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { MOTION_MS, RADIUS } from '@/theme'

const THUMB = 22

/** Only the picture of a switch: `SwitchRow` is the control, so its whole row can be tapped. */
export const Switch = ({ on, dimmed }: { on: boolean; dimmed: boolean }) => {
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(on ? THUMB : 0, { duration: MOTION_MS }) }]
	}))
	return (
		<View style={[styles.track(on), dimmed && styles.dimmed]}>
			<Animated.View style={slide}>
				<View style={styles.thumb} />
			</Animated.View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	track: (on: boolean) => ({
		width: 50,
		padding: 3,
		alignItems: 'flex-start',
		borderRadius: RADIUS.round,
		backgroundColor: on ? theme.colours.primary : theme.colours.track
	}),
	dimmed: { opacity: 0.4 },
	thumb: {
		width: THUMB,
		height: THUMB,
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.onFill
	}
}))
