import { medallion } from '../backings'
import { across, disc, leaf, oval, path, polygon, repeat, roundBox, times } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { ground, hills, lowSun, skyLife, sun, towers, waves } from '../scenery'

export const cat: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-5, 5), -2, 30),
	fill(scene.mid, towers(scene, 44, 28).walls),
	stroke(scene.deep, 3.4, 'M8 33C28 36 18 14 27 12'),
	fill(
		scene.deep,
		'M-11-20L-5-14H2L8-20Q12-4 4 0Q18 16 12 36H-14Q-18 16-7 0Q-15-4-11-20Z' + ground(scene, 35)
	),
	fill(scene.glow, leaf(-8, -8, 5, 100, 45) + leaf(5, -8, 5, 260, 45)),
	fill(scene.accent, roundBox(-8, -0.5, 13, 2.4, 1.2))
]

export const paw: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 4, turn: scene.dice.between(-20, 20) },
		fill(scene.paper, 'M0-2C9-2 10 6 15 11C21 20 12 25 0 21C-12 25-21 20-15 11C-10 6-9-2 0-2Z'),
		fill(
			scene.glow,
			oval(-8, -15, 6, 8.5) + oval(8, -15, 6, 8.5) + oval(-21, -2, 5.2, 7) + oval(21, -2, 5.2, 7)
		)
	)
]

const SWALLOW =
	'M16-3L11-5Q8-8 4-4Q2-18-14-24Q-6-12-5-1L-24 2-14 5-22 12-4 5Q-4 14-10 22Q5 16 7 3Q11 1 12-2Z'

export const birds: Motif = scene => [
	...lowSun(scene),
	fill(scene.far, hills(scene, 32, 6)),
	fill(scene.near, hills(scene, 46, 5)),
	...place(
		{ x: 6, y: -6, turn: scene.dice.between(-40, -15), scale: 1.15 },
		fill(scene.deep, SWALLOW)
	),
	...times(2, index =>
		place(
			{ x: index * 58 - 29, y: scene.dice.between(10, 22), turn: -30, scale: 0.48 },
			fill(scene.accent, SWALLOW)
		)
	).flat()
]

export const perch: Motif = scene => {
	const { dice } = scene
	const bird = (x: number, y: number) => {
		const side = dice.pick([1, -1])
		return (
			oval(x, y - 5, 4, 5.6) +
			disc(x + side, y - 11.5, 2.9) +
			leaf(x + side * 2, y - 11.5, 4.6, side * 90) +
			leaf(x - side, y - 4, 12, 180 + side * 16, 16)
		)
	}
	const [high, low] = [dice.between(-8, -2), dice.between(18, 24)]
	return [
		...sun(scene, dice.between(-10, 10), 0, 28),
		fill(scene.mid, towers(scene, 54, 24, 11).walls),
		stroke(
			scene.deep,
			0.6,
			path`M${scene.left} ${high}H${scene.right}M${scene.left} ${low}H${scene.right}`
		),
		fill(
			scene.deep,
			repeat(dice.whole(2, 4), index => bird(index * 12 - 24, high)) + bird(-10, low)
		),
		fill(scene.accent, bird(dice.between(2, 20), low))
	]
}

export const whale: Motif = scene => [
	...sun(scene, scene.dice.between(-24, 24), -21, 13),
	fill(scene.deep, 'M-8-21H10l-4 5H-5ZM1-22V-35l8 13Z'),
	fill(scene.mid, waves(scene, -18, 11)),
	fill(
		scene.glow,
		repeat(3, index =>
			polygon(
				[index * 20 - 26, -15],
				[index * 20 - 18, -15],
				[index * 40 - 26, 60],
				[index * 40 - 48, 60]
			)
		),
		0.1
	),
	fill(scene.near, hills(scene, 45, 5, 30)),
	...place(
		{ y: 14, turn: scene.dice.between(-6, 14) },
		fill(
			scene.deep,
			'M-38 0Q-39-14-20-14C4-14 18 6 27-8Q20-11 19-18Q27-18 30-13Q34-18 42-17Q40-9 34-7C30 12 8 17-6 16L2 25Q-10 24-15 15Q-37 13-38 0Z'
		),
		fill(scene.paper, 'M-37 4Q-24 8-12 5Q-12 11-15 15Q-33 13-37 4Z' + disc(-20, 0, 1.2))
	)
]

export const shoal: Motif = scene => {
	const { dice } = scene
	const fish = (x: number, y: number, size: number) =>
		leaf(x, y, size, 90, 38) +
		polygon([x + 1, y], [x - size * 0.28, y + size * 0.2], [x - size * 0.28, y - size * 0.2])
	return [
		fill(scene.far, waves(scene, -36, 12)),
		fill(scene.mid, waves(scene, -28, 18)),
		fill(
			scene.near,
			repeat(6, row =>
				across(scene.left + (row % 2) * 9, scene.right, 20, x =>
					fish(x + dice.between(-3, 3), row * 10 - 16 + dice.between(-2, 2), 10)
				)
			)
		),
		...place(
			{ x: 14, y: 8, turn: dice.between(168, 192) },
			fill(scene.glow, fish(0, 0, 38)),
			fill(scene.accent, 'M12-7q4 7 0 14h5q4-7 0-14Z' + disc(29, 1, 1.5))
		),
		fill(
			scene.deep,
			hills(scene, 48, 3) +
				across(scene.left, scene.right, 7, x =>
					leaf(x, 54, dice.between(10, 30), dice.between(-15, 15), 10)
				)
		)
	]
}

export const fin: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-12, 12), -6, 24),
	fill(scene.far, waves(scene, 8, 10)),
	fill(scene.deep, 'M-22 28Q-14-4 14-14Q6 6 18 28Z'),
	fill(scene.mid, waves(scene, 21, 15)),
	fill(scene.near, waves(scene, 32, 20)),
	fill(scene.deep, waves(scene, 43, 27))
]
