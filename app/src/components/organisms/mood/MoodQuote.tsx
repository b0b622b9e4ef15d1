import Pencil from '@material-symbols/svg-400/outlined/edit.svg'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Text, Touchable } from '@/components/atoms'
import { SPACE } from '@/theme'

/** The person's own words above their results, and the way back to change them. */
export const MoodQuote = ({ text, onPress }: { text: string; onPress: () => void }) => (
	<Touchable aria-label={`${text}: change your words`} onPress={onPress} style={styles.quote}>
		<Text variant='note' numberOfLines={3} style={styles.text}>
			“{text}”
		</Text>
		<Icon icon={Pencil} size={20} colour='muted' />
	</Touchable>
)

const styles = StyleSheet.create({
	quote: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACE.gutter,
		paddingRight: SPACE.gutter
	},
	text: { flex: 1 }
})
