import type { Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('games')
		.addColumn('id', 'text', primaryKey)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('medium', 'text')
		.addColumn('round', 'integer', required)
		.addColumn('currentWinnerId', 'text')
		.addColumn('streak', 'integer', required)
		.addColumn('candidateIds', 'text', required)
		.addColumn('state', 'text', required)
		.addColumn('createdAt', 'bigint', required)
		.execute()
	await schema.createIndex('gamesByUser').on('games').column('userId').execute()
}
