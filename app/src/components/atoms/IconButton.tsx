import { StyleSheet } from 'react-native-unistyles'
import { RADIUS } from '@/theme'
import { Icon, type IconSource } from './Icon'
import { LOOKS, Touchable, type TouchableProps } from './Touchable'

interface Props extends TouchableProps {
	icon: IconSource
	label: string
	round?: boolean
}

export const IconButton = ({ icon, label, round, look = 'plain', style, ...props }: Props) => (
	<Touchable
		aria-label={label}
		{...props}
		look={look}
		style={[styles.button, round && styles.round, style]}>
		<Icon icon={icon} colour={LOOKS[look].label} />
	</Touchable>
)

const styles = StyleSheet.create({
	button: { alignItems: 'center', justifyContent: 'center' },
	round: { borderRadius: RADIUS.round }
})
