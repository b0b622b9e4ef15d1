import { fill, type Motif } from '../scene'
import { hills, lowSun, pines, ridge, skyLife, towers, waves } from '../scenery'

export const mountains: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, ridge(scene, 12, 26)),
	fill(scene.mid, ridge(scene, 26, 22)),
	fill(scene.deep, ridge(scene, 44, 18))
]

export const forest: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, pines(scene, 18, 24)),
	fill(scene.mid, pines(scene, 34, 30)),
	fill(scene.deep, pines(scene, 54, 38))
]

export const dunes: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, hills(scene, 6, 6)),
	fill(scene.mid, hills(scene, 22, 7)),
	fill(scene.deep, hills(scene, 40, 8))
]

export const sea: Motif = scene => [
	skyLife(scene),
	...lowSun(scene),
	fill(scene.far, waves(scene, 6, 10)),
	fill(scene.mid, waves(scene, 20, 16)),
	fill(scene.deep, waves(scene, 36, 24))
]

export const skyline: Motif = scene => {
	const { walls, windows } = towers(scene, 50, 44, 14)
	return [
		skyLife(scene),
		...lowSun(scene),
		fill(scene.mid, towers(scene, 28, 44).walls),
		fill(scene.deep, walls),
		fill(scene.glow, windows)
	]
}
