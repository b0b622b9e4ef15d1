import { sql, type Kysely } from 'kysely'
import { ownedByUser, primaryKey, required } from '../columns.ts'

export const up = async ({ schema }: Kysely<unknown>) => {
	await schema
		.createTable('curatedLists')
		.addColumn('id', 'text', primaryKey)
		.addColumn('title', 'text', required)
		.addColumn('theme', 'text', required)
		.addColumn('weekStart', 'text', required)
		.addColumn('workIds', 'text', required)
		.addColumn('state', 'text', required)
		.addColumn('editorId', 'text', column => column.references('users.id').onDelete('set null'))
		.addColumn('draftOwnerId', 'text', column => column.references('users.id').onDelete('cascade'))
		.addColumn('version', 'integer', required)
		.addColumn('createdAt', 'bigint', required)
		.execute()
	await schema.createIndex('curatedListsByWeek').on('curatedLists').column('weekStart').execute()

	await schema
		.createTable('editorNotes')
		.addColumn('id', 'text', primaryKey)
		.addColumn('editorId', 'text', ownedByUser)
		.addColumn('date', 'text', required)
		.addColumn('lastDate', 'text', required)
		.addColumn('country', 'text')
		.addColumn('genre', 'text')
		.addColumn('workId', 'text', required)
		.addColumn('text', 'text', required)
		.addColumn('withdrawn', 'integer', required)
		.addColumn('version', 'integer', required)
		.addColumn('createdAt', 'bigint', required)
		.execute()
	await schema.createIndex('editorNotesByLastDate').on('editorNotes').column('lastDate').execute()

	await schema
		.createTable('editorStamps')
		.addColumn('editorId', 'text', column => ownedByUser(column).primaryKey())
		.addColumn('stamp', 'text', required)
		.execute()

	await schema.alterTable('bulletinEntries').addColumn('noteId', 'text').execute()
	await schema
		.createIndex('bulletinEntriesByNote')
		.on('bulletinEntries')
		.columns(['noteId', 'state'])
		.where(sql.ref('noteId'), 'is not', null)
		.execute()
}
