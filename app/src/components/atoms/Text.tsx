import { Text as NativeText, type TextProps } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { TYPE, type Colour, type TextVariant } from '@/theme'

interface Props extends TextProps {
	variant?: TextVariant
	colour?: Colour
	centred?: boolean
}

export const Text = ({ variant = 'body', colour = 'text', centred, style, ...props }: Props) => (
	<NativeText {...props} style={[styles.text(variant, colour), centred && styles.centred, style]} />
)

const styles = StyleSheet.create(theme => ({
	text: (variant: TextVariant, colour: Colour) => ({
		...TYPE[variant],
		color: theme.colours[colour]
	}),
	centred: { textAlign: 'center' }
}))
