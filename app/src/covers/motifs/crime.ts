import { alcove, medallion } from '../backings'
import { box, disc, line, oval, path, repeat, roundBox, star } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { figure, ground, towers } from '../scenery'

export const sights: Motif = scene => [
	fill(scene.mid, towers(scene, 44, 52).walls),
	fill(scene.deep, towers(scene, 56, 26, 15).walls),
	...place(
		{ x: scene.dice.between(-8, 8), y: -2 },
		fill(scene.deep, disc(0, 0, 33)),
		fill(scene.glow, disc(0, 0, 29)),
		fill(scene.deep, figure(scene.dice.between(-9, 9), 20, 34)),
		stroke(scene.accent, 1, disc(0, 0, 19) + 'M-37 0H-5M5 0H37M0-37V-5M0 5V37')
	)
]

export const gem: Motif = scene => [
	...medallion(scene),
	stroke(
		scene.accent,
		0.6,
		repeat(4, () =>
			line([scene.left, scene.dice.between(-30, 50)], [scene.right, scene.dice.between(-30, 50)])
		)
	),
	fill(scene.paper, 'M-16-17H16L28-3 0 31-28-3Z' + star(22, -20, 8, 4, 0.2)),
	fill(scene.haze, 'M-16-17L-10-3H-28ZM0-17L10-3H-10ZM16-17L28-3H10Z', 0.6),
	fill(scene.accent, 'M10-3H28L0 31ZM-28-3H-10L0 31Z', 0.75)
]

export const knife: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 2, turn: scene.dice.between(12, 40) },
		fill(scene.paper, 'M-5-10H9Q10 20-5 38Z'),
		fill(scene.accent, 'M-5 16Q2 20 7 12Q4 28-5 38Z' + roundBox(-5.5, -36, 8.5, 25, 3)),
		fill(scene.deep, box(-7, -12, 17, 3) + disc(-1.2, -29, 1) + disc(-1.2, -19, 1))
	)
]

export const skull: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 3, turn: scene.dice.between(-10, 10) },
		fill(scene.paper, disc(0, -5, 22) + roundBox(-13, 8, 26, 18, 5)),
		fill(
			scene.deep,
			oval(-9, -1, 6, 6.8) +
				oval(9, -1, 6, 6.8) +
				'M0 6l3.5 7h-7Z' +
				repeat(3, tooth => box(tooth * 6 - 6.6, 19, 1.2, 7))
		),
		fill(scene.accent, disc(-9, 0, 1.8) + disc(9, 0, 1.8))
	)
]

export const fedora: Motif = scene => [
	fill(scene.mid, towers(scene, 46, 56).walls),
	fill(scene.glow, disc(0, -2, scene.dice.between(30, 35))),
	fill(
		scene.deep,
		'M-29-5Q-22-10-15-11L-12-26Q-6-29 0-26Q6-30 12-27L16-13Q24-14 30-12Q24-5 13-3Q13 8 8 14L17 10 20 21Q42 26 44 54H-44Q-42 26-20 21L-17 10-8 14Q-13 8-13-2Q-22-2-29-5Z' +
			ground(scene, 50)
	),
	fill(scene.paper, 'M-8 17L0 21 8 17 0 46Z'),
	fill(
		scene.accent,
		'M-15-11l1-5Q0-14 14.6-18L16-13Q0-8-15-11ZM0 21l3 3-1.5 3L3 36 0 46-3 36-1.5 27-3 24Z'
	)
]

export const cards: Motif = scene => {
	const face = roundBox(-16, -52, 32, 47, 3)
	const spread = scene.dice.between(16, 24)
	return [
		...medallion(scene),
		...place({ y: 33, turn: -spread }, fill(scene.deep, face)),
		...place({ y: 32 }, fill(scene.accent, face)),
		...place(
			{ y: 33, turn: spread },
			fill(scene.paper, face),
			fill(
				scene.deep,
				'M0-41C14-30 11-20 1.5-25L4-17H-4L-1.5-25C-11-20-14-30 0-41Z' +
					star(-11, -46, 2.6, 4, 0.6) +
					star(11, -11, 2.6, 4, 0.6)
			)
		)
	]
}

export const scales: Motif = scene => {
	const tilt = scene.dice.between(2, 6)
	const both = (draw: (x: number, y: number) => string) =>
		draw(-20, -16 + tilt) + draw(20, -16 - tilt)
	return [
		...alcove(scene),
		stroke(
			scene.paper,
			0.6,
			both((x, y) => line([x - 9, y + 22], [x, y], [x + 9, y + 22]))
		),
		stroke(scene.glow, 2.4, line([-20, -16 + tilt], [20, -16 - tilt]) + 'M0-25V28'),
		fill(scene.glow, disc(0, -16, 3.8) + 'M-14 32Q0 20 14 32Z'),
		fill(
			scene.accent,
			both((x, y) => path`M${x - 11} ${y + 22}h22q-11 12 -22 0Z`)
		)
	]
}
