import { alcove, medallion } from '../backings'
import { arc, box, disc, line, oval, path, polar, repeat, roundBox, times } from '../paths'
import { fill, place, squareEnded, stroke, type Motif, type Scene } from '../scene'
import { figure, ground, halo, rays } from '../scenery'

const brokenRings = ({ dice }: Scene, count: number, gap: number) =>
	repeat(count, ring => {
		const [start, pieces] = [dice.between(0, 360), 2 + Math.floor(ring / 2)]
		const opening = 52 / (ring + 1)
		return repeat(pieces, piece =>
			arc(
				(ring + 1) * gap,
				start + (piece * 360) / pieces,
				start + ((piece + 1) * 360) / pieces - opening
			)
		)
	})

export const maze: Motif = scene =>
	place(
		{ y: 5 },
		fill(scene.deep, disc(0, 0, 43)),
		squareEnded(stroke(scene.dice.pick([scene.glow, scene.haze]), 2.3, brokenRings(scene, 7, 5.5))),
		fill(scene.accent, disc(0, 0, 3))
	)

export const spiral: Motif = scene => {
	const twist = scene.dice.between(70, 130)
	const edge = (from: number) =>
		times(23, step => polar(step * 2, from + Math.sqrt(step / 22) * twist * 1.6))
	return place(
		{ y: 5 },
		fill(scene.dice.pick([scene.accent, scene.far]), disc(0, 0, 43)),
		fill(
			scene.deep,
			repeat(8, arm => line(...edge(arm * 45), ...edge(arm * 45 + 22).reverse()))
		),
		stroke(scene.deep, 3, disc(0, 0, 43.5)),
		fill(scene.glow, disc(0, 0, 13)),
		fill(scene.deep, figure(0, 10, 20))
	)
}

export const eye: Motif = scene => {
	const x = scene.dice.between(-6, 6)
	return [
		rays(scene),
		stroke(
			scene.deep,
			1.8,
			repeat(9, lash => line(polar(40, lash * 12 - 48, 0, 22), polar(52, lash * 12 - 48, 0, 22)))
		),
		fill(scene.deep, 'M-46 0Q0-47 46 0Q0 45-46 0Z'),
		fill(scene.paper, 'M-40 0Q0-38 40 0Q0 38-40 0Z'),
		fill(scene.accent, disc(x, 0, 17)),
		stroke(
			scene.deep,
			0.5,
			repeat(24, fibre => line(polar(10, fibre * 15, x), polar(15, fibre * 15, x))),
			0.4
		),
		fill(scene.deep, disc(x, 0, 8) + ground(scene, 46) + figure(0, 46.5, 16)),
		fill(scene.paper, disc(x + 5, -5, 2.8))
	]
}

export const keyhole: Motif = scene => [
	...halo(scene, 0, 2, 36),
	fill(
		scene.deep,
		scene.dice.pick([roundBox(-29, -37, 58, 82, 29), roundBox(-28, -36, 56, 80, 6), disc(0, 4, 41)])
	),
	fill(scene.glow, disc(0, -10, 14) + 'M-6 0H6L14 33H-14Z'),
	fill(scene.accent, figure(0, 33, 24))
]

export const key: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 4, turn: scene.dice.between(-50, 50) },
		stroke(scene.glow, 3, disc(0, -25, 6) + disc(-7.5, -15, 6) + disc(7.5, -15, 6)),
		fill(scene.glow, 'M-2-12H2V17H13v4H9v4h4v4H2v4H-2Z'),
		fill(scene.accent, roundBox(-5, -6, 10, 4, 2))
	)
]

export const lens: Motif = scene => [
	fill(
		scene.near,
		repeat(
			9,
			step =>
				oval(step * 13 - 56, 46 - step * 3 + (step % 2) * 6, 4, 2) +
				disc(step * 13 - 62.5, 46.5 - step * 3 + (step % 2) * 6, 1.7)
		),
		0.55
	),
	...halo(scene, -6, -6, 32),
	...place(
		{ x: -6, y: -6, turn: scene.dice.between(-50, -25) },
		fill(scene.deep, disc(0, 0, 28) + box(-2, 26, 4, 10) + roundBox(-4.5, 33, 9, 28, 4)),
		fill(scene.paper, disc(0, 0, 24))
	),
	...place(
		{ x: -6, y: -6 },
		scene.dice.pick([
			stroke(scene.accent, 1.4, brokenRings(scene, 6, 3.2)),
			fill(scene.accent, figure(0, 17, 34) + oval(0, 17, 11, 1.5)),
			fill(
				scene.accent,
				oval(-7, -1, 5, 9) + disc(-6, 13.5, 4) + oval(7, -9, 5, 9) + disc(6, 5.5, 4)
			),
			stroke(scene.accent, 2.6, 'M-18 0Q0-18 18 0Q0 18-18 0Z' + disc(0, 0, 5) + disc(0, 0, 3))
		])
	)
]

export const chess: Motif = scene => [
	...alcove(scene),
	fill(
		scene.far,
		repeat(
			40,
			square =>
				path`M${(square % 20) * 20 - 200 + Math.floor(square / 20) * 10} ${33 + Math.floor(square / 20) * 10}h10v10h-10Z`
		)
	),
	fill(
		scene.paper,
		scene.dice.pick([
			'M-1.5-32h3v4h4v3h-4v4L10-18 6-5h4v3H5Q5 14 12 24H-12Q-5 14-5-2h-5V-5h4L-10-18-1.5-21v-4h-4v-3h4Z',
			'M-12 24Q-12 10 0-2Q-6-3-13 3L-19-3Q-12-16-5-20L-4-27 2-21Q22-14 12 24Z'
		]) + roundBox(-15, 25, 30, 7, 2)
	),
	fill(scene.accent, disc(25, 11, 4.5) + 'M22 14h6Q28 25 33 32H17Q22 25 22 14Z')
]
