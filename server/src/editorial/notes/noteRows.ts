import { queryInBatches } from '../../platform/database/batches.ts'
import type { Database } from '../../platform/database/connect.ts'

export const standingNotes = (db: Database) =>
	db.selectFrom('editorNotes').selectAll().where('withdrawn', '=', 0)

/** The notes that run on any of the days, both ends included. */
export const readNotesBetween = (db: Database, date: string, lastDate: string) =>
	standingNotes(db)
		.where('lastDate', '>=', date)
		.where('date', '<=', lastDate)
		.orderBy('date')
		.orderBy('createdAt')
		.orderBy('id')
		.execute()

interface Noted {
	noteId: string | null
}

/** Who wrote each entry's note. No bulletin stores a name, so none outlives its account. */
export const readNoteAuthors = async (db: Database, entries: Noted[]) => {
	const noteIds = entries.flatMap(({ noteId }) => noteId ?? [])
	const authors = await queryInBatches(noteIds, ids =>
		db
			.selectFrom('editorNotes')
			.innerJoin('users', 'users.id', 'editorNotes.editorId')
			.select(['editorNotes.id', 'displayName'])
			.where('editorNotes.id', 'in', ids)
	)
	return ({ noteId }: Noted) => authors.find(({ id }) => id === noteId)?.displayName ?? null
}
