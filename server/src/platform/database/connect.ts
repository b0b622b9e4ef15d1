import { join } from 'node:path'
import { Kysely, PostgresAdapter, PostgresDialect, sql } from 'kysely'
import type { Settings } from '../settings.ts'
import { sqliteDialect } from './sqlite.ts'
import type { Tables } from './tables.ts'

/** A connection or a transaction. Inside a transaction, using the outer one hangs on SQLite. */
export type Database = Kysely<Tables>

// The driver is imported at the first query, so no process or thread on SQLite loads it.
const createPostgresDialect = (connectionString: string) =>
	new PostgresDialect({
		pool: async () => (await import('./postgresPool.ts')).createPostgresPool(connectionString)
	})

export const connect = ({ DATABASE_URL, TERCET_DATA_DIR }: Settings): Database =>
	new Kysely({
		dialect: DATABASE_URL
			? createPostgresDialect(DATABASE_URL)
			: sqliteDialect(join(TERCET_DATA_DIR, 'tercet.sqlite'))
	})

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter

/** Only for a process that answers no requests: each SQLite checkpoint blocks it for longer. */
export const configureForBulkWrites = async (db: Database) => {
	if (isPostgres(db)) return
	// One batch exceeds the default of 1,000 pages, so every commit would also checkpoint.
	await sql`pragma wal_autocheckpoint = 40000`.execute(db)
	// 160 MB. An import revisits more pages than the default page cache holds.
	await sql`pragma cache_size = -160000`.execute(db)
}
