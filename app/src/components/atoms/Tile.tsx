import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Icon, type IconSource } from './Icon'
import { Text } from './Text'
import { LOOKS, Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	icon: IconSource
	label: string
}

/** An icon over a word. Tiles share a row equally. */
export const Tile = ({ icon, label, look = 'surface', style, ...props }: Props) => (
	<Touchable {...props} look={look} style={[styles.tile, style]}>
		<Icon icon={icon} size={22} colour={LOOKS[look].label} />
		<Text variant='badge' colour={LOOKS[look].label} centred maxFontSizeMultiplier={1.4}>
			{label}
		</Text>
	</Touchable>
)

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 0,
		alignItems: 'center',
		justifyContent: 'center',
		gap: 3,
		minHeight: 58,
		paddingVertical: SPACE.small
	}
})
