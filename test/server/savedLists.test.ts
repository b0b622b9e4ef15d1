import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { markAll, worksOf } from '../support/interactions.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork, inventWorks, offer } from '../support/works.ts'

const OFFERS = [offer('netflix'), offer('hulu'), offer('netflix', { type: 'rent' })]
const BY_TITLE = ['9 Lives', '12 Keys', 'The Anchor', 'brine', 'Éclair', 'A Ferry']

let server, works, collector
beforeAll(async () => {
	const varied = inventWorks(12, (position, medium) => ({
		year: 2000 + (position % 4),
		rating: 4 + position / 3,
		...(medium !== 'book' && { availability: [OFFERS[position % 3]] })
	}))
	server = await startTestServer({
		works: [...varied, ...BY_TITLE.map(title => inventWork('book', title))]
	})
	works = await worksOf(server)
	collector = await server.signIn({ serviceIds: ['netflix'] })
	await markAll(server, collector, works, 'watchlist')
})
afterAll(() => server.close())

const readAll = async (person, path) => {
	const found = []
	for (let cursor = ''; cursor !== null;) {
		const page = await person.get(`/v1/me/${path}&limit=5&cursor=${cursor}`)
		found.push(...page.items.map(({ work }) => work))
		cursor = page.next
		if (cursor === null) expect(page.total).toBe(found.length)
	}
	return found
}
const idsOf = list => list.map(({ id }) => id)

test('each order pages through every entry once', async () => {
	expect(idsOf(await readAll(collector, 'watchlist?sort=newest'))).toEqual(idsOf(works))
	expect(idsOf(await readAll(collector, 'watchlist?sort=oldest'))).toEqual(idsOf(works).reverse())

	const byYear = await readAll(collector, 'watchlist?sort=year')
	expect(byYear.map(({ year }) => year)).toEqual(
		works.map(({ year }) => year).sort((a, b) => b - a)
	)
	expect(new Set(idsOf(byYear)).size).toBe(works.length)

	const byTitle = await readAll(collector, 'watchlist?sort=title')
	expect(byTitle.slice(0, BY_TITLE.length).map(({ title }) => title)).toEqual(BY_TITLE)

	const films = works.filter(({ medium }) => medium === 'film').sort((a, b) => b.rating - a.rating)
	expect(idsOf(await readAll(collector, 'watchlist?sort=acclaim&medium=film'))).toEqual(
		idsOf(films)
	)
})

test('“on my services” keeps subscriptions and books, and drops rentals', async () => {
	const expected = works.filter(
		({ medium, offers: [first] }) =>
			medium === 'book' || (first.serviceId === 'netflix' && first.type === 'flatrate')
	)
	expect(idsOf(await readAll(collector, 'watchlist?onMyServices=true'))).toEqual(idsOf(expected))
})

test('the history lists a work once, without the watchlist or anyone else’s works', async () => {
	const person = await server.signIn()
	const [first, second, third] = works.filter(({ medium }) => medium === 'film')
	await markAll(server, person, [first, second], 'watched')
	await markAll(server, person, [first], 'like')
	await markAll(server, person, [third], 'watchlist')
	expect(idsOf(await readAll(person, 'history?sort=newest'))).toEqual([first.id, second.id])
	expect(idsOf(await readAll(person, 'history?kind=like'))).toEqual([first.id])
	expect(await readAll(collector, 'history?sort=newest')).toEqual([])
})

test('removing entries between two pages skips none of the rest', async () => {
	const person = await server.signIn()
	await markAll(server, person, works.slice(0, 4), 'watchlist')
	const { items, next } = await person.get('/v1/me/watchlist?limit=2')
	for (const { work } of items) await person.mark(work.id, 'watchlist', false)
	const rest = await person.get(`/v1/me/watchlist?limit=2&cursor=${next}`)
	expect(rest.items.map(({ work }) => work.id)).toEqual(idsOf(works.slice(2, 4)))
})

test('an undone removal keeps its date, and saving again takes a new one', async () => {
	const person = await server.signIn()
	const [saved, now] = ['2019-05-04T10:00:00.000Z', new Date(server.now()).toISOString()]
	await markAll(server, person, [works[0]], 'watchlist', Date.parse(saved))
	const dateOnceRestored = async undo => {
		await person.mark(works[0].id, 'watchlist', false)
		const change = { id: randomUUID(), workId: works[0].id, kind: 'watchlist', on: true, at: now }
		await person.post('/v1/interactions', { changes: [{ ...change, undo }] })
		return (await person.get('/v1/me/watchlist')).items[0].at
	}
	expect(await dateOnceRestored(true)).toBe(saved)
	expect(await dateOnceRestored(false)).toBe(now)
})

test.each(['sort=luck', 'limit=201', 'cursor=nonsense', 'onMyServices=perhaps'])(
	'%s is refused',
	async query => {
		expect((await collector.send('GET', `/v1/me/watchlist?${query}`)).status).toBe(400)
	}
)
