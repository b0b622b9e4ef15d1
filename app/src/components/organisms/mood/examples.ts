import type { Suggestion } from '@/components/molecules'

export const MOOD_EXAMPLES: Suggestion[] = [
	{
		text: 'Long week. Nothing heavy, please',
		art: { motif: 'teacup', palette: 'apricot' }
	},
	{ text: 'Feeling sharp, and I want to be outwitted', art: { motif: 'maze', palette: 'plum' } },
	{ text: 'A storm, an old house, one candle left', art: { motif: 'candle', palette: 'indigo' } },
	{
		text: 'Take me somewhere magical',
		art: { motif: 'balloon', palette: 'lilac' }
	}
]
