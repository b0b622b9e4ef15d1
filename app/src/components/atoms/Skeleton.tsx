import { useEffect } from 'react'
import { View, type DimensionValue } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming
} from 'react-native-reanimated'
import { StyleSheet } from 'react-native-unistyles'
import { RADIUS } from '@/theme'

interface Props {
	width?: DimensionValue
	height: number
}

export const Skeleton = ({ width = '100%', height }: Props) => {
	const opacity = useSharedValue(1)
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))
	useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity])

	return (
		<View aria-hidden style={styles.frame(width)}>
			<Animated.View style={pulse}>
				<View style={styles.block(height)} />
			</Animated.View>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	frame: (width: DimensionValue) => ({ width }),
	block: (height: number) => ({
		height,
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours.surface
	})
}))
