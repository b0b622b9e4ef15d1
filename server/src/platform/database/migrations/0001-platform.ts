import type { Kysely } from 'kysely'
import { primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('rateLimits')
		.addColumn('key', 'text', primaryKey)
		.addColumn('uses', 'integer', required)
		.addColumn('resetsAt', 'bigint', required)
		.execute()

	await schema
		.createTable('jobLeases')
		.addColumn('name', 'text', primaryKey)
		.addColumn('dueAt', 'bigint', required)
		.execute()
}
