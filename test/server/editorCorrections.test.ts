import { renewCatalogueVersion } from '@tercet/server/catalogue/changes.ts'
import { applyCorrections } from '@tercet/server/catalogue/corrections.ts'
import { loadSnapshot } from '@tercet/server/catalogue/snapshot.ts'
import { catalogueVersion } from '@tercet/server/catalogue/works.ts'
import { afterAll, expect, test } from 'vitest'
import { signInEditor } from '../support/editors.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

const NETFLIX = { country: 'US', serviceId: 'netflix', type: 'flatrate' }

const thriller = (title: string, serviceId: string) =>
	inventWork('film', title, { genres: ['thriller'], availability: [offer(serviceId)] })

const SOURCE = [
	thriller('Staying', 'netflix'),
	thriller('Going', 'netflix'),
	thriller('Coming', 'hulu'),
	inventWork('film', 'Ivy', { year: 1947, ratingCount: 900 }),
	...[
		'film 1995 Heat',
		'film 1984 Dune',
		'film 2021 Dune',
		'book 1965 Dune',
		'film 1996 Fargo',
		'series 2014 Fargo',
		'series 2017 Dark',
		'film 1989 Batman',
		'film 1982 Blade Runner',
		'film 2019 1917',
		'film 1957 12 Angry Men',
		'film 2018 22 July',
		'film 2001 Amélie',
		'book 2020 Piranesi'
	].map(line => {
		const [medium, year, ...title] = line.split(' ')
		return inventWork(medium, title.join(' '), {
			year: Number(year),
			ratingCount: 100_000,
			externalId: `test:${medium}${year}`
		})
	})
]

const server = await startTestServer({ works: SOURCE })
afterAll(server.close)

const editor = await signInEditor(server)
const viewer = await server.signIn({ serviceIds: ['netflix'] })
const pathOf = async (title: string) => `/v1/editor/works/${(await server.findWork(title)).id}`

const wizardTitles = async (genre = 'thriller') => {
	const { results } = await viewer.post('/v1/wizard', { medium: 'film', genres: [genre] })
	return results.map(({ work }) => work.title).sort()
}

test('an availability correction changes the wizard with no restart, and outlasts the older source', async () => {
	expect(await wizardTitles()).toEqual(['Going', 'Staying'])

	await editor.patch(await pathOf('Going'), { offers: [{ ...NETFLIX, on: false }] })
	const { matches } = await editor.post('/v1/editor/offers/matches', { text: 'Coming (2010)' })
	await editor.post('/v1/editor/offers', {
		...NETFLIX,
		on: true,
		workIds: [matches[0].works[0].id]
	})
	expect(await wizardTitles()).toEqual(['Coming', 'Staying'])

	await server.importWorks(SOURCE)
	expect(await wizardTitles()).toEqual(['Coming', 'Staying'])

	await server.importWorks([
		{ ...SOURCE[1], availability: [offer('netflix', { asOf: '2027-01-08' })] }
	])
	expect(await wizardTitles()).toEqual(['Coming', 'Going', 'Staying'])
})

test('a work is added, corrected, retired and brought back', async () => {
	const summary = 'A surveyor rides into a town that appears on none of her maps.'
	const { work } = await editor.post('/v1/editor/works', {
		medium: 'film',
		title: 'Unmaped',
		genres: ['western'],
		summary
	})
	const path = `/v1/editor/works/${work.id}`
	await editor.patch(path, { facts: { title: 'Unmapped' }, offers: [{ ...NETFLIX, on: true }] })
	await server.runJob('watch-catalogue')
	expect(await wizardTitles('western')).toEqual(['Unmapped'])

	expect(await editor.patch(path, { facts: { retired: true } })).toMatchObject({
		retired: true,
		offers: [NETFLIX],
		work: { summary }
	})
	expect(await wizardTitles('western')).toEqual([])
	await editor.patch(path, { facts: { retired: false } })
	expect(await wizardTitles('western')).toEqual(['Unmapped'])
})

test('a corrected genre reaches the wizard before the index is rebuilt', async () => {
	await editor.patch(await pathOf('Staying'), { facts: { genres: ['horror'] } })
	expect(await wizardTitles('horror')).toEqual(['Staying'])
})

