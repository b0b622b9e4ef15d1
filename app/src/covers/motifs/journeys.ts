import { across, box, disc, path, repeat, roundBox, spike } from '../paths'
import { fill, stroke, type Motif } from '../scene'
import { ground, hills, knoll, lowSun, ridge, skyLife, sun, towers } from '../scenery'

const carFromBehind: Motif = scene => [
	fill(scene.deep, 'M-1.5 11h3L110 120H-110Z'),
	fill(
		scene.glow,
		repeat(7, index => spike(0, 15 + index * index * 2.2, 0.5 + index * 0.6, 2 + index * 2))
	),
	fill(scene.accent, 'M-12 43v-7l2-2 3-7H7l3 7 2 2v7Z'),
	fill(scene.near, 'M-8 34l2-5.5H6L8 34Z' + box(-11, 43, 4, 3) + box(7, 43, 4, 3)),
	fill(scene.paper, box(-10.5, 37, 4.5, 2) + box(6, 37, 4.5, 2))
]

const carPassing: Motif = scene => [
	fill(scene.near, hills(scene, 26, 3)),
	fill(scene.glow, 'M26 27L90 12V40Z', 0.4),
	fill(scene.accent, 'M-30 34V26l9-2 7-9H4l9 9 14 2 1 8Z'),
	fill(scene.paper, 'M-17 24l4.5-7H-6v7ZM-4 17H3l7 7H-4Z'),
	fill(scene.deep, disc(-18, 34, 5.5) + disc(16, 34, 5.5) + ground(scene, 39)),
	fill(scene.paper, disc(-18, 34, 2) + disc(16, 34, 2))
]

export const road: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-14, 14), -6, scene.dice.between(16, 27)),
	fill(scene.far, scene.dice.chance(0.5) ? ridge(scene, 12, 18) : towers(scene, 12, 26, 8).walls),
	fill(scene.mid, ground(scene, 11)),
	...scene.dice.pick([carFromBehind, carPassing])(scene)
]

export const train: Motif = scene => [
	...lowSun(scene),
	fill(scene.far, ridge(scene, 24, 28, 18)),
	fill(scene.mid, hills(scene, 38, 5)),
	fill(
		scene.paper,
		repeat(7, index =>
			disc(26 - index * 7, -9 - Math.sqrt(index) * 7, 2 + index * scene.dice.between(0.8, 1.2))
		),
		0.85
	),
	fill(
		scene.accent,
		across(-122, -14, 18, x => roundBox(x, 2, 16.5, 9, 1.5))
	),
	fill(
		scene.deep,
		'M4 12V-1H14V3H24V-4h4V3h2l5 9Z' +
			across(
				scene.left - 6,
				scene.right,
				22,
				x => path`M${x} 11.5h22.2V56h-2.5V27a8.6 8.6 0 0 0 -17.2 0V56h-2.5Z`
			) +
			ground(scene, 52)
	),
	fill(
		scene.glow,
		across(-122, -14, 18, x => repeat(3, bay => box(x + 2 + bay * 4.7, 4, 3, 3))) +
			box(6.5, 1.5, 4.5, 4)
	)
]

export const bicycle: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-8, 8), 4, 31),
	fill(scene.mid, hills(scene, 33, 4)),
	stroke(scene.deep, 1.7, disc(-19, 22, 12) + disc(19, 22, 12) + 'M-12 0h8M12 3L11-3h6'),
	stroke(scene.accent, 1.9, 'M-19 22L-7 5H13L-2 22ZM-8 1L-2 22M12 3L19 22'),
	fill(scene.deep, knoll(scene, 0, 33))
]
