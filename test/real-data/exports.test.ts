import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { findByExternalIds } from '@tercet/server/catalogue/lookup.ts'
import { normaliseTitle, withoutSubtitle } from '@tercet/server/catalogue/names.ts'
import { DateTime } from 'luxon'
import { afterAll, expect, inject, test } from 'vitest'
import { uploadOf } from '../support/histories.ts'
import { copyRealCatalogue } from '../support/realCatalogue.ts'
import { startTestServer } from '../support/server.ts'

const SAMPLES = join(inject('realData'), 'exports')

const copy = await copyRealCatalogue()
const server = await startTestServer({ environment: copy.environment })
afterAll(() => server.close().then(copy.remove))

const isMeant = (work, { imdbId, medium, title, year }) =>
	imdbId && work.externalId.startsWith('imdb:')
		? work.externalId === `imdb:${imdbId}`
		: work.medium === medium &&
			Math.abs(work.year - year) <= 1 &&
			[work.title, withoutSubtitle(work.title)].map(normaliseTitle).includes(normaliseTitle(title))

const samples = readdirSync(SAMPLES, { withFileTypes: true }).filter(entry => entry.isDirectory())

test.each(samples.map(({ name }) => name))('%s gives its expected result', async sample => {
	const read = (name: string) => readFileSync(join(SAMPLES, sample, name))
	const { upload, options = {}, rows } = JSON.parse(read('expected.json').toString())
	const { timeZone = 'UTC', ...fields } = options
	const person = await server.signIn({ timeZone })
	const files = Object.fromEntries(upload.map(name => [name, read(name)]))
	const preview = await person.post('/v1/me/imports', uploadOf(files, fields))
	await person.post(`/v1/me/imports/${preview.id}/apply`)
	const { items } = await person.get('/v1/interactions')

	for (const { work, kinds } of preview.matched) {
		const meant = rows.filter(row => !row.skip && !row.unmatched && isMeant(work, row))
		const stored = items.filter(({ workId }) => workId === work.id)
		expect(new Set(kinds), work.title).toEqual(new Set(meant.flatMap(row => row.kinds)))
		expect(new Set(stored.map(({ kind }) => kind))).toEqual(new Set(kinds))
		for (const { kind, createdAt } of stored) {
			const days = meant
				.filter(row => row.kinds.includes(kind))
				.map(row => row.date ?? '2027-01-07')
			expect(days, work.title).toContain(
				DateTime.fromISO(createdAt, { zone: timeZone }).toISODate()
			)
		}
	}

	// A real work may go unmatched only if the catalogue lacks it.
	const left = rows.filter(
		row => !row.skip && !preview.matched.some(({ work }) => isMeant(work, row))
	)
	expect(preview.unmatched).toMatchObject(left.map(({ title }) => ({ title, choices: [] })))
	for (const { title, imdbId } of left.filter(row => !row.unmatched)) {
		expect(imdbId, title).toBeDefined()
		expect([...(await findByExternalIds(server.db, [`imdb:${imdbId}`])).values()]).toEqual([[]])
	}

	expect(preview.skipped.flatMap(({ reason, count }) => Array(count).fill(reason)).sort()).toEqual(
		rows.flatMap(row => row.skip ?? []).sort()
	)
})
