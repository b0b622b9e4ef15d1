import { afterAll, beforeAll, expect, test } from 'vitest'
import { markAll, worksOf } from '../support/interactions.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork } from '../support/works.ts'

const SHELVES = {
	mysteries: ['book', { genres: ['mystery', 'drama'], tones: ['dark'], pages: 200 }],
	comedies: ['film', { genres: ['comedy'], tones: ['warm'], runtimeMin: 110, year: 1994 }],
	sagas: ['series', { genres: ['fantasy'], tones: ['epic'] }],
	westerns: ['film', { genres: ['western'], tones: ['exciting'], runtimeMin: 160 }]
} as const

let server
const shelf = {} as Record<keyof typeof SHELVES, { id: string }[]>
beforeAll(async () => {
	const works = Object.entries(SHELVES).flatMap(([name, [medium, facts]]) =>
		['Amber', 'Blue', 'Coral', 'Dun', 'Ebony'].map(word =>
			inventWork(medium, `${word} ${name}`, facts as object)
		)
	)
	server = await startTestServer({ works })
	for (const work of await worksOf(server)) (shelf[work.title.split(' ')[1]] ??= []).push(work)
})
afterAll(() => server.close())

const dnaAfter = async (...marks) => {
	const person = await server.signIn()
	for (const [kind, works] of marks) await markAll(server, person, works, kind)
	return person.get('/v1/me/dna')
}

test('every kind counts toward the five, and the fifth shows at once', async () => {
	const person = await server.signIn()
	expect(await person.get('/v1/me/dna')).toMatchObject({ ready: false, interactionCount: 0 })
	for (const [position, kind] of ['like', 'dislike', 'read', 'watchlist'].entries()) {
		await person.mark(shelf.mysteries[position].id, kind)
	}
	const forming = await person.get('/v1/me/dna')
	expect(forming).toMatchObject({ ready: false, interactionCount: 4, characterLabel: null })
	expect(forming.genreWeights).toEqual({})

	await person.mark(shelf.comedies[0].id, 'like')
	expect(await person.get('/v1/me/dna')).toMatchObject({ ready: true, interactionCount: 5 })
	await person.mark(shelf.comedies[0].id, 'like', false)
	expect((await person.get('/v1/me/dna')).ready).toBe(false)
})

test('a genre weighs likes × 2 + finished − dislikes, clamped at zero and normalised', async () => {
	const dna = await dnaAfter(
		['like', [shelf.comedies[0], shelf.comedies[1], shelf.mysteries[0]]],
		['watched', [shelf.comedies[0], shelf.sagas[0]]],
		['read', [shelf.mysteries[1]]],
		['dislike', [shelf.comedies[2], shelf.westerns[0]]],
		['watchlist', [shelf.sagas[1]]]
	)
	expect(dna.genreWeights).toEqual({
		comedy: 4 / 11,
		mystery: 3 / 11,
		drama: 3 / 11,
		fantasy: 1 / 11
	})
	expect(dna.counts).toEqual({ like: 3, watched: 2, read: 1 })
	expect(dna.topGenres).toEqual({
		film: ['comedy'],
		series: ['fantasy'],
		book: ['drama', 'mystery']
	})
})

test.each([
	['dislike', 'Hard to please'],
	['watchlist', 'Patient collector']
])('five of the kind %s leave every weight at zero', async (kind, characterLabel) => {
	const dna = await dnaAfter([kind, shelf.comedies])
	expect(dna).toMatchObject({ ready: true, characterLabel })
	expect(dna.genreWeights).toEqual({})
})

test.each([
	['mysteries', 'Dark-mystery reader', 'keep coming back to mysteries, and like your books short'],
	['comedies', 'Warm-comedy filmgoer', 'to comedy, and feel most at home in the 1990s'],
	['sagas', 'Epic fantasy series fan', 'keep coming back to fantasy'],
	['westerns', 'Western filmgoer', 'to westerns, and like a film to take its time']
])('someone who likes %s is called “%s”', async (name, label, sentence) => {
	const dna = await dnaAfter(['like', shelf[name]])
	expect(dna.characterLabel).toBe(label)
	expect(dna.characterSentence).toContain(sentence)
})

test('the sentence compares media only on works that the person did not dislike', async () => {
	const liked = await dnaAfter(['like', [...shelf.mysteries, ...shelf.comedies]])
	expect(liked.characterSentence).toContain('You read darker than you watch')
	const disliked = await dnaAfter(
		['like', shelf.comedies],
		['read', shelf.mysteries],
		['dislike', shelf.mysteries]
	)
	expect(disliked.characterSentence).not.toMatch(/read|book/)
})

test('two works are not yet a habit', async () => {
	const liked = [shelf.comedies[0], shelf.comedies[1], shelf.sagas[0]]
	const dna = await dnaAfter(['like', liked], ['watchlist', shelf.westerns])
	expect(dna.characterSentence).toBe('You lean towards comedy.')
})

test('months begin at midnight in the person’s time zone, and follow it when it changes', async () => {
	const person = await server.signIn({ timeZone: 'Asia/Tokyo' })
	await markAll(server, person, [shelf.sagas[0]], 'watched', Date.parse('2026-12-31T15:00:00Z'))
	const active = async () => (await person.get('/v1/me/dna')).months.filter(({ count }) => count)
	expect(await active()).toEqual([{ month: '2027-01', count: 1 }])
	await person.patch('/v1/me', { timeZone: 'Asia/Shanghai' })
	expect(await active()).toEqual([{ month: '2026-12', count: 1 }])
})

test('the snapshot is recomputed once, 30 seconds after the last of a run of interactions', async () => {
	const person = await server.signIn()
	const snapshotAfter = async (seconds: number) => {
		server.clock.advance(seconds * 1000)
		await server.runJob('recompute-dna')
		const { dna } = await server.db
			.selectFrom('dnaSnapshots')
			.select('dna')
			.where('userId', '=', person.id)
			.executeTakeFirstOrThrow()
		return JSON.parse(dna)
	}
	await person.mark(shelf.sagas[0].id, 'like')
	expect(await snapshotAfter(20)).toBeNull()
	await person.mark(shelf.sagas[1].id, 'like')
	expect(await snapshotAfter(29)).toBeNull()
	const snapshot = await snapshotAfter(1)
	expect(snapshot.interactionCount).toBe(2)
	expect(await snapshotAfter(60)).toEqual(snapshot)
	expect(await person.get('/v1/me/dna')).toEqual(snapshot)
})
