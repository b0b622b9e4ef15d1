import { readdirSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { withSqliteFile } from '@tercet/server/backup/backupFile.ts'
import { copyTables, listTables } from '@tercet/server/backup/copyTables.ts'
import { restore } from '@tercet/server/backup/restore.ts'
import { VERSION } from '@tercet/server/installation.ts'
import { migrations } from '@tercet/server/platform/database/migrations/index.ts'
import { Migrator } from 'kysely'
import { afterAll, describe, expect, onTestFinished, test } from 'vitest'
import { createClient } from '../support/client.ts'
import { uploadOf } from '../support/histories.ts'
import { loadPhones } from '../support/phone.ts'
import { makeReleaseFixtures, readFixture, RELEASES } from '../support/releaseFixtures.ts'
import { closeSites, ENGINES, openSite } from '../support/site.ts'
import { startTourServer } from '../support/tour.ts'

// The fixtures' sign-ins and bulletins date from this server's clock, so it is what reads them.
const { server, editor } = await startTourServer()
const phones = await loadPhones(server.url)
afterAll(() => Promise.all([server.close(), closeSites()]))

if (process.env.TERCET_TEST_MAKE_FIXTURES) await makeReleaseFixtures({ server, editor }, phones)

/** Gives PostgreSQL the schema and rows of a SQLite file, as its release would have left them. */
const copyToPostgres = (file, db) =>
	withSqliteFile(file, async sqlite => {
		const applied = await sqlite
			.selectFrom('kysely_migration')
			.selectAll()
			.orderBy('name')
			.execute()
		const provider = { getMigrations: async () => migrations }
		await new Migrator({ db, provider }).migrateTo(applied.at(-1).name)
		await copyTables(await listTables(sqlite), sqlite, db)
	})

test('this version has fixtures, which `npm run fixtures` makes', () => {
	expect(readdirSync(RELEASES)).toContain(VERSION)
})

describe.each(readdirSync(RELEASES))('from release %s', release => {
	const readJson = async name => JSON.parse(await readFixture(release, name))

	const serveBackup = async file => {
		await restore(server, file, { force: true })
		await server.features.catalogue.refresh()
	}

	const serveRelease = async () => {
		const file = join(server.storage.folder, release)
		await writeFile(file, await readFixture(release, 'backup'))
		await serveBackup(file)
		return createClient(server.url, (await readJson('phone.json')).keychain)
	}

	const expectSamePages = async () => {
		for (const { token, path, reply } of await readJson('pages.json')) {
			expect(await createClient(server.url, token).get(path)).toMatchObject(reply)
		}
	}

	test.each(ENGINES)('a database on %s is upgraded, and answers as it did', async engine => {
		const site = await openSite({ engine })
		const file = await site.write('tercet.sqlite', await readFixture(release, 'tercet.sqlite'))
		if (engine === 'postgres') await site.withDb(db => copyToPostgres(file, db))
		await site.run('backup', 'upgraded')
		await serveBackup(join(site.folder, 'upgraded'))
		await expectSamePages()
	})

	test('a backup answers as it did, and its import can still be undone', async () => {
		const person = await serveRelease()
		await expectSamePages()
		const { imports } = await person.get('/v1/me/imports')
		await person.delete(`/v1/me/imports/${imports[0].id}`)
	})

	test('an export gives a new account the same history', async () => {
		const person = await serveRelease()
		const heir = await server.signIn()
		const upload = uploadOf({ 'export.json': await readFixture(release, 'export.json') })
		await heir.post(`/v1/me/imports/${(await heir.post('/v1/me/imports', upload)).id}/apply`)
		expect(await heir.get('/v1/interactions')).toEqual(await person.get('/v1/interactions'))
	})

	test('a phone opens offline with all it kept, and then sends its queue', async () => {
		const person = await serveRelease()
		const { keychain, disk } = await readJson('phone.json')
		const phone = await phones.createPhone()
		onTestFinished(() => void phone.switchOff())
		await Object.assign(phone, { keychain, disk: new Map(disk), network: 'down' }).restart()

		const { api, selectKinds, selectSignedInUser } = phones.app
		expect(await person.get('/v1/me')).toMatchObject(selectSignedInUser(phone.state()))
		expect(phone.state().preferences.remindAt).toEqual({ hours: 7, minutes: 30 })
		const replies = disk.map(([, text]) => JSON.parse(text)).filter(kept => kept.endpointName)
		expect(replies.map(({ endpointName }) => endpointName)).toContain('getBulletin')
		for (const { endpointName, arg, value } of replies) {
			expect(api.endpoints[endpointName].select(arg)(phone.state()).data).toMatchObject(value)
		}
		for (const { workId, kind } of (await person.get('/v1/interactions')).items) {
			expect(selectKinds(phone.state(), workId)).toContain(kind)
		}

		await phone.setNetwork('fine')
		expect((await person.get('/v1/interactions')).items).toContainEqual(
			expect.objectContaining({ workId: 'kept', kind: 'watchlist' })
		)
	})
})
