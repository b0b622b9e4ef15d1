import { Migrator, sql } from 'kysely'
import { isPostgres, type Database } from './connect.ts'
import { migrations } from './migrations/index.ts'

const appliedMigrations = async (db: Database) => {
	const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
	if (!tables.some(({ name }) => name === 'kysely_migration')) return []
	const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db)
	return rows.map(({ name }) => name)
}

const migrateToLatest = async (db: Database) => {
	const provider = { getMigrations: () => Promise.resolve(migrations) }
	const { error } = await new Migrator({ db, provider }).migrateToLatest()
	if (error) throw new Error('The database could not be upgraded.', { cause: error })
}

export const migrate = async (db: Database) => {
	const applied = await appliedMigrations(db)
	if (applied.some(name => !(name in migrations))) {
		throw new Error('This database belongs to a newer release of Tercet. Upgrade to open it.')
	}
	if (applied.length === Object.keys(migrations).length) return
	if (isPostgres(db)) return migrateToLatest(db)

	// Kysely gives SQLite migrations no transaction, so a failure would leave one half applied.
	await sql`begin immediate`.execute(db)
	try {
		await migrateToLatest(db)
		await sql`commit`.execute(db)
	} catch (error) {
		await sql`rollback`.execute(db)
		throw error
	}
}
