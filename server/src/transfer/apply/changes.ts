import type { InteractionKind } from '@tercet/contract'
import { DateTime } from 'luxon'
import type { Account } from '../../accounts/account.ts'
import { readAliases } from '../../catalogue/works.ts'
import type { Database } from '../../platform/database/connect.ts'
import { batchesOf, groupBy } from '../../platform/lists.ts'
import { markDnaStale } from '../../taste/dna/staleness.ts'
import { upsertInteractions } from '../../taste/interactionRows.ts'
import { mergeByWork, type Mark, type MarkedWork } from '../entry.ts'
import type { StoredInteraction } from '../tables.ts'

const ROWS_PER_STATEMENT = 1000

export const OPPOSITE: Partial<Record<InteractionKind, InteractionKind>> = {
	like: 'dislike',
	dislike: 'like'
}

export interface Importing {
	id: string
	account: Account
	now: number
}

/** In the order of the table's indexes, so that each page is written once. */
export const statementsFor = (db: Database, rows: StoredInteraction[]) =>
	batchesOf(
		rows.toSorted((a, b) => (a.workId < b.workId ? -1 : Number(a.workId > b.workId))),
		ROWS_PER_STATEMENT
	).map(batch => upsertInteractions(db, batch).compile())

/** The rows that marks would write, given what the person has said already. */
export const planChanges = async (
	db: Database,
	{ id, account, now }: Importing,
	marked: MarkedWork[]
) => {
	const userId = account.id
	const aliases = await readAliases(db)
	const stored = await db
		.selectFrom('interactions')
		.selectAll()
		.where('userId', '=', userId)
		.execute()
	const storedByWork = groupBy(stored, ({ workId }) => workId)

	// Most files give only a day, so a choice of that same day counts as the newer.
	const isOlder = (row: StoredInteraction, { at }: Mark) =>
		at !== null &&
		at <= now &&
		row.createdAt < DateTime.fromMillis(at, { zone: account.timeZone }).startOf('day').toMillis()

	const rows: StoredInteraction[] = []
	const overwritten: StoredInteraction[] = []
	const current = marked.map(work => ({ ...work, workId: aliases.get(work.workId) ?? work.workId }))
	for (const { workId, marks } of mergeByWork(current)) {
		for (const mark of marks) {
			const { kind } = mark
			const opposite = OPPOSITE[kind]
			const standing = (storedByWork.get(workId) ?? []).filter(
				row => row.kind === kind || row.kind === opposite
			)
			if (standing.some(row => row.kind === kind && row.isOn)) continue
			if (!standing.every(row => isOlder(row, mark))) continue

			const createdAt = Math.min(mark.at ?? now, now)
			const row = { id, userId, workId, createdAt }
			rows.push({ ...row, kind, isOn: 1, since: createdAt })
			if (opposite) rows.push({ ...row, kind: opposite, isOn: 0, since: null })
			overwritten.push(...standing.filter(earlier => earlier.id !== id))
		}
	}
	return { rows, overwritten, added: new Set(rows.map(({ workId }) => workId)).size }
}

/** Home notices a pick that was known before it was made, but a history can also be dated today. */
const withdrawKnownPicks = async (db: Database, account: Account, rows: StoredInteraction[]) => {
	const unseen = { userId: account.id, date: account.bulletinDate ?? '', state: 'ready' } as const
	const picks = await db
		.selectFrom('bulletinEntries')
		.select('workId')
		.where(row => row.and(unseen))
		.where('replaced', 'is', null)
		.execute()
	for (const { workId } of picks) {
		if (!rows.some(row => row.workId === workId && row.kind !== 'watchlist')) continue
		await db
			.updateTable('bulletinEntries')
			.set({ replaced: 'no-longer-allowed' })
			.where(row => row.and({ ...unseen, workId }))
			.execute()
	}
}

/** Does all the slow work, and leaves `write` only to run its statements. */
export const prepareChanges = async (db: Database, importing: Importing, marked: MarkedWork[]) => {
	const { account, now } = importing
	const { rows, ...outcome } = await planChanges(db, importing, marked)
	const statements = statementsFor(db, rows)
	const write = async (transaction: Database) => {
		if (rows.length === 0) return
		for (const statement of statements) await transaction.executeQuery(statement)
		await markDnaStale(transaction, account.id, now)
		await withdrawKnownPicks(transaction, account, rows)
	}
	return { ...outcome, write }
}
