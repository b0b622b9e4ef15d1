import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE, TARGET, TYPE } from '@/theme'
import { Icon, Text, Touchable, type IconSource } from '../atoms'

interface Props {
	title: string
	/** A link at the end of the title's line. */
	action?: { label: string; icon: IconSource; onPress: () => void }
	children: ReactNode
}

export const Section = ({ title, action, children }: Props) => (
	<View style={styles.section}>
		<View style={styles.row}>
			<Text role='heading' aria-level={2} variant='heading' style={styles.title}>
				{title}
			</Text>
			{action && (
				<Touchable look='link' onPress={action.onPress} style={[styles.row, styles.action]}>
					<Text variant='control' colour='primaryText'>
						{action.label}
					</Text>
					<Icon icon={action.icon} size={20} colour='primaryText' />
				</Touchable>
			)}
		</View>
		{children}
	</View>
)

const styles = StyleSheet.create({
	section: { gap: 8, paddingTop: SPACE.gutter },
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
	title: { flex: 1, minWidth: 0 },
	action: { marginVertical: (TYPE.heading.lineHeight - TARGET) / 2 }
})
