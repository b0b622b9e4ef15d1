import { execFileSync } from 'node:child_process'
import { mkdir, readFile, stat, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { backUp } from '@tercet/server/backup/backup.ts'
import { seal, unseal, withSqliteFile } from '@tercet/server/backup/backupFile.ts'
import { restore } from '@tercet/server/backup/restore.ts'
import { exportCatalogue } from '@tercet/server/catalogue/exportCatalogue.ts'
import { sql } from 'kysely'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { readEveryRow } from '../support/everyRow.ts'
import { openTestPlatform } from '../support/platform.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

let server, file, rows
const beside = name => join(server.storage.folder, name)

beforeAll(async () => {
	server = await startTestServer({ works: inventWorks(200) })
	const person = await server.signIn({ displayName: 'Zoë “Z” 🎬' })
	const [{ work }] = (await person.get('/v1/bulletin')).entries
	await person.mark(work.id, 'like')
	const { token } = await person.post('/v1/shares', { workId: work.id })
	await (await server.signIn()).post(`/v1/shares/${token}/open`)
	file = beside('backup')
	await backUp(server, file)
	rows = await readEveryRow(server.db)
})
afterAll(() => server.close())

test('a backup is private, and restores every row into an empty database', async () => {
	const empty = await openTestPlatform()
	onTestFinished(empty.close)
	await expect(backUp(empty, file)).rejects.toThrow('is empty')
	expect(await restore(empty, file)).toEqual({ people: 2, works: 600 })
	expect(await readEveryRow(empty.db)).toEqual(rows)
	expect((await stat(file)).mode & 0o077).toBe(0)
})

test('a restore replaces data only when forced', async () => {
	const latecomer = await server.signIn()
	await expect(restore(server, file)).rejects.toThrow('--force')
	await latecomer.get('/v1/me')
	await restore(server, file, { force: true })
	expect(await readEveryRow(server.db)).toEqual(rows)
})

test('a wrong, cut-off, changed or newer file is refused and changes nothing', async () => {
	const bytes = await readFile(file)
	await writeFile(beside('wrong'), 'title,year\n'.repeat(20))
	await writeFile(beside('cut'), bytes.subarray(0, bytes.length / 2))
	await writeFile(beside('newer'), bytes)
	await unseal(beside('newer'))
	await withSqliteFile(beside('newer'), sqlite =>
		sql`insert into kysely_migration values ('9999-later', '2030-01-01')`.execute(sqlite)
	)
	await seal(beside('newer'))
	await writeFile(beside('changed'), bytes.with(bytes.indexOf('Zoë'), 0x59))
	const causes = {
		wrong: 'was not made by',
		cut: 'cut short',
		changed: 'damaged',
		newer: 'newer release'
	}
	for (const [name, cause] of Object.entries(causes)) {
		await expect(restore(server, beside(name), { force: true })).rejects.toThrow(cause)
	}
	expect(await readEveryRow(server.db)).toEqual(rows)
})

test('a backup replaces an earlier backup and no other file', async () => {
	await writeFile(beside('notes'), 'keep me')
	await expect(backUp(server, beside('notes'))).rejects.toThrow('left alone')
	expect(await backUp(server, file)).toEqual({ people: 2, works: 600 })
})

test('a restore from a directory names it', async () => {
	const { folder } = server.storage
	await expect(restore(server, folder)).rejects.toThrow(`${folder} is not a regular file`)
})

describe('neither a backup nor an export is written to', () => {
	beforeAll(async () => {
		await mkdir(beside('directory'))
		await symlink(file, beside('link'))
		execFileSync('mkfifo', [beside('pipe')])
	})

	test.each([
		['tercet.sqlite-wal', 'a file that Tercet runs on'],
		['tercet.sqlite-journal', 'a file that Tercet runs on'],
		['secret', 'a file that Tercet runs on'],
		['.env', 'a file that Tercet runs on'],
		['link', 'symbolic link'],
		['pipe', 'not a regular file'],
		['directory', 'not a regular file'],
		['missing/', 'not a regular file'],
		['missing/file', 'directory that does not exist']
	])('%s', async (fileName, expectedCause) => {
		await expect(backUp(server, beside(fileName))).rejects.toThrow(expectedCause)
		await expect(exportCatalogue(server.db, beside(fileName))).rejects.toThrow(expectedCause)
	})
})
