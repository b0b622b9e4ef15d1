import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { DAY } from '@tercet/server/platform/clock.ts'
import { applyImport } from '@tercet/server/transfer/apply/applyImport.ts'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { HEADERS, lines, uploadOf } from '../support/histories.ts'
import { startTestServer } from '../support/server.ts'
import { rowsHolding } from '../support/tour.ts'
import { inventWork, inventWorks } from '../support/works.ts'

const server = await startTestServer({
	works: [
		...inventWorks(4),
		...['Tide', 'Gull', 'Buoy', 'Pier'].map(title => inventWork('film', title)),
		inventWork('film', 'Pier', { externalId: 'test:remake', year: 2020 })
	]
})
afterAll(() => server.close())

const idOf = async (title: string) => (await server.findWork(title)).id

const ratings = (...rows: [title: string, stars: number, date?: string][]) =>
	uploadOf({
		'ratings.csv': lines(
			`${HEADERS.letterboxd},Rating`,
			...rows.map(([title, stars, date = '2025-01-31']) => `${date},${title},2010,a-link,${stars}`)
		)
	})

const bring = async (person, upload: FormData) =>
	person.post(`/v1/me/imports/${(await person.post('/v1/me/imports', upload)).id}/apply`)

const undo = (person, { id }) => person.delete(`/v1/me/imports/${id}`)

const historyOf = async person => {
	const { items } = await person.get('/v1/interactions')
	const works = await server.features.catalogue.read(items.map(({ workId }) => workId))
	return items
		.map(item => `${works.get(item.workId).title} ${item.kind} ${item.createdAt.slice(0, 10)}`)
		.sort()
}

test('a preview changes nothing, applying keeps the dates, and the DNA follows at once', async () => {
	const person = await server.signIn()
	const preview = await person.post(
		'/v1/me/imports',
		ratings(['Tide', 5], ['Gull', 1], ['Buoy', 3])
	)
	expect(preview.matched[0]).toMatchObject({ work: { title: 'Tide' }, kinds: ['like', 'watched'] })
	expect(await historyOf(person)).toEqual([])
	expect(await rowsHolding(server, 'a-link')).toEqual([])

	const apply = () => person.post(`/v1/me/imports/${preview.id}/apply`)
	expect(await Promise.all([apply(), apply()])).toMatchObject([{ added: 3 }, { added: 3 }])
	expect(await historyOf(person)).toContain('Gull dislike 2025-01-31')
	expect(await person.get('/v1/me/dna')).toMatchObject({ ready: true, interactionCount: 5 })

	await undo(person, preview)
	expect(await person.get('/v1/me/dna')).toMatchObject({ ready: false, interactionCount: 0 })
})

test('the same file adds nothing the second time, and can come again after an undo', async () => {
	const person = await server.signIn()
	const file = () => ratings(['Tide', 5], ['Never Made', 5])
	const first = await bring(person, file())
	expect(await bring(person, file())).toMatchObject({ added: 0, waiting: 0 })
	expect(await person.get('/v1/me/imports')).toEqual({ imports: [first] })
	await undo(person, first)
	expect(await bring(person, file())).toMatchObject({ added: 1, waiting: 1 })
})

test('of two previews of one file that are applied at once, only one adds anything', async () => {
	const person = await server.signIn()
	const account = await readAccountByEmail(server.db, person.email)
	const preview = () => person.post('/v1/me/imports', ratings(['Tide', 5], ['Never Made', 5]))
	const previews = [await preview(), await preview()]
	const applied = await Promise.all(
		previews.map(({ id }) => applyImport(server.db, server.now(), { account, id }))
	)
	expect(applied.map(({ added, waiting }) => added + waiting).sort()).toEqual([0, 2])
})

test('choices made in the app stand, unless the file is of a later day', async () => {
	const person = await server.signIn()
	server.clock.set('2027-01-08T07:00Z')
	for (const title of ['Tide', 'Gull', 'Buoy']) await person.mark(await idOf(title), 'dislike')
	await person.mark(await idOf('Tide'), 'watched', false)
	server.clock.advance(2 * DAY)
	const applied = await bring(
		person,
		ratings(['Tide', 5, '2027-01-08'], ['Gull', 5, '2027-01-09'], ['Buoy', 5, '2027-01-09'])
	)
	expect((await historyOf(person)).slice(2)).toEqual([
		'Gull like 2027-01-09',
		'Gull watched 2027-01-09',
		'Tide dislike 2027-01-08'
	])

	await person.mark(await idOf('Buoy'), 'like', false)
	await undo(person, applied)
	expect(await historyOf(person)).toEqual(['Gull dislike 2027-01-08', 'Tide dislike 2027-01-08'])
})

