import { archway, box, disc, polar, repeat, star } from './paths'
import { fill, stroke, type Motif, type Scene } from './scene'
import { ground, hills, rays, sparkles } from './scenery'

const plate = ({ isNight, near, mid }: Scene) => (isNight ? near : mid)

const ripples: Motif = scene => [
	fill(scene.mid, disc(0, 4, 54), 0.12),
	fill(scene.mid, disc(0, 4, 45), 0.3),
	fill(plate(scene), disc(0, 4, 36))
]

const sunburst: Motif = scene => [rays(scene, 0, 4), fill(plate(scene), disc(0, 4, 38))]

const rosette: Motif = scene => [
	fill(
		plate(scene),
		disc(0, 4, 36) + repeat(18, index => disc(...polar(34, index * 20, 0, 4), 6.5))
	),
	stroke(scene.glow, 0.5, disc(0, 4, 34), 0.5)
]

const moonrise: Motif = scene => [
	fill(plate(scene), disc(0, 2, 37)),
	sparkles(scene),
	fill(scene.deep, hills(scene, 45, 3))
]

const blast: Motif = scene => [
	fill(scene.mid, star(0, 6, 52, 24, 0.85), 0.25),
	fill(plate(scene), star(0, 4, 43, 12, 0.82))
]

/** A ground that sets off an object floating within 32 units of the origin. */
export const medallion: Motif = scene =>
	scene.dice.pick([ripples, sunburst, moonrise, scene.isNight ? blast : rosette])(scene)

/** A table at 32 units down with a niche behind it, for an object that stands. */
export const alcove: Motif = scene => [
	scene.dice.chance(0.5) ? rays(scene, 0, 10) : fill(scene.mid, archway(0, 33, 84, 79), 0.25),
	fill(plate(scene), scene.dice.pick([archway(0, 33, 70, 72), disc(0, 2, 39)])),
	fill(scene.deep, ground(scene, 32)),
	fill(scene.far, box(scene.left, 32, scene.right - scene.left, 1.2), 0.6)
]
