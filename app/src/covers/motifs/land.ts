import { across, box, disc, leaf, path, polar, polygon, repeat, spike } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import {
	figure,
	ground,
	hills,
	knoll,
	lowSun,
	pine,
	pines,
	ridge,
	skyLife,
	specks,
	sun
} from '../scenery'

export const mountains: Motif = scene => {
	const x = scene.dice.between(2, 16)
	return [
		skyLife(scene),
		...sun(scene, x - 26, -15, scene.dice.between(10, 15)),
		fill(scene.far, ridge(scene, 20, 26)),
		...place(
			{ x, y: scene.dice.between(-34, -26) },
			fill(scene.mid, 'M0 0L14 18 20 16 60 70H-58L-22 26-16 27Z'),
			fill(scene.paper, 'M0 0L14 18 9 17 7 26 1 19-4 28-7 20-13 22Z'),
			fill(scene.deep, 'M0 0L14 18 20 16 60 70H14L2 44 7 34-2 18 2 10Z', 0.32)
		),
		fill(scene.near, ridge(scene, 42, 17, 19)),
		fill(scene.deep, pines(scene, 52, 15))
	]
}

export const forest: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, pines(scene, 16, 20)),
	fill(scene.mid, pines(scene, 32, 26)),
	fill(scene.near, pines(scene, 50, 28)),
	fill(
		scene.deep,
		pine(-40, 52, scene.dice.between(62, 84)) +
			pine(43, 52, scene.dice.between(50, 72)) +
			pine(27, 54, 38) +
			ground(scene, 50)
	)
]

export const woods: Motif = scene => {
	const { dice, left, right } = scene
	const trunks = (step: number, width: number, top: number) =>
		across(left, right, step, at => {
			const x = at + dice.between(-3, 3)
			const bough = (side: number) => {
				const y = dice.between(-14, 16)
				return polygon([x, y - side], [x + side * dice.between(7, 13), y - 16], [x, y + side])
			}
			return Math.abs(x) < 10 + width
				? ''
				: spike(x, 56, width, 56 - top - dice.between(0, 10)) + bough(1) + bough(-1)
		})
	return [
		...sun(scene, 0, 10, 25),
		fill(scene.mid, trunks(8, 3.5, -32)),
		fill(scene.near, knoll(scene, 0, 33) + figure(0, 34, 17)),
		fill(scene.deep, trunks(14, 7, -42) + hills(scene, 47, 3))
	]
}

export const dunes: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, hills(scene, 7, 5)),
	fill(scene.mid, 'M-150 50C-50 44-20 22 10 12C40 20 70 34 150 44V56H-150Z' + ground(scene, 44)),
	fill(scene.near, 'M10 12C40 20 70 34 150 44V56H-20C40 36-6 26 10 12Z'),
	fill(
		scene.deep,
		hills(scene, 47, 5) +
			repeat(scene.dice.whole(1, 3), index => figure(6 - index * 7, 14 + index * 2.7, 9))
	)
]

export const mesas: Motif = scene => {
	const mesa = (x: number, top: number, width: number) =>
		path`M${x - width - 14} 25l11 -9L${x - width} ${top}h${width}l1 3h${width - 1}L${x + width + 3} 16l11 9Z`
	const x = scene.dice.between(-30, -20)
	return [
		skyLife(scene),
		...sun(scene, scene.dice.between(-6, 8), -2, scene.dice.between(20, 28)),
		fill(scene.far, mesa(-38, 2, 9) + mesa(72, -4, 12) + ground(scene, 22)),
		fill(
			scene.mid,
			mesa(33, scene.dice.between(-14, -2), 8) +
				mesa(18, 2, 1.5) +
				mesa(-74, -8, 9) +
				ground(scene, 24.5)
		),
		fill(scene.near, hills(scene, 35, 2) + figure(8, 37, 14)),
		stroke(scene.deep, 4.6, path`M${x} 48V4M${x} 30h-4q-4 0 -4 -4v-9M${x} 23h4q4 0 4 -4v-8`),
		fill(scene.deep, hills(scene, 45, 2))
	]
}

export const pyramids: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, spike(-34, 28, 46, 27) + spike(66, 28, 40, 22)),
	fill(scene.mid, spike(8, 31, 84, 52)),
	fill(scene.near, 'M8-21L50 31H20Z' + hills(scene, 29, 1.5)),
	fill(scene.deep, knoll(scene, -22, 41) + figure(-22, 42, 14))
]

