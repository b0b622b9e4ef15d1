import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Genre, GENRE_IDS, perMedium } from '../taxonomy/index.ts'
import { Instant } from '../values.ts'

export const DNA_INTERACTIONS_NEEDED = 5

export const GenreWeights = z.partialRecord(Genre, z.number())
export type GenreWeights = z.infer<typeof GenreWeights>

/** The genres that have any weight, heaviest first. */
export const rankGenres = (weights: GenreWeights) =>
	GENRE_IDS.map(genre => ({ genre, weight: weights[genre] ?? 0 }))
		.filter(({ weight }) => weight > 0)
		.sort((a, b) => b.weight - a.weight)

export const CultureDna = z.object({
	ready: z.boolean(),
	interactionCount: z.int(),
	genreWeights: GenreWeights.describe('They sum to 1. Empty until ready, or if all are zero'),
	characterLabel: z.string().nullable().describe('Null until ready'),
	characterSentence: z.string().nullable(),
	counts: z.object({ like: z.int(), watched: z.int(), read: z.int() }),
	topGenres: z.object(perMedium(() => z.array(Genre))),
	months: z
		.array(z.object({ month: z.string().describe('YYYY-MM'), count: z.int() }))
		.describe('Interactions in each of the last six months, in the caller’s time zone'),
	computedAt: Instant
})
export type CultureDna = z.infer<typeof CultureDna>

export const dnaEndpoints = {
	getDna: {
		method: 'GET',
		path: '/v1/me/dna',
		summary: 'The caller’s Culture DNA, up to date with their last interaction',
		access: 'user',
		reply: CultureDna
	}
} as const satisfies Record<string, Endpoint>
