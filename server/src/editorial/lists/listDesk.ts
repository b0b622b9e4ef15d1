import { randomUUID } from 'node:crypto'
import { Day, Id, listNeeds, type EditorList, type ListContent } from '@tercet/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Account } from '../../accounts/account.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { cutPage, readCursor } from '../../platform/cursor.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import { unique } from '../../platform/lists.ts'
import type { Platform } from '../../platform/platform.ts'
import { Refusal } from '../../platform/refusal.ts'
import { isRetry, staleEdit } from '../staleEdit.ts'
import { changeSchedule } from '../stamps.ts'
import type { ListRow } from '../tables.ts'
import { creditedLists, unknownList, type CreditedRow } from './listRows.ts'
import { listedWorks } from './listedWorks.ts'

const PAGE_SIZE = 10

const Position = z.tuple([Day, Id])

export type ListDesk = ReturnType<typeof createListDesk>

/** Lists as editors work on them. Every change names the version it was made from. */
export const createListDesk = ({ db, now }: Platform, catalogue: Catalogue) => {
	const present = async (row: CreditedRow, editor: Account): Promise<EditorList> => {
		const works = await listedWorks(catalogue, fromJson(row.workIds), editor)
		return { ...row, works, workIds: works.map(({ id }) => id) }
	}

	const presentAll = (rows: CreditedRow[], editor: Account) =>
		Promise.all(rows.map(row => present(row, editor)))

	const readRow = async (id: string) => {
		const row = await creditedLists(db).where('id', '=', id).executeTakeFirst()
		if (!row) throw unknownList()
		return row
	}

	const toColumns = async ({ title, theme, weekStart, workIds }: ListContent) => {
		const works = await Promise.all(workIds.map(catalogue.readOne))
		return { title, theme, weekStart, workIds: toJson(unique(works.map(({ id }) => id))) }
	}

	const change = async (
		editor: Account,
		id: string,
		version: number,
		columns: Partial<ListRow>
	) => {
		const row = await readRow(id)
		if (isRetry<ListRow>(row, version, columns)) return present(row, editor)
		if (row.version !== version) throw staleEdit('list')

		const changes = { ...columns, version: version + 1 }
		const list = await present({ ...row, ...changes }, editor)
		const needs = list.state === 'published' && listNeeds(list)
		if (needs) throw new Refusal(400, 'list-incomplete', `To be published, it needs ${needs}.`)

		await changeSchedule(db, editor, transaction =>
			transaction
				.updateTable('curatedLists')
				.set(changes)
				.where(stored => stored.and({ id, version }))
				.returning('id')
				.executeTakeFirstOrThrow(() => staleEdit('list'))
		)
		return list
	}

	return {
		read: async (editor: Account, id: string) => present(await readRow(id), editor),

		async page(editor: Account, cursor?: string) {
			const after = readCursor(cursor, Position)
			const all = creditedLists(db).orderBy('weekStart', 'desc').orderBy('id', 'desc')
			const rest = after ? all.where(sql<boolean>`("weekStart", id) < (${sql.join(after)})`) : all
			const rows = await rest.limit(PAGE_SIZE + 1).execute()
			const { page, next } = cutPage(rows, PAGE_SIZE, row => [row.weekStart, row.id])
			return { items: await presentAll(page, editor), next }
		},

		async ofWeeks(editor: Account, weeks: string[]) {
			const query = creditedLists(db).where('weekStart', 'in', weeks)
			return presentAll(await query.orderBy('createdAt').orderBy('id').execute(), editor)
		},

		async create(editor: Account, content: ListContent) {
			const row: ListRow = {
				...(await toColumns(content)),
				id: randomUUID(),
				state: 'draft',
				editorId: editor.id,
				draftOwnerId: editor.id,
				version: 1,
				createdAt: now()
			}
			await changeSchedule(db, editor, transaction =>
				transaction.insertInto('curatedLists').values(row).execute()
			)
			return present({ ...row, credit: editor.displayName }, editor)
		},

		update: async (editor: Account, id: string, content: ListContent & { version: number }) =>
			change(editor, id, content.version, await toColumns(content)),

		publish: (editor: Account, id: string, version: number) =>
			change(editor, id, version, { state: 'published', draftOwnerId: null }),

		async unpublish(editor: Account, id: string, version: number) {
			// A draft is deleted with its owner's account, so it returns to its author if there is one.
			const draftOwnerId = (await readRow(id)).editorId ?? editor.id
			return change(editor, id, version, { state: 'draft', draftOwnerId })
		},

		async delete(editor: Account, id: string, version: number) {
			await readRow(id)
			await changeSchedule(db, editor, transaction =>
				transaction
					.deleteFrom('curatedLists')
					.where(stored => stored.and({ id, version }))
					.returning('id')
					.executeTakeFirstOrThrow(() => staleEdit('list'))
			)
		}
	}
}
