import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium, Tone } from '../taxonomy/index.ts'
import { typedText } from '../text.ts'
import { Recommendation } from './works.ts'

export const MOOD_LENGTH = { min: 10, max: 300 } as const
export const MOOD_RESULTS = 10

export const MoodLabels = z.object({
	genres: z.array(Genre),
	tones: z.array(Tone),
	keywords: z.array(z.string())
})
export type MoodLabels = z.infer<typeof MoodLabels>

export const MoodRequest = z.object({
	text: typedText(MOOD_LENGTH),
	medium: Medium,
	ignore: z
		.array(z.string())
		.max(100)
		.optional()
		.describe('Genres, tones and keywords of an earlier reply that the person removed')
})
export type MoodRequest = z.infer<typeof MoodRequest>

export const moodEndpoints = {
	matchMood: {
		method: 'POST',
		path: '/v1/mood',
		summary: 'Up to ten unseen works for a mood, a day or an atmosphere',
		access: 'user',
		body: MoodRequest,
		reply: z.object({
			understood: MoodLabels,
			avoided: MoodLabels.describe('What the person ruled out. No result has any of it'),
			results: z.array(Recommendation)
		})
	}
} as const satisfies Record<string, Endpoint>
