import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { FONTS, RADIUS } from '@/theme'
import { Text } from '../atoms'

/** Stands for a person: the first letter of their name on a disc. */
export const Monogram = ({ name, size }: { name: string; size: number }) => {
	const [initial] = splitGraphemes(name)
	return (
		<View aria-hidden style={styles.disc(size)}>
			<Text colour='onFill' maxFontSizeMultiplier={1} style={styles.initial(size)}>
				{initial?.toUpperCase()}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create(theme => ({
	disc: (size: number) => ({
		width: size,
		height: size,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADIUS.round,
		backgroundColor: theme.colours.primary
	}),
	initial: (size: number) => ({
		fontFamily: FONTS.serif,
		fontSize: size / 2,
		lineHeight: size,
		_web: { fontSize: size / 2, lineHeight: `${size}px` }
	})
}))
