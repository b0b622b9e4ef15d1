import type { EditorNote } from '@tercet/contract'
import type { Account } from '../../accounts/account.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { queryInBatches } from '../../platform/database/batches.ts'
import type { Database } from '../../platform/database/connect.ts'
import type { NoteRow } from '../tables.ts'
import { readNoteAuthors } from './noteRows.ts'

const countEntries = (db: Database, noteIds: string[]) =>
	queryInBatches(noteIds, ids =>
		db
			.selectFrom('bulletinEntries')
			.select(({ fn }) => [
				'noteId',
				fn.countAll<number>().as('deliveredTo'),
				fn.countAll<number>().filterWhere('state', '=', 'seen').as('seenBy')
			])
			.where('noteId', 'in', ids)
			.groupBy('noteId')
	)

export const createNotePresenter =
	(db: Database, catalogue: Catalogue) =>
	async (rows: NoteRow[], editor: Account): Promise<EditorNote[]> => {
		const ids = rows.map(({ id }) => id)
		const counts = await countEntries(db, ids)
		const authorOf = await readNoteAuthors(
			db,
			ids.map(noteId => ({ noteId }))
		)
		return (await catalogue.attachWorks(rows, editor)).map(({ country, genre, ...note }) => ({
			...note,
			segment: { country: country ?? undefined, genre: genre ?? undefined },
			editorName: authorOf({ noteId: note.id }),
			deliveredTo: 0,
			seenBy: 0,
			...counts.find(({ noteId }) => noteId === note.id)
		}))
	}
