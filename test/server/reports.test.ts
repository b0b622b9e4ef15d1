import { listReports, setReportState } from '@tercet/server/reports/triage.ts'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks, offer } from '../support/works.ts'

const DAY = 86_400_000
const availability = [offer('netflix'), offer('hulu')]
const server = await startTestServer({
	works: inventWorks(60, (_, medium) => (medium === 'book' ? {} : { availability }))
})
afterAll(() => server.close())

const report = { category: 'bug', text: 'The poster is blank.', appVersion: '1.0.0' }
const reportGone = (person, workId, goneFrom) =>
	person.post('/v1/reports', { ...report, category: 'wrong_data', workId, goneFrom })
const filmOf = async person => (await person.get('/v1/bulletin')).entries[0].work
const servicesOf = async (person, { id }) =>
	(await person.get(`/v1/works/${id}`)).availability.offers.map(({ serviceId }) => serviceId)

test('a report is stored as new, moves between states, and goes with its account', async () => {
	const person = await server.signIn()
	const work = await filmOf(person)
	const { id } = await person.post('/v1/reports', { ...report, screen: 'Home', workId: work.id })
	const listed = async state => (await listReports(server.db, { state })).items

	expect(await listed('new')).toMatchObject([
		{
			...report,
			id,
			screen: 'Home',
			reporter: { email: person.email },
			work: { title: work.title }
		}
	])
	await setReportState(server.db, id, 'closed')
	expect([(await listed('new')).length, (await listed('closed')).length]).toEqual([0, 1])

	await person.delete('/v1/me')
	await expect(setReportState(server.db, id, 'new')).rejects.toThrow('no report')
})

test.each([
	[{ text: ' too short ' }, 400],
	[{ text: 'a'.repeat(1001) }, 400],
	[{ text: '👩‍👩‍👧'.repeat(1000), screen: '' }, 200],
	[{ category: 'praise' }, 400],
	[{ goneFrom: 'netflix' }, 400],
	[{ workId: 'missing' }, 404]
])('checks a report, case %#', async (change, status) => {
	const person = await server.signIn()
	expect((await person.send('POST', '/v1/reports', { ...report, ...change })).status).toBe(status)
})

test('the eleventh report of a day is refused, even when all arrive at once', async () => {
	const person = await server.signIn()
	const replies = await Promise.all(
		Array.from({ length: 11 }, () => person.send('POST', '/v1/reports', report))
	)
	expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
		{ status: 429, body: { detail: expect.stringContaining('10 reports a day') } }
	])
})

test.each([true, false])(
	'a gone offer leaves for that person alone, and the pick with their last (filter on: %s)',
	async onlyMyServices => {
		const person = await server.signIn({ serviceIds: ['netflix', 'hulu'], onlyMyServices })
		const film = await filmOf(person)
		await person.mark(film.id, 'watchlist')
		const request = { medium: 'film', genres: film.genres, onlyMyServices: true }
		const { total } = await person.post('/v1/wizard', request)

		await reportGone(person, film.id, 'netflix')
		expect(await servicesOf(person, film)).toEqual(['hulu'])
		expect((await filmOf(person)).id).toBe(film.id)

		await reportGone(person, film.id, 'hulu')
		expect((await filmOf(person)).id).not.toBe(film.id)
		expect((await person.post('/v1/wizard', request)).total).toBe(total - 1)
		expect(await servicesOf(await server.signIn(), film)).toHaveLength(2)
	}
)

test('only the latest 50 gone offers are kept, and reports are listed in pages', async () => {
	const person = await server.signIn()
	const films = []
	const sent = []
	for (let position = 0; position < 51; position++) {
		if (position % 10 === 0) server.clock.advance(DAY)
		films.push(await server.findWork(`Invented film no${position}`))
		sent.push((await reportGone(person, films[position].id, 'netflix')).id)
	}
	expect(await servicesOf(person, films[0])).toContain('netflix')
	expect(await servicesOf(person, films[1])).not.toContain('netflix')

	const first = await listReports(server.db, {})
	const second = await listReports(server.db, { cursor: first.next })
	const newest = [...first.items, second.items[0]].map(({ id }) => id)
	expect(newest.sort()).toEqual(sent.sort())
})
