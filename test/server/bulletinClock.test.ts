import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { bulletinJob } from '@tercet/server/bulletin/job.ts'
import { openFeatures } from '@tercet/server/features.ts'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

let server
beforeAll(async () => {
	server = await startTestServer({ works: inventWorks(30) })
})
afterAll(() => server.close())

const rowsOf = ({ id }) =>
	server.db
		.selectFrom('bulletinEntries')
		.selectAll()
		.where('userId', '=', id)
		.orderBy('date')
		.execute()

const newestAfterJobAt = async (instant, person) => {
	server.clock.set(instant)
	await server.runJob('bulletins')
	return (await rowsOf(person)).at(-1)?.date
}

test.each([
	['an ordinary day', 'Europe/Istanbul', '2027-02-10', '+03:00', '2027-02-09'],
	['a zone off the hour', 'Asia/Kathmandu', '2027-02-10', '+05:45', '2027-02-09'],
	['the day clocks go forward', 'America/New_York', '2027-03-14', '-04:00', '2027-03-13'],
	['the day clocks go back', 'America/New_York', '2027-11-07', '-05:00', '2027-11-06'],
	['the day 03:00 jumps to 04:00', 'Europe/Helsinki', '2027-03-28', '+03:00', '2027-03-27'],
	['the day 04:00 falls back to 03:00', 'Europe/Helsinki', '2027-10-31', '+02:00', '2027-10-30']
])('the bulletin turns at 04:00 and not at 03:59 on %s', async (_, timeZone, date, offset, eve) => {
	server.clock.set(`${eve}T12:00${offset}`)
	const person = await server.signIn({ timeZone })
	expect(await newestAfterJobAt(`${eve}T12:00${offset}`, person)).toBe(eve)
	expect(await newestAfterJobAt(`${date}T03:59:59${offset}`, person)).toBe(eve)
	expect((await person.get('/v1/bulletin')).date).toBe(eve)
	expect(await newestAfterJobAt(`${date}T04:00${offset}`, person)).toBe(date)
	expect((await person.get('/v1/bulletin')).date).toBe(date)
	expect(await rowsOf(person)).toHaveLength(6)
})

test('flying west never brings back yesterday', async () => {
	server.clock.set('2027-02-10T09:00+13:00')
	const person = await server.signIn({ timeZone: 'Pacific/Auckland' })
	const before = await person.get('/v1/bulletin')
	await person.patch('/v1/me', { timeZone: 'America/Los_Angeles' })
	expect(await person.get('/v1/bulletin')).toEqual(before)
	expect(await newestAfterJobAt('2027-02-11T03:59-08:00', person)).toBe('2027-02-10')
	expect(await newestAfterJobAt('2027-02-11T04:00-08:00', person)).toBe('2027-02-11')
})

test('flying east brings the new day at 04:00 there', async () => {
	server.clock.set('2027-02-10T05:00-08:00')
	const person = await server.signIn({ timeZone: 'America/Los_Angeles' })
	await person.get('/v1/bulletin')
	await person.patch('/v1/me', { timeZone: 'Europe/Paris' })
	expect(await newestAfterJobAt('2027-02-11T03:59+01:00', person)).toBe('2027-02-10')
	expect(await newestAfterJobAt('2027-02-11T04:00+01:00', person)).toBe('2027-02-11')
})

test('the job waits for onboarding, so that the first bulletin reflects it', async () => {
	server.clock.set('2027-02-10T12:00Z')
	const person = await server.signIn({ onboardingDone: false })
	expect(await newestAfterJobAt('2027-02-10T12:01Z', person)).toBeUndefined()
})

test('two workers and Home racing leave each person exactly one bulletin', async () => {
	server.clock.set('2027-12-01T12:00Z')
	const people = await Promise.all(Array.from({ length: 8 }, () => server.signIn()))
	const worker = await openFeatures(server)
	const job = worker.jobs.find(({ name }) => name === 'bulletins')

	const [shown] = await Promise.all([
		Promise.all([...people, ...people].map(person => person.get('/v1/bulletin'))),
		server.runJob('bulletins'),
		job.run(new AbortController().signal)
	])
	await worker.close()

	for (const [position, person] of people.entries()) {
		const stored = (await rowsOf(person)).map(({ workId }) => workId).sort()
		expect(stored).toHaveLength(3)
		expect(shown[position].entries.map(({ work }) => work.id).sort()).toEqual(stored)
		expect(shown[position + people.length]).toEqual(shown[position])
	}
})

test('threads give a crowd the very bulletins that Home would have made', async () => {
	server.clock.set('2028-01-10T12:00Z')
	const { bulletins, catalogue } = server.features
	const expected = new Map()
	for (const workId of catalogue.snapshot().index.ids.slice(0, 3)) {
		const person = await server.signIn()
		await person.mark(workId, 'like')
		const [{ entries }] = await bulletins.preview(
			await readAccountByEmail(server.db, person.email),
			1
		)
		expected.set(person, entries.map(({ work, note }) => ['2028-01-10', work.id, note.text]).sort())
	}

	const notOnThisThread = {}
	await bulletinJob(server, catalogue, notOnThisThread, expected.size).run(
		new AbortController().signal
	)
	for (const [person, picks] of expected) {
		const rows = await rowsOf(person)
		expect(rows.map(({ date, workId, editorNote }) => [date, workId, editorNote]).sort()).toEqual(
			picks
		)
	}
})
