import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useAnnouncement } from '@/hooks'
import { watchSnackbar, type SnackbarMessage } from '@/store'
import { RADIUS, SPACE } from '@/theme'
import { Text, Touchable } from '../atoms'

const SHOWN_MS = 6000

/** Clears the tab bar, or a screen's one button. */
const LIFT = 68

/** Draws whatever `showSnackbar` is given. The app has one. */
export const Snackbar = () => {
	const { bottom } = useSafeAreaInsets()
	const [message, setMessage] = useState<SnackbarMessage>()
	useAnnouncement(message?.text)
	useEffect(() => watchSnackbar(setMessage), [])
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
					<Text colour='page' numberOfLines={3} style={styles.text}>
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
		left: SPACE.gutter,
		right: SPACE.gutter,
		bottom: bottom + LIFT
	}),
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours.text
	},
	text: { flex: 1, marginHorizontal: SPACE.inset, marginVertical: 12 },
	action: { justifyContent: 'center', paddingHorizontal: SPACE.inset }
}))
