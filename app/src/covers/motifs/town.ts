import { across, archway, box, disc, oval, path, polygon, repeat, roundBox, spike } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { figure, ground, hills, knoll, lowSun, rain, rays, skyLife, sun, towers } from '../scenery'

export const skyline: Motif = scene => {
	const { walls, windows } = towers(scene, 52, 46, 14)
	return [
		skyLife(scene),
		...lowSun(scene),
		fill(scene.far, towers(scene, 22, 38, 9).walls),
		fill(scene.mid, towers(scene, 36, 44).walls),
		fill(scene.deep, walls),
		fill(scene.glow, windows)
	]
}

export const streetlamp: Motif = scene => [
	fill(scene.mid, towers(scene, 38, 58, 15).walls),
	rain(scene),
	fill(scene.deep, ground(scene, 38)),
	...place(
		{ x: scene.dice.between(-8, 6) },
		fill(scene.glow, 'M-3-26H3L25 41H-25Z', 0.62),
		fill(scene.glow, oval(0, 41, 25, 4) + disc(0, -26, 3)),
		stroke(scene.deep, 1.8, 'M24 40V-24a12 12 0 0 0-24-6'),
		fill(
			scene.deep,
			'M-6-26a6 6 0 0 1 12 0Z' +
				figure(-2, 42, 34) +
				oval(-2, 10, 6, 0.9) +
				roundBox(-5, 6, 6, 4, 1.4)
		)
	)
]

export const rooftop: Motif = scene => {
	const { walls, windows } = towers(scene, 54, 40, 12)
	return [
		rays(scene, 0, -6),
		...sun(scene, 0, -6, scene.dice.between(23, 29)),
		fill(scene.far, towers(scene, 40, 42, 9).walls),
		fill(scene.near, walls),
		fill(scene.glow, windows),
		fill(scene.accent, path`M-3 -11Q14 -12 ${scene.dice.between(26, 34)} -3Q22 0 22 9Q10 4 -3 9Z`),
		fill(
			scene.deep,
			'M-2-12H2L7-10 11-3 5 2 7 20H3.5L0 6-3.5 20H-7L-5 2-11-3-7-10Z' +
				disc(0, -15, 3.3) +
				box(-17, 20, 34, 4) +
				box(-13, 23, 26, scene.bottom)
		)
	]
}

export const village: Motif = scene => {
	const { dice } = scene
	const row = (y: number, width: number) => {
		let [roofs, windows] = ['', '']
		const walls = across(scene.left - dice.between(0, 9), scene.right, width * 1.25, x => {
			const eaves = y - width * dice.between(0.6, 1.1)
			roofs += spike(x + width / 2, eaves + 0.2, width * 1.24, width * 0.5)
			windows += repeat(2, bay =>
				dice.chance(0.8)
					? box(x + width * (0.2 + bay * 0.4), eaves + 3, width * 0.2, width * 0.26)
					: ''
			)
			return box(x, eaves, width, y - eaves + 6)
		})
		return { walls, roofs, windows }
	}
	const [back, front] = [row(24, 11), row(44, 17)]
	const steeple = dice.between(-26, 26)
	return [
		skyLife(scene),
		...lowSun(scene),
		fill(scene.far, hills(scene, 8, 6)),
		fill(
			scene.mid,
			back.walls +
				back.roofs +
				box(steeple - 4, -8, 8, 34) +
				spike(steeple, -7.8, 10, 20) +
				ground(scene, 24)
		),
		fill(scene.paper, front.walls + back.windows + disc(steeple, -2, 2.2)),
		fill(scene.accent, front.roofs),
		fill(scene.deep, front.windows + ground(scene, 44))
	]
}

export const flats: Motif = scene => {
	const { dice } = scene
	const arched = dice.chance(0.5)
	const panes = { dark: '', lit: '', coloured: '' }
	const neighbours = repeat(16, index => {
		const [x, y] = [(index % 4) * 15 - 22.5, Math.floor(index / 4) * 17 - 8]
		const kind = dice.pick(['dark', 'dark', 'lit', 'lit', 'coloured'] as const)
		panes[kind] += arched ? archway(x, y, 9, 13) : box(x - 4.5, y - 12, 9, 12)
		return kind === 'lit' && dice.chance(0.6) ? disc(x, y - 6, 1.8) + archway(x, y + 0.2, 6, 4) : ''
	})
	return [
		...sun(scene, 30, -25, 12),
		fill(scene.mid, towers(scene, 50, 60, 14).walls),
		fill(
			scene.deep,
			box(-33, -26, 66, 80) +
				box(-36, -28, 72, 3) +
				box(-24, -35, 7, 8) +
				box(-14, -33, 3, 6) +
				ground(scene, 49)
		),
		fill(scene.near, panes.dark),
		fill(scene.glow, panes.lit),
		fill(scene.accent, panes.coloured),
		fill(scene.deep, neighbours)
	]
}

export const ruins: Motif = scene => {
	const { dice } = scene
	const wrecks = (y: number, height: number, step: number) =>
		across(scene.left - 4, scene.right, step, x => {
			const top = y - height * dice.between(0.6, 1) * Math.min(1, 0.25 + Math.abs(x + 5) / 40)
			const lean = x + dice.between(-5, 5)
			return polygon(
				[x, y],
				[lean, top],
				[lean + 4, top + 5],
				[lean + 6, top + 2],
				[lean + 8, top + 11],
				[lean + 11, top + 9],
				[x + 11, y]
			)
		}) + ground(scene, y - 1)
	return [
		skyLife(scene),
		...sun(scene, 0, 2, 27),
		fill(scene.far, wrecks(28, 44, 12)),
		fill(scene.near, wrecks(44, 72, 21)),
		fill(scene.deep, knoll(scene, 0, 37) + figure(0, 38, 24))
	]
}

export const crowd: Motif = scene => {
	const person = (x: number, y: number, size: number) =>
		disc(x, y, size * 0.27) + archway(x, y + size * 2.3, size * 0.92, size * 2)
	const row = (y: number, size: number) =>
		across(-size * Math.ceil(scene.right / size) - size / 2, scene.right, size, x =>
			person(x, y + scene.dice.between(-1, 1), size)
		) + ground(scene, y + size)
	return [
		rays(scene, 0, -4),
		...sun(scene, 0, -8, 24),
		fill(scene.far, row(2, 10)),
		fill(scene.accent, person(0, -16, 22)),
		fill(scene.mid, row(13, 14)),
		fill(scene.near, row(25, 19)),
		fill(scene.deep, row(40, 27))
	]
}

export const bigTop: Motif = scene => [
	rays(scene, 0, -10),
	fill(scene.mid, hills(scene, 24, 4)),
	fill(scene.paper, 'M0-24Q14-2 38 8H34L37 38H-37L-34 8H-38Q-14-2 0-24Z'),
	fill(
		scene.accent,
		'M0-24L7 8H-7ZM0-24Q14-2 38 8H22ZM0-24L-22 8H-38Q-14-2 0-24ZM0-37l12 4-12 4Z' +
			repeat(5, index => box(index * 14.5 - 32.5, 10, 7, 28))
	),
	fill(
		scene.deep,
		'M0 13Q4 30 13 38H-13Q-4 30 0 13Z' +
			box(-0.5, -37, 1, 14) +
			box(-38, 7.5, 76, 2.6) +
			ground(scene, 37.5)
	)
]
