import type { Suggestion } from '@/components/molecules'

export const MOOD_EXAMPLES: Suggestion[] = [
	{
		text: 'Worn out, and I need something cosy',
		art: { motif: 'teacup', palette: 'apricot' }
	},
	{ text: 'Feeling sharp, and I want to be outwitted', art: { motif: 'maze', palette: 'plum' } },
	{ text: 'Something eerie, for a stormy night', art: { motif: 'candle', palette: 'indigo' } },
	{
		text: 'Take me somewhere magical',
		art: { motif: 'balloon', palette: 'lilac' }
	}
]
