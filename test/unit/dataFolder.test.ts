import { mkdir, readdir, stat, utimes } from 'node:fs/promises'
import { join } from 'node:path'
import { withDraft } from '@tercet/server/platform/drafts.ts'
import { asOutage } from '@tercet/server/platform/outages.ts'
import { sql } from 'kysely'
import { afterAll, expect, test } from 'vitest'
import { openTestPlatform } from '../support/platform.ts'

const { db, storage, close } = await openTestPlatform()
const { folder } = storage
afterAll(close)

test('only their owner can read the database and the secret', async () => {
	for (const name of ['tercet.sqlite', 'tercet.sqlite-wal', 'secret']) {
		expect((await stat(join(folder, name))).mode & 0o077).toBe(0)
	}
})

test('a transaction that runs out of room says so', async () => {
	await sql`pragma max_page_count = 1`.execute(db)
	const row = { name: 'a'.repeat(100_000), dueAt: 0 }
	const storing = db
		.transaction()
		.execute(each => each.insertInto('jobLeases').values(row).execute())
	expect(await storing.catch(asOutage)).toMatchObject({ code: 'disk-full' })
})

test('a draft that a killed process left is cleared, and one in use is not', async () => {
	const [old, fresh] = ['.tercet-draft-old', '.tercet-draft-fresh']
	for (const name of [old, fresh]) await mkdir(join(folder, name))
	await utimes(join(folder, old), 0, 0)
	await withDraft(folder, async () => undefined)
	expect((await readdir(folder)).filter(name => name.includes('draft'))).toEqual([fresh])
})
