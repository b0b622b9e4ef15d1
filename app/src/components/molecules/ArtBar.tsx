import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StatusBar, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Text } from '../atoms'

export interface Corners {
	left?: ReactNode
	right?: ReactNode
	/** Appears between them once the art has scrolled away. */
	title?: string
}

/** The top of a screen whose art runs under the status bar: clear over the art, solid past it. */
export const ArtBar = ({ left, right, title, solid }: Corners & { solid: boolean }) => {
	const { top } = useSafeAreaInsets()
	const isFocused = useIsFocused()
	return (
		<View style={styles.bar(top, solid)}>
			{isFocused && !solid && <StatusBar barStyle='light-content' />}
			{(left ?? right) ? (
				<View style={styles.row}>
					{left}
					<Text aria-hidden variant='heading' numberOfLines={1} style={styles.title}>
						{solid && title}
					</Text>
					{right}
				</View>
			) : null}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	bar: (paddingTop: number, solid: boolean) => ({
		position: 'absolute',
		zIndex: 1,
		top: 0,
		width: '100%',
		paddingTop,
		backgroundColor: solid ? theme.colours.page : theme.colours.clear
	}),
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter, padding: SPACE.gutter },
	title: { flex: 1 }
}))
