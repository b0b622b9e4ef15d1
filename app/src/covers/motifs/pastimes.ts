import { alcove, medallion } from '../backings'
import { across, arc, box, disc, oval, path, polar, repeat, roundBox, star } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { ground, rays, sparkles, sun } from '../scenery'

export const record: Motif = scene => [
	rays(scene, 0, 5),
	...place(
		{ y: 5, turn: scene.dice.between(0, 90) },
		fill(scene.deep, disc(0, 0, 40)),
		stroke(
			scene.far,
			0.35,
			repeat(7, groove => disc(0, 0, 18 + groove * 3)),
			0.7
		),
		fill(scene.paper, arc(39, 20, 50) + 'L0 0Z' + arc(39, 200, 230) + 'L0 0Z', 0.16),
		fill(scene.accent, disc(0, 0, 14))
	),
	stroke(scene.paper, 2, 'M39-28L36 8 24 21' + disc(39, -28, 2.6) + disc(0, 5, 0.8))
]

export const piano: Motif = scene => [
	...sun(scene, scene.dice.between(-8, 8), -6, 26),
	fill(
		scene.accent,
		'M-8-20L14-25V-1H11.5V-18L-5.5-14V4H-8Z' + oval(-11, 4, 5.5, 4.2) + oval(8.5, -1, 5.5, 4.2)
	),
	...place(
		{ y: 20, turn: scene.dice.between(-10, -3) },
		fill(scene.deep, box(-200, -4, 400, 160)),
		fill(
			scene.paper,
			across(scene.left - 10, scene.right + 10, 9, x => box(x, 0, 8.3, 27))
		),
		fill(
			scene.deep,
			across(scene.left - 10, scene.right + 10, 9, (x, note) =>
				[2, 6].includes(note % 7) ? '' : box(x + 6, -1, 5.3, 17)
			)
		)
	)
]

export const microphone: Motif = scene => [
	...alcove(scene),
	stroke(
		scene.glow,
		1.2,
		repeat(2, wave => arc(22 + wave * 6, 60, 115, 0, -10) + arc(22 + wave * 6, 245, 300, 0, -10)),
		0.8
	),
	fill(scene.paper, roundBox(-10, -28, 20, 36, 10)),
	stroke(
		scene.deep,
		1.2,
		repeat(4, slot => path`M-9 ${slot * 4.5 - 18}h5M9 ${slot * 4.5 - 18}h-5`)
	),
	stroke(scene.accent, 2.8, 'M-15-3a15 16 0 0 0 30 0M0 14V30M-11 30.5H11')
]

export const projector: Motif = scene => [
	fill(scene.mid, disc(-8, 0, 35), 0.5),
	fill(scene.glow, 'M16 1L200-90V100L16 9Z', 0.7),
	stroke(scene.deep, 2.2, 'M-12 16L-25 46M-12 16V46M-12 16L1 46'),
	fill(scene.deep, roundBox(-30, -6, 36, 23, 3) + 'M5 3L17-3V13L5 7Z' + ground(scene, 44)),
	fill(scene.accent, disc(-24, -17, 11) + disc(-1, -19, 13)),
	fill(
		scene.paper,
		repeat(
			5,
			hole =>
				disc(...polar(6.2, hole * 72, -24, -17), 2.3) +
				disc(...polar(7.4, hole * 72 + 30, -1, -19), 2.8)
		) + star(-12, 5.5, 6)
	)
]

export const trophy: Motif = scene => [
	...alcove(scene),
	sparkles(scene),
	stroke(scene.glow, 2.4, 'M-15-17H-25Q-25 0-10 2M15-17H25Q25 0 10 2'),
	fill(scene.glow, 'M-17-23H17Q17 6 3 10V18L10 23H-10L-3 18V10Q-17 6-17-23Z'),
	fill(scene.accent, star(0, -9, 8) + box(-14, 23, 28, 9))
]

export const stadium: Motif = scene => [
	fill(scene.glow, 'M-34-26L34 34H-30ZM34-26L30 34H-34Z', 0.28),
	fill(
		scene.near,
		'M-200-20Q0 34 200-20V40H-200Z' +
			box(-34.7, -26, 1.4, 36) +
			box(33.3, -26, 1.4, 36) +
			roundBox(-42, -34, 16, 11, 2) +
			roundBox(26, -34, 16, 11, 2)
	),
	fill(
		scene.glow,
		repeat(12, lamp =>
			disc((lamp < 6 ? -38.5 : 29.5) + (lamp % 3) * 4.5, lamp % 6 < 3 ? -30.7 : -26.3, 1.6)
		) + across(scene.left, scene.right, 2.5, x => disc(x, scene.dice.between(10, 19), 0.6))
	),
	fill(scene.mid, ground(scene, 22)),
	stroke(
		scene.paper,
		0.7,
		oval(0, 38, 24, 7) + path`M0 25V${scene.bottom}M-110 70L-44 25H44L110 70`,
		0.8
	),
	fill(
		scene.paper,
		'M-2 17L-9 7-7 6 0 14 7 6 9 7 3 18V27L6 39H3L0 30-3 39H-6L-3 27Z' + disc(0, 10, 2.7)
	),
	fill(scene.accent, 'M-4 15H4L3 27H-3Z')
]

export const supper: Motif = scene => [
	stroke(
		scene.mid,
		5,
		across(-120, 120, 12, x => path`M${x} 26V${scene.bottom}`) +
			across(28, scene.bottom, 12, y => path`M${scene.left} ${y}H${scene.right}`),
		0.35
	),
	fill(scene.near, disc(0, 4, 30)),
	fill(scene.paper, disc(0, 3, 28)),
	stroke(scene.far, 0.6, disc(0, 3, 21)),
	stroke(
		scene.accent,
		2,
		repeat(4, coil =>
			arc(3 + coil * 3.5, coil * 80 + scene.dice.between(0, 40), coil * 80 + 320, 0, 3)
		)
	),
	fill(
		scene.deep,
		'M-44-22h1.6v12h2V-22h1.6v12h2V-22h1.6V-7L-38-3V30h-3.2V-3L-44-7ZM37-23Q46-14 43 6H40.2V30H37Z'
	)
]

export const toast: Motif = scene => {
	const glass = (side: number) =>
		place(
			{ x: side * 16, y: 6, turn: side * -13 },
			fill(scene.paper, 'M-10-24H10Q14 0 1 4V20L9 24H-9L-1 20V4Q-14 0-10-24Z'),
			fill(scene.accent, 'M-8.7-14H8.7Q9 0 0 1.5Q-9 0-8.7-14Z')
		)
	return [
		...medallion(scene),
		...glass(-1),
		...glass(1),
		fill(scene.glow, star(0, -26, 6, 4, 0.25))
	]
}
