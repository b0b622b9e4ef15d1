import { across, box, disc, leaf, line, path, repeat } from '../paths'
import { fill, place, stroke, type Motif, type Scene } from '../scene'
import { ground, hills, lowSun, skyLife, sun, towers, waves } from '../scenery'

const glitter = ({ dice, glow }: Scene, x: number, y: number) =>
	stroke(
		glow,
		1.1,
		repeat(
			6,
			row => path`M${x - 15 + row * 2 + dice.between(-3, 3)} ${y + 3 + row * 4}h${30 - row * 4.5}`
		),
		0.6
	)

const SLOOP = 'M1-30Q22-8 23 15H1ZM-2-23V15H-22Q-14-6-2-23Z'

const SQUARE_RIG = repeat(2, mast =>
	repeat(
		3,
		tier =>
			path`M${mast * 21 - 16 - tier * 2} ${tier * 13 - 21 - mast * 3}h${11 + tier * 4}q4 5.5 0 11h${-11 - tier * 4}q3 -5.5 0 -11Z`
	)
)

export const ship: Motif = scene => {
	const [sails, masts] = scene.dice.pick([
		[SLOOP, box(-1, -33, 1.2, 52)],
		[SQUARE_RIG, box(-10, -27, 1.2, 46) + box(11, -31, 1.2, 50)]
	] as const)
	return [
		skyLife(scene),
		fill(scene.accent, disc(scene.dice.between(-10, 10), -3, 29)),
		fill(scene.far, waves(scene, 14, 10)),
		...place(
			{ y: 2, turn: scene.dice.between(-7, 5) },
			fill(scene.deep, masts + 'M-28 15l8 3H20l12-4L19 29H-22Z'),
			fill(scene.paper, sails)
		),
		fill(scene.mid, waves(scene, 26, 15)),
		fill(scene.near, waves(scene, 34, 20)),
		fill(scene.deep, waves(scene, 43, 27))
	]
}

export const lighthouse: Motif = scene => [
	skyLife(scene),
	fill(scene.far, waves(scene, 20, 10)),
	...place(
		{ x: scene.dice.between(6, 20) },
		fill(scene.glow, 'M0-22L-150 14V-50ZM0-22L150-44V4Z', 0.45),
		fill(scene.paper, 'M-4.5-16h9L8 26H-8Z'),
		fill(scene.accent, 'M-5.2-8H5.2l.7 8H-5.9ZM-6.6 9H6.6l.7 8H-7.3Z'),
		fill(scene.glow, box(-3.5, -26, 7, 9)),
		fill(
			scene.deep,
			'M-6-26L0-33 6-26Z' + box(-7, -18, 14, 2.4) + 'M-34 50l10-14 7-2 5-9H14l8 8 10 3 12 14Z'
		)
	),
	fill(scene.mid, waves(scene, 38, 16)),
	fill(scene.near, waves(scene, 45, 22))
]

export const island: Motif = scene => {
	const palm = (x: number, y: number, size: number) =>
		path`M15 34Q${x - 2} 14 ${x - 0.7} ${y}h1.4Q${x + 1} 14 19 34Z` +
		repeat(7, index => leaf(x, y, size, (index - 3) * 42 + scene.dice.between(-8, 8), 19))
	return [
		skyLife(scene),
		...sun(scene, -14, 6, scene.dice.between(17, 24)),
		fill(scene.mid, ground(scene, 18)),
		glitter(scene, -14, 18),
		fill(
			scene.deep,
			'M-8 40Q18 22 52 40Z' + palm(scene.dice.between(4, 12), -18, 21) + palm(32, 0, 15)
		),
		fill(scene.near, waves(scene, 44, 20))
	]
}

export const bridge: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, towers(scene, 27, 28, 8).walls),
	fill(scene.mid, ground(scene, 27)),
	glitter(scene, 0, 27),
	stroke(
		scene.deep,
		0.7,
		'M-100 16Q-50 14-27-22Q0 36 27-22Q50 14 100 16' +
			across(-20, 20, 5, x => line([x, 7 - (x * x) / 25.1], [x, 17]))
	),
	fill(
		scene.deep,
		box(scene.left, 16, scene.right - scene.left, 3) + 'M-28.5-25h3L-24 36h-6ZM25.5-25h3L30 36h-6Z'
	),
	fill(scene.near, waves(scene, 46, 18))
]

export const lake: Motif = scene => [
	skyLife(scene),
	...sun(scene, 0, -10, scene.dice.between(14, 20)),
	fill(scene.far, ground(scene, 10)),
	fill(
		scene.mid,
		path`M-200 11V-8Q-60 ${scene.dice.between(-44, -16)} -4 11ZM2 11Q60 ${scene.dice.between(-40, -10)} 200 -8V11Z`
	),
	glitter(scene, 0, 11),
	...place(
		{ x: scene.dice.between(-10, 10), y: 28 },
		fill(
			scene.deep,
			'M-15-1Q0 2 16-2L11 5H-11ZM-3 1L-2-7H2L4 1ZM1-4L13 9H11.5L0-3Z' + disc(0, -9.5, 2.2)
		)
	),
	fill(
		scene.deep,
		hills(scene, 50, 2) +
			across(scene.left, scene.right, 3, x =>
				leaf(
					x,
					54,
					Math.min(Math.abs(x), 50) * scene.dice.between(0.2, 0.7),
					scene.dice.between(-14, 14),
					4
				)
			)
	)
]

export const openSea: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-14, 14), -8, scene.dice.between(18, 25)),
	fill(scene.far, waves(scene, 0, 8)),
	fill(scene.paper, waves(scene, 8, 12)),
	fill(scene.mid, waves(scene, 12, 12)),
	fill(scene.accent, waves(scene, 23, 19)),
	fill(scene.near, waves(scene, 28, 19)),
	fill(scene.deep, waves(scene, 40, 28))
]
