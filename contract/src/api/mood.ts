import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium, Tone } from '../taxonomy/index.ts'
import { typedText } from '../text.ts'
import { Recommendation } from './works.ts'

export const MOOD_LENGTH = { min: 10, max: 300 } as const
export const MOOD_RESULTS = 10

export const MoodReading = z.object({
	understood: z.object({
		genres: z.array(Genre),
		tones: z.array(Tone),
		keywords: z.array(z.string())
	}),
	avoided: z.array(z.string()).describe('What the person ruled out, such as “Nothing scary”')
})
export type MoodReading = z.infer<typeof MoodReading>

export const MoodRequest = z.object({
	text: typedText(MOOD_LENGTH),
	medium: Medium,
	ignore: z
		.array(z.string())
		.max(100)
		.optional()
		.describe('What the person removed from an earlier reply’s `understood` and `avoided`')
})
export type MoodRequest = z.infer<typeof MoodRequest>

export const moodEndpoints = {
	matchMood: {
		method: 'POST',
		path: '/v1/mood',
		summary: 'Up to ten unseen works for a mood, a day or an atmosphere',
		access: 'user',
		body: MoodRequest,
		reply: MoodReading.extend({ results: z.array(Recommendation) })
	}
} as const satisfies Record<string, Endpoint>
