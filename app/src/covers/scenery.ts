import { across, box, disc, path, polar, polygon, repeat, spike, star } from './paths'
import { fill, stroke, type Scene } from './scene'

export const halo = ({ glow }: Scene, x: number, y: number, radius: number) => [
	fill(glow, disc(x, y, radius * 1.3), 0.1),
	fill(glow, disc(x, y, radius), 0.16)
]

export const sun = (scene: Scene, x: number, y: number, radius: number) => [
	fill(scene.glow, disc(x, y, radius + 5), 0.18),
	fill(scene.glow, disc(x, y, radius))
]

export const lowSun = (scene: Scene) =>
	sun(scene, scene.dice.between(-20, 20), scene.dice.between(-16, -6), scene.dice.between(13, 21))

/** Stars, snow or sparks. They keep below the title, where they would read as punctuation. */
export const specks = ({ dice, left, right, bottom, paper }: Scene, size = 0.55) =>
	fill(
		paper,
		across(left, right, 4, x => disc(x, dice.between(-40, bottom), dice.between(0.2, size))),
		0.8
	)

export const sparkles = ({ dice, paper }: Scene) =>
	fill(
		paper,
		repeat(6, index => {
			const [x, y] = polar(dice.between(37, 44), 38 + index * 56 + dice.between(-12, 12))
			return star(x, y, dice.between(1.8, 4), 4, 0.28)
		})
	)

export const flock = ({ dice, deep }: Scene, x: number, y: number) =>
	stroke(
		deep,
		0.7,
		repeat(
			3,
			index => path`M${x + index * 7} ${y + dice.between(-5, 5)}q1.8 -1.6 3 .6q1.2 -2.2 3 -.6`
		)
	)

export const skyLife = (scene: Scene) =>
	scene.isNight ? specks(scene) : flock(scene, scene.dice.between(-42, 20), -31)

export const rays = ({ dice, glow }: Scene, x = 0, y = 0) => {
	const count = dice.whole(9, 16)
	const step = 360 / count
	const ray = (index: number) =>
		polygon([x, y], polar(300, index * step, x, y), polar(300, (index + 0.5) * step, x, y))
	return fill(glow, repeat(count, ray), 0.11)
}

export const ground = ({ left, right, bottom }: Scene, y: number) =>
	box(left, y, right - left, bottom - y)

const land = ({ left, right, bottom }: Scene, from: number, y: number, outline: string) =>
	path`M${from} ${y}` + outline + path`L${right} ${bottom + 40}H${left}Z`

export const hills = (scene: Scene, y: number, swell: number, span = 60) => {
	const { dice, left, right } = scene
	const from = left - dice.between(span, span * 3)
	const outline = across(from + span, right + span, span, (x, index) => {
		const height = y + swell * dice.between(0.4, 1) * (index % 2 ? 1 : -1)
		return path`S${x - span / 2} ${height} ${x} ${height}`
	})
	return land(scene, from, y, outline)
}

export const ridge = (scene: Scene, y: number, height: number, span = 14) => {
	const { dice, left, right } = scene
	const from = left - dice.between(span, span * 3)
	const outline = across(
		from,
		right + span,
		span,
		(x, index) =>
			path`L${x + dice.between(-3, 3)} ${y - height * (index % 2 ? dice.between(0.55, 1) : dice.between(0, 0.3))}`
	)
	return land(scene, from, y, outline)
}

export const waves = (scene: Scene, y: number, span: number) => {
	const from = scene.left - scene.dice.between(0, span)
	return land(
		scene,
		from,
		y,
		across(from, scene.right, span, () => path`q${span / 2} ${span * 0.42} ${span} 0`)
	)
}

/** A hilltop at a known height, for something to stand on. */
export const knoll = (scene: Scene, x: number, y: number) =>
	path`M${x - 90} ${y + 24}C${x - 45} ${y + 20} ${x - 45} ${y} ${x} ${y}S${x + 45} ${y + 20} ${x + 90} ${y + 24}Z` +
	ground(scene, y + 23)

export const pine = (x: number, base: number, height: number) =>
	repeat(3, tier =>
		spike(x, base - tier * height * 0.26, height * (0.46 - tier * 0.11), height * 0.48)
	)

export const pines = (scene: Scene, y: number, height: number) =>
	across(scene.left, scene.right, height * 0.36, x =>
		pine(x + scene.dice.between(-2, 2), y + 1, height * scene.dice.between(0.6, 1.1))
	) + ground(scene, y)

export const towers = (scene: Scene, y: number, height: number, width = 12) => {
	const { dice, left, right } = scene
	let windows = ''
	const walls = across(left - dice.between(0, width), right, width, x => {
		const roof = y - height * dice.between(0.35, 1)
		windows += across(roof + 3, y - 4, 4.5, floor =>
			repeat(3, bay =>
				dice.chance(0.27) ? box(x + width * (0.16 + bay * 0.25), floor, 1.4, 2.2) : ''
			)
		)
		const crown = dice.chance(0.35)
			? box(x + width * 0.22, roof - 3, width / 2, 4) + spike(x + width * 0.47, roof - 2, 1.4, 9)
			: ''
		return box(x, roof, width * 0.94, y - roof + 1) + crown
	})
	return { walls: walls + ground(scene, y), windows }
}

/** Someone in a long coat, seen from far off. */
export const figure = (x: number, base: number, height: number) => {
	const unit = height / 20
	const side = [
		[1, 16.4],
		[2.7, 15.4],
		[3.4, 6],
		[1.9, 6],
		[1.6, 0],
		[0.5, 0],
		[0.2, 6]
	] as const
	const outline = [...side, ...side.map(([dx, dy]) => [-dx, dy] as const).reverse()]
	return (
		disc(x, base - 18 * unit, 1.9 * unit) +
		polygon(...outline.map(([dx, dy]) => [x + dx * unit, base - dy * unit] as const))
	)
}

export const cloud = (x: number, y: number, size: number) =>
	path`M${x - size * 2} ${y}a${size * 0.6} ${size * 0.6} 0 0 1 ${size} ${-size * 0.55}a${size} ${size} 0 0 1 ${size * 1.9} ${-size * 0.1}a${size * 0.7} ${size * 0.7} 0 0 1 ${size * 1.1} ${size * 0.65}Z`

export const rain = ({ dice, left, right, paper }: Scene) =>
	stroke(
		paper,
		0.4,
		across(left, right, 2.5, x => path`M${x} ${dice.between(-38, 40)}l-2 8`),
		0.45
	)
