import { createReadStream } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { Kysely, sql } from 'kysely'
import type { Database } from '../platform/database/connect.ts'
import { sqliteDialect } from '../platform/database/sqlite.ts'

// A backup from either engine is a SQLite file, so the ordinary migrations upgrade an old one. It is
// told apart by the application id in its header: https://sqlite.org/fileformat2.html#application_id
const APPLICATION_ID = Buffer.from('Trct')

export const isBackup = async (file: string) =>
	APPLICATION_ID.equals(await buffer(createReadStream(file, { start: 68, end: 71 })))

export const markAsBackup = async (sqlite: Database) => {
	await sql`pragma journal_mode = delete`.execute(sqlite)
	await sql`pragma application_id = ${sql.lit(APPLICATION_ID.readInt32BE())}`.execute(sqlite)
}

export const withSqliteFile = <Result>(
	file: string,
	use: (sqlite: Database) => Promise<Result>
) => {
	const sqlite: Database = new Kysely({ dialect: sqliteDialect(file) })
	return use(sqlite).finally(() => sqlite.destroy())
}

/** Lends a private path inside `folder`, and clears up whatever is left there. */
export const withDraft = async <Result>(
	folder: string,
	use: (draft: string) => Promise<Result>
) => {
	const scratch = await mkdtemp(join(folder, '.tercet-draft-'))
	return use(join(scratch, 'backup')).finally(() => rm(scratch, { recursive: true }))
}

export const countContents = async (db: Database) => {
	const count = async (table: 'users' | 'works') => {
		const counted = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('rows'))
		return (await counted.executeTakeFirstOrThrow()).rows
	}
	return { people: await count('users'), works: await count('works') }
}
