import Close from '@material-symbols/svg-400/outlined/close.svg'
import { useEffect, type ReactNode } from 'react'
import { Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native'
import {
	GestureDetector,
	GestureHandlerRootView,
	usePanGesture
} from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { scheduleOnRN } from 'react-native-worklets'
import { UNFOCUSABLE_PROPS } from '@/device/focus'
import { ContentWidthContext } from '@/hooks'
import { MOTION_MS, NARROW_WIDTH, RADIUS, SPACE } from '@/theme'
import { IconButton, Text } from '../atoms'

const DRAG_TO_CLOSE = 150
const FILL = { flex: 1 }

interface Props {
	visible: boolean
	title: string
	onClose: () => void
	/** Takes the whole height, for content that is a list and scrolls by itself. */
	tall?: boolean
	children: ReactNode
}

const Panel = ({ title, onClose, tall, children }: Omit<Props, 'visible'>) => {
	const insets = useSafeAreaInsets()
	const contentWidth = Math.min(useWindowDimensions().width, NARROW_WIDTH) - 2 * SPACE.inset
	const drop = useSharedValue(DRAG_TO_CLOSE)
	const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }))
	useEffect(() => drop.set(withTiming(0, { duration: MOTION_MS })), [drop])

	const drag = usePanGesture({
		activeOffsetY: SPACE.gutter,
		onUpdate: ({ translationY }) => {
			'worklet'
			drop.set(Math.max(0, translationY))
		},
		onDeactivate: () => {
			'worklet'
			if (drop.get() > DRAG_TO_CLOSE) scheduleOnRN(onClose)
			else drop.set(withTiming(0, { duration: MOTION_MS }))
		}
	})

	return (
		<View style={styles.stage(insets.top)}>
			<Pressable aria-hidden {...UNFOCUSABLE_PROPS} onPress={onClose} style={styles.backdrop} />
			<Animated.View style={[styles.position, tall && styles.tall, slide]}>
				<View onAccessibilityEscape={onClose} style={styles.panel(insets.bottom)}>
					<GestureDetector gesture={drag}>
						<View collapsable={false}>
							<View style={styles.handle} />
							<View style={styles.heading}>
								<Text role='heading' variant='heading' style={styles.title}>
									{title}
								</Text>
								<IconButton icon={Close} label='Close' onPress={onClose} />
							</View>
						</View>
					</GestureDetector>
					<ContentWidthContext value={contentWidth}>
						{tall ? (
							<View style={[styles.content, styles.tall]}>{children}</View>
						) : (
							<ScrollView keyboardShouldPersistTaps='handled' alwaysBounceVertical={false}>
								<View style={styles.content}>{children}</View>
							</ScrollView>
						)}
					</ContentWidthContext>
				</View>
			</Animated.View>
		</View>
	)
}

/** A bottom sheet. The backdrop, the back button, Escape or a drag closes it. */
export const Sheet = ({ visible, ...panel }: Props) => (
	<Modal
		visible={visible}
		aria-label={panel.title}
		transparent
		statusBarTranslucent
		navigationBarTranslucent
		supportedOrientations={['portrait', 'landscape']}
		animationType={useReducedMotion() ? 'none' : 'fade'}
		onRequestClose={panel.onClose}>
		{/* The modal covers `OfflineStrip`, which sets the screen's bottom inset to 0. */}
		<SafeAreaProvider>
			<GestureHandlerRootView style={FILL}>
				<KeyboardAvoidingView behavior='padding' style={FILL}>
					<Panel {...panel} />
				</KeyboardAvoidingView>
			</GestureHandlerRootView>
		</SafeAreaProvider>
	</Modal>
)

const styles = StyleSheet.create(theme => ({
	stage: (top: number) => ({
		flex: 1,
		alignItems: 'center',
		justifyContent: 'flex-end',
		paddingTop: top + SPACE.section,
		backgroundColor: theme.colours.backdrop
	}),
	backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
	position: { width: '100%', maxWidth: NARROW_WIDTH, flexShrink: 1 },
	tall: { flex: 1 },
	panel: (bottom: number) => ({
		flexGrow: 1,
		flexShrink: 1,
		paddingBottom: bottom,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: theme.colours.page
	}),
	handle: {
		alignSelf: 'center',
		width: 30,
		height: 4,
		marginTop: SPACE.gutter,
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.divider
	},
	heading: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingLeft: SPACE.inset,
		paddingRight: SPACE.small
	},
	title: { flex: 1 },
	content: { gap: SPACE.gutter, paddingHorizontal: SPACE.inset, paddingBottom: SPACE.inset }
}))
