import type { InteractionKind } from '@tercet/contract'
import type { Database } from '../platform/database/connect.ts'
import type { TasteTables } from './tables.ts'

export type InteractionRow = TasteTables['interactions']

export interface PastInteraction {
	workId: string
	kind: InteractionKind
	at: number
}

/** Stores each row unless the same switch was set later. Of two at one instant, the last given wins. */
export const saveInteractions = async (db: Database, rows: InteractionRow[]) => {
	const inTimeOrder = rows.toSorted((a, b) => a.createdAt - b.createdAt)
	const latest = new Map(inTimeOrder.map(row => [`${row.userId} ${row.workId} ${row.kind}`, row]))
	if (latest.size === 0) return
	await db
		.insertInto('interactions')
		.values([...latest.values()])
		.onConflict(conflict =>
			conflict
				.columns(['userId', 'workId', 'kind'])
				.doUpdateSet(row => ({
					id: row.ref('excluded.id'),
					isOn: row.ref('excluded.isOn'),
					createdAt: row.ref('excluded.createdAt')
				}))
				.whereRef('interactions.createdAt', '<=', 'excluded.createdAt')
		)
		.execute()
}

export const interactionsOf = (db: Database, userId: string) =>
	db
		.selectFrom('interactions')
		.select(['workId', 'kind', 'createdAt as at'])
		.where('userId', '=', userId)
		.where('isOn', '=', 1)

/** All that is now on, oldest first. */
export const readHistory = (db: Database, userId: string): Promise<PastInteraction[]> =>
	interactionsOf(db, userId).orderBy('createdAt').orderBy('workId').execute()
