import { readAccountByEmail } from '@tercet/server/accounts/users.ts'
import { DAY, HOUR } from '@tercet/server/platform/clock.ts'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWorks, offer } from '../support/works.ts'

const offersAt = position => {
	if (position < 2) return [offer('starz')]
	if (position === 2) return [offer('starz', { type: 'rent' }), offer('starz', { country: 'CA' })]
	return [offer(position % 2 ? 'netflix' : 'hulu')]
}

let server
beforeAll(async () => {
	server = await startTestServer({
		works: inventWorks(61, (position, medium) =>
			medium === 'book' ? {} : { availability: offersAt(position) }
		)
	})
})
afterAll(() => server.close())

const today = person => person.get('/v1/bulletin')
const filmOf = async person => (await today(person)).entries.find(({ medium }) => medium === 'film')
const idsOf = ({ entries }) => entries.map(({ work }) => work.id)
const servicesOf = ({ work }) => work.availability.offers.map(({ serviceId }) => serviceId)
const live = async (person, days) => {
	const bulletins = []
	while (bulletins.length < days) {
		bulletins.push(await today(person))
		server.clock.advance(DAY)
	}
	return bulletins
}

test('someone who skipped onboarding gets a film, a series and a book, each with a note', async () => {
	const { entries, empty } = await today(await server.signIn())
	expect(entries.map(({ work }) => work.medium)).toEqual(['film', 'series', 'book'])
	expect(empty).toEqual([])
	for (const { note, score } of entries) {
		expect(note).toMatchObject({ text: expect.stringMatching(/\w+ \w+/), generated: true })
		expect(score.total).toBeCloseTo(
			0.5 * score.genre.value + 0.3 * score.similarity.value + 0.2 * score.editor.value
		)
	}
})

test('acceptance check 2: a disliked work never appears in 30 days of bulletins', async () => {
	const person = await server.signIn({ favouriteGenres: { film: ['thriller'] } })
	const account = await readAccountByEmail(server.db, person.email)
	const [wouldBeFirst] = idsOf((await server.features.bulletins.preview(account, 1))[0])
	await person.mark(wouldBeFirst, 'dislike')
	const picked = (await live(person, 30)).flatMap(idsOf)
	expect(picked).toHaveLength(90)
	expect(picked).not.toContain(wouldBeFirst)
})

test('nothing repeats within 60 days, and a work may return after them', async () => {
	const bulletins = await live(await server.signIn(), 62)
	expect(new Set(bulletins.slice(0, 61).flatMap(idsOf)).size).toBe(183)
	expect(idsOf(bulletins[61])).toEqual(idsOf(bulletins[0]))
})

test('a preview stores nothing and foretells the real bulletins', async () => {
	const person = await server.signIn({ serviceIds: ['starz'] })
	const preview = await server.features.bulletins.preview(
		await readAccountByEmail(server.db, person.email),
		5
	)
	expect((await readAccountByEmail(server.db, person.email)).bulletinDate).toBeNull()
	expect(await live(person, 5)).toEqual(preview)
})

test('reading leaves entries ready, and marking makes them seen', async () => {
	const person = await server.signIn()
	const { date } = await today(person)
	expect((await filmOf(person)).state).toBe('ready')
	await person.post('/v1/bulletin/seen', { date })
	expect((await today(person)).entries.map(({ state }) => state)).toEqual(['seen', 'seen', 'seen'])
})

test('earlier picks page back through the last 60 days', async () => {
	const person = await server.signIn()
	const bulletins = await live(person, 62)
	const listed = []
	for (let cursor = ''; cursor !== null;) {
		const page = await person.get(`/v1/bulletin/earlier?cursor=${cursor}`)
		listed.push(...page.items)
		cursor = page.next
	}
	expect(bulletins.slice(2).reverse()).toMatchObject(listed)
})

describe('another pick', () => {
	const another = (person, { work }) =>
		person.send('POST', '/v1/bulletin/another', { workId: work.id })

	test('is offered after a rating but not after Save', async () => {
		const person = await server.signIn()
		const film = await filmOf(person)
		await person.mark(film.work.id, 'watchlist')
		expect((await another(person, film)).body.code).toBe('not-rated')
		expect(await filmOf(person)).toMatchObject({ work: film.work, onWatchlist: true })
	})

	test('comes three times a day, and once for a double tap', async () => {
		const person = await server.signIn()
		for (const [kind, left] of [
			['like', 2],
			['dislike', 1],
			['watched', 0]
		]) {
			const film = await filmOf(person)
			await person.mark(film.work.id, kind)
			expect((await filmOf(person)).work.id).toBe(film.work.id)
			await Promise.all([another(person, film), another(person, film)])
			expect((await filmOf(person)).work.id).not.toBe(film.work.id)
			expect((await today(person)).entries.map(({ othersLeft }) => othersLeft)).toEqual([
				left,
				3,
				3
			])
		}
		const last = await filmOf(person)
		await person.mark(last.work.id, 'watched')
		expect((await another(person, last)).body.code).toBe('no-others-left')
	})

	test('leaves the replaced work out for 60 days, even once its rating is undone', async () => {
		const person = await server.signIn()
		const film = await filmOf(person)
		await person.mark(film.work.id, 'watched')
		await another(person, film)
		await person.mark(film.work.id, 'watched', false)
		const bulletins = await live(person, 61)
		expect(bulletins.flatMap(idsOf)).not.toContain(film.work.id)
		expect(bulletins[60].empty).toEqual([{ medium: 'film', reason: 'nothing-left' }])
	})

	test('comes unasked when a late change shows that an unseen pick was already disliked', async () => {
		const person = await server.signIn()
		const film = await filmOf(person)
		server.clock.advance(-HOUR)
		await person.mark(film.work.id, 'dislike')
		server.clock.advance(HOUR)
		expect((await filmOf(person)).work.id).not.toBe(film.work.id)
	})
})

describe('the service filter', () => {
	test('holds when nothing is left, until the person asks for other services', async () => {
		const person = await server.signIn({ serviceIds: ['starz'] })
		const titles = (await live(person, 2)).map(({ entries }) => entries[0].work.title)
		expect(titles.sort()).toEqual(['Invented film no0', 'Invented film no1'])
		expect((await today(person)).empty).toEqual([
			{ medium: 'film', reason: 'nothing-on-services' },
			{ medium: 'series', reason: 'nothing-on-services' }
		])

		const filled = await person.post('/v1/bulletin/other-services', { medium: 'film' })
		expect(filled.entries[0]).toMatchObject({ medium: 'film', fromOtherServices: true })
		expect(filled.empty).toHaveLength(1)
		expect(await today(person)).toEqual(filled)
	})

	test('replaces a pick that no longer qualifies, unless the person acted on it', async () => {
		const person = await server.signIn({ serviceIds: ['netflix'] })
		const [, series, book] = (await today(person)).entries
		await person.mark(series.work.id, 'watchlist')
		await person.put('/v1/me/services', { serviceIds: ['hulu'] })
		const after = await today(person)
		expect(servicesOf(after.entries[0])).toEqual(['hulu'])
		expect(after.entries[0].othersLeft).toBe(3)
		expect(idsOf(after).slice(1)).toEqual([series.work.id, book.work.id])
	})

	test('gives a full bulletin of unknown availability in a country with no data', async () => {
		const { entries } = await today(await server.signIn({ country: 'FR', serviceIds: ['netflix'] }))
		expect(entries.map(({ work }) => work.availability?.state)).toEqual([
			'unknown',
			'unknown',
			undefined
		])
	})
})
