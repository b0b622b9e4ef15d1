import { across, arc, box, disc, leaf, oval, polar, repeat, star } from '../paths'
import { fill, place, stroke, type Motif, type Scene } from '../scene'
import {
	cloud,
	figure,
	halo,
	hills,
	knoll,
	pines,
	rain,
	ridge,
	skyLife,
	sparkles,
	specks,
	sun,
	towers
} from '../scenery'

const cloudBank = ({ dice, left, right, bottom }: Scene, y: number) =>
	across(left, right, 12, x => disc(x, y + dice.between(-3, 4), dice.between(8, 13))) +
	box(left, y, right - left, bottom)

export const planet: Motif = scene => [
	specks(scene),
	...place(
		{ y: 2, turn: scene.dice.between(-30, -10), scale: scene.dice.between(0.9, 1.12) },
		stroke(scene.paper, 2.6, 'M-45 0a45 11 0 0 1 90 0', 0.6),
		fill(scene.dice.pick([scene.accent, scene.isNight ? scene.glow : scene.mid]), disc(0, 0, 25)),
		stroke(scene.deep, 2.4, 'M-18-14Q0-9 18-14M-23-5Q0 1 23-5M-15 18Q0 21 15 18', 0.14),
		fill(scene.deep, 'M0-25a25 25 0 0 1 0 50a34 34 0 0 0 0-50Z', 0.35),
		stroke(scene.paper, 2.6, 'M-45 0a45 11 0 0 0 90 0')
	),
	fill(scene.paper, disc(-33, -26, scene.dice.between(2, 4.5))),
	fill(scene.deep, scene.dice.chance(0.5) ? ridge(scene, 52, 13) : disc(0, 240, 198))
]

export const eclipse: Motif = scene => [
	specks(scene),
	...halo(scene, 0, -6, 30),
	fill(scene.glow, disc(0, -6, 25)),
	fill(scene.deep, disc(-1.2, -5, 23.6)),
	fill(scene.paper, star(...polar(24.5, 48, 0, -6), 11, 4, 0.14)),
	fill(scene.mid, ridge(scene, 40, 13)),
	fill(scene.deep, knoll(scene, 0, 41) + figure(0, 42, 15))
]

export const rocket: Motif = scene => [
	specks(scene),
	...sun(scene, -28, -20, 8),
	...place(
		{ y: -4, turn: scene.dice.between(0, 24) },
		fill(scene.glow, 'M-4 14H4L11 62H-11Z'),
		fill(scene.accent, 'M-7 0L-16 14V22L-5 14H5L16 22V14L7 0Z' + leaf(0, 13, 22, 180, 24)),
		fill(scene.isNight ? scene.paper : scene.deep, 'M0-34Q16-14 6 15H-6Q-16-14 0-34Z'),
		fill(scene.accent, 'M0-34Q5-28 7-21H-7Q-5-28 0-34Z'),
		fill(scene.far, disc(0, -9, 4.2))
	),
	fill(scene.far, cloudBank(scene, 44)),
	fill(scene.near, cloudBank(scene, 56))
]

export const saucer: Motif = scene => [
	specks(scene),
	fill(scene.mid, pines(scene, 42, 22)),
	...place(
		{ y: -18, turn: scene.dice.between(-8, 8) },
		fill(scene.glow, 'M-8 4H8L27 70H-27Z', 0.55),
		fill(scene.paper, 'M-11-3a11 12 0 0 1 22 0Z'),
		fill(scene.accent, oval(0, 1, 30, 7)),
		fill(
			scene.glow,
			across(-20, 20, 10, x => disc(x, 3 - Math.abs(x) / 10, 1.5))
		)
	),
	fill(scene.deep, knoll(scene, 0, 41) + figure(0, scene.dice.pick([42, 27]), 15))
]

export const balloon: Motif = scene => [
	skyLife(scene),
	fill(scene.paper, cloud(-32, 6, 8) + cloud(36, -14, 6) + cloud(72, 10, 8), 0.8),
	fill(scene.far, hills(scene, 34, 7, 40)),
	fill(scene.near, hills(scene, 47, 5)),
	...place(
		{ x: scene.dice.between(-6, 8), y: -14, turn: scene.dice.between(-6, 6) },
		fill(scene.accent, 'M-5 30C-38 4-22-23 0-23S38 4 5 30Z'),
		fill(scene.paper, 'M-3 30C-23 2-13-23 0-23S23 2 3 30Z'),
		fill(scene.mid, 'M-1 30C-8 2-5-23 0-23S8 2 1 30Z'),
		fill(scene.deep, 'M-5 36H5L4 43H-4Z' + box(-4.6, 30, 0.6, 7) + box(4, 30, 0.6, 7))
	)
]

