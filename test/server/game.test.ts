import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { openFeatures } from '@tercet/server/features.ts'
import { connect } from '@tercet/server/platform/database/connect.ts'
import { findCandidates } from '@tercet/server/recommend/candidates.ts'
import { rank } from '@tercet/server/recommend/rank.ts'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { markAll, worksOf } from '../support/interactions.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks, offer } from '../support/works.ts'

let server, films, books
beforeAll(async () => {
	const works = inventWorks(60, (position, medium) => ({
		rating: 5 + position / 15,
		...(medium !== 'book' && { availability: [offer(position < 10 ? 'hulu' : 'netflix')] })
	}))
	server = await startTestServer({ works })
	films = await worksOf(server, 'film')
	books = await worksOf(server, 'book')
})
afterAll(() => server.close())

const pick = (person, game, side = 0) =>
	person.post(`/v1/games/${game.id}/picks`, { round: game.round, workId: game.pair[side].id })

const candidatesOf = async (person, request) => {
	let game = await person.post('/v1/games', request)
	const shown = [game.pair[0]]
	for (; game.state === 'active'; game = await pick(person, game)) shown.push(game.pair[1])
	return shown
}

test('exactly ten rounds are played, and each winner meets a new challenger', async () => {
	const person = await server.signIn()
	let game = await person.post('/v1/games', { medium: 'book' })
	const shown = new Set()
	const streaks = []
	let chosen
	for (const [position, side] of [1, 0, 0, 1, 1, 0, 0, 0, 1, 0].entries()) {
		expect(game).toMatchObject({ round: position + 1, state: 'active', winner: null })
		if (chosen) expect(game.pair[0]).toEqual(chosen)
		for (const { id } of game.pair) shown.add(id)
		chosen = game.pair[side]
		game = await pick(person, game, side)
		streaks.push(game.streak)
	}
	expect(game).toMatchObject({ round: 10, state: 'finished', pair: null, winner: chosen })
	expect(shown.size).toBe(11)
	expect(streaks).toEqual([1, 2, 3, 1, 1, 2, 3, 4, 1, 2])
})

test('candidates are a fresh sample of the top 30 unseen works on the person’s services', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	const seen = films.toSorted((a, b) => b.rating - a.rating).slice(0, 6)
	for (const [position, { id }] of seen.entries()) {
		await person.mark(id, ['like', 'dislike', 'watched'][position % 3])
	}
	const account = await readAccountByEmail(server.db, person.email)
	const taste = await server.features.recommender.tasteFor(account)
	const top = rank(taste, 'film', findCandidates(taste, 'film'), { limit: 30 })

	const first = await candidatesOf(person, { medium: 'film' })
	const second = await candidatesOf(person, { medium: 'film' })
	expect(second).not.toEqual(first)
	for (const { id, availability } of [...first, ...second]) {
		expect(top.map(({ workId }) => workId)).toContain(id)
		expect(seen.map(work => work.id)).not.toContain(id)
		expect(availability.offers[0].serviceId).toBe('netflix')
	}
})

test('a double tap or a retry advances once, across two servers too', async () => {
	const db = connect(server.settings)
	const other = await openFeatures({ ...server, db })
	onTestFinished(() => other.close().then(() => db.destroy()))
	const person = await server.signIn()
	const account = await readAccountByEmail(db, person.email)

	let game = await person.post('/v1/games', { medium: 'film' })
	const opening = game
	for (let round = 1; round <= 10; round++) {
		const replies = await Promise.all(
			[server.features, other].flatMap(({ games }) =>
				game.pair.map(({ id }) => games.pick(account, game.id, { round, workId: id }))
			)
		)
		game = replies[0]
		expect(game.round).toBe(Math.min(round + 1, 10))
		expect(replies).toEqual([game, game, game, game])
		expect(await pick(person, opening)).toEqual(game)
	}
	expect(game.state).toBe('finished')
})

test('a pick must be the player’s own, in this round, from its pair, in a game not left', async () => {
	const [person, stranger] = [await server.signIn(), await server.signIn()]
	const game = await person.post('/v1/games', { medium: 'film' })
	const refusal = async (who, change = {}) => {
		const body = { round: 1, workId: game.pair[0].id, ...change }
		return (await who.send('POST', `/v1/games/${game.id}/picks`, body)).body.code
	}
	expect(await refusal(stranger)).toBe('unknown-game')
	expect((await stranger.send('POST', `/v1/games/${game.id}/abandon`, {})).status).toBe(404)
	expect(await refusal(person, { round: 2 })).toBe('wrong-round')
	expect(await refusal(person, { workId: books[0].id })).toBe('not-in-pair')

	const left = await person.post(`/v1/games/${game.id}/abandon`, {})
	expect(left).toMatchObject({ round: 1, state: 'abandoned', winner: null })
	expect(await refusal(person)).toBe('game-abandoned')
	expect((await person.send('POST', '/v1/games', {})).status).toBe(400)
})

test('too few on the person’s services says so, and lifting the filter starts the game', async () => {
	const person = await server.signIn({ serviceIds: ['hulu'] })
	const { body } = await person.send('POST', '/v1/games', { medium: 'series' })
	expect(body).toMatchObject({ status: 409, code: 'too-few-on-services' })
	expect(body.detail).toContain('your services carry only 10')
	const game = await person.post('/v1/games', { medium: 'series', onlyMyServices: false })
	expect(game.state).toBe('active')
})

test('eleven unseen works are enough, and ten are not', async () => {
	const person = await server.signIn()
	await markAll(server, person, books.slice(11), 'read')
	expect(await candidatesOf(person, { medium: 'book' })).toHaveLength(11)
	await person.mark(books[0].id, 'dislike')
	const { body } = await person.send('POST', '/v1/games', { medium: 'book' })
	expect(body).toMatchObject({ status: 409, code: 'too-few-candidates' })
	expect(body.detail).toContain('only 10 left')
})

test('a watchlist of eleven can be played, across media', async () => {
	const person = await server.signIn()
	const saved = [...films.slice(0, 6), ...books.slice(0, 5)]
	await markAll(server, person, saved.slice(1), 'watchlist')
	const { body } = await person.send('POST', '/v1/games', { fromWatchlist: true })
	expect(body.detail).toContain('Save 1 more')

	await person.mark(saved[0].id, 'watchlist')
	const shown = await candidatesOf(person, { fromWatchlist: true })
	expect(shown.map(({ id }) => id).sort()).toEqual(saved.map(({ id }) => id).sort())
})
