import type { Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('importPreviews')
		.addColumn('id', 'text', primaryKey)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('createdAt', 'bigint', required)
		.addColumn('plan', 'text', required)
		.execute()
	await schema.createIndex('importPreviewsByUser').on('importPreviews').column('userId').execute()

	await schema
		.createTable('imports')
		.addColumn('id', 'text', primaryKey)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('sources', 'text', required)
		.addColumn('appliedAt', 'bigint', required)
		.addColumn('added', 'integer', required)
		.addColumn('waiting', 'integer', required)
		.addColumn('catalogueVersion', 'text', required)
		.addColumn('restoration', 'text')
		.addColumn('overwritten', 'text', required)
		.addColumn('waitingEntries', 'text', required)
		.execute()
	await schema.createIndex('importsByUser').on('imports').column('userId').execute()

	await schema
		.createTable('awaitedWorks')
		.addColumn('userId', 'text', column => ownedByUser(column).primaryKey())
		.addColumn('workIds', 'text', required)
		.execute()
}
