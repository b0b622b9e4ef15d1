import { across, archway, disc, leaf, path, repeat, roundBox, star } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { hills, rays, sparkles } from '../scenery'

export const tiles: Motif = scene => {
	const { dice } = scene
	const size = dice.pick([25, 100 / 3])
	const half = size / 2
	const inks = { accent: '', paper: '', deep: '', mid: '' }
	const first = -50 - size * Math.ceil((scene.right - 51) / size)
	for (let y = 52.5 - size * Math.floor(80 / size); y < scene.bottom - 1; y += size) {
		for (let x = first; x < scene.right - 1.5; x += size) {
			inks[dice.pick(['accent', 'paper', 'deep', 'mid'] as const)] += dice.pick([
				path`M${x} ${y}a${size} ${size} 0 0 1 ${size} ${size}H${x}Z`,
				path`M${x} ${y + size}a${size} ${size} 0 0 1 ${size} ${-size}v${size}Z`,
				path`M${x + size} ${y}a${size} ${size} 0 0 1 ${-size} ${size}V${y}Z`,
				repeat(2, bowl => path`M${x + size} ${y + bowl * half}a${half} ${half} 0 0 1 ${-size} 0Z`),
				leaf(x, y + size, size * Math.SQRT2, 45, 42),
				disc(x + half, y + half, half)
			])
		}
	}
	return [
		fill(scene.accent, inks.accent),
		fill(scene.paper, inks.paper),
		fill(scene.deep, inks.deep),
		fill(scene.isNight ? scene.glow : scene.mid, inks.mid)
	]
}

export const chatter: Motif = scene => [
	rays(scene, 0, 6),
	...place(
		{ x: -9, y: -12, turn: scene.dice.between(-10, -2) },
		fill(scene.accent, roundBox(-30, -19, 60, 36, 16) + 'M-18 14H-4L-22 28Z'),
		fill(
			scene.paper,
			across(-12, 12, 12, x => disc(x, -2, 3.6))
		)
	),
	...place(
		{ x: 14, y: 20, turn: scene.dice.between(2, 12) },
		fill(scene.deep, roundBox(-25, -16, 50, 32, 14) + 'M2 14H14L20 26Z'),
		stroke(scene.glow, 2.6, 'M-10 2Q0 13 10 2M-6-7v2M6-7v2')
	)
]

export const rainbow: Motif = scene => {
	const x = scene.dice.between(-10, 10)
	return [
		sparkles(scene),
		...[scene.near, scene.accent, scene.far, scene.paper, scene.mid].map((colour, band) =>
			fill(colour, archway(x, 50, 84 - band * 16, 80 - band * 8))
		),
		fill(scene.deep, hills(scene, 43, 4))
	]
}

export const burst: Motif = scene => {
	const points = scene.dice.whole(9, 13)
	return [
		rays(scene, 0, 5),
		...place(
			{ y: 5, turn: scene.dice.between(-12, 12) },
			fill(scene.deep, star(2, 3, 45, points, 0.64)),
			fill(scene.accent, star(0, 0, 42, points, 0.64)),
			fill(
				scene.paper,
				scene.dice.pick([
					'M-2-23H12L4-5H14L-9 25-3 3H-13Z',
					'M-7-22H7L3.5 8h-7Z' + disc(0, 17, 5),
					star(0, 1, 22)
				])
			)
		)
	]
}

export const ribbons: Motif = scene => {
	const [start, sway] = [scene.dice.between(-200, -100), scene.dice.between(20, 42)]
	return [
		fill(scene.glow, disc(scene.dice.between(8, 24), -19, 16)),
		...[scene.paper, scene.accent, scene.mid, scene.near, scene.deep].map((colour, band) =>
			fill(
				colour,
				path`M${start} ${band * 11 - 2}q35 ${band * 3 - sway} 70 0t70 0t70 0t70 0t70 0V${scene.bottom}H${start}Z`
			)
		)
	]
}
