import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/components/atoms'
import { Monogram } from '@/components/molecules'
import { useUser } from '@/hooks'
import { SPACE } from '@/theme'
import { dotted, formatDate } from '@/utils'

export const Identity = () => {
	const { displayName, email, role, createdAt } = useUser()
	return (
		<View style={styles.card}>
			<Monogram name={displayName} size={64} />
			<View style={styles.words}>
				<Text variant='section'>{displayName}</Text>
				<Text selectable>{email}</Text>
				<Text variant='meta' colour='muted'>
					{dotted(role === 'editor' && 'Editor', `Joined ${formatDate(createdAt, 'MMMM yyyy')}`)}
				</Text>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.inset,
		paddingBottom: SPACE.gutter
	},
	words: { flex: 1 }
})
