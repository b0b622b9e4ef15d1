import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { ContentColumn } from './ContentColumn'

interface Props {
	/** Set when content scrolls under the footer. */
	hasDivider: boolean
	children: ReactNode
}

export const Footer = ({ hasDivider, children }: Props) => (
	<View style={styles.footer(hasDivider)}>
		<ContentColumn narrow style={styles.content}>
			{children}
		</ContentColumn>
	</View>
)

const styles = StyleSheet.create(theme => ({
	footer: (hasDivider: boolean) => ({
		borderTopWidth: 1,
		borderTopColor: hasDivider ? theme.colours.divider : theme.colours.page,
		backgroundColor: theme.colours.page
	}),
	content: { gap: SPACE.gutter, padding: SPACE.gutter }
}))
