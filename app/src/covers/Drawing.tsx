import { useId } from 'react'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import { choosePalette, drawWork, type CoverWork } from './design'

interface Props {
	work: CoverWork
	width: number
	height: number
	/** Points to one unit of the scene. */
	scale: number
	/** How far down the subject stands, from 0 to 1. */
	centre: number
}

/** The sky stays nearly flat behind the title and brightens towards the horizon. */
export const SKY = { from: -66, to: 22 }

export const Drawing = ({ work, width, height, scale, centre }: Props) => {
	// A browser resolves an id across the page, and paints nothing if it finds it on a hidden screen.
	const gradientId = `sky${useId().replace(/\W/g, '')}`
	const { sky, haze } = choosePalette(work)
	const view = {
		x: -width / scale / 2,
		y: (-height / scale) * centre,
		width: width / scale,
		height: height / scale
	}
	const frame = {
		left: view.x - 1,
		right: 1 - view.x,
		top: view.y - 1,
		bottom: view.y + view.height + 1
	}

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
					<Stop offset={0} stopColor={sky} />
					<Stop offset={1} stopColor={haze} />
				</LinearGradient>
			</Defs>
			<Rect {...view} fill={`url(#${gradientId})`} />
			{drawWork(work, frame).map((layer, index) => (
				<Path key={index} {...layer} />
			))}
		</Svg>
	)
}
