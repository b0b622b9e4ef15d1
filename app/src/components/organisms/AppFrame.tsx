import type { ReactNode } from 'react'
import { StatusBar, View } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import { useAppSelector, useColumn } from '@/hooks'
import { selectSignedInUser } from '@/store'
import { OfflineStrip } from './OfflineStrip'
import { Snackbar } from './Snackbar'

/** What surrounds every screen: the centred column, the snackbar and the offline strip. */
export const AppFrame = ({ children }: { children: ReactNode }) => {
	const { theme } = useUnistyles()
	const { width } = useColumn()
	const userId = useAppSelector(state => selectSignedInUser(state)?.id)
	return (
		<View style={styles.page}>
			<StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
			<OfflineStrip>
				<View role='main' style={styles.column(width)}>
					{children}
					{/* A message, and its retry, must not outlive the sign-in it was for. */}
					<Snackbar key={userId} />
				</View>
			</OfflineStrip>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	page: { flex: 1, backgroundColor: theme.colours.page },
	column: (width: number) => ({ flex: 1, width, alignSelf: 'center' })
}))
