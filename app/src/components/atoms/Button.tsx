import { useRef } from 'react'
import type { GestureResponderEvent } from 'react-native'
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
	const isPressHandledRef = useRef(false)

	// A blocked JavaScript thread delivers both halves of a double tap before `busy` can render.
	const handlePress = (event: GestureResponderEvent) => {
		if (isPressHandledRef.current) return
		isPressHandledRef.current = true
		requestAnimationFrame(() => (isPressHandledRef.current = false))
		onPress?.(event)
	}

	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			{...props}
			look={look}
			onPress={busy ? undefined : handlePress}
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