export const farm: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, hills(scene, 9, 5)),
	fill(scene.mid, ground(scene, 18)),
	fill(
		scene.near,
		across(-70, 70, 7, x => polygon([x, 18], [x + 3, 18], [(x + 3) * 8, 118], [x * 8, 118]))
	),
	fill(
		scene.deep,
		'M29 18V-4a4 4 0 0 1 8 0V18Z' +
			disc(-30, 7, 7) +
			disc(-39, 11, 4.5) +
			box(-30.7, 10, 1.4, 8) +
			box(-39.5, 12, 1, 6)
	),
	fill(scene.accent, 'M5 18V5L9-2 17-6 25-2 29 5V18Z'),
	stroke(scene.paper, 0.8, 'M4 6L9-2 17-6 25-2 30 6M13 17.5V9h8v8.5L13 9M21 9l-8 8.5')
]

export const tree: Motif = scene => {
	const { dice } = scene
	const crown = (count: number, reach: number, size: number) =>
		repeat(count, index =>
			disc(
				...polar(dice.between(reach * 0.6, reach), -105 + (index * 210) / (count - 1), 0, -6),
				dice.between(size * 0.7, size)
			)
		)
	return [
		...sun(scene, dice.between(-26, 26), 18, 17),
		fill(scene.far, hills(scene, 29, 4)),
		fill(scene.mid, crown(9, 26, 12) + disc(0, -12, 18)),
		fill(scene.accent, crown(7, 21, 9.5), 0.92),
		fill(scene.glow, crown(12, 28, 1.8)),
		stroke(scene.deep, 1.5, 'M0 14Q-3 0-17-7M0 8Q4-4 16-11M0 6V-19M-9-2l-1-11M9-6l10 2'),
		fill(scene.deep, 'M-6 37Q-1 28-1.5 4h3Q1 28 6 37Z' + knoll(scene, 0, 35) + figure(16, 37, 12))
	]
}

export const volcano: Motif = scene => [
	fill(
		scene.mid,
		repeat(9, index => disc(scene.dice.between(-3, 3) * index, -8 - index * 2.6, 5 + index * 0.8)),
		0.75
	),
	stroke(
		scene.glow,
		1,
		repeat(
			7,
			index =>
				path`M0 0q${(index - 3) * 4} ${scene.dice.between(-38, -24)} ${(index - 3) * 9} ${Math.abs(index - 3) * 5 - 27}`
		)
	),
	fill(scene.far, ridge(scene, 34, 16)),
	fill(scene.near, 'M-64 50Q-20 30-8-2H8Q20 30 64 50Z'),
	fill(scene.accent, 'M-8-2H8L16 17 7 8 5 28 0 10-6 20-6 7-13 11Z'),
	fill(scene.deep, hills(scene, 44, 3))
]

export const jungle: Motif = scene => {
	const fronds = (y: number, size: number, step: number) =>
		across(scene.left, scene.right, step, x => {
			const lean = scene.dice.between(-15, 15)
			const length = size * (0.6 + Math.min(Math.abs(x), 50) / 70)
			return repeat(7, index => leaf(x, y, length, lean + (index - 3) * 25, 14))
		}) + ground(scene, y - 2)
	return [
		skyLife(scene),
		...sun(scene, 0, -8, 20),
		fill(scene.far, fronds(22, 34, 25)),
		fill(scene.mid, fronds(38, 36, 34)),
		fill(scene.accent, fronds(53, 20, 41)),
		fill(scene.deep, fronds(58, 31, 26))
	]
}

export const snow: Motif = scene => [
	...sun(scene, scene.dice.between(-28, 28), -24, 8),
	fill(scene.far, ridge(scene, 14, 26, 20)),
	fill(scene.mid, pines(scene, 28, 22)),
	fill(scene.paper, hills(scene, 28, 2)),
	fill(
		scene.deep,
		'M-19 34V20L-6 8 7 20V34Z' +
			box(0, 7, 3.5, 10) +
			pine(28, 40, scene.dice.between(36, 50)) +
			pine(-38, 37, 26)
	),
	stroke(scene.paper, 2.6, 'M-21 21L-6 7 9 21'),
	fill(scene.accent, box(-14, 23, 5, 5) + box(-3, 23, 5, 11)),
	fill(scene.far, hills(scene, 46, 4)),
	specks(scene, 1.1)
]
