import {
	Country,
	Day,
	Genre,
	genresOfferedFor,
	MEDIA,
	Medium,
	ServiceId,
	Subcategory,
	SUBCATEGORY_IDS,
	Tone
} from '@tercet/contract'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { starterLines as works } from '../support/starter.ts'

const words = (min, max) =>
	z.string().refine(text => text.split(' ').length >= min && text.split(' ').length <= max)
const Length = z.int().positive().optional()

const StarterWork = z.strictObject({
	medium: Medium,
	externalId: z.string().regex(/^(imdb:tt\d{7,8}|goodreads:\d+|tercet:[a-z0-9-]+)$/),
	title: z.string().min(1),
	alternativeTitles: z.array(z.string()).optional(),
	year: z.int().optional(),
	runtimeMin: Length,
	seasons: Length,
	episodeMin: Length,
	pages: Length,
	genres: z.array(Genre).min(1),
	subcategories: z.array(Subcategory),
	tones: z.array(Tone).min(1),
	keywords: z.array(z.string()).min(8).max(15),
	creators: z.array(z.string()),
	cast: z.array(z.string()).optional(),
	countries: z.array(Country).min(1),
	pitch: words(5, 16).regex(/^(a|an|the) /),
	summary: words(35, 60),
	rating: z.number().min(1).max(10),
	ratingCount: z.int().positive(),
	franchise: z.strictObject({ name: z.string(), position: Length }).optional(),
	adapts: z
		.strictObject({ medium: Medium, title: z.string(), creator: z.string().optional() })
		.optional(),
	availability: z
		.array(
			z.strictObject({
				country: Country,
				serviceId: ServiceId,
				type: z.literal('flatrate'),
				asOf: Day,
				basis: z.enum(['original', 'JustWatch', 'OctopusTeam'])
			})
		)
		.optional()
})

const OTHER_COUNTRIES = 'GB CA AU DE FR ES BR IN TR IT NL SE PL MX AR JP KR IE NZ ZA'.split(' ')

const ofMedium = medium => works.filter(work => work.medium === medium)
const offered = (medium, serviceId, country) =>
	ofMedium(medium).filter(work =>
		work.availability?.some(offer => offer.serviceId === serviceId && offer.country === country)
	).length

test('every work fits the format and the taxonomy, and has an id of its own', () => {
	const faults = works.flatMap(work => {
		const { error } = StarterWork.safeParse(work)
		return error ? `${work.title}: ${z.prettifyError(error)}` : []
	})
	expect(faults).toEqual([])
	expect(new Set(works.map(({ externalId }) => externalId)).size).toBe(works.length)
})

test.each([
	['film', 1200],
	['series', 800],
	['book', 600]
])('there are enough of %s, a fifth of them from outside the US and UK', (medium, least) => {
	const all = ofMedium(medium)
	const abroad = all.filter(({ countries }) => !['US', 'GB'].includes(countries[0]))
	expect(all.length).toBeGreaterThanOrEqual(least)
	expect(abroad.length).toBeGreaterThanOrEqual(all.length / 5)
})

test.each(MEDIA)('every genre offered for a %s has 15 works', medium => {
	const isThin = genre =>
		ofMedium(medium).filter(({ genres }) => genres.includes(genre)).length < 15
	expect(genresOfferedFor(medium).filter(isThin)).toEqual([])
})

test('every subcategory has 5 works', () => {
	const isThin = id => works.filter(({ subcategories }) => subcategories.includes(id)).length < 5
	expect(SUBCATEGORY_IDS.filter(isThin)).toEqual([])
})

test.each([
	['netflix', 150, ['US', ...OTHER_COUNTRIES]],
	...['prime-video', 'hbo-max', 'disney-plus', 'hulu'].map(serviceId => [serviceId, 80, ['US']]),
	['prime-video', 15, OTHER_COUNTRIES],
	['disney-plus', 15, OTHER_COUNTRIES.filter(country => country !== 'IN')],
	['apple-tv', 15, OTHER_COUNTRIES.filter(country => country !== 'TR')]
])('%s has at least %i films and as many series', (serviceId, least, countries) => {
	const isThin = country =>
		['film', 'series'].some(medium => offered(medium, serviceId, country) < least)
	expect(countries.filter(isThin)).toEqual([])
})

test('no sequel waits for a part that the catalogue lacks', () => {
	const key = ({ medium, franchise }, back = 0) =>
		`${medium} ${franchise?.name} ${franchise?.position - back}`
	const parts = new Set(works.map(work => key(work)))
	const orphans = works.filter(work => work.franchise?.position > 1 && !parts.has(key(work, 1)))
	expect(orphans.map(work => `${work.title}: ${key(work)}`)).toEqual([])
})
