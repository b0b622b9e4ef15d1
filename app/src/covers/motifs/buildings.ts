import { mix } from '../colour'
import { across, archway, box, disc, path, repeat, spike, times } from '../paths'
import { fill, place, squareEnded, stroke, type Motif } from '../scene'
import {
	figure,
	flock,
	ground,
	hills,
	knoll,
	lowSun,
	pines,
	ridge,
	skyLife,
	sun,
	towers
} from '../scenery'

const BARE_TREE = 'M0 0Q2-14-1-30M1-12Q-6-16-10-25M1-18Q7-21 10-30M-6-18l-7-1M6-23l7 1M-1-26l4-9'

export const manor: Motif = scene => [
	...sun(scene, scene.dice.between(-8, 8), -8, 27),
	flock(scene, -38, -28),
	fill(scene.mid, pines(scene, 38, 22)),
	stroke(scene.deep, 0.8, 'M8-28v-6'),
	fill(
		scene.deep,
		'M-22 28V6h-3L-13-8-9-3V-10h3V0H1V-12H-2L8-29 18-12H15V6h4l7 8H23V28Z' + knoll(scene, 0, 26)
	),
	...place({ x: -36, y: 33 }, stroke(scene.deep, 1.3, BARE_TREE)),
	fill(
		scene.glow,
		archway(8, -3, 4.5, 7) +
			repeat(4, bay => (scene.dice.chance(0.55) ? box(bay * 8 - 18, 8, 3.4, 5.5) : ''))
	),
	fill(scene.accent, archway(8, 27, 5.5, 10))
]

export const graveyard: Motif = scene => {
	const stones = (y: number, size: number) =>
		across(scene.left + scene.dice.between(0, 8), scene.right, size * 1.25, x =>
			scene.dice.chance(0.45)
				? box(x - size * 0.09, y - size * 1.3, size * 0.18, size * 2) +
					box(x - size * 0.36, y - size, size * 0.72, size * 0.18)
				: archway(x, y + 6, size * 0.62, size * scene.dice.between(0.6, 0.9) + 6)
		) + hills(scene, y, 2)
	return [
		...sun(scene, -6, -4, 26),
		flock(scene, -18, -16),
		fill(scene.mid, stones(24, 11)),
		...place({ x: 30, y: 44, scale: 2 }, stroke(scene.deep, 1.2, BARE_TREE)),
		fill(scene.deep, stones(44, 22))
	]
}

export const castle: Motif = scene => {
	const turrets = [-22, -11, 0, 12, 23].map(x => ({
		x,
		top: Math.abs(x) * 0.8 - 16 + scene.dice.between(-4, 5)
	}))
	const each = (draw: (x: number, top: number) => string) =>
		turrets.map(({ x, top }) => draw(x, top)).join('')
	return [
		skyLife(scene),
		...sun(scene, scene.dice.between(-14, 14), -6, 24),
		fill(scene.far, ridge(scene, 32, 26)),
		fill(
			scene.near,
			each((x, top) => box(x - 3.6, top, 7.2, 34 - top)) +
				box(-24, 12, 48, 20) +
				knoll(scene, 0, 28)
		),
		fill(
			scene.accent,
			each((x, top) => spike(x, top + 0.2, 10, 13) + path`M${x} ${top - 17}l5 1.6l-5 1.6Z`)
		),
		fill(scene.glow, each((x, top) => archway(x, top + 8, 2, 4.5)) + archway(0, 29, 8, 12)),
		fill(scene.deep, pines(scene, 52, 16))
	]
}

export const columns: Motif = scene => {
	const count = scene.dice.pick([4, 6])
	return [
		skyLife(scene),
		fill(scene.accent, disc(20, -19, 18)),
		fill(scene.mid, hills(scene, 22, 6)),
		fill(scene.near, box(-30, -8, 60, 46) + spike(0, -7, 78, 19)),
		fill(
			scene.paper,
			spike(0, -8, 70, 16) +
				box(-32, -7, 64, 4) +
				repeat(count, index => box(-29.5 + (index * 54) / (count - 1), -2, 5, 31)) +
				repeat(3, step => box(-33 - step * 4, 29 + step * 3.4, 66 + step * 8, 2.6))
		),
		fill(scene.deep, ground(scene, 38.4) + disc(0, -14, 2.6))
	]
}

export const parliament: Motif = scene => [
	skyLife(scene),
	...sun(scene, 0, -2, 30),
	fill(scene.far, towers(scene, 36, 26, 9).walls),
	fill(
		scene.deep,
		archway(0, 16, 30, 34) +
			box(-17, -3, 34, 2) +
			archway(0, -16, 6, 9) +
			box(-0.4, -37, 0.8, 14) +
			box(-22, 12, 44, 10) +
			box(-44, 20, 88, 20) +
			ground(scene, 38)
	),
	fill(scene.accent, 'M.4-37q3-1.5 6 0t6 0v7q-3 1.5-6 0t-6 0Z'),
	fill(
		scene.glow,
		across(-10, 10, 5, x => archway(x, 10, 2.2, 8)) +
			across(-36, 36, 6, x => archway(x, 35, 2.6, 10))
	)
]

