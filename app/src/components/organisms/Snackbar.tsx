import { useEffect, useState, type RefObject } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useTextScale } from '@/device/textScale'
import { useAnnouncement } from '@/hooks'
import { watchSnackbar, type SnackbarMessage } from '@/store'
import { NARROW_WIDTH, RADIUS, SPACE, TARGET, TYPE } from '@/theme'
import { Text, Touchable } from '../atoms'

const SHOWN_MS = 6000

/** Clears the tab bar, or a screen's one button. */
const LIFT = 68
const MAX_CONTROL_HEIGHT = 52
const MAX_LINE_COUNT = 3
const TEXT_MARGIN = 12

/** Returns the distance from the bottom edge at which the bar clears the control at `touchY`. */
const useBottomOffset = (touchY = 0) => {
	const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
	const defaultOffset = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + LIFT
	const touchOffset = useWindowDimensions().height - touchY
	const maxHeight = MAX_LINE_COUNT * TYPE.body.lineHeight * useTextScale() + 2 * TEXT_MARGIN
	const coversControl =
		touchOffset > defaultOffset - SPACE.gutter && touchOffset < defaultOffset + maxHeight + TARGET
	return coversControl ? touchOffset + MAX_CONTROL_HEIGHT : defaultOffset
}

interface Props {
	/** The window coordinate of the most recent touch. */
	lastTouchYRef: RefObject<number>
}

/** Draws whatever `showSnackbar` is given. The app has one. */
export const Snackbar = ({ lastTouchYRef }: Props) => {
	const [message, setMessage] = useState<SnackbarMessage & { touchY: number }>()
	const bottom = useBottomOffset(message?.touchY)
	useAnnouncement(message?.text)
	useEffect(
		() => watchSnackbar(next => setMessage({ ...next, touchY: lastTouchYRef.current })),
		[lastTouchYRef]
	)
	useEffect(() => {
		if (!message) return
		const timer = setTimeout(() => setMessage(undefined), SHOWN_MS)
		return () => clearTimeout(timer)
	}, [message])

	const act = () => {
		setMessage(undefined)
		message?.action?.onPress()
	}

	return (
		<View style={styles.position(bottom)}>
			{message && (
				<View style={styles.bar}>
					<Text colour='page' numberOfLines={MAX_LINE_COUNT} style={styles.text}>
						{message.text}
					</Text>
					{message.action && (
						<Touchable onPress={act} style={styles.action}>
							<Text variant='button' colour='page'>
								{message.action.label}
							</Text>
						</Touchable>
					)}
				</View>
			)}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	position: (bottom: number) => ({
		position: 'absolute',
		width: '100%',
		maxWidth: NARROW_WIDTH,
		alignSelf: 'center',
		paddingHorizontal: SPACE.gutter,
		bottom
	}),
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours.text
	},
	text: { flex: 1, marginHorizontal: SPACE.inset, marginVertical: TEXT_MARGIN },
	action: { justifyContent: 'center', paddingHorizontal: SPACE.inset }
}))
