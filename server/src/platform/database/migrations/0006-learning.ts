import type { Kysely } from 'kysely'
import { primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('trainings')
		.addColumn('id', 'text', primaryKey)
		.addColumn('trainedAt', 'bigint', required)
		.addColumn('learned', 'text', required)
		.execute()
}
