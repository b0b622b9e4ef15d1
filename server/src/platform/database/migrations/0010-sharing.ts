import type { Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('shares')
		.addColumn('id', 'text', primaryKey)
		.addColumn('token', 'text', column => column.notNull().unique())
		.addColumn('senderId', 'text', ownedByUser)
		.addColumn('workId', 'text', required)
		.addColumn('createdAt', 'bigint', required)
		.addColumn('openCount', 'bigint', required)
		.execute()
	await schema.createIndex('sharesBySender').on('shares').column('senderId').execute()

	await schema
		.createTable('receivedShares')
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('shareId', 'text', column =>
			column.notNull().references('shares.id').onDelete('cascade')
		)
		.addColumn('openedAt', 'bigint', required)
		.addPrimaryKeyConstraint('receivedSharesKey', ['shareId', 'userId'])
		.execute()
	await schema
		.createIndex('receivedSharesByUser')
		.on('receivedShares')
		.columns(['userId', 'openedAt', 'shareId'])
		.execute()
}
