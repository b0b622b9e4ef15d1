import {
	Platform,
	Pressable,
	type PressableProps,
	type StyleProp,
	type ViewStyle
} from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { pressWithSpace } from '@/device/keys'
import { RADIUS, TARGET, type Colour } from '@/theme'

interface Paint {
	fill: Colour
	label: Colour
	/** Without one, the control fades while it is held. */
	pressed?: Colour
}

const paints = {
	primary: { fill: 'primary', label: 'onFill', pressed: 'primaryPressed' },
	surface: { fill: 'surface', label: 'text', pressed: 'divider' },
	plain: { fill: 'clear', label: 'text' },
	link: { fill: 'clear', label: 'primaryText' },
	danger: { fill: 'danger', label: 'onFill' },
	artPrimary: { fill: 'onArt', label: 'onArtInverse' },
	artSurface: { fill: 'artSurface', label: 'onArt' },
	artShade: { fill: 'artShade', label: 'onArt' }
} satisfies Record<string, Paint>

export type Look = keyof typeof paints

export const LOOKS: Record<Look, Paint> = paints

export interface TouchableProps extends Omit<PressableProps, 'style'> {
	look?: Look
	/** False keeps a disabled control readable, for one whose words say why it is disabled. */
	dimmed?: boolean
	style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a target for a thumb, and pressed and disabled looks. */
export const Touchable = ({
	look = 'plain',
	role = 'button',
	dimmed = true,
	style,
	...props
}: TouchableProps) => (
	<Pressable
		// iOS has no trait for a tab, and would read one as plain text.
		role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
		{...pressWithSpace}
		{...props}
		style={({ pressed }) => [
			styles.control(look, pressed),
			style,
			props.disabled && dimmed && styles.disabled
		]}
	/>
)

const styles = StyleSheet.create(theme => ({
	control: (look: Look, held: boolean) => ({
		minHeight: TARGET,
		minWidth: TARGET,
		borderRadius: RADIUS.control,
		backgroundColor: theme.colours[(held ? LOOKS[look].pressed : undefined) ?? LOOKS[look].fill],
		opacity: held && !LOOKS[look].pressed ? 0.65 : 1
	}),
	disabled: { opacity: 0.45 }
}))
