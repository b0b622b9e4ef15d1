import { randomUUID } from 'node:crypto'
import { SUBCATEGORY_IDS } from '@tercet/contract'
import { createInteractions } from '@tercet/server/taste/interactions.ts'
import { createTasteReader } from '@tercet/server/taste/tasteReader.ts'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { checkWizardByBruteForce } from '../support/wizardOracle.ts'
import { inventWork, inventWorks, offer } from '../support/works.ts'

const OFFERS = [
	offer('netflix'),
	offer('starz'),
	offer('hulu'),
	offer('netflix', { type: 'rent' }),
	offer('netflix', { country: 'GB' }),
	offer('starz', { type: 'buy' })
]

const varied = (position, medium) => ({
	subcategories: [SUBCATEGORY_IDS[(position * 7) % 97], SUBCATEGORY_IDS[(position * 13) % 89]],
	...(position % 19 === 0 && { summary: '' }),
	...(medium !== 'book' && { availability: [OFFERS[position % OFFERS.length]] }),
	...{
		film: { runtimeMin: position % 11 ? 70 + ((position * 17) % 190) : null },
		series: { seasons: position % 7 || null, episodeMin: 15 + ((position * 3) % 61) },
		book: { pages: position % 11 ? 80 + ((position * 37) % 800) : null }
	}[medium]
})

const saga = [1, 2, 3, 4, 5].map(part =>
	inventWork('book', `Verse Saga ${part}`, {
		genres: ['poetry'],
		franchise: { name: 'Verse Saga' },
		rating: 9.5,
		ratingCount: 900_000
	})
)

let server
beforeAll(async () => {
	server = await startTestServer({ works: [...inventWorks(250, varied), ...saga] })
})
afterAll(() => server.close())

test('results, counts and relaxations agree with a plain filter', () =>
	checkWizardByBruteForce(server, 150))

test('the five are not one franchise, and five more are five others', async () => {
	const person = await server.signIn()
	const request = { medium: 'book', genres: ['poetry'] }
	const first = await person.post('/v1/wizard', request)
	expect(first.results.filter(({ work }) => work.franchise)).toHaveLength(1)

	const exceptWorkIds = first.results.map(({ work }) => work.id)
	const more = await person.post('/v1/wizard', { ...request, exceptWorkIds })
	expect(more.results.filter(({ work }) => !exceptWorkIds.includes(work.id))).toHaveLength(5)
	expect(more.results.filter(({ work }) => work.franchise)).toEqual([])
	expect(more.total).toBe(first.total - 5)
})

test('a reason says how a work fits only when that is true, and no two say it alike', async () => {
	const person = await server.signIn()
	const request = { medium: 'film', genres: ['thriller', 'war'], maxRuntimeMin: 240 }
	const { results } = await person.post('/v1/wizard', request)
	expect(results.slice(0, 2)).toMatchObject([
		{ work: { genres: request.genres }, reason: expect.stringMatching(/^Both genres\. \w/) },
		{ work: { genres: request.genres }, reason: expect.stringMatching(/^Thriller and War at once/) }
	])

	const apart = await person.post('/v1/wizard', { medium: 'film', genres: ['action', 'war'] })
	expect(apart.results.map(({ reason }) => reason).join()).not.toMatch(/Both genres|at once/)
})

test('what is said through one server shapes the very next ranking on another', async () => {
	const person = await server.signIn()
	const elsewhere = createInteractions(server, createTasteReader(server.db))
	const best = async () =>
		(await person.post('/v1/wizard', { medium: 'film', genres: ['crime'] })).results[0].work.id
	const workId = await best()

	for (const on of [true, false, true]) {
		const at = new Date(server.now()).toISOString()
		await elsewhere.change(person.id, [{ id: randomUUID(), workId, kind: 'like', on, at }])
		expect((await best()) === workId).toBe(!on)
	}

	// A better-known work takes the first row of the index, and moves every other.
	await server.importWorks([inventWork('film', 'Newcomer', { ratingCount: 5_000_000 })])
	expect(await best()).not.toBe(workId)
})

test('the toggle overrides the saved choice for one run, and needs services', async () => {
	const request = { medium: 'film', genres: ['drama'], onlyMyServices: true }
	const person = await server.signIn({ serviceIds: ['hulu'], onlyMyServices: false })
	expect((await person.post('/v1/wizard', request)).serviceFilter).toBe('on')
	expect((await person.get('/v1/me')).onlyMyServices).toBe(false)

	const without = await (await server.signIn()).post('/v1/wizard', request)
	expect([without.serviceFilter, without.results.length]).toEqual(['no-services', 5])
})

test.each([
	{ genres: [] },
	{ maxRuntimeMin: 59 },
	{ maxRuntimeMin: 241 },
	{ minPages: 300, maxPages: 200 }
])('refuses %j', async change => {
	const person = await server.signIn()
	const { body } = await person.send('POST', '/v1/wizard', {
		medium: 'film',
		genres: ['war'],
		...change
	})
	expect(body).toMatchObject({
		status: 400,
		detail: expect.stringContaining(Object.keys(change)[0])
	})
})
