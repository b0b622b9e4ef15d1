import { useId } from 'react'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'

interface Props {
	/** From the top down: how far (0 to 1), and how dark it is there. */
	stops: [offset: number, opacity: number][]
	/** A dark shade of the art itself dims it without turning it grey. */
	colour?: string
}

/** Darkens the art beneath it, so that white text can be read on any cover. */
export const Scrim = ({ stops, colour = 'black' }: Props) => {
	const id = useId()
	return (
		<View aria-hidden style={styles.scrim}>
			<Svg width='100%' height='100%'>
				<Defs>
					<LinearGradient id={id} x1='0' y1='0' x2='0' y2='1'>
						{stops.map(([offset, opacity], index) => (
							<Stop key={index} offset={offset} stopColor={colour} stopOpacity={opacity} />
						))}
					</LinearGradient>
				</Defs>
				<Rect width='100%' height='100%' fill={`url(#${id})`} />
			</Svg>
		</View>
	)
}

const styles = StyleSheet.create({
	scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 }
})
