import { z } from 'zod'
import { Country } from '../countries.ts'
import type { Endpoint } from '../endpoint.ts'
import { Genre, Medium } from '../taxonomy/index.ts'
import { StorableText, typedText } from '../text.ts'
import { Id } from '../values.ts'
import { OfferType, ServiceId } from './availability.ts'
import { Work } from './works.ts'

export const MOST_PASTED_TITLES = 500

const figure = (min: number, max: number) => {
	const error = `Write a whole number from ${min} to ${max}.`
	return z.int(error).min(min, error).max(max, error).nullable()
}

export const WorkFacts = z.object({
	title: typedText({ min: 1, max: 400 }),
	year: figure(-3000, 2200),
	runtimeMin: figure(1, 2000),
	seasons: figure(1, 100),
	episodeMin: figure(1, 600),
	pages: figure(1, 20_000),
	creators: z.array(typedText({ min: 1, max: 100 })).max(10, 'Name at most 10 people.'),
	genres: z.array(Genre).min(1, 'Choose at least one genre.').max(10, 'Choose at most 10 genres.'),
	summary: typedText({ min: 20, max: 5000 })
})
export type WorkFacts = z.infer<typeof WorkFacts>

export const OfferPlace = z.object({ country: Country, serviceId: ServiceId, type: OfferType })
export type OfferPlace = z.infer<typeof OfferPlace>

export const OfferChange = OfferPlace.extend({ on: z.boolean() })
export type OfferChange = z.infer<typeof OfferChange>

export const WorkCorrection = z.strictObject({
	facts: WorkFacts.extend({ retired: z.boolean() }).partial().strict().default({}),
	offers: z.array(OfferChange).max(100).default([])
})
export type WorkCorrection = z.infer<typeof WorkCorrection>

export const MissingWork = WorkFacts.partial()
	.required({ title: true, genres: true, summary: true })
	.extend({ medium: Medium })
export type MissingWork = z.infer<typeof MissingWork>

export const EditableWork = z.object({
	work: Work,
	retired: z.boolean(),
	offers: z
		.array(z.object({ country: z.string(), serviceId: z.string(), type: OfferType }))
		.describe('In every country')
})
export type EditableWork = z.infer<typeof EditableWork>

export const TitleMatch = z.object({
	line: z.string(),
	works: z.array(Work).describe('What it might mean'),
	certain: z.boolean().describe('True when one work fits all that the line says')
})
export type TitleMatch = z.infer<typeof TitleMatch>

export const correctionEndpoints = {
	getEditableWork: {
		method: 'GET',
		path: '/v1/editor/works/:id',
		summary: 'A work with all that an editor can correct',
		access: 'editor',
		params: z.object({ id: Id }),
		reply: EditableWork
	},
	correctWork: {
		method: 'PATCH',
		path: '/v1/editor/works/:id',
		summary: 'Correct facts or offers, or retire a work. It stands until a newer source differs',
		access: 'editor',
		params: z.object({ id: Id }),
		body: WorkCorrection,
		reply: EditableWork
	},
	addMissingWork: {
		method: 'POST',
		path: '/v1/editor/works',
		summary: 'Add a work. If it proves to be there already, that work is corrected',
		access: 'editor',
		body: MissingWork,
		reply: EditableWork
	},
	matchTitles: {
		method: 'POST',
		path: '/v1/editor/offers/matches',
		summary: 'Find the films and series in a pasted list, a title a line. It changes nothing',
		access: 'editor',
		body: z.object({ text: StorableText }),
		reply: z.object({ matches: z.array(TitleMatch) })
	},
	changeOffers: {
		method: 'POST',
		path: '/v1/editor/offers',
		summary: 'Put works on a service in one country, or take them off it, as of today',
		access: 'editor',
		body: OfferChange.extend({ workIds: z.array(Id).min(1).max(MOST_PASTED_TITLES) })
	}
} as const satisfies Record<string, Endpoint>
