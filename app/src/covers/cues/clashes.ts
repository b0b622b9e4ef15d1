import type { Genre, Subcategory, Tone } from '@tercet/contract'
import type { MotifName } from '../motifs'
import { tonesOf, type CoverWork } from '../work'

const CLASHES: { tags: (Genre | Subcategory | Tone)[]; motifs: MotifName[] }[] = [
	{
		tags: ['bleak', 'dark', 'gritty', 'sad', 'scary', 'violent'],
		motifs: [
			'balloon',
			'bicycle',
			'chatter',
			'hearts',
			'kite',
			'paperPlane',
			'party',
			'paw',
			'rainbow',
			'robot',
			'saucer',
			'sofa',
			'teacup',
			'tiles',
			'toast',
			'whale'
		]
	},
	{
		tags: ['cosy', 'gentle', 'light', 'warm'],
		motifs: ['barbedWire', 'knife', 'sights', 'skull', 'woods']
	},
	{
		tags: ['ancient-world', 'epic-fantasy', 'frontier', 'medieval', 'period-drama', 'western'],
		motifs: [
			'burst',
			'circuit',
			'microphone',
			'paperPlane',
			'record',
			'road',
			'sights',
			'skyline',
			'stadium'
		]
	}
]

/** A tragedy that happens on a birthday must not get the balloons, nor a knight the gunsight. */
export const motifsThatClashWith = (work: CoverWork) => {
	const own = [...work.genres, ...work.subcategories, ...tonesOf(work)]
	return CLASHES.flatMap(({ tags, motifs }) => (tags.some(tag => own.includes(tag)) ? motifs : []))
}
