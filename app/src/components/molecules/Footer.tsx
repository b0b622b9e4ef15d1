import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'

interface Props {
	/** Set when content scrolls under the footer. */
	hasDivider: boolean
	children: ReactNode
}

export const Footer = ({ hasDivider, children }: Props) => (
	<View style={styles.footer(hasDivider)}>{children}</View>
)

const styles = StyleSheet.create(theme => ({
	footer: (hasDivider: boolean) => ({
		gap: SPACE.gutter,
		padding: SPACE.gutter,
		borderTopWidth: 1,
		borderTopColor: hasDivider ? theme.colours.divider : theme.colours.page,
		backgroundColor: theme.colours.page
	})
}))
