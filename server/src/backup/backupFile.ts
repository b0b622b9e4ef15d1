import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { appendFile, stat, truncate } from 'node:fs/promises'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { Kysely, sql } from 'kysely'
import type { Database } from '../platform/database/connect.ts'
import { sqliteDialect } from '../platform/database/sqlite.ts'

// A backup from either engine is a SQLite file, so the ordinary migrations upgrade an old one. It is
// told apart by the application id in its header: https://sqlite.org/fileformat2.html#application_id
const APPLICATION_ID = Buffer.from('Trct')

// SQLite does not notice a changed byte inside a row, so the file is followed by its SHA-256.
const CHECKSUM_BYTES = 32

const checksumOf = (file: string) => pipeline(createReadStream(file), createHash('sha256'), buffer)

export const isBackup = async (file: string) =>
	APPLICATION_ID.equals(await buffer(createReadStream(file, { start: 68, end: 71 })))

export const withSqliteFile = <Result>(
	file: string,
	use: (sqlite: Database) => Promise<Result>
) => {
	const sqlite: Database = new Kysely({ dialect: sqliteDialect(file) })
	return use(sqlite).finally(() => sqlite.destroy())
}

/** Turns a SQLite file into a backup. */
export const seal = async (file: string) => {
	await withSqliteFile(file, async sqlite => {
		await sql`pragma journal_mode = delete`.execute(sqlite)
		await sql`pragma application_id = ${sql.lit(APPLICATION_ID.readInt32BE())}`.execute(sqlite)
	})
	await appendFile(file, await checksumOf(file), { flush: true })
}

/** Turns a backup into a SQLite file again, and says whether it is the one that was sealed. */
export const unseal = async (file: string) => {
	const size = (await stat(file)).size - CHECKSUM_BYTES
	const checksum = await buffer(createReadStream(file, { start: size }))
	await truncate(file, size)
	return checksum.equals(await checksumOf(file))
}

export const countContents = async (db: Database) => {
	const count = async (table: 'users' | 'works') => {
		const counted = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('rows'))
		return (await counted.executeTakeFirstOrThrow()).rows
	}
	return { people: await count('users'), works: await count('works') }
}
