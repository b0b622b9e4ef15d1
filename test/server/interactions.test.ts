import { randomUUID } from 'node:crypto'
import { allWorks } from '@tercet/server/catalogue/works.ts'
import { DAY, MINUTE, toInstant } from '@tercet/server/platform/clock.ts'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

let server, film
beforeAll(async () => {
	server = await startTestServer({ works: inventWorks(180) })
	film = await server.findWork('Invented film no0')
})
afterAll(() => server.close())

const change = (kind, on, offset = 0, workId = film.id) => ({
	id: randomUUID(),
	workId,
	kind,
	on,
	at: toInstant(server.now() + offset)
})
const send = (person, ...changes) => person.post('/v1/interactions', { changes })
const kindsOf = async person =>
	(await person.get('/v1/interactions')).items.map(({ kind }) => kind).sort()

test('changes end in the state last chosen, in whatever order and however often they arrive', () => {
	const tap = fc.record({
		kind: fc.constantFrom('like', 'dislike', 'watched', 'watchlist'),
		on: fc.boolean(),
		arrival: fc.nat()
	})
	return fc.assert(
		fc.asyncProperty(fc.array(tap, { minLength: 1 }), async taps => {
			const expected = new Set()
			for (const { kind, on } of taps) {
				expected[on ? 'add' : 'delete'](kind)
				if (on) expected.delete({ like: 'dislike', dislike: 'like', watched: 'watchlist' }[kind])
			}
			const changes = taps
				.map(({ kind, on, arrival }, step) => ({ ...change(kind, on, step - 100), arrival }))
				.sort((a, b) => a.arrival - b.arrival)

			const person = await server.signIn()
			await send(person, ...changes.slice(0, 3))
			await send(person, ...changes)
			await send(person, changes[0])
			expect(await kindsOf(person)).toEqual([...expected].sort())
		}),
		{ seed: 7, numRuns: 25 }
	)
})

test('a time in the future is clamped, and its replay does not undo a later change', async () => {
	const person = await server.signIn()
	const fromFastClock = change('like', true, DAY)
	await send(person, fromFastClock)
	expect((await person.get('/v1/interactions')).items[0].createdAt).toBe(toInstant(server.now()))
	server.clock.advance(MINUTE)
	await send(person, change('dislike', true))
	server.clock.advance(MINUTE)
	await send(person, fromFastClock)
	expect(await kindsOf(person)).toEqual(['dislike'])
})

test('a time whose offset precedes year 0000 is clamped, and can be listed', async () => {
	const person = await server.signIn()
	await send(person, { ...change('like', true), at: '0000-01-01T00:00:00+14:00' })
	expect((await person.get('/v1/interactions')).items[0].createdAt).toBe('0000-01-01T00:00:00.000Z')
})

test('a refused change does not block the rest', async () => {
	const person = await server.signIn()
	const [unknown, unfit] = [change('like', true, 0, 'nothing'), change('read', true)]
	expect(await send(person, unknown, unfit, change('watched', true))).toEqual({
		refused: [
			{ id: unknown.id, code: 'unknown-work' },
			{ id: unfit.id, code: 'wrong-medium' }
		]
	})
	expect(await kindsOf(person)).toEqual(['watched'])
})

test('a batch holds 100 changes, and pages list each interaction once', async () => {
	const person = await server.signIn()
	const changes = []
	for await (const { id } of allWorks(server.db)) {
		changes.push(change('like', true, 0, id), change('watchlist', true, 0, id))
	}
	const tooMany = await person.send('POST', '/v1/interactions', { changes: changes.slice(0, 101) })
	expect(tooMany.body.detail).toContain('at most 100')
	for (let start = 0; start < changes.length; start += 100) {
		await send(person, ...changes.slice(start, start + 100))
	}

	const first = await person.get('/v1/interactions')
	const second = await person.get(`/v1/interactions?cursor=${first.next}`)
	const keys = items => items.map(({ workId, kind }) => workId + kind).sort()
	expect(second.next).toBeNull()
	expect(keys([...first.items, ...second.items])).toEqual(keys(changes))
	expect((await person.send('GET', '/v1/interactions?cursor=nonsense')).status).toBe(400)
})
