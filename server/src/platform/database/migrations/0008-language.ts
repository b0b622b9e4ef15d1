import type { Kysely } from 'kysely'
import { required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('embeddings')
		.addColumn('model', 'text', required)
		.addColumn('textKey', 'bigint', required)
		.addColumn('vector', 'text', required)
		.addPrimaryKeyConstraint('embeddingsKey', ['model', 'textKey'])
		.execute()
}