test('a correction survives a rebuild that read the work before it', async () => {
	const { db, features } = server
	const { id } = await server.findWork('Coming')
	await renewCatalogueVersion(db)
	const version = await catalogueVersion(db)
	await loadSnapshot(server, version)
	await applyCorrections(server, [{ workId: id, facts: { retired: true } }])
	// Restoring `version` makes `refresh` load the cached snapshot, which lacks the correction.
	await db.updateTable('catalogueState').set({ version }).execute()

	await Promise.all([features.catalogue.refresh(), features.catalogue.reloadWorks([id])])
	expect(await wizardTitles()).not.toContain('Coming')
})

test('adding a work that is already there erases none of its facts', async () => {
	const { id, medium, title, year, genres, summary } = await server.findWork('Heat')
	const again = { medium, title, year, genres, summary, runtimeMin: null }
	expect((await editor.post('/v1/editor/works', again)).work).toMatchObject({ id, runtimeMin: 100 })
	expect((await editor.patch(`/v1/editor/works/${id}`, {})).work.runtimeMin).toBe(100)
})

test.each([
	['Heat', { offers: [{ ...NETFLIX, serviceId: 'netflx', on: true }] }, 'unknown-service'],
	['Piranesi', { offers: [{ ...NETFLIX, on: true }] }, 'not-streamable'],
	['Heat', { facts: { runtimeMin: -5 } }, 'invalid-input'],
	['Heat', { facts: { runtime: 90 } }, 'invalid-input']
])('a faulty correction of %s changes nothing: %j', async (title, fault, code) => {
	const path = await pathOf(title)
	const before = await editor.get(path)
	const { body } = await editor.send('PATCH', path, { facts: { year: 1900 }, ...fault })
	expect(body).toMatchObject({ status: 400, code })
	expect(await editor.get(path)).toEqual(before)
})

test.each([
	['Heat', 'film 1995'],
	['  • HEAT (1995)', 'film 1995'],
	['3. Heat, 1996', 'film 1995'],
	['Jan. 15: Heat', 'film 1995'],
	['Heat – leaving 31st January', 'film 1995'],
	['Heat (2/14)', 'film 1995'],
	['Amelie [Prime Exclusive]', 'film 2001'],
	['Dune\t2021', 'film 2021'],
	['1917 (2019)', 'film 2019'],
	['12 Angry Men', 'film 1957'],
	['Fargo: Seasons 1-3', 'series 2014'],
	['Fargo (film)', 'film 1996'],
	['Dark (Season 3) – Netflix Original', 'series 2017'],
	['Ivy (1947)', 'film 1947'],
	['Ivy', 'film 1947?'],
	['Dune', 'film 1984, film 2021?'],
	['Fargo', 'film 1996, series 2014?'],
	['Heat (1986)', 'film 1995?'],
	['The Batman', 'film 1989?'],
	['Blade Runner 2049', 'film 1982?'],
	['22 July', 'film 2018?'],
	['Dune: Part 3', '?'],
	['Heat 2', '?'],
	['Piranesi', '?']
])('the pasted line %j gives %j', async (text, expected) => {
	const [{ works, certain }] = (await editor.post('/v1/editor/offers/matches', { text })).matches
	const found = works.map(({ medium, year }) => `${medium} ${year}`).sort()
	expect(found.join(', ') + (certain ? '' : '?')).toBe(expected)
})

test('a pasted list loses its dates, blanks and repeats, and has a limit', async () => {
	const match = (text: string) => editor.send('POST', '/v1/editor/offers/matches', { text })
	const { body } = await match('Available February 1\r\n\r\nHeat\r\nHeat\r\n2027-02-14\rDark\n')
	expect(body.matches.map(({ line }) => line)).toEqual(['Heat', 'Dark'])
	const tooMany = Array.from({ length: 501 }, (_, line) => `Title ${line}`).join('\n')
	expect((await match(tooMany)).body.code).toBe('too-many-titles')
})

test('editors move reports through their states, and never see who to write to', async () => {
	const report = { category: 'bug', text: 'The hero is upside down.', appVersion: '1.0.0' }
	const { id } = await viewer.post('/v1/reports', report)
	const waiting = async () => (await editor.get('/v1/editor/fortnight')).reports
	expect(await waiting()).toEqual({ new: 1, inProgress: 0 })

	await editor.patch(`/v1/editor/reports/${id}`, { state: 'in_progress' })
	expect(await waiting()).toEqual({ new: 0, inProgress: 1 })
	const { items } = await editor.get('/v1/editor/reports?state=in_progress')
	expect(items).toMatchObject([{ ...report, id }])
	expect(JSON.stringify(items)).not.toContain(viewer.email)
})
