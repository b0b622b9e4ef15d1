import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium, Subcategory, Tone } from '../taxonomy/index.ts'
import { Id } from '../values.ts'
import { Availability } from './availability.ts'

export const Work = z
	.object({
		id: z.string(),
		medium: Medium,
		externalId: z.string(),
		title: z.string(),
		year: z.int().nullable(),
		runtimeMin: z.int().nullable(),
		seasons: z.int().nullable(),
		episodeMin: z.int().nullable(),
		pages: z.int().nullable(),
		genres: z.array(Genre),
		subcategories: z.array(Subcategory),
		tones: z.array(Tone),
		keywords: z.array(z.string()),
		creators: z.array(z.string()),
		cast: z.array(z.string()),
		franchise: z.object({ name: z.string(), position: z.number().nullable() }).nullable(),
		summary: z.string(),
		posterUrl: z.string().nullable(),
		availability: Availability.nullable().describe('In the caller’s country; null for a book')
	})
	.meta({ id: 'Work' })
export type Work = z.infer<typeof Work>

export const Recommendation = z.object({ work: Work, reason: z.string() })
export type Recommendation = z.infer<typeof Recommendation>

const Works = z.object({ works: z.array(Work) })

export const workEndpoints = {
	getWork: {
		method: 'GET',
		path: '/v1/works/:id',
		summary: 'One work',
		access: 'user',
		params: z.object({ id: Id }),
		reply: Work
	},
	listSimilarWorks: {
		method: 'GET',
		path: '/v1/works/:id/similar',
		summary: 'Works like this one, across media',
		access: 'user',
		params: z.object({ id: Id }),
		reply: Works
	},
	listWorksToRate: {
		method: 'GET',
		path: '/v1/me/works-to-rate',
		summary: 'Well-known works whose rating teaches the most: five, then spares for skips',
		access: 'user',
		reply: Works
	}
} as const satisfies Record<string, Endpoint>
