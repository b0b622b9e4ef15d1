import { GAME_ROUNDS, LIMITS } from '@tercet/contract'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { jsonLines } from '../support/catalogue.ts'
import { uploadOf } from '../support/histories.ts'
import { addCrowd, closeSites, complaintsOf, openSite, storedBulletins } from '../support/site.ts'
import { starterLines } from '../support/starter.ts'
import { startWorker } from '../support/tercet.ts'
import { inventWork } from '../support/works.ts'

const CROWD = 300

let site, servers, workers, first, second

beforeAll(async () => {
	site = await openSite({
		engine: 'postgres',
		environment: { TERCET_CODES_PER_CLIENT_HOUR: '100' }
	})
	const twice = start => Promise.all([start(), start()])
	;[servers, workers] = await Promise.all([
		twice(() => site.serve()),
		twice(() => startWorker(site.settings))
	])
	;[first, second] = servers
})
afterAll(closeSites)

const onBoth = ask => Promise.all(servers.map(ask))
const worksServed = () => onBoth(async ({ stranger }) => (await stranger.get('/health')).works)

test('started together on an empty database, they load the starter catalogue once', async () => {
	await expect.poll(worksServed).toEqual([starterLines.length, starterLines.length])
})

test('a code from one server signs in once on either, and signing out holds on both', async () => {
	const email = 'roamer@tercet.example'
	await first.stranger.post('/v1/sign-in/code', { email })
	const request = { email, code: site.inbox.codeFor(email) }
	const person = await second.stranger.post('/v1/sign-in', request)
	expect((await first.stranger.send('POST', '/v1/sign-in', request)).status).toBe(400)

	const statuses = () =>
		onBoth(async server => (await server.as(person).send('GET', '/v1/bulletin')).status)
	expect(await statuses()).toEqual([200, 200])
	await first.as(person).post('/v1/sign-out')
	expect(await statuses()).toEqual([401, 401])
})

test('a limit counts what both servers were asked', async () => {
	const person = await first.signIn()
	const report = { category: 'bug', text: 'The hero is upside down.', appVersion: '1' }
	const replies = await Promise.all(
		Array.from({ length: 2 * LIMITS.reportsPerDay }, (_, turn) =>
			servers[turn % 2].as(person).send('POST', '/v1/reports', report)
		)
	)
	const count = status => replies.filter(reply => reply.status === status).length
	expect([count(200), count(429)]).toEqual([LIMITS.reportsPerDay, LIMITS.reportsPerDay])
})

test('what a person changes on one server shows at once on the other', async () => {
	const person = await first.signIn()
	const elsewhere = second.as(person)
	const upload = uploadOf({ 'history.csv': 'Title,Date\nMemento,1/31/25' })
	const { id } = await person.post('/v1/me/imports', upload)
	expect(await elsewhere.post(`/v1/me/imports/${id}/apply`)).toMatchObject({ added: 1 })

	const [{ work }] = (await elsewhere.get('/v1/bulletin')).entries
	await elsewhere.get('/v1/bulletin')

	await person.mark(work.id, 'watchlist')
	expect((await elsewhere.get('/v1/bulletin')).entries[0].onWatchlist).toBe(true)
	await person.mark(work.id, 'dislike')
	const swapped = await person.post('/v1/bulletin/another', { workId: work.id })
	expect(await elsewhere.get('/v1/bulletin')).toEqual(swapped)
	const renamed = await person.patch('/v1/me', { displayName: 'Renamed' })
	expect(await elsewhere.get('/v1/me')).toEqual(renamed)
})

test('a game moves one round a pick, even when both servers get it', async () => {
	const person = await first.signIn()
	let game = await person.post('/v1/games', { medium: 'book' })
	const workId = game.pair[0].id
	for (let round = 1; round <= GAME_ROUNDS; round++) {
		expect(game).toMatchObject({ round, state: 'active' })
		const path = `/v1/games/${game.id}/picks`
		const replies = await onBoth(server => server.as(person).post(path, { round, workId }))
		expect(replies[1]).toEqual(replies[0])
		game = replies[0]
	}
	expect(game).toMatchObject({ state: 'finished', winner: { id: workId } })
})

test('an import and an editor’s correction reach both servers with no restart', async () => {
	await site.write('more.jsonl', jsonLines([inventWork('film', 'Quillwater Ferry')]))
	await site.run('catalogue', 'import', 'more.jsonl')
	await expect.poll(worksServed).toEqual([starterLines.length + 1, starterLines.length + 1])

	const editor = await first.signIn()
	const { results } = await second.as(editor).post('/v1/search', { text: 'Quillwater Ferry' })
	const { id, title } = results[0].work
	expect(title).toBe('Quillwater Ferry')

	await site.run('editor', 'grant', editor.email)
	await editor.patch(`/v1/editor/works/${id}`, { facts: { year: 1999 } })
	await expect.poll(() => second.as(editor).get(`/v1/works/${id}`)).toMatchObject({ year: 1999 })
})

test('each person gets exactly one bulletin, whoever races to make it', async () => {
	const people = await Promise.all(Array.from({ length: 8 }, () => first.signIn()))
	await addCrowd(site, people[0], CROWD)
	for (const person of people) {
		const bulletins = await onBoth(server => server.as(person).get('/v1/bulletin'))
		expect(bulletins[1]).toEqual(bulletins[0])
	}

	const onboarded = async () =>
		(await site.rows('users')).filter(user => user.onboardingDone || user.bulletinDate)
	await expect.poll(async () => (await onboarded()).every(user => user.bulletinDate)).toBe(true)
	expect(await storedBulletins(site)).toEqual((await onboarded()).map(() => 'book film series'))
})

test('all four stop cleanly, having logged no error', async () => {
	for (const each of [...servers, ...workers]) {
		expect(await each.stop()).toMatchObject({ code: 0 })
		expect(complaintsOf(each)).toEqual([])
	}
})
