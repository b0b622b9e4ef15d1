import { ExportFile } from '@tercet/contract'
import { DAY } from '@tercet/server/platform/clock.ts'
import Papa from 'papaparse'
import { afterAll, expect, test } from 'vitest'
import { HEADERS, lines, uploadOf } from '../support/histories.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork, inventWorks } from '../support/works.ts'

const FORMULA = '=HYPERLINK("x")'
const ONLY_HERE = inventWork('film', FORMULA, { externalId: 'test:formula' })

const here = await startTestServer({ works: [...inventWorks(4), ONLY_HERE] })
const there = await startTestServer({
	works: inventWorks(4, (position, medium) => ({ id: `other-${medium}-${position}` }))
})
afterAll(() => Promise.all([here.close(), there.close()]))

const bring = async (person, file: string, decisions?: object) => {
	const { id } = await person.post('/v1/me/imports', uploadOf({ file }))
	return person.post(`/v1/me/imports/${id}/apply`, decisions)
}

const person = await here.signIn({
	displayName: 'Zoë',
	country: 'GB',
	timeZone: 'Europe/London',
	serviceIds: ['netflix'],
	onlyMyServices: false,
	favouriteGenres: { book: ['poetry'] }
})
for (const [title, kind] of [
	['Invented book no0', 'read'],
	['Invented book no0', 'watchlist'],
	['Invented series no1', 'dislike'],
	[FORMULA, 'like']
]) {
	here.clock.advance(-DAY + 123)
	await person.mark((await here.findWork(title)).id, kind)
}
here.clock.set('2027-01-06T13:00Z')
await bring(person, lines(HEADERS.netflix, '@Nowhere: Season 1: Pilot,1/31/25'))
await person.get('/v1/bulletin')
await person.post('/v1/reports', { category: 'bug', text: 'It is upside down.', appVersion: '1' })
const workId = (await here.findWork(FORMULA)).id
await person.post(
	`/v1/shares/${(await (await here.signIn()).post('/v1/shares', { workId })).token}/open`
)

const exported = await person.get('/v1/me/export')
const file = JSON.stringify(exported)

test('the export is a download that fits its contract and names works by outside id', async () => {
	const { headers } = await person.send('GET', '/v1/me/export')
	expect(headers.get('content-disposition')).toBe('attachment; filename="tercet-2027-01-06.json"')
	expect(ExportFile.parse(exported)).toEqual(exported)
	expect(exported.reports).toMatchObject([{ text: 'It is upside down.' }])
	expect(file).not.toContain(workId)
})

test('another server takes it whole, keeping what it lacks until it has it', async () => {
	const arrival = await there.signIn()
	expect(await bring(arrival, file)).toMatchObject({ added: 2, waiting: 2 })
	await there.importWorks([ONLY_HERE])
	await there.runJob('settle-waiting-rows')
	const { profile, history, waiting, picks } = exported
	expect(picks).toHaveLength(3)
	expect(await arrival.get('/v1/me/export')).toMatchObject({ profile, history, waiting, picks })
})

test('links that still live return, and an undo takes back all but later changes', async () => {
	const arrival = await here.signIn()
	const before = await arrival.get('/v1/me/export')
	const { id } = await bring(arrival, file)
	expect((await arrival.get('/v1/me/export')).receivedShares).toEqual(exported.receivedShares)
	await arrival.patch('/v1/me', { displayName: 'Renamed' })
	await arrival.delete(`/v1/me/imports/${id}`)
	const profile = { ...before.profile, displayName: 'Renamed' }
	expect(await arrival.get('/v1/me/export')).toEqual({ ...before, profile })
})

test('the profile stays when that is asked for, or when the export is the account’s own', async () => {
	const arrival = await here.signIn({ displayName: 'Kept' })
	await bring(arrival, file, { keepProfile: true })
	await person.patch('/v1/me', { displayName: 'Kept' })
	expect(await bring(person, file)).toMatchObject({ added: 0, waiting: 0 })
	for (const each of [arrival, person]) expect((await each.get('/v1/me')).displayName).toBe('Kept')
})

test('the CSV holds no formula, and imports as the same history', async () => {
	const csv = await person.get('/v1/me/export?format=csv')
	const cells = Papa.parse<string[]>(csv).data.flat()
	expect(cells).toContain(`'${FORMULA}`)
	expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([])

	const arrival = await here.signIn()
	await bring(arrival, csv)
	expect(await arrival.get('/v1/me/export?format=csv')).toBe(csv)
})

test.each(['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'])(
	'an import of the out-of-range time %s leaves an export that fits its contract',
	async instant => {
		const importer = await here.signIn()
		await bring(importer, file.replace(/"(at|openedAt)":"[^"]+"/g, `"$1":"${instant}"`))
		expect(ExportFile.safeParse(await importer.get('/v1/me/export')).error).toBeUndefined()
	}
)
