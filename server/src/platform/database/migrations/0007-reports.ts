import type { Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('problemReports')
		.addColumn('id', 'text', primaryKey)
		.addColumn('userId', 'text', ownedByUser)
		.addColumn('category', 'text', required)
		.addColumn('text', 'text', required)
		.addColumn('screen', 'text')
		.addColumn('appVersion', 'text', required)
		.addColumn('workId', 'text')
		.addColumn('state', 'text', required)
		.addColumn('createdAt', 'bigint', required)
		.execute()
	await schema.createIndex('problemReportsByUser').on('problemReports').column('userId').execute()
	await schema
		.createIndex('problemReportsByTime')
		.on('problemReports')
		.columns(['createdAt', 'id'])
		.execute()
}
