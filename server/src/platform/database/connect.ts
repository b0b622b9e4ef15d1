import { join } from 'node:path'
import { Kysely, PostgresAdapter } from 'kysely'
import type { Settings } from '../settings.ts'
import { postgresDialect } from './postgres.ts'
import { sqliteDialect } from './sqlite.ts'
import type { Tables } from './tables.ts'

/** A connection or a transaction. Inside a transaction, using the outer one hangs on SQLite. */
export type Database = Kysely<Tables>

export const connect = ({ DATABASE_URL, TERCET_DATA_DIR }: Settings): Database =>
	new Kysely({
		dialect: DATABASE_URL
			? postgresDialect(DATABASE_URL)
			: sqliteDialect(join(TERCET_DATA_DIR, 'tercet.sqlite'))
	})

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter
