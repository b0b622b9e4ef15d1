import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Illustration, type Art } from '@/covers'
import { useAnnouncement } from '@/hooks'
import { RADIUS, SPACE } from '@/theme'
import { Button, Icon, Text, type IconSource } from '../atoms'

const ART_SIZE = 144

interface Props {
	icon?: IconSource
	/** Used instead of `icon` when nothing has gone wrong, such as on a list that is still empty. */
	art?: Art
	title: string
	/** For a block that is the whole screen. */
	titleRole?: 'heading'
	hint: string
	action?: { label: string; onPress: () => void }
	children?: ReactNode
}

/** Stands where content would be: says what happened and what to do next. */
export const StateBlock = ({ icon, art, title, titleRole, hint, action, children }: Props) => {
	useAnnouncement(title)
	return (
		<View style={styles.block}>
			{art && (
				<View style={styles.art}>
					<Illustration art={art} width={ART_SIZE} height={ART_SIZE} />
				</View>
			)}
			{icon && (
				<View style={styles.disc}>
					<Icon icon={icon} size={30} colour='muted' />
				</View>
			)}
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
	art: { marginBottom: SPACE.inset, borderRadius: RADIUS.sheet, overflow: 'hidden' },
	disc: {
		padding: SPACE.inset,
		marginBottom: SPACE.gutter,
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.surface
	},
	hint: { maxWidth: 320, marginBottom: SPACE.gutter }
}))
