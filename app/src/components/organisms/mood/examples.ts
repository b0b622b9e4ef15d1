import type { Suggestion } from '@/components/molecules'

export const MOOD_EXAMPLES: Suggestion[] = [
	{ text: 'Long week. Something kind, nothing heavy', art: { title: 'tea', tones: ['cosy'] } },
	{ text: 'Wide awake, and I want to be outwitted', art: { title: 'maze', tones: ['twisty'] } },
	{ text: 'A storm, an old house, one candle left', art: { title: 'candle', tones: ['eerie'] } },
	{
		text: 'Take me somewhere far away and magical',
		art: { title: 'balloon', tones: ['whimsical'] }
	}
]
