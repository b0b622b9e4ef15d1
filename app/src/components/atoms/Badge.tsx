import { Image, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { RADIUS, SPACE } from '@/theme'
import { Text } from './Text'
import { LOOKS, type Look } from './Touchable'

interface Props {
	label: string
	logoUrl?: string | null
	look?: Look
}

export const Badge = ({ label, logoUrl, look = 'surface' }: Props) => (
	<View style={styles.badge(look)}>
		{logoUrl ? <Image aria-hidden source={{ uri: logoUrl }} style={styles.logo} /> : null}
		<Text variant='badge' colour={LOOKS[look].label} style={styles.label}>
			{label}
		</Text>
	</View>
)

const styles = StyleSheet.create(theme => ({
	badge: (look: Look) => ({
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.small,
		paddingHorizontal: 7,
		paddingVertical: 2,
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours[LOOKS[look].fill]
	}),
	logo: { width: 14, height: 14, borderRadius: 3 },
	label: { flexShrink: 1 }
}))
