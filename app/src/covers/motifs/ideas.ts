import { alcove, medallion } from '../backings'
import {
	across,
	arc,
	box,
	disc,
	leaf,
	line,
	oval,
	path,
	polar,
	repeat,
	roundBox,
	star,
	times
} from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { figure, ground, halo, rays, sparkles, sun } from '../scenery'

const PROFILE =
	'M-18 54Q-12 30-19 18C-38-4-28-35 0-35C18-35 26-22 25-10L24-6 32 7 26 10 27 14 24 16 26 19Q23 21 24 26Q22 33 9 30Q6 42 16 54Z'

export const profile: Motif = scene => {
	const thought = scene.dice.pick([
		stroke(scene.glow, 1.6, line(...times(56, step => polar(step * 0.3, step * 20, -2, -11)))),
		fill(
			scene.glow,
			disc(-2, -11, 6) + repeat(12, ray => leaf(...polar(8, ray * 30, -2, -11), 9, ray * 30, 20))
		),
		fill(
			scene.glow,
			'M0-25A14 14 0 1 0 9-2A13 13 0 0 1 0-25Z' + star(8, -16, 3, 4, 0.3) + star(14, -8, 2, 4, 0.3)
		)
	])
	return [
		...halo(scene, 0, -2, 36),
		...place({ x: 13, y: 1 }, fill(scene.glow, PROFILE, 0.6)),
		...place({ x: 6.5, y: 0.5 }, fill(scene.accent, PROFILE)),
		fill(scene.deep, PROFILE + ground(scene, 52)),
		thought
	]
}

export const portrait: Motif = scene => [
	rays(scene, 0, 4),
	fill(
		scene.deep,
		oval(0, 4, 34, 41) +
			repeat(28, bead => {
				const [x, y] = polar(1, (bead * 360) / 28)
				return disc(x * 34, 4 + y * 41, 2.6)
			})
	),
	fill(scene.accent, oval(0, 4, 30, 37)),
	stroke(scene.paper, 0.5, oval(0, 4, 27.5, 34.5)),
	...place(
		{ scale: 0.56 },
		fill(
			scene.paper,
			PROFILE + disc(-27, scene.dice.pick([-24, 6]), 13) + 'M-18 48H12L24 56Q0 70-26 56Z'
		)
	)
]

export const circuit: Motif = scene => {
	let pads = ''
	const traces = repeat(20, index => {
		const [side, pin] = [Math.floor(index / 5) * 90, (index % 5) - 2]
		const start = polar(pin * 5, side + 90, 0, 5)
		const bend = polar(26 - Math.abs(pin) * 2, side, ...start)
		const end = polar(scene.dice.between(6, 18), side + Math.sign(pin) * 45, ...bend)
		pads += disc(...end, 1.9)
		return line(start, bend, end)
	})
	return [
		...halo(scene, 0, 5, 34),
		stroke(scene.ink, 0.9, traces),
		fill(scene.accent, pads),
		fill(scene.deep, roundBox(-17, -12, 34, 34, 4)),
		...sun(scene, 0, 5, 7)
	]
}

export const robot: Motif = scene => [
	...alcove(scene),
	fill(scene.accent, roundBox(-26, -6, 52, 12, 3) + disc(0, -28, 3.4) + box(-5, 14, 10, 8)),
	fill(
		scene.paper,
		roundBox(-21, -17, 42, 34, scene.dice.between(5, 15)) +
			box(-0.8, -25, 1.6, 9) +
			'M-22 32q0-11 11-11H11q11 0 11 11Z'
	),
	fill(scene.deep, roundBox(-16, -9, 32, 14, 7) + across(-6, 6, 4, x => box(x - 1, 9, 2, 3.5))),
	fill(scene.glow, disc(-8, -2, 3.4) + disc(8, -2, 3.4))
]

export const atom: Motif = scene => {
	const turn = scene.dice.between(0, 60)
	return [
		...medallion(scene),
		...times(3, shell =>
			place(
				{ y: 4, turn: turn + shell * 120 },
				stroke(scene.paper, 1.3, oval(0, 0, 30, 11) + disc(30, 0, 0.8) + disc(30, 0, 2))
			)
		).flat(),
		fill(scene.accent, disc(0, 4, 6))
	]
}

