import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useAnnouncement } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Button, Icon, Text, type IconSource } from '../atoms'

interface Props {
	icon: IconSource
	title: string
	/** For a block that is the whole screen. */
	titleRole?: 'heading'
	hint: string
	action?: { label: string; onPress: () => void }
	children?: ReactNode
}

/** Stands where content would be: says what happened and what to do next. */
export const StateBlock = ({ icon, title, titleRole, hint, action, children }: Props) => {
	useAnnouncement(title)
	return (
		<View style={styles.block}>
			<View style={styles.disc}>
				<Icon icon={icon} size={30} colour='muted' />
			</View>
			<Text role={titleRole} variant='heading' centred>
				{title}
			</Text>
			<Text colour='muted' centred style={styles.hint}>
				{hint}
			</Text>
			{action && <Button {...action} look='surface' />}
			{children}
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	block: {
		flexGrow: 1,
		minHeight: 160,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACE.small,
		padding: SPACE.large
	},
	disc: {
		padding: SPACE.inset,
		marginBottom: SPACE.gutter,
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.surface
	},
	hint: { maxWidth: 320, marginBottom: SPACE.gutter }
}))
