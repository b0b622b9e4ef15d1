import { sql } from 'kysely'
import { fromJson } from '../platform/database/columns.ts'
import { compiledOnce, type Given } from '../platform/database/compiledOnce.ts'
import type { Database } from '../platform/database/connect.ts'
import { gathered } from '../platform/database/gathered.ts'
import { markDnaStale } from './dna/staleness.ts'
import type { TasteTables } from './tables.ts'

export type InteractionRow = Omit<TasteTables['interactions'], 'since'> & {
	/** Null keeps the date that is stored. */
	since?: number | null
}

/** For rows of distinct switches. Whoever runs it must mark the DNA stale. */
export const upsertInteractions = (db: Database, rows: InteractionRow[]) =>
	db
		.insertInto('interactions')
		.values(rows.map(row => ({ since: row.isOn ? row.createdAt : null, ...row })))
		.onConflict(conflict =>
			conflict
				.columns(['userId', 'workId', 'kind'])
				.doUpdateSet(row => ({
					id: row.ref('excluded.id'),
					isOn: row.ref('excluded.isOn'),
					createdAt: row.ref('excluded.createdAt'),
					since: row.fn.coalesce('excluded.since', 'interactions.since')
				}))
				.whereRef('interactions.createdAt', '<=', 'excluded.createdAt')
		)

/**
 * Stores each row unless the same switch was set later. Of two at one instant, the last given wins.
 * Returns each person's new revision.
 */
export const saveInteractions = async (db: Database, rows: InteractionRow[]) => {
	const inTimeOrder = rows.toSorted((a, b) => a.createdAt - b.createdAt)
	const latest = new Map(inTimeOrder.map(row => [`${row.userId} ${row.workId} ${row.kind}`, row]))
	const revisions = new Map<string, number>()
	if (latest.size === 0) return revisions
	await upsertInteractions(db, [...latest.values()]).execute()
	const latestByUser = new Map(inTimeOrder.map(row => [row.userId, row.createdAt]))
	for (const [userId, at] of latestByUser) revisions.set(userId, await markDnaStale(db, userId, at))
	return revisions
}

export const INTERACTED_AT = sql<number>`coalesce(since, "createdAt")`

export const interactionsOf = (db: Database, userId: string | Given) =>
	db
		.selectFrom('interactions')
		.select(['workId', 'kind', INTERACTED_AT.as('at')])
		.where('userId', '=', userId)
		.where('isOn', '=', 1)

const gatherInteractions = compiledOnce((db, userId: Given) =>
	db
		.selectFrom(interactionsOf(db, userId).as('history'))
		.select(row => [
			gathered(db, row.ref('workId')).as('workIds'),
			gathered(db, row.ref('kind')).as('kinds'),
			gathered(db, row.ref('at')).as('times')
		])
)

export const readInteractions = async (db: Database, userId: string) => {
	const [history] = await gatherInteractions(db, userId)
	if (!history) return []
	const [workIds, times] = [fromJson(history.workIds), fromJson(history.times)]
	return fromJson(history.kinds).map((kind, row) => ({
		workId: workIds[row] ?? '',
		kind,
		at: times[row] ?? 0
	}))
}

/** For a handful of works, and at least one. */
export const readInteractionsWith = compiledOnce((db, userId: Given, ...workIds: Given[]) =>
	interactionsOf(db, userId).where('workId', 'in', workIds)
)
