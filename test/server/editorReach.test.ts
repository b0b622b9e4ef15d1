import { genresOfferedFor, perMedium } from '@tercet/contract'
import { DAY } from '@tercet/server/platform/clock.ts'
import { batchesOf } from '@tercet/server/platform/lists.ts'
import { genreMask } from '@tercet/server/recommend/masks.ts'
import { mediumOf } from '@tercet/server/recommend/workIndex.ts'
import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { signInEditor } from '../support/editors.ts'
import { startTestServer } from '../support/server.ts'

const PEOPLE = 200
const WEEK = { date: '2027-01-11', lastDate: '2027-01-17' }

const server = await startTestServer()
afterAll(server.close)

const someone = fc.record({
	home: fc.constantFrom(
		{ country: 'US', timeZone: 'America/Los_Angeles' },
		{ country: 'GB', timeZone: 'Europe/London' },
		{ country: 'DE', timeZone: 'Europe/Berlin' },
		{ country: 'BR', timeZone: 'America/Sao_Paulo' },
		{ country: 'IN', timeZone: 'Asia/Kolkata' },
		{ country: 'AU', timeZone: 'Australia/Sydney' }
	),
	serviceIds: fc.subarray(['netflix', 'prime-video']),
	favouriteGenres: fc.record(
		perMedium(medium => fc.subarray(genresOfferedFor(medium), { maxLength: 5 }))
	),
	history: fc.oneof(
		fc.constant([]),
		fc.array(
			fc.record({
				id: fc.uuid(),
				place: fc.nat(),
				kind: fc.constantFrom('like', 'like', 'like', 'dislike')
			}),
			{ maxLength: 60, size: 'max' }
		)
	)
})

/** People like works of their favourite genres, if they have any. */
const signUp = async ({ home, history, ...profile }) => {
	const person = await server.signIn({ ...home, ...profile })
	const { index } = server.features.catalogue.snapshot()
	const favourites = perMedium(medium => genreMask(profile.favouriteGenres[medium]))
	const toTaste = index.ids.filter((_, row) => index.genres[row] & favourites[mediumOf(index, row)])
	const changes = history.map(({ id, place, kind }) => {
		const pool = kind === 'like' && toTaste.length > 0 ? toTaste : index.ids
		return { id, kind, workId: pool[place % pool.length], on: true, at: '2027-01-01T00:00:00Z' }
	})
	if (changes.length > 0) await person.post('/v1/interactions', { changes })
}

test('seven week-long notes on the top suggestions reach half of 200 varied people', async ({
	annotate
}) => {
	for (const batch of batchesOf(fc.sample(fc.noBias(someone), { numRuns: PEOPLE, seed: 1 }), 20)) {
		await Promise.all(batch.map(signUp))
	}
	await server.runJob('bulletins')

	const editor = await signInEditor(server, { onboardingDone: false })
	const { audience, suggestions } = await editor.post('/v1/editor/notes/suggestions', WEEK)
	const chosen = suggestions.slice(0, 7)
	for (const { work } of chosen) {
		await editor.post('/v1/editor/notes', { ...WEEK, workId: work.id, text: `On ${work.title}.` })
	}
	while (server.now() < Date.parse(WEEK.lastDate)) {
		server.clock.advance(DAY)
		await server.runJob('bulletins')
	}

	const noted = await server.db
		.selectFrom('bulletinEntries')
		.select('userId')
		.where('noteId', 'is not', null)
		.execute()
	const reached = new Set(noted.map(({ userId }) => userId)).size
	const forecast = chosen.reduce((sum, { reach }) => sum + reach, 0)
	await annotate(
		`${reached} of ${PEOPLE} reached; ${noted.length} notes delivered, ${forecast} forecast`
	)

	expect(audience).toBe(PEOPLE)
	expect(reached).toBeGreaterThanOrEqual(PEOPLE / 2)
	expect(Math.abs(forecast / noted.length - 1)).toBeLessThan(0.3)
}, 300_000)
