import { Text as NativeText, type TextProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { LARGEST_TEXT, scalableInBrowser, TYPE, type Colour, type TextVariant } from '@/theme'

interface Props extends TextProps {
	variant?: TextVariant
	colour?: Colour
	centred?: boolean
	maxFontSizeMultiplier?: number
}

export const Text = ({
	variant = 'body',
	colour = 'text',
	centred,
	maxFontSizeMultiplier = LARGEST_TEXT,
	style,
	...props
}: Props) => (
	<NativeText
		{...props}
		maxFontSizeMultiplier={maxFontSizeMultiplier}
		style={[styles.text(variant, colour, maxFontSizeMultiplier), centred && styles.centred, style]}
	/>
)

const styles = StyleSheet.create(theme => ({
	text: (variant: TextVariant, colour: Colour, most: number) => ({
		...TYPE[variant],
		color: theme.colours[colour],
		_web: {
			fontSize: scalableInBrowser(TYPE[variant].fontSize, most),
			lineHeight: scalableInBrowser(TYPE[variant].lineHeight, most)
		}
	}),
	centred: { textAlign: 'center' }
}))