export const kite: Motif = scene => [
	...sun(scene, -18, 22, 22),
	fill(scene.paper, cloud(-28, -16, 7) + cloud(40, 12, 6), 0.75),
	stroke(scene.deep, 0.45, 'M-17 29Q8 20 17-18'),
	...place(
		{ x: 17, y: -19, turn: scene.dice.between(14, 34) },
		stroke(scene.paper, 1, 'M0 20q9 6 5 13t9 11'),
		fill(scene.paper, 'M0-17L13-3 0 21-13-3Z'),
		fill(scene.accent, 'M0-17L13-3H-13L0 21Z')
	),
	fill(scene.mid, hills(scene, 39, 4)),
	fill(scene.deep, knoll(scene, -20, 40) + figure(-20, 41, 17))
]

export const paperPlane: Motif = scene => [
	fill(scene.mid, disc(4, -2, 34)),
	sparkles(scene),
	fill(scene.far, cloudBank(scene, 42)),
	stroke(scene.paper, 0.8, 'M-12 12C-24 30-46 24-38 14S-18 38-70 42', 0.8),
	...place(
		{ x: 4, y: -4, turn: scene.dice.between(-10, 8) },
		fill(scene.accent, 'M-11 4L28-18-1 12-11 18Z'),
		fill(scene.paper, 'M28-18L-12 5-28-3ZM28-18L12 19-7 8Z')
	),
	fill(scene.near, cloudBank(scene, 56))
]

export const crescent: Motif = scene => [
	specks(scene),
	fill(scene.mid, disc(0, -2, 35), scene.isNight ? 0.4 : 1),
	...place(
		{ y: -2, turn: scene.dice.between(-35, -5) },
		fill(scene.glow, 'M8-26A27 27 0 1 0 8 26A29 29 0 0 1 8-26Z')
	),
	sparkles(scene),
	fill(scene.paper, cloud(scene.dice.between(8, 20), scene.dice.between(6, 18), 8)),
	fill(scene.far, scene.dice.chance(0.5) ? cloudBank(scene, 38) : towers(scene, 48, 26, 10).walls),
	fill(scene.near, cloudBank(scene, 52))
]

export const storm: Motif = scene => [
	rain(scene),
	...halo(scene, 0, 8, 24),
	fill(scene.mid, hills(scene, 35, 4)),
	fill(scene.isNight ? scene.glow : scene.accent, 'M-3-14H11L3 4H13L-8 42-2 14H-12Z'),
	fill(scene.mid, cloud(-26, -15, 14) + cloud(30, -13, 13)),
	fill(scene.deep, cloud(0, -9, 17) + hills(scene, 44, 3) + figure(22, 46, 14))
]

const AEROPLANE = 'M0-14Q2-13 2-6L17-2V1L2 2 1 10 6 12V14H-6V12L-1 10-2 2-17 1V-2L-2-6Q-2-13 0-14Z'

export const squadron: Motif = scene => {
	const turn = scene.dice.between(15, 50)
	return [
		...halo(scene, 0, -6, 28),
		fill(scene.glow, 'M-30 50L110-70V-30ZM32 50L-110-66V-28Z', 0.22),
		fill(scene.glow, disc(0, -8, 23)),
		...place({ x: 2, y: -10, turn, scale: 1.25 }, fill(scene.deep, AEROPLANE)),
		...place({ x: -31, y: 3, turn, scale: 0.6 }, fill(scene.deep, AEROPLANE)),
		...place({ x: 29, y: 13, turn, scale: 0.5 }, fill(scene.deep, AEROPLANE)),
		fill(scene.mid, cloudBank(scene, 40)),
		fill(scene.deep, towers(scene, 52, 17, 9).walls)
	]
}

export const dragon: Motif = scene => [
	...sun(scene, 0, -7, 29),
	fill(scene.far, ridge(scene, 36, 22)),
	...place(
		{ y: -4, turn: scene.dice.between(-14, 4) },
		fill(
			scene.deep,
			'M36-9L29-13 23-18 24-13Q16-12 13-3L9-3Q12-14 6-23L-22-33Q-13-26-15-21Q-22-22-30-17Q-18-15-17-10Q-10-10-6 0C-16 4-20 16-31 8L-29 4-39 2-36 12-33 10C-22 22-12 12-4 10L-7 17 0 16-2 14 3 10 9 8 12 13 16 12 13 7Q19 3 21-5Q25-8 28-6L35-5 30-8ZM11-5Q18-18 14-30L-2-36Q8-26 8-20Z'
		)
	),
	fill(scene.mid, ridge(scene, 46, 18, 18)),
	fill(scene.deep, ridge(scene, 56, 14))
]

export const orbits: Motif = scene => {
	const body = (radius: number, size: number) =>
		disc(...polar(radius, scene.dice.between(60, 300), 0, 6), size)
	return [
		specks(scene),
		fill(scene.deep, disc(0, 6, 44), 0.85),
		stroke(
			scene.paper,
			0.45,
			repeat(4, ring => arc(16 + ring * 7.5, 0, 359.9, 0, 6)),
			0.6
		),
		...sun(scene, 0, 6, 8),
		fill(scene.accent, body(23.5, 4) + body(38.5, 2.4)),
		fill(scene.paper, body(16, 2) + body(31, 3.2))
	]
}
