import { useId, type ReactNode } from 'react'
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { draw, SKY, type Art } from './design'
import { PALETTES } from './palettes'

interface Props {
	art: Art
	width: number
	height: number
	/** Points to one unit of the scene. */
	scale: number
	/** How far down the subject stands, from 0 to 1. */
	centre: number
	children?: ReactNode
}

export const Drawing = ({ art, width, height, scale, centre, children }: Props) => {
	// A browser resolves an id across the page, and paints nothing if it finds it on a hidden screen.
	const gradientId = `sky${useId().replace(/\W/g, '')}`
	const view = {
		x: -width / scale / 2,
		y: (-height / scale) * centre,
		width: width / scale,
		height: height / scale
	}
	const palette = PALETTES[art.palette]
	const { isMirrored, layers } = draw(art)

	return (
		<Svg
			aria-hidden
			width={width}
			height={height}
			viewBox={[view.x, view.y, view.width, view.height].join(' ')}>
			<Defs>
				<LinearGradient
					id={gradientId}
					gradientUnits='userSpaceOnUse'
					x1={0}
					x2={0}
					y1={SKY.from}
					y2={SKY.to}>
					<Stop offset={0} stopColor={palette.sky} />
					<Stop offset={1} stopColor={palette.haze} />
				</LinearGradient>
			</Defs>
			<Rect {...view} fill={`url(#${gradientId})`} />
			<G transform={`scale(${isMirrored ? -1 : 1} 1)`}>
				{layers.map((layer, index) => (
					<Path key={index} {...layer} />
				))}
			</G>
			{children}
		</Svg>
	)
}
