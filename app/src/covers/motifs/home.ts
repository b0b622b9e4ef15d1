import { alcove, medallion } from '../backings'
import { across, box, disc, leaf, oval, path, polar, repeat, roundBox } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import {
	figure,
	ground,
	halo,
	hills,
	knoll,
	rain,
	skyLife,
	sparkles,
	sun,
	towers
} from '../scenery'

const HEART = 'M0 24C-44-4-18-36 0-13C18-36 44-4 0 24Z'

export const hearts: Motif = scene => [
	...medallion(scene),
	...place({ x: -8, turn: scene.dice.between(-22, -8), scale: 0.9 }, fill(scene.paper, HEART)),
	...place(
		{ x: 10, y: 11, turn: scene.dice.between(8, 22), scale: 0.78 },
		fill(scene.accent, HEART, 0.92)
	)
]

export const couple: Motif = scene => [
	skyLife(scene),
	...sun(scene, 0, 2, scene.dice.between(25, 31)),
	fill(scene.far, scene.dice.chance(0.5) ? towers(scene, 34, 22, 8).walls : hills(scene, 25, 4)),
	fill(scene.accent, 'M4 9H8L13 27H0Z'),
	fill(
		scene.deep,
		knoll(scene, 0, 33) +
			figure(-6, 34, 32) +
			disc(5.5, 6, 2.9) +
			disc(8.6, 5, 1.6) +
			box(4, 27, 1.3, 7) +
			box(7, 27, 1.3, 7) +
			'M-3 16L1 19 4 13l.8 1L1 21-3 18Z'
	)
]

export const family: Motif = scene => {
	const heights = scene.dice.pick([
		[28, 16],
		[27, 15, 25],
		[14, 28, 25, 18]
	])
	return [
		skyLife(scene),
		...sun(scene, scene.dice.between(-6, 6), 8, scene.dice.between(26, 33)),
		fill(scene.far, hills(scene, 28, 4)),
		fill(
			scene.near,
			knoll(scene, 0, 34) +
				heights
					.map((height, index) => figure((index - (heights.length - 1) / 2) * 9.5, 36, height))
					.join('')
		),
		fill(scene.deep, hills(scene, 48, 3))
	]
}

export const flowers: Motif = scene => {
	const { dice } = scene
	const petals = dice.pick([6, 8, 12])
	const bloom = (x: number, y: number, size: number) =>
		repeat(petals, petal => leaf(x, y, size, (petal * 360) / petals + x, 300 / petals))
	const [tall, left, right] = [
		[dice.between(-5, 5), -16],
		[-28, dice.between(2, 16)],
		[28, dice.between(0, 14)]
	] as const
	const each = (draw: (x: number, y: number) => string) =>
		[tall, left, right].map(([x, y]) => draw(x, y)).join('')
	return [
		fill(scene.mid, disc(0, 12, 46), 0.55),
		stroke(
			scene.deep,
			1.3,
			each((x, y) => path`M${x} ${y}Q${x} 34 ${x / 3} 54`)
		),
		fill(
			scene.deep,
			across(scene.left, scene.right, 9, x =>
				leaf(x, 56, dice.between(18, 34), dice.between(-35, 35), 20)
			) + ground(scene, 51)
		),
		fill(scene.accent, bloom(...tall, 22)),
		fill(scene.paper, bloom(...left, 15) + bloom(...right, 16)),
		fill(
			scene.deep,
			each((x, y) => disc(x, y, 4))
		)
	]
}

export const letter: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 4, turn: scene.dice.between(-16, 12) },
		fill(scene.paper, roundBox(-28, -18, 56, 37, 2)),
		stroke(scene.far, 0.8, 'M-27-17L0 5 27-17M-27 18L-8-1M27 18L8-1'),
		fill(
			scene.accent,
			repeat(7, lobe => disc(...polar(3.4, lobe * 51, 0, 4), 3.6))
		)
	)
]

export const teacup: Motif = scene => [
	...alcove(scene),
	stroke(
		scene.paper,
		1.6,
		repeat(3, wisp => path`M${wisp * 9 - 9} -4q-5 -6 0 -11t0 ${scene.dice.between(-13, -7)}`),
		0.65
	),
	stroke(scene.paper, 3, 'M19 7C34 4 32 21 15 22'),
	fill(scene.paper, 'M-21 2H21Q21 24 8 28H-8Q-21 24-21 2Z'),
	fill(
		scene.accent,
		'M-28 28H28Q24 32 16 32H-16Q-24 32-28 28Z' + across(-14, 14, 7, x => disc(x, 10, 2.2))
	)
]

export const sofa: Motif = scene => [
	fill(
		scene.mid,
		across(scene.left, scene.right, 10, x => box(x, -38, 5, 76)),
		0.14
	),
	fill(scene.glow, 'M28-14H42L58 36H12Z', 0.4),
	fill(
		scene.deep,
		ground(scene, 36) +
			box(34.4, -16, 1.2, 54) +
			box(-25, -30, 28, 21) +
			box(-36, 30, 3, 7) +
			box(17, 30, 3, 7)
	),
	fill(scene.glow, 'M30-27H40L44-14H26Z' + box(-23, -28, 24, 17)),
	fill(scene.near, roundBox(-36, 1, 56, 24, 7) + 'M-23-11l8-10 5 6 4-3 7 7Z'),
	fill(
		scene.accent,
		roundBox(-42, 12, 10, 20, 4) +
			roundBox(16, 12, 10, 20, 4) +
			roundBox(-31.3, 21, 23, 11, 2) +
			roundBox(-7.7, 21, 23, 11, 2)
	),
	...place(
		{ x: scene.dice.pick([-23, 7]), y: 14, turn: 14 },
		fill(scene.paper, roundBox(-6, -6, 12, 12, 2.5))
	)
]

export const umbrella: Motif = scene => [
	...halo(scene, 0, 4, 32),
	fill(scene.far, towers(scene, 42, 40).walls),
	rain(scene),
	fill(scene.deep, ground(scene, 41) + figure(-3, 42, 40)),
	...place(
		{ x: 1, y: -4, turn: scene.dice.between(4, 16) },
		stroke(scene.deep, 1, 'M0-27V20'),
		fill(scene.accent, 'M-30 0a30 24 0 0 1 60 0q-10-7-20 0q-10-7-20 0q-10-7-20 0Z'),
		fill(scene.paper, 'M0-24Q10-16 10 0q-10-7-20 0Q-10-16 0-24Z')
	),
	stroke(scene.far, 0.5, oval(-26, 46, 9, 1.6) + oval(24, 48, 12, 2))
]

export const party: Motif = scene => {
	const balloons = [
		[-21, -8],
		[0, -20],
		[21, -7],
		[-3, 3]
	].map(([x = 0, y = 0]) => [x + scene.dice.between(-3, 3), y + scene.dice.between(-3, 3)] as const)
	const colours = [scene.accent, scene.isNight ? scene.glow : scene.mid, scene.deep, scene.paper]
	return [
		...halo(scene, 0, -2, 34),
		sparkles(scene),
		stroke(
			scene.deep,
			0.45,
			balloons.map(([x, y]) => path`M${x} ${y + 14}Q${x / 3} 26 3 36`).join('')
		),
		...balloons.map(([x, y], index) =>
			fill(colours[index] ?? scene.paper, oval(x, y, 12, 14.5) + path`M${x} ${y + 13}l2 4h-4Z`)
		),
		fill(scene.deep, knoll(scene, 0, 46) + figure(0, 47, 15))
	]
}
