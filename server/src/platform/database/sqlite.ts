import Sqlite from 'better-sqlite3'
import { SqliteDialect } from 'kysely'
import { LRUCache } from 'lru-cache'

export const sqliteDialect = (file: string) => {
	const sqlite = new Sqlite(file, { timeout: 10_000 })
	sqlite.pragma('journal_mode = WAL')
	// A reopened WAL file would otherwise acknowledge commits that a power cut can lose.
	sqlite.pragma('synchronous = FULL')
	sqlite.pragma('foreign_keys = ON')

	const statements = new LRUCache<string, Sqlite.Statement>({
		max: 300,
		// A plain `begin` fails at once, without waiting, if another process wrote since its first read.
		memoMethod: sql => sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql)
	})

	return new SqliteDialect({
		database: { prepare: sql => statements.memo(sql), close: () => sqlite.close() }
	})
}
