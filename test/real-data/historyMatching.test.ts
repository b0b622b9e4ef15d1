import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { matchEntries } from '@tercet/server/transfer/match/matchEntries.ts'
import Papa from 'papaparse'
import { afterAll, expect, inject, test } from 'vitest'
import { openRealCatalogue } from '../support/realCatalogue.ts'

const catalogue = await openRealCatalogue()
afterAll(catalogue.close)

// Netflix's titles worldwide, of which the catalogue lacks about half.
const listing = readFileSync(join(inject('realData'), 'catalogue/octopus/netflix/data.csv.gz'))
const titles = Papa.parse<Record<string, string>>(gunzipSync(listing).toString(), {
	header: true
}).data.filter(({ title, imdbId }) => title && imdbId)

const logged = ({ title, releaseYear }) => ({
	title,
	year: Number(releaseYear),
	naming: 'letterboxd'
})
const played = ({ title, type }) => ({
	title: type === 'tv' ? `${title}: Season 1: Pilot` : title,
	naming: 'netflix-play'
})

/** Sources disagree on some ids, so the same medium within a year counts as the same work. */
const isMeant = (work, { imdbId, type, releaseYear }) =>
	work.externalIds.includes(`imdb:${imdbId}`) ||
	((work.medium === 'series') === (type === 'tv') && Math.abs(work.year - releaseYear) <= 1)

test.for([
	['title and year', logged, 0.01],
	['title alone', played, 0.05]
])('works named by %s are seldom mistaken for others', async ([, clueOf, most], { annotate }) => {
	const entries = titles.map(row => ({ row, clue: clueOf(row) }))
	const outcomes = []
	for await (const [{ row }, { work }] of matchEntries(catalogue.db, entries)) {
		if (work) outcomes.push(isMeant(work, row))
	}
	const wrong = outcomes.filter(isRight => !isRight).length
	await annotate(`${outcomes.length} of ${titles.length} matched, ${wrong} wrongly`)
	expect(outcomes.length).toBeGreaterThan(titles.length / 3)
	expect(wrong / outcomes.length).toBeLessThan(most)
})
