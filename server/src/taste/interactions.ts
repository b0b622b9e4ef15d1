import {
	DISPLACED_KIND,
	finishedKind,
	Id,
	InteractionKind,
	type InteractionChange,
	type RefusedChange
} from '@tercet/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import { withAccount } from '../accounts/users.ts'
import { readWorks } from '../catalogue/works.ts'
import { DAY, parseInstant, toInstant } from '../platform/clock.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import { toFlag } from '../platform/database/columns.ts'
import type { Database } from '../platform/database/connect.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import {
	INTERACTED_AT,
	interactionsOf,
	saveInteractions,
	type InteractionRow
} from './interactionRows.ts'
import type { TasteReader } from './tasteReader.ts'

const PAGE_SIZE = 1000
const REMEMBER_CHANGES_FOR = 90 * DAY

const Position = z.tuple([z.int(), Id, InteractionKind])

const toRows = (userId: string, change: InteractionChange, now: number): InteractionRow[] => {
	const { id, workId, kind, on, undo } = change
	const createdAt = Math.min(parseInstant(change.at), now)
	const row = {
		id,
		userId,
		workId,
		kind,
		isOn: toFlag(on),
		createdAt,
		...(undo && { since: null })
	}
	const displaced = on ? DISPLACED_KIND[kind] : undefined
	return displaced ? [row, { ...row, kind: displaced, isOn: 0 }] : [row]
}

// Times alone cannot spot a replay: a time in the future is clamped afresh on each arrival.
const dropReplays = async (
	db: Database,
	userId: string,
	changes: InteractionChange[],
	receivedAt: number
) => {
	const fresh = await db
		.insertInto('receivedChanges')
		.values(changes.map(({ id }) => ({ userId, id, receivedAt })))
		.onConflict(conflict => conflict.doNothing())
		.returning('id')
		.execute()
	const freshIds = new Set(fresh.map(({ id }) => id))
	return changes.filter(({ id }) => freshIds.delete(id))
}

export const createInteractions = ({ db, now }: Platform, tastes: TasteReader) => ({
	async change(userId: string, changes: InteractionChange[]) {
		const works = await readWorks(
			db,
			changes.map(({ workId }) => workId)
		)
		const accepted: InteractionChange[] = []
		const refused: RefusedChange[] = []
		for (const change of changes) {
			const { id, kind } = change
			const work = works.get(change.workId)
			if (!work) refused.push({ id, code: 'unknown-work' })
			else if ((kind === 'watched' || kind === 'read') && kind !== finishedKind(work.medium)) {
				refused.push({ id, code: 'wrong-medium' })
			} else accepted.push({ ...change, workId: work.id })
		}

		if (accepted.length > 0) {
			const revisions = await withAccount(db, userId, async transaction => {
				const time = now()
				const fresh = await dropReplays(transaction, userId, accepted, time)
				return saveInteractions(
					transaction,
					fresh.flatMap(change => toRows(userId, change, time))
				)
			})
			const revision = revisions.get(userId)
			const workIds = accepted.map(({ workId }) => workId)
			if (revision) tastes.noteChange(userId, revision, workIds)
		}
		return { refused }
	},

	async list(userId: string, cursor?: string) {
		const after = readCursor(cursor, Position)
		const rows = await interactionsOf(db, userId)
			.$if(after !== undefined, query =>
				query.where(sql<boolean>`(${INTERACTED_AT}, "workId", kind) < (${sql.join(after ?? [])})`)
			)
			.orderBy('at', 'desc')
			.orderBy('workId', 'desc')
			.orderBy('kind', 'desc')
			.limit(PAGE_SIZE + 1)
			.execute()
		const { page, next } = cutPage(rows, PAGE_SIZE, ({ at, workId, kind }) => [at, workId, kind])
		return { items: page.map(({ at, ...row }) => ({ ...row, createdAt: toInstant(at) })), next }
	},

	sweep: {
		name: 'sweep-received-changes',
		every: DAY,
		run: () =>
			db
				.deleteFrom('receivedChanges')
				.where('receivedAt', '<', now() - REMEMBER_CHANGES_FOR)
				.execute()
	} satisfies Job
})
