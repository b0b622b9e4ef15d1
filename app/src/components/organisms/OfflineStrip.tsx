import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useAnnouncement, useAppSelector, useIsOnline } from '@/hooks'
import { selectUnsentCount } from '@/store'
import { counted, dotted } from '@/utils'
import { Text } from '../atoms'

const BACK_ONLINE_MS = 1000

const Strip = ({ isOnline, bottom }: { isOnline: boolean; bottom: number }) => {
	const unsent = useAppSelector(selectUnsentCount)
	const state = isOnline ? 'Back online' : 'You are offline'
	useAnnouncement(state)
	return (
		<View role='alert' style={styles.strip(isOnline, bottom)}>
			<Text variant='badge' colour='onFill' centred>
				{dotted(state, !isOnline && unsent > 0 && `${counted(unsent, 'change')} to send`)}
			</Text>
		</View>
	)
}

/** Sits beneath its children while there is no connection, and takes over their bottom inset. */
export const OfflineStrip = ({ children }: { children: ReactNode }) => {
	const insets = useSafeAreaInsets()
	const isOnline = useIsOnline()
	const [shown, setShown] = useState(false)
	if (!isOnline && !shown) setShown(true)
	useEffect(() => {
		if (!isOnline || !shown) return
		const timer = setTimeout(() => setShown(false), BACK_ONLINE_MS)
		return () => clearTimeout(timer)
	}, [isOnline, shown])
	const remaining = useMemo(() => (shown ? { ...insets, bottom: 0 } : insets), [insets, shown])

	return (
		<>
			<SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
			{shown && <Strip isOnline={isOnline} bottom={insets.bottom} />}
		</>
	)
}

const styles = StyleSheet.create(theme => ({
	strip: (isOnline: boolean, bottom: number) => ({
		paddingTop: 4,
		paddingBottom: bottom + 4,
		backgroundColor: isOnline ? theme.colours.success : theme.colours.danger
	})
}))
