import type { CuratedList } from '@tercet/contract'
import { fromJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { Refusal } from '../../platform/refusal.ts'
import type { ListRow } from '../tables.ts'

/** A list before its works are read. */
export interface ListOutline extends Omit<CuratedList, 'works'> {
	workIds: string[]
}

export type CreditedRow = ListRow & Pick<CuratedList, 'credit'>

export const creditedLists = (db: Database) =>
	db
		.selectFrom('curatedLists')
		.selectAll()
		.select(list =>
			list
				.selectFrom('users')
				.select('displayName')
				.whereRef('users.id', '=', 'curatedLists.editorId')
				.as('credit')
		)

export const toOutline = (row: CreditedRow) => ({ ...row, workIds: fromJson(row.workIds) })

export const unknownList = () => new Refusal(404, 'unknown-list', 'That list is not available.')
