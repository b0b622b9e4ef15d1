import { z } from 'zod'
import { Country } from '../countries.ts'
import type { Endpoint } from '../endpoint.ts'
import { Day } from '../values.ts'

export const ServiceId = z
	.string()
	.max(40)
	.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'A service id is lower case with hyphens.')

export const OfferType = z.enum(['flatrate', 'rent', 'buy'])
export type OfferType = z.infer<typeof OfferType>

export const Offer = z.object({
	serviceId: z.string(),
	serviceName: z.string(),
	logoUrl: z.string().nullable(),
	type: OfferType,
	asOf: Day
})
export type Offer = z.infer<typeof Offer>

export const Availability = z.object({
	state: z.enum(['available', 'unavailable', 'unknown']),
	country: z.string().nullable().describe('Null for a caller who is not signed in'),
	asOf: Day.nullable().describe('The date of the newest source behind this answer'),
	offers: z.array(Offer)
})
export type Availability = z.infer<typeof Availability>

export const StreamingService = z.object({
	id: z.string(),
	name: z.string(),
	logoUrl: z.string().nullable(),
	country: z.string(),
	films: z.int().describe('Films it carries there; with `series` 0 too, we hold no data for it'),
	series: z.int()
})
export type StreamingService = z.infer<typeof StreamingService>

export const availabilityEndpoints = {
	listServices: {
		method: 'GET',
		path: '/v1/services',
		summary: 'The streaming services of a country, the caller’s by default',
		access: 'user',
		query: z.object({ country: Country.optional() }),
		reply: z.object({ services: z.array(StreamingService) })
	}
} as const satisfies Record<string, Endpoint>
