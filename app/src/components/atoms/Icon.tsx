import { memo, type FC } from 'react'
import { View } from 'react-native'
import type { SvgProps } from 'react-native-svg'
import { useUnistyles } from 'react-native-unistyles'
import type { Colour } from '@/theme'

/** The default export of a file in `@material-symbols/svg-400/outlined`. */
export type IconSource = FC<SvgProps>

interface Props {
	icon: IconSource
	size?: number
	colour?: Colour
}

export const Icon = memo(({ icon: Drawing, size = 24, colour = 'text' }: Props) => {
	const { theme } = useUnistyles()
	return (
		<View aria-hidden>
			<Drawing width={size} height={size} fill={theme.colours[colour]} />
		</View>
	)
})
