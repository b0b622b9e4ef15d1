const LARGEST_RADIUS = 200
/** Of the available width. It limits a wheel whose few labels are all above or below it. */
const MAX_RADIUS_RATIO = 0.35
/** Fits the smallest phone. */
const RADIUS_WITH_LEGEND = 130
/** Any smaller, and the labels move to a legend to give the wheel their room. */
const SMALLEST_RADIUS = 80
/** Holds "Documentary" over its share, at the usual text size. */
const LABEL = { width: 84, height: 32, gap: 8 }

const pointAt = (turn: number, radius: number) => ({
	x: Math.sin(turn * 2 * Math.PI) * radius,
	y: -Math.cos(turn * 2 * Math.PI) * radius
})

/** One of `count` equal wedges around 0,0, clockwise from the top. Two arcs can close a circle. */
export const wedgePath = (position: number, count: number, radius: number) => {
	const at = (step: number) => {
		const { x, y } = pointAt((position + step) / count, radius)
		return `${x.toFixed(2)} ${y.toFixed(2)}`
	}
	const arc = `A${radius} ${radius} 0 0 1`
	return `M${count > 1 ? '0 0 L' : ''}${at(0)} ${arc} ${at(0.5)} ${arc} ${at(1)} Z`
}

const ALIGNMENTS = ['flex-end', 'center', 'flex-start'] as const

/** The wheel's size in a given width, and each label's box from its centre if there is room. */
export const layOutWheel = (count: number, room: number, fontScale: number) => {
	const width = LABEL.width * fontScale
	const height = LABEL.height * fontScale
	const gap = LABEL.gap * fontScale
	const directions = Array.from({ length: count }, (_, at) => pointAt((at + 0.5) / count, 1))
	const widest = Math.max(...directions.map(({ x }) => Math.abs(x)))
	const radius = Math.min(
		(room / 2 - width) / widest - gap,
		room * MAX_RADIUS_RATIO,
		LARGEST_RADIUS
	)
	if (radius < SMALLEST_RADIUS * fontScale) {
		return { radius: RADIUS_WITH_LEGEND, reach: RADIUS_WITH_LEGEND, labels: null }
	}

	const labels = directions.map(({ x, y }) => {
		const side = Math.sign(Math.round(x * 100))
		return {
			width,
			height,
			left: x * (radius + gap) + ((side - 1) * width) / 2,
			top: y * (radius + gap) + ((y - 1) * height) / 2,
			alignItems: ALIGNMENTS[side + 1]
		}
	})
	const reach = Math.max(radius + gap, ...labels.flatMap(({ top }) => [-top, top + height]))
	return { radius, reach, labels }
}
