export type Point = readonly [x: number, y: number]

const round = (value: number) => Math.round(value * 100) / 100

/** A template tag for path data that keeps its numbers short. */
export const path = (parts: TemplateStringsArray, ...values: number[]) =>
	parts.reduce((d, part, index) => `${d}${round(values[index - 1] ?? 0)}${part}`)

export const times = <T>(count: number, make: (index: number) => T) =>
	Array.from({ length: count }, (_, index) => make(index))

export const repeat = (count: number, draw: (index: number) => string) =>
	times(count, draw).join('')

/** Draws at each step from one edge to just past the other. */
export const across = (
	from: number,
	to: number,
	step: number,
	draw: (at: number, index: number) => string
) => repeat(Math.ceil((to - from) / step) + 1, index => draw(from + index * step, index))

/** Degrees run clockwise from twelve o'clock. */
export const polar = (radius: number, degrees: number, x = 0, y = 0): Point => [
	x + radius * Math.sin((degrees * Math.PI) / 180),
	y - radius * Math.cos((degrees * Math.PI) / 180)
]

export const line = (...points: Point[]) => `M${points.map(([x, y]) => path`${x} ${y}`).join('L')}`

// Closed shapes run clockwise, so that overlaps within one path add up and leave no hole.
export const polygon = (...points: Point[]) => `${line(...points)}Z`

export const box = (x: number, y: number, width: number, height: number) =>
	path`M${x} ${y}h${width}v${height}h${-width}Z`

export const roundBox = (x: number, y: number, width: number, height: number, radius: number) => {
	const corner = (dx: number, dy: number) =>
		path`a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`
	return [
		path`M${x + radius} ${y}H${x + width - radius}` + corner(1, 1),
		path`V${y + height - radius}` + corner(-1, 1),
		path`H${x + radius}` + corner(-1, -1),
		path`V${y + radius}` + corner(1, -1),
		'Z'
	].join('')
}

export const oval = (x: number, y: number, wide: number, tall: number) =>
	path`M${x - wide} ${y}a${wide} ${tall} 0 0 1 ${round(wide) * 2} 0a${wide} ${tall} 0 0 1 ${round(wide) * -2} 0Z`

export const disc = (x: number, y: number, radius: number) => oval(x, y, radius, radius)

export const arc = (radius: number, from: number, to: number, x = 0, y = 0) => {
	const [endX, endY] = polar(radius, to, x, y)
	return (
		line(polar(radius, from, x, y)) +
		path`A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${endX} ${endY}`
	)
}

export const spike = (x: number, base: number, width: number, height: number) =>
	polygon([x - width / 2, base], [x, base - height], [x + width / 2, base])

export const archway = (x: number, base: number, width: number, height: number) =>
	path`M${x - width / 2} ${base}v${width / 2 - height}a${width / 2} ${width / 2} 0 0 1 ${width} 0V${base}Z`

export const star = (x: number, y: number, radius: number, points = 5, waist = 0.42) =>
	polygon(
		...times(points * 2, index =>
			polar(index % 2 ? radius * waist : radius, (index * 180) / points, x, y)
		)
	)

/** A pointed leaf or petal that grows from a point. */
export const leaf = (x: number, y: number, length: number, degrees: number, spread = 32) => {
	const [tipX, tipY] = polar(length, degrees, x, y)
	const [leftX, leftY] = polar(length * 0.62, degrees - spread, x, y)
	const [rightX, rightY] = polar(length * 0.62, degrees + spread, x, y)
	return path`M${x} ${y}Q${leftX} ${leftY} ${tipX} ${tipY}Q${rightX} ${rightY} ${x} ${y}Z`
}
