import { randomUUID } from 'node:crypto'
import { sql, SqliteAdapter, type Kysely, type SchemaModule } from 'kysely'
import { primaryKey, required } from '../columns.ts'

const createWorkTables = async (db: Kysely<unknown>) => {
	const { schema } = db
	// SQLite otherwise writes these small rows twice, once in the table and once in its key's index.
	const keyedOnly = db.getExecutor().adapter instanceof SqliteAdapter ? sql`without rowid` : sql``

	await schema
		.createTable('catalogueState')
		.addColumn('id', 'integer', primaryKey)
		.addColumn('turn', 'bigint', required)
		.addColumn('version', 'text', required)
		.addColumn('starter', 'text')
		.execute()

	await schema
		.createTable('sourceRecords')
		.addColumn('source', 'text', required)
		.addColumn('key', 'text', required)
		.addColumn('workId', 'text', required)
		.addColumn('asOf', 'text')
		.addColumn('turn', 'bigint', required)
		.addColumn('statement', 'text', required)
		.addPrimaryKeyConstraint('sourceRecordsKey', ['source', 'key'])
		.execute()
	await schema.createIndex('sourceRecordsByWork').on('sourceRecords').column('workId').execute()

	await schema
		.createTable('workIdentities')
		.addColumn('id', 'text', primaryKey)
		.addColumn('identity', 'text', required)
		.modifyEnd(keyedOnly)
		.execute()

	await schema
		.createTable('workKeys')
		.addColumn('key', 'text', required)
		.addColumn('workId', 'text', required)
		.addPrimaryKeyConstraint('workKeysKey', ['key', 'workId'])
		.modifyEnd(keyedOnly)
		.execute()

	await schema
		.createTable('staleWorks')
		.addColumn('id', 'text', primaryKey)
		.modifyEnd(keyedOnly)
		.execute()

	await schema
		.createTable('works')
		.addColumn('id', 'text', primaryKey)
		.addColumn('medium', 'text', required)
		.addColumn('work', 'text', required)
		.execute()

	await schema
		.createTable('workAliases')
		.addColumn('id', 'text', primaryKey)
		.addColumn('workId', 'text', required)
		.execute()
	await schema.createIndex('workAliasesByWork').on('workAliases').column('workId').execute()
}

const createAvailabilityTables = async (schema: SchemaModule) => {
	await schema
		.createTable('services')
		.addColumn('id', 'text', required)
		.addColumn('country', 'text', required)
		.addColumn('name', 'text', required)
		.addColumn('logoUrl', 'text')
		.addPrimaryKeyConstraint('servicesKey', ['id', 'country'])
		.execute()

	const byServiceAndCountry = (table: string) =>
		schema
			.createTable(table)
			.addColumn('serviceId', 'text', required)
			.addColumn('country', 'text', required)

	await byServiceAndCountry('serviceSnapshots')
		.addColumn('type', 'text', required)
		.addColumn('asOf', 'text', required)
		.addColumn('listing', 'text', required)
		.addColumn('titles', 'integer', required)
		.addPrimaryKeyConstraint('serviceSnapshotsKey', ['serviceId', 'country', 'type'])
		.execute()

	await byServiceAndCountry('snapshotErrors')
		.addColumn('error', 'text', required)
		.addColumn('failedAt', 'bigint', required)
		.addPrimaryKeyConstraint('snapshotErrorsKey', ['serviceId', 'country'])
		.execute()

	await byServiceAndCountry('offerCounts')
		.addColumn('type', 'text', required)
		.addColumn('medium', 'text', required)
		.addColumn('asOf', 'text', required)
		.addColumn('works', 'integer', required)
		.addPrimaryKeyConstraint('offerCountsKey', ['serviceId', 'country', 'type', 'medium', 'asOf'])
		.execute()
}

export const up = async (db: Kysely<unknown>) => {
	await createWorkTables(db)
	await createAvailabilityTables(db.schema)
	const version = randomUUID()
	await sql`insert into "catalogueState" (id, turn, version) values (1, 0, ${version})`.execute(db)
}
