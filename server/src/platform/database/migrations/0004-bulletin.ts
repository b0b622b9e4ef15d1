import { sql, type Kysely } from 'kysely'
import { ownedByUser, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('bulletinEntries')
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('date', 'text', required)
		.addColumn('medium', 'text', required)
		.addColumn('workId', 'text', required)
		.addColumn('editorNote', 'text', required)
		.addColumn('score', 'text', required)
		.addColumn('state', 'text', required)
		.addColumn('fromOtherServices', 'integer', required)
		.addColumn('createdAt', 'bigint', required)
		.addColumn('replaced', 'text')
		.addPrimaryKeyConstraint('bulletinEntriesKey', ['userId', 'date', 'workId'])
		.execute()
	await schema
		.createIndex('oneCurrentEntry')
		.unique()
		.on('bulletinEntries')
		.columns(['userId', 'date', 'medium'])
		.where(sql.ref('replaced'), 'is', null)
		.execute()

	await schema.alterTable('users').addColumn('bulletinDate', 'text').execute()
	await schema
		.alterTable('users')
		.addColumn('bulletinDueAt', 'bigint', column => column.notNull().defaultTo(0))
		.execute()
	await schema
		.createIndex('usersByBulletinDueAt')
		.on('users')
		.columns(['onboardingDone', 'bulletinDueAt'])
		.execute()
}
