import { randomUUID } from 'node:crypto'
import { Day, Id, LIMITS, type NoteContent } from '@tercet/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Account } from '../../accounts/account.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { addDays, toDay } from '../../platform/clock.ts'
import { cutPage, readCursor } from '../../platform/cursor.ts'
import type { Platform } from '../../platform/platform.ts'
import { Refusal } from '../../platform/refusal.ts'
import { isRetry, staleEdit } from '../staleEdit.ts'
import { changeSchedule } from '../stamps.ts'
import { readNotesBetween, standingNotes } from './noteRows.ts'
import { createNotePresenter } from './presentNotes.ts'

const PAGE_SIZE = 20

const Position = z.tuple([Day, Id])

const unknownNote = () => new Refusal(404, 'unknown-note', 'That note has been withdrawn.')

export type NoteDesk = ReturnType<typeof createNoteDesk>

export const createNoteDesk = ({ db, now }: Platform, catalogue: Catalogue) => {
	const present = createNotePresenter(db, catalogue)

	const read = async (editor: Account, id: string) => {
		const [note] = await present(await standingNotes(db).where('id', '=', id).execute(), editor)
		if (!note) throw unknownNote()
		return note
	}

	const toColumns = async ({ date, lastDate, segment, ...note }: NoteContent) => {
		const work = await catalogue.readOne(note.workId)
		if (work.retired || !work.recommendable) {
			const cause = work.retired ? 'is retired' : 'lacks a summary or a genre'
			throw new Refusal(400, 'never-picked', `${work.title} ${cause}, so no bulletin can pick it.`)
		}
		return {
			date,
			lastDate: lastDate ?? date,
			country: segment?.country ?? null,
			genre: segment?.genre ?? null,
			workId: work.id,
			text: note.text
		}
	}

	return {
		read,

		between: async (editor: Account, date: string, lastDate: string) =>
			present(await readNotesBetween(db, date, lastDate), editor),

		async page(editor: Account, cursor?: string) {
			const after = readCursor(cursor, Position)
			const all = standingNotes(db)
				.where('lastDate', '>=', addDays(toDay(now()), -LIMITS.daysWithoutRepeats))
				.orderBy('date', 'desc')
				.orderBy('id', 'desc')
			const rest = after ? all.where(sql<boolean>`(date, id) < (${sql.join(after)})`) : all
			const rows = await rest.limit(PAGE_SIZE + 1).execute()
			const { page, next } = cutPage(rows, PAGE_SIZE, row => [row.date, row.id])
			return { items: await present(page, editor), next }
		},

		async create(editor: Account, content: NoteContent) {
			const id = randomUUID()
			const columns = await toColumns(content)
			await changeSchedule(db, editor, transaction =>
				transaction
					.insertInto('editorNotes')
					.values({
						...columns,
						id,
						editorId: editor.id,
						withdrawn: 0,
						version: 1,
						createdAt: now()
					})
					.execute()
			)
			return read(editor, id)
		},

		async update(editor: Account, id: string, content: NoteContent & { version: number }) {
			const { version } = content
			const row = await standingNotes(db).where('id', '=', id).executeTakeFirstOrThrow(unknownNote)
			const columns = await toColumns(content)
			if (isRetry(row, version, columns)) return read(editor, id)

			await changeSchedule(db, editor, transaction =>
				transaction
					.updateTable('editorNotes')
					.set(stored => ({ ...columns, version: stored('version', '+', 1) }))
					.where(stored => stored.and({ id, version }))
					.returning('id')
					.executeTakeFirstOrThrow(() => staleEdit('note'))
			)
			return read(editor, id)
		},

		withdraw: (editor: Account, id: string) =>
			changeSchedule(db, editor, transaction =>
				transaction.updateTable('editorNotes').set({ withdrawn: 1 }).where('id', '=', id).execute()
			)
	}
}
