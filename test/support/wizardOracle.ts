import { genresOfferedFor, MEDIA, perMedium, subcategoriesUnder } from '@tercet/contract'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import fc from 'fast-check'
import { expect } from 'vitest'

const maybe = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 3 })
const between = (min, max) => maybe(fc.integer({ min, max }))

const requests = fc.constantFrom(...MEDIA).chain(medium =>
	fc.subarray(genresOfferedFor(medium), { minLength: 1, maxLength: 3 }).chain(genres =>
		fc.record({
			medium: fc.constant(medium),
			genres: fc.constant(genres),
			subcategories: maybe(fc.subarray(subcategoriesUnder(genres), { maxLength: 2 })),
			onlyMyServices: maybe(fc.boolean()),
			...{
				film: { maxRuntimeMin: between(60, 140) },
				series: { maxSeasons: between(1, 4), maxEpisodeMin: between(10, 60) },
				book: { minPages: between(0, 300), maxPages: between(300, 500) }
			}[medium]
		})
	)
)

const atMost = (length, limit) => limit === undefined || (length > 0 && length <= limit)
const atLeast = (length, limit) => limit === undefined || (length > 0 && length >= limit)
const shared = (own, chosen = []) => own.filter(id => chosen.includes(id)).length

/** Checks the wizard against a plain filter over every work, for random requests. */
export const checkWizardByBruteForce = async (server, numRuns) => {
	const worksByMedium = perMedium(() => [])
	for await (const work of allWorks(server.db)) {
		if (work.recommendable && !work.retired) worksByMedium[work.medium].push(work)
	}
	const serviceIds = ['netflix', 'starz']
	const person = await server.signIn({ serviceIds, favouriteGenres: { film: ['crime'] } })
	const seen = new Set()
	for (const [position, work] of (await person.get('/v1/me/works-to-rate')).works.entries()) {
		await person.mark(work.id, position % 3 ? 'like' : 'dislike')
		seen.add(work.id)
	}

	const isOnServices = work =>
		work.offers.some(
			({ country, type, serviceId }) =>
				country === 'US' && type === 'flatrate' && serviceIds.includes(serviceId)
		)
	const matching = request =>
		worksByMedium[request.medium].filter(
			work =>
				shared(work.genres, request.genres) > 0 &&
				(!request.subcategories?.length || shared(work.subcategories, request.subcategories) > 0) &&
				atMost(work.runtimeMin, request.maxRuntimeMin) &&
				atMost(work.seasons, request.maxSeasons) &&
				atMost(work.episodeMin, request.maxEpisodeMin) &&
				atMost(work.pages, request.maxPages) &&
				atLeast(work.pages, request.minPages) &&
				!seen.has(work.id) &&
				(work.medium === 'book' || request.onlyMyServices === false || isOnServices(work))
		)

	const relaxed = new Set()
	const agrees = async request => {
		const expected = matching(request)
		const fit = work =>
			shared(work.genres, request.genres) + shared(work.subcategories, request.subcategories)
		const { results, total, relaxations } = await person.post('/v1/wizard', request)

		expect(total).toBe(expected.length)
		expect(new Set(results.map(({ work }) => work.id)).size).toBe(Math.min(5, total))
		for (const { work, reason } of results) {
			expect(expected.some(({ id }) => id === work.id)).toBe(true)
			expect(work.summary && reason).toBeTruthy()
		}
		expect(expected.some(work => fit(work) > fit(results[0].work))).toBe(false)

		for (const relaxation of relaxations) {
			expect(relaxation.adds).toBeGreaterThan(0)
			expect(matching(relaxation.request)).toHaveLength(total + relaxation.adds)
			relaxed.add(relaxation.kind)
		}
		if (
			total < 5 &&
			request.maxRuntimeMin &&
			matching({ ...request, maxRuntimeMin: 240 }).length > total
		) {
			const { maxRuntimeMin } = relaxations[0].request
			expect(relaxations[0].kind).toBe('length')
			expect(matching({ ...request, maxRuntimeMin: maxRuntimeMin - 1 })).toHaveLength(total)
		}

		const counts = await person.post('/v1/wizard/count', request)
		const oneOf = choices => choices[total % choices.length]
		const [genre, subcategory, length] = [counts.genres, counts.subcategories, counts.lengths].map(
			oneOf
		)
		const { medium, genres, subcategories, onlyMyServices } = request
		expect([counts.total, genre.count, subcategory.count, length.count]).toEqual([
			total,
			matching({ ...request, genres: [genre.id] }).length,
			matching({ ...request, subcategories: [subcategory.id] }).length,
			matching({ medium, genres, subcategories, onlyMyServices, ...length.limits }).length
		])
	}

	await fc.assert(fc.asyncProperty(requests, agrees), { seed: 3, numRuns })
	expect([...relaxed]).toEqual(
		expect.arrayContaining(['length', 'subcategories', 'services', 'genres'])
	)
}
