import { chmodSync, existsSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import { SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'

const open = (file: string) => {
	const isNew = !existsSync(file)
	const sqlite = new Sqlite(file, { timeout: 10_000 })
	try {
		if (isNew) chmodSync(file, 0o600)
		sqlite.pragma('journal_mode = WAL')
		// A reopened WAL file would otherwise acknowledge commits that a power cut can lose.
		sqlite.pragma('synchronous = FULL')
		// Shrinks the WAL file to 8 MB after a bulk write has grown it.
		sqlite.pragma('journal_size_limit = 8000000')
		// Overwrites deleted rows, which would otherwise stay readable in the file's free pages.
		sqlite.pragma('secure_delete = ON')
		sqlite.pragma('foreign_keys = ON')
		return sqlite
	} catch (error) {
		sqlite.close()
		throw error
	}
}

export const sqliteDialect = (file: string) => {
	const sqlite = open(file)
	const statements = new LRUCache<string, Sqlite.Statement>({
		max: 300,
		memoMethod: sql => sqlite.prepare(sql)
	})

	const adapt = (sql: string) => {
		// A plain `begin` fails at once, without waiting, if another process wrote since its first read.
		if (sql === 'begin') return 'begin immediate'
		// On a full disk SQLite rolls back by itself, and the error of a second try would hide why.
		return sql === 'rollback' && !sqlite.inTransaction ? 'select 1' : sql
	}

	return new SqliteDialect({
		database: { prepare: sql => statements.memo(adapt(sql)), close: () => sqlite.close() }
	})
}