const PAGODA =
	repeat(4, floor => {
		const [y, reach] = [floor * 12 - 16, 12 + floor * 3.5]
		return path`M${-reach} ${y - 2}Q-5 ${y - 2} 0 ${y - 9}Q5 ${y - 2} ${reach} ${y - 2}l-4 4H${reach / 2}v11H${-reach / 2}v-11H${4 - reach}Z`
	}) + box(-0.5, -34, 1, 12)

const TORII =
	'M-31-17Q0-11 31-17L28-10H19V-3h7v4H19L21 40H15V1H-15V40h-6L-19 1h-7V-3h7V-10H-28ZM-15-9V-3H-2V-9ZM2-9V-3H15V-9Z'

export const pagoda: Motif = scene => [
	skyLife(scene),
	fill(scene.isNight ? scene.glow : scene.accent, disc(scene.dice.between(-12, 12), -5, 28)),
	fill(scene.far, ridge(scene, 30, 24, 22)),
	stroke(scene.paper, 2.4, 'M-52 6h24M-42 11h20M26-4h28M34 1h30', 0.55),
	fill(scene.deep, scene.dice.pick([PAGODA, PAGODA, TORII])),
	fill(scene.deep, knoll(scene, 0, 32))
]

export const doorway: Motif = scene => {
	const shape = scene.dice.pick([
		archway,
		(x: number, base: number, width: number, height: number) =>
			box(x - width / 2, base - height, width, height)
	])
	return [
		...times(4, depth =>
			fill(mix(scene.far, scene.deep, depth * 0.27), shape(0, 33, 80 - depth * 15, 72 - depth * 8))
		),
		fill(scene.deep, ground(scene, 32)),
		fill(scene.glow, shape(0, 32.2, 20, 39)),
		fill(scene.glow, 'M-10 32H10L70 110H-70Z', 0.4),
		fill(scene.deep, figure(0, 33, 20) + 'M-2 32H2L7 60H-7Z')
	]
}

export const stairs: Motif = scene => {
	const flight = (x: number, y: number, run: number) =>
		path`M${x} ${y}` + repeat(22, () => path`h${run}v6`) + path`H${x}Z`
	return [
		...lowSun(scene),
		fill(scene.far, flight(-110, scene.dice.between(-78, -58), 8)),
		fill(scene.mid, flight(-110, scene.dice.between(-48, -30), 8)),
		fill(scene.deep, flight(22, -2, -8)),
		fill(scene.deep, box(21, -2, scene.right, scene.bottom + 2) + figure(-6, 16.5, 17)),
		fill(scene.accent, archway(30, -2, 12, 23))
	]
}

export const cell: Motif = scene => [
	fill(scene.near, archway(0, 30, 66, 68)),
	fill(scene.glow, archway(0, 24, 52, 55)),
	fill(scene.accent, disc(scene.dice.between(-9, 9), 4, 12)),
	flock(scene, -10, -15),
	fill(scene.deep, ground(scene, 30)),
	squareEnded(stroke(scene.deep, 2.4, 'M-15.6 25V-27M-5.2 25V-32M5.2 25V-32M15.6 25V-27M-27-4H27')),
	fill(
		scene.glow,
		repeat(5, bar => path`M${bar * 10.4 - 24.5} 33h7.4l${(bar - 1.6) * 14} 50h-18Z`),
		0.25
	)
]

export const stage: Motif = scene => {
	const curtain = (side: number) =>
		path`M${side * 6} -36Q${side * 12} 2 ${side * 40} 14L${side * 35} 40H${side * 200}V-36Z`
	return [
		fill(scene.near, ground(scene, -36)),
		fill(scene.deep, ground(scene, 34)),
		fill(scene.glow, 'M-3-36H3L21 37H-21Z', 0.5),
		fill(scene.glow, 'M-21 37a21 4 0 0 1 42 0a21 4 0 0 1-42 0Z'),
		fill(scene.accent, curtain(1) + curtain(-1)),
		stroke(
			scene.deep,
			0.9,
			[1, -1]
				.map(side =>
					repeat(
						3,
						fold =>
							path`M${side * (17 + fold * 11)} -34Q${side * (22 + fold * 9)} -4 ${side * (43 + fold * 3)} 13l${side * (fold * 2 - 3)} 26`
					)
				)
				.join(''),
			0.3
		),
		fill(
			scene.mid,
			across(scene.left, scene.right, 17, x => path`M${x} -39h17v5q-8.5 9 -17 0Z`)
		),
		fill(scene.deep, figure(0, 38, 26))
	]
}
