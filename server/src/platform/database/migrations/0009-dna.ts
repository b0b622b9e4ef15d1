import type { Kysely } from 'kysely'
import { ownedByUser, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('dnaSnapshots')
		.addColumn('userId', 'text', column => ownedByUser(column).primaryKey())
		.addColumn('revision', 'integer', required)
		.addColumn('dueAt', 'bigint')
		.addColumn('basis', 'text')
		.addColumn('dna', 'text')
		.execute()
	await schema.createIndex('dnaSnapshotsByDueAt').on('dnaSnapshots').column('dueAt').execute()
}
