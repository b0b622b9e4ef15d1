import { useRef, type ReactNode } from 'react'
import { StatusBar, useWindowDimensions, View, type GestureResponderEvent } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { ContentWidthContext, useAppSelector } from '@/hooks'
import { selectSignedInUser } from '@/store'
import { COLUMN_WIDTH, SPACE } from '@/theme'
import { OfflineStrip } from './OfflineStrip'
import { Snackbar } from './Snackbar'

/** What surrounds every screen: the centred column, the snackbar and the offline strip. */
export const AppFrame = ({ children }: { children: ReactNode }) => {
	const { theme } = useUnistyles()
	const { left, right } = useSafeAreaInsets()
	const width = Math.min(useWindowDimensions().width - left - right, COLUMN_WIDTH)
	const userId = useAppSelector(state => selectSignedInUser(state)?.id)
	const lastTouchYRef = useRef(0)
	// Returning false leaves the touch to the control that it landed on.
	const recordTouch = ({ nativeEvent }: GestureResponderEvent) => {
		lastTouchYRef.current = nativeEvent.pageY
		return false
	}

	return (
		<View onStartShouldSetResponderCapture={recordTouch} style={styles.page}>
			<StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
			<OfflineStrip>
				<View role='main' style={styles.column(width)}>
					<ContentWidthContext value={width - 2 * SPACE.gutter}>{children}</ContentWidthContext>
					{/* A message, and its retry, must not outlive the sign-in it was for. */}
					<Snackbar key={userId} lastTouchYRef={lastTouchYRef} />
				</View>
			</OfflineStrip>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	page: { flex: 1, backgroundColor: theme.colours.page },
	column: (width: number) => ({ flex: 1, width, alignSelf: 'center' })
}))
