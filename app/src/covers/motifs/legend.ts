import { alcove, medallion } from '../backings'
import { across, box, disc, leaf, line, oval, path, polar, repeat, roundBox, star } from '../paths'
import { fill, place, stroke, type Motif } from '../scene'
import { figure, halo, hills, knoll, lowSun, rays, ridge, skyLife, sparkles, sun } from '../scenery'

export const crown: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 4, turn: scene.dice.between(-12, 6) },
		fill(
			scene.glow,
			'M-21 12L-27-13-12-2 0-21 12-2 27-13 21 12Z' +
				roundBox(-22, 14, 44, 5, 2) +
				disc(-27, -14, 2.8) +
				disc(0, -22, 3.2) +
				disc(27, -14, 2.8)
		),
		fill(scene.accent, star(0, 2, 6.5, 4, 0.6) + disc(-13, 6, 2.4) + disc(13, 6, 2.4))
	)
]

export const sword: Motif = scene => [
	rays(scene, 0, -4),
	fill(scene.accent, disc(0, -2, 28)),
	fill(scene.mid, ridge(scene, 38, 22)),
	...place(
		{ turn: scene.dice.between(-8, 8) },
		fill(scene.paper, 'M-4-16H4L3 42H-3Z'),
		fill(scene.far, 'M0-16H4L3 42H0Z', 0.5),
		fill(
			scene.isNight ? scene.glow : scene.deep,
			'M-15-13Q-14-19-2-19V-32H2V-19Q14-19 15-13Q0-17-15-13Z' + disc(0, -34, 3.6)
		)
	),
	fill(scene.deep, knoll(scene, 0, 40) + 'M-18 44l7-10 10-3 12 3 8 10Z')
]

export const fellowship: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-4, 8), 0, 27),
	fill(scene.far, ridge(scene, 32, 20)),
	fill(scene.mid, ridge(scene, 48, 18)),
	fill(
		scene.deep,
		path`M${scene.left} 26L-40 20H18L10 27 2 30-6 42-10 ${scene.bottom}H${scene.left}Z` +
			repeat(scene.dice.whole(1, 4), index =>
				figure(9 - index * 10, 20.5, scene.dice.between(13, 20))
			) +
			box(14, 0, 0.7, 20)
	)
]

export const wizardHat: Motif = scene => [
	...halo(scene, 0, 2, 36),
	fill(scene.glow, disc(0, 2, 31)),
	sparkles(scene),
	fill(scene.near, hills(scene, 46, 4)),
	...place(
		{ y: 2, turn: scene.dice.between(-14, 6) },
		fill(scene.deep, 'M-17 16Q-8-6-4-24Q6-36 22-24Q12-26 8-19Q11 0 17 16Z' + oval(0, 18, 35, 7)),
		fill(scene.accent, 'M-14 8Q0 12 14.4 8L16.5 14Q0 19-16.5 14Z'),
		fill(scene.glow, star(0, -3, 4) + star(3, -16, 2.2))
	)
]

export const candle: Motif = scene => {
	const top = scene.dice.between(-6, 4)
	return [
		...alcove(scene),
		...halo(scene, 0, top - 12, 17),
		fill(
			scene.paper,
			roundBox(-6.5, top, 13, 28 - top, 1.5) + roundBox(4.5, top + 1, 3.6, 12, 1.8)
		),
		fill(scene.glow, path`M0 ${top - 25}c9 13 8 23 0 23s-9 -10 0 -23Z`),
		fill(scene.accent, leaf(0, top - 1, 12, 0, 36) + 'M-19 26H19Q16 32 8 32H-8Q-16 32-19 26Z'),
		stroke(scene.accent, 1.8, disc(21, 23, 4.5))
	]
}

export const poppies: Motif = scene => {
	const { dice } = scene
	let [petals, hearts] = ['', '']
	const stems = across(scene.left + 4, scene.right, 13, x => {
		const [y, size] = [dice.between(28, 46), dice.between(2.2, 3.8)]
		petals += repeat(4, petal => disc(...polar(size * 0.8, petal * 90 + x, x, y), size))
		hearts += disc(x, y, size * 0.45)
		return path`M${x} ${y}q2 10 0 22`
	})
	return [
		...lowSun(scene),
		fill(scene.far, hills(scene, 12, 3)),
		fill(
			scene.near,
			knoll(scene, 0, 15) +
				repeat(4, index => {
					const [x, y] = [index * 13 - 20, 16 + Math.abs(index - 1.5)]
					return (
						figure(x, y, 19) +
						oval(x, y - 17.6, 3.2, 1.1) +
						path`M${x + 2} ${y - 9}l3 -13h.8l-2.5 13Z`
					)
				})
		),
		fill(scene.deep, hills(scene, 33, 3)),
		stroke(scene.mid, 0.7, stems),
		fill('#e2382f', petals),
		fill(scene.deep, hearts)
	]
}

export const barbedWire: Motif = scene => [
	skyLife(scene),
	...sun(scene, scene.dice.between(-12, 12), 0, 24),
	fill(scene.mid, hills(scene, 28, 3)),
	stroke(
		scene.deep,
		0.8,
		repeat(3, strand => {
			const slope = scene.dice.between(-0.12, 0.12)
			const at = (x: number) => strand * 15 - 6 + x * slope
			return (
				line([scene.left, at(scene.left)], [scene.right, at(scene.right)]) +
				across(
					scene.left + strand * 4,
					scene.right,
					12,
					x => path`M${x - 1.5} ${at(x) - 2.4}l3 4.8m0 -4.8l-3 4.8`
				)
			)
		})
	),
	fill(scene.deep, 'M-37-20h4l2 66h-5ZM34-16h4L35 46H30Z' + hills(scene, 42, 3))
]

export const hourglass: Motif = scene => [
	...medallion(scene),
	...place(
		{ y: 4, turn: scene.dice.between(-16, 16) },
		fill(scene.paper, 'M-16-25H16Q16-8 2.5 0Q16 8 16 25H-16Q-16 8-2.5 0Q-16-8-16-25Z', 0.4),
		fill(scene.glow, 'M-12-14H12Q8-5 .6-1V12Q8 16 13 25H-13Q-8 16-.6 12V-1Q-8-5-12-14Z'),
		fill(scene.accent, roundBox(-20, -30, 40, 5, 2) + roundBox(-20, 25, 40, 5, 2))
	)
]

export const clock: Motif = scene => [
	rays(scene, 0, 4),
	stroke(
		scene.deep,
		1,
		repeat(3, echo => disc(-5 - echo * 5, 4, 35)),
		0.25
	),
	fill(scene.deep, disc(0, 4, 36)),
	fill(scene.paper, disc(0, 4, 31.5)),
	stroke(
		scene.deep,
		1.3,
		repeat(12, hour =>
			line(polar(hour % 3 ? 26 : 23, hour * 30, 0, 4), polar(28.5, hour * 30, 0, 4))
		)
	),
	stroke(
		scene.deep,
		2.4,
		line(
			polar(15, scene.dice.between(200, 330), 0, 4),
			[0, 4],
			polar(22, scene.dice.between(0, 110), 0, 4)
		)
	),
	stroke(
		scene.accent,
		1.1,
		line([0, 4], polar(26, scene.dice.between(130, 190), 0, 4)) + disc(0, 4, 1.6)
	)
]