test('undoing overlapping imports in any order leaves the history as it was', async () => {
	const person = await server.signIn()
	const at = '2025-01-02T12:00:00Z'
	await person.post('/v1/interactions', {
		changes: [{ id: crypto.randomUUID(), workId: await idOf('Tide'), kind: 'like', on: true, at }]
	})
	const file = fc.array(
		fc.tuple(
			fc.constantFrom('Tide', 'Gull'),
			fc.constantFrom(1, 5),
			fc.integer({ min: 1, max: 9 }).map(day => `2025-01-0${day}`)
		),
		{ minLength: 1, maxLength: 3 }
	)
	const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 })
	const property = fc.asyncProperty(fc.tuple(file, file, file), order, async (files, turns) => {
		const applied = []
		for (const rows of files) applied.push(await bring(person, ratings(...rows)))
		for (const turn of turns) {
			const opinions = (await historyOf(person)).filter(line => /^Tide .*like/.test(line))
			expect(opinions).toHaveLength(1)
			await undo(person, applied[turn])
		}
		expect(await historyOf(person)).toEqual(['Tide like 2025-01-02'])
	})
	await fc.assert(property, { seed: 9, numRuns: 20 })
})

test('an ambiguous title is a choice, and a wrong choice applies nothing', async () => {
	const person = await server.signIn()
	const file = lines(HEADERS.netflix, 'Pier,1/31/25', 'Tide,1/30/25')
	const { id, unmatched } = await person.post('/v1/me/imports', uploadOf({ file }))
	const [{ key, choices }] = unmatched
	const apply = (workId: string) =>
		person.send('POST', `/v1/me/imports/${id}/apply`, { choices: { [key]: workId } })

	expect((await apply(await idOf('Gull'))).body.code).toBe('unknown-choice')
	expect(await historyOf(person)).toEqual([])
	expect((await apply(choices[1].id)).body).toMatchObject({ added: 2, waiting: 0 })
})

test('a row waits for its work, and is undone with the rest of its import', async () => {
	const [person, leaver] = [await server.signIn(), await server.signIn()]
	const applied = await bring(person, ratings(['Latecomer', 3]))
	await undo(leaver, await bring(leaver, ratings(['Latecomer', 3])))
	await server.importWorks([inventWork('film', 'Latecomer')])
	await server.runJob('settle-waiting-rows')

	expect(await historyOf(person)).toEqual(['Latecomer watched 2025-01-31'])
	expect(await historyOf(leaver)).toEqual([])
	expect((await person.get('/v1/me/imports')).imports).toMatchObject([{ added: 1, waiting: 0 }])
	await undo(person, applied)
	expect(await historyOf(person)).toEqual([])
})

test.each(['2025/01/31', ''])('an unseen pick that was read on “%s” is replaced', async date => {
	const person = await server.signIn()
	const todaysBook = async () => (await person.get('/v1/bulletin')).entries.at(-1).work
	const { title, externalId } = await todaysBook()
	const file = lines(
		'Title,Year,Medium,Creators,Kind,At,External ids',
		`,,book,,read,${date},${externalId}`
	)
	await bring(person, uploadOf({ file }))
	expect(await todaysBook()).toMatchObject({
		medium: 'book',
		title: expect.not.stringMatching(title)
	})
})

test('a preview is its owner’s alone, needs its profile, and expires', async () => {
	const [person, other] = [await server.signIn(), await server.signIn()]
	const plays = ['Ada', 'Ben'].map(name => `${name},2025-01-31 19:00:00,01:00:00,,Tide,`)
	const file = lines(HEADERS.netflixActivity, ...plays)
	await expect(bring(person, uploadOf({ file }))).rejects.toThrow('profile-needed')

	const applied = await bring(person, uploadOf({ file }, { profile: 'Ben' }))
	await expect(undo(other, applied)).rejects.toThrow('unknown-import')
	const { id } = await person.post('/v1/me/imports', ratings(['Gull', 5]))
	await expect(other.post(`/v1/me/imports/${id}/apply`)).rejects.toThrow('unknown-import')
	server.clock.advance(DAY)
	await expect(person.post(`/v1/me/imports/${id}/apply`)).rejects.toThrow('expired')
	await server.runJob('sweep-import-previews')
	expect(await rowsHolding(server, id)).toEqual([])
})

test.each([
	['too large', () => uploadOf({ file: new Uint8Array(25 * 2 ** 20) }), 413, /20 MB/],
	['a byte too large', () => uploadOf({ file: new Uint8Array(20 * 2 ** 20 + 1) }), 413, /20 MB/],
	['a little too large', () => uploadOf({ file: new Uint8Array(20.5 * 2 ** 20) }), 413, /20 MB/],
	['empty', () => uploadOf({ 'mine.csv': '' }), 400, /^mine\.csv: The file is empty/],
	['without a file', () => uploadOf({}, { profile: 'Ada' }), 400, /Attach/],
	['not a form', () => ({ file: 'Title,Date' }), 400, /multipart/]
])('an upload that is %s is refused with the cause', async (_, make, status, detail) => {
	const { body } = await (await server.signIn()).send('POST', '/v1/me/imports', make())
	expect(body).toMatchObject({ status, detail: expect.stringMatching(detail) })
})
