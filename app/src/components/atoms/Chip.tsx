import Check from '@material-symbols/svg-400/outlined/check.svg'
import { StyleSheet } from 'react-native-unistyles'
import { SPACE } from '@/theme'
import { Icon, type IconSource } from './Icon'
import { Text } from './Text'
import { LOOKS, Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	label: string
	/** Makes it a checkbox, or with `role='radio'` one of a set. Without it, it is a button. */
	selected?: boolean
	/** Quieter words after the label, such as a count. */
	detail?: string
	trailingIcon?: IconSource
}

export const Chip = ({
	label,
	selected,
	detail,
	trailingIcon,
	role = selected === undefined ? 'button' : 'checkbox',
	style,
	...props
}: Props) => {
	const look = selected ? 'primary' : 'surface'
	const colour = LOOKS[look].label
	return (
		<Touchable
			role={role}
			aria-checked={selected}
			look={look}
			{...props}
			style={[styles.chip, style]}>
			{selected && role === 'checkbox' && <Icon icon={Check} size={18} colour={colour} />}
			<Text variant='control' colour={colour} style={styles.label}>
				{label}
			</Text>
			{detail ? (
				<Text variant='meta' colour={selected ? colour : 'muted'}>
					{detail}
				</Text>
			) : null}
			{trailingIcon && <Icon icon={trailingIcon} size={18} colour={colour} />}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	chip: {
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACE.small,
		paddingHorizontal: SPACE.inset
	},
	label: { flexShrink: 1 }
})
