import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Tile } from '@/components/atoms'
import { useIsOnline } from '@/hooks'
import { SPACE } from '@/theme'
import { FINDERS } from './finders'

export const Shortcuts = () => {
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	return (
		<View style={styles.shortcuts}>
			<View style={styles.row}>
				{FINDERS.map(({ title, icon, open }) => (
					<Tile
						key={title}
						icon={icon}
						label={title}
						disabled={!isOnline}
						onPress={() => open(navigation)}
					/>
				))}
			</View>
			{!isOnline && (
				<Text variant='hint' colour='muted' centred>
					These need a connection.
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	shortcuts: { gap: SPACE.small },
	row: { flexDirection: 'row', gap: 8 }
})
