import type { Kysely } from 'kysely'
import { ownedByUser, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('interactions')
		.addColumn('id', 'text', required)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('workId', 'text', required)
		.addColumn('kind', 'text', required)
		.addColumn('isOn', 'integer', required)
		.addColumn('createdAt', 'bigint', required)
		.addColumn('since', 'bigint')
		.addPrimaryKeyConstraint('interactionsKey', ['userId', 'workId', 'kind'])
		.execute()
	await schema.createIndex('interactionsByWork').on('interactions').column('workId').execute()

	await schema
		.createTable('receivedChanges')
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('id', 'text', required)
		.addColumn('receivedAt', 'bigint', required)
		.addPrimaryKeyConstraint('receivedChangesKey', ['userId', 'id'])
		.execute()
}
