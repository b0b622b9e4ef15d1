import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text, Tile } from '@/components/atoms'
import { useColumn, useIsOnline } from '@/hooks'
import { SPACE } from '@/theme'
import { FINDERS } from './finders'

/** Below this width, equal tiles would wrap the longer labels. */
const MIN_WIDTH_FOR_EQUAL_TILES = 360

export const Shortcuts = () => {
	const navigation = useNavigation()
	const isOnline = useIsOnline()
	const isNarrow = useColumn().width < MIN_WIDTH_FOR_EQUAL_TILES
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
						style={isNarrow && styles.fittedTile}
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
	row: { flexDirection: 'row', gap: 8 },
	fittedTile: { flexBasis: 'auto' }
})
