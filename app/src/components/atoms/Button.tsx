import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Icon, type IconSource } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { LOOKS, Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	label: string
	icon?: IconSource
	/** Shows a spinner and ignores presses. */
	busy?: boolean
}

export const Button = ({
	label,
	icon,
	busy,
	look = 'primary',
	onPress,
	style,
	...props
}: Props) => {
	const colour = LOOKS[look].label
	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			{...props}
			look={look}
			onPress={busy ? undefined : onPress}
			style={[styles.button, style]}>
			{busy ? <Spinner colour={colour} /> : icon && <Icon icon={icon} size={20} colour={colour} />}
			<Text variant='button' colour={colour} centred style={styles.label}>
				{label}
			</Text>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		minHeight: 48,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACE.gutter,
		paddingHorizontal: SPACE.inset,
		paddingVertical: SPACE.small
	},
	label: { flexShrink: 1 }
})