export const flask: Motif = scene => [
	...alcove(scene),
	fill(scene.paper, 'M-8-20H8v3H6V-4L22 26Q24 32 18 32H-18Q-24 32-22 26L-6-4V-17H-8Z'),
	fill(scene.accent, 'M-10 9Q-4 6 1 9T11 10L19.5 27Q20 29.5 17 29.5H-17Q-20 29.5-19.5 27Z'),
	fill(
		scene.glow,
		repeat(
			3,
			bubble =>
				disc(scene.dice.between(-5, 5), -24 - bubble * 4.5, 2.4 - bubble * 0.5) +
				disc(bubble * 8 - 8, scene.dice.between(16, 25), 1.8)
		)
	)
]

export const pulse: Motif = scene => [
	...medallion(scene),
	fill(scene.paper, roundBox(-9, -22, 18, 52, 3) + roundBox(-26, -5, 52, 18, 3)),
	stroke(scene.accent, 2, path`M${scene.left} 4H-16l4 -6l5 12l7 -28l7 40l5 -18H${scene.right}`)
]

export const fortune: Motif = scene => {
	const heights = times(5, pile => 2 + pile * 2 + scene.dice.whole(0, 1))
	return [
		...alcove(scene),
		fill(
			scene.glow,
			heights
				.map((coins, pile) =>
					repeat(coins, coin =>
						roundBox(pile * 12.5 - 31 + scene.dice.between(-0.7, 0.7), 29 - coin * 3.7, 11, 3, 1)
					)
				)
				.join('')
		),
		stroke(scene.accent, 2.6, 'M-30 8L-15-8-7-3 16-25M7-26H17V-16')
	]
}

export const globe: Motif = scene => [
	rays(scene, 0, 4),
	...place(
		{ y: 4, turn: scene.dice.between(-24, 24) },
		fill(scene.deep, disc(0, 0, 34)),
		fill(
			scene.glow,
			'M-24-20L-10-27-4-20-10-13-11-6-17-7-13 0-4 2 0 9-7 18-10 28-14 14-18 6-17 0-27-10ZM6-24L18-26 29-13 24-8 18-11 23-1 19 8 15 19 11 15 10 4 3 0 4-8 12-12 5-16Z'
		),
		stroke(
			scene.haze,
			0.45,
			oval(0, 0, 13, 34) + oval(0, 0, 26, 34) + 'M-34 0H34M-29-17H29M-29 17H29',
			0.6
		),
		stroke(scene.accent, 2, arc(39, 20, 300) + disc(...polar(39, 300), 1.4))
	)
]

export const book: Motif = scene => [
	rays(scene, 0, 10),
	fill(scene.mid, disc(0, 0, 35)),
	...sun(scene, 0, -6, 14),
	sparkles(scene),
	fill(scene.deep, ground(scene, 34)),
	fill(scene.accent, 'M-38 12H38L43 37H5Q0 40-5 37H-43Z'),
	fill(scene.paper, 'M0 10Q16 0 34 7L39 33Q16 27 0 35Q-16 27-39 33L-34 7Q-16 0 0 10Z'),
	stroke(
		scene.mid,
		0.6,
		'M0 10V35' +
			repeat(
				4,
				row =>
					path`M5 ${13 + row * 4.6}q12 -5 ${25 + row} -1M-5 ${13 + row * 4.6}q-12 -5 ${-25 - row} -1`
			),
		0.7
	),
	fill(scene.deep, figure(0, 10, 17))
]

export const quill: Motif = scene => [
	...alcove(scene),
	...place(
		{ x: -6, y: 18, turn: scene.dice.between(14, 30) },
		fill(
			scene.paper,
			'M0-8Q-12-18-10-30L-5-27-9-36Q-6-50 3-57Q12-42 10-30L5-26 9-25Q8-14 0-8ZM-.7-10H.7V4H-.7Z'
		),
		stroke(scene.mid, 0.6, 'M0-8Q0-30 2-48')
	),
	fill(scene.accent, roundBox(-17, 19, 22, 13, 4) + box(-11, 15, 10, 5))
]
