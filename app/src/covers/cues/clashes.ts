import type { Tone } from '@tercet/contract'
import type { MotifName } from '../motifs'

const CLASHES: { tones: Tone[]; motifs: MotifName[] }[] = [
	{
		tones: ['bleak', 'dark', 'gritty', 'sad', 'scary', 'violent'],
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
		tones: ['cosy', 'gentle', 'light', 'warm'],
		motifs: ['barbedWire', 'knife', 'sights', 'skull', 'woods']
	}
]

/** A tragedy that happens on a birthday must not get the balloons. */
export const clashes = (motif: MotifName, tones: Tone[]) =>
	CLASHES.some(
		clash => clash.motifs.includes(motif) && clash.tones.some(tone => tones.includes(tone))
	)
