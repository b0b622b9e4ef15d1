import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { addService } from '@tercet/server/availability/addService.ts'
import { backUp } from '@tercet/server/backup/backup.ts'
import { importCatalogue } from '@tercet/server/catalogue/import/importCatalogue.ts'
import { VERSION } from '@tercet/server/installation.ts'
import { startJobs } from '@tercet/server/platform/jobs.ts'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { csv, listedFilm } from './catalogue.ts'
import { readEveryRow } from './everyRow.ts'
import { uploadOf } from './histories.ts'
import { markAll, worksOf } from './interactions.ts'
import { tour } from './tour.ts'
import { inventWork } from './works.ts'

export const RELEASES = join(import.meta.dirname, '../system/fixtures')

export const readFixture = async (release: string, name: string) =>
	gunzipSync(await readFile(join(RELEASES, release, `${name}.gz`)))

const PAGES = {
	person: 'me bulletin interactions lists me/imports me/received-shares works/former-id',
	editor: 'editor/lists editor/notes editor/reports'
}

const fillCatalogue = async server => {
	const beside = name => join(server.storage.folder, name)
	const sources = ['netflix', 'hulu'].map(service => ({
		file: `${service}.csv`,
		service,
		country: 'GB',
		asOf: '2027-01-01'
	}))
	await writeFile(beside('netflix.csv'), csv([listedFilm(1)]))
	await writeFile(beside('manifest.json'), JSON.stringify({ sources }))
	await importCatalogue(server, [beside('manifest.json')])
	await addService(server.db, { id: 'harbour-tv', name: 'Harbour TV', countries: ['GB'] })
	await server.importWorks([inventWork('film', 'Merged', { id: 'kept', formerIds: ['former-id'] })])
}

const fillAccounts = async ({ server, editor }) => {
	const person = await server.signIn({ displayName: 'Zoë “Z” 🎬', email: 'zoe@tercet.example' })
	await tour(server, person)
	await markAll(server, person, (await worksOf(server, 'book')).slice(0, 5), 'read')
	await person.post('/v1/me/imports', uploadOf({ 'history.csv': 'Title,Date\nMerged,1/31/25' }))
	const { token } = await editor.post('/v1/shares', { workId: 'kept' })
	await person.post(`/v1/shares/${token}/open`)
	await editor.post('/v1/editor/notes', { date: '2027-01-08', workId: 'kept', text: 'See it.' })
	await editor.patch('/v1/editor/works/kept', { facts: { year: 1999 } })
	return person
}

const fillJobTables = async server => {
	await server.runJob('train')
	await startJobs(server, [server.features.signIns.sweep])()
	await server.stranger.post('/v1/sign-in/code', { email: 'newcomer@tercet.example' })
	await server.db.insertInto('staleWorks').values({ id: 'kept' }).execute()
}

const fillPhone = async ({ app, createPhone }, person) => {
	const { keptOffline } = await import('@/store/api')
	const [phone, user] = await Promise.all([createPhone(), person.get('/v1/me')])
	await phone.act(dispatch => dispatch(app.openSession({ token: person.token, user })))
	await phone.act(dispatch => {
		for (const name of keptOffline) dispatch(app.api.endpoints[name].initiate({}))
		dispatch(app.preferencesChanged({ remindAt: { hours: 7, minutes: 30 } }))
	})
	await phone.setNetwork('down')
	await phone.act(dispatch => dispatch(app.setInteraction('kept', 'watchlist', true)))
	phone.switchOff()
	return { keychain: phone.keychain, disk: [...phone.disk] }
}

/** Stores a row in every table and a day's use on a phone, and keeps them under this version. */
export const makeReleaseFixtures = async ({ server, editor }, phones) => {
	await fillCatalogue(server)
	const person = await fillAccounts({ server, editor })
	const phone = await fillPhone(phones, person)
	const pages = []
	for (const [who, { token, get }] of Object.entries({ person, editor })) {
		for (const path of PAGES[who].split(' ').map(page => `/v1/${page}`)) {
			pages.push({ token, path, reply: await get(path) })
		}
	}
	await fillJobTables(server)

	const tables = Object.entries(await readEveryRow(server.db))
	expect(tables.filter(([, rows]) => rows.length === 0)).toEqual([])

	const [database, backup] = ['copy', 'backup'].map(name => join(server.storage.folder, name))
	await sql`vacuum into ${database}`.execute(server.db)
	await backUp(server, backup)
	const files = {
		'tercet.sqlite': await readFile(database),
		backup: await readFile(backup),
		'export.json': JSON.stringify(await person.get('/v1/me/export')),
		'pages.json': JSON.stringify(pages),
		'phone.json': JSON.stringify(phone)
	}
	await mkdir(join(RELEASES, VERSION), { recursive: true })
	for (const [name, content] of Object.entries(files)) {
		await writeFile(join(RELEASES, VERSION, `${name}.gz`), gzipSync(content))
	}
}
