import { LIMITS } from '@tercet/contract'
import { lockAccounts } from '../accounts/users.ts'
import { addDays, daysBetween } from '../platform/clock.ts'
import { queryInBatches } from '../platform/database/batches.ts'
import { fromJson } from '../platform/database/columns.ts'
import { compiledOnce, type Given } from '../platform/database/compiledOnce.ts'
import type { Database } from '../platform/database/connect.ts'
import { gathered } from '../platform/database/gathered.ts'
import { nextBulletinAt } from './dates.ts'
import type { EntryRow } from './tables.ts'

const DAYS_KEPT = 120

/** What the generator decided for one person's day. */
export interface Plan {
	userId: string
	date: string
	replaced: EntryRow[]
	added: EntryRow[]
}

const entriesOf = (db: Database, userId: string | Given) =>
	db.selectFrom('bulletinEntries').where('userId', '=', userId)

/** A day's entries, replaced ones too. */
export const readDay = compiledOnce((db, userId: Given, date: Given) =>
	entriesOf(db, userId).selectAll().where('date', '=', date)
)

export const readCurrentEntries = (db: Database, userId: string, from: string, before: string) =>
	entriesOf(db, userId)
		.selectAll()
		.where('date', '>=', from)
		.where('date', '<', before)
		.where('replaced', 'is', null)
		.orderBy('date', 'desc')
		.execute()

export type PastPick = Pick<EntryRow, 'workId' | 'date'>

const readPicksBetween = compiledOnce((db, userId: Given, from: Given, before: Given) =>
	entriesOf(db, userId)
		.select(row => [
			gathered(db, row.ref('workId')).as('workIds'),
			gathered(db, row.ref('date')).as('dates')
		])
		.where('date', '>=', from)
		.where('date', '<', before)
)

export const readPicksBefore = async (db: Database, userId: string, date: string) => {
	const [picks] = await readPicksBetween(
		db,
		userId,
		addDays(date, -LIMITS.daysWithoutRepeats),
		date
	)
	if (!picks) return []
	const dates = fromJson(picks.dates)
	return fromJson(picks.workIds).map((workId, at): PastPick => ({
		workId,
		date: dates[at] ?? date
	}))
}

export const recentAmong = (picks: PastPick[], date: string) =>
	picks
		.map(pick => ({ workId: pick.workId, daysAgo: daysBetween(pick.date, date) }))
		.filter(({ daysAgo }) => daysAgo <= LIMITS.daysWithoutRepeats)

export const markDaySeen = (db: Database, userId: string, date: string) =>
	db
		.updateTable('bulletinEntries')
		.set({ state: 'seen' })
		.where(row => row.and({ userId, date, state: 'ready' }))
		.where('replaced', 'is', null)
		.execute()

const markMade = compiledOnce(
	(db, userId: Given, bulletinDate: Given, bulletinDueAt: Given<number>) =>
		db.updateTable('users').set({ bulletinDate, bulletinDueAt }).where('id', '=', userId)
)

const forgetBefore = compiledOnce((db, userId: Given, date: Given) =>
	db.deleteFrom('bulletinEntries').where('userId', '=', userId).where('date', '<', date)
)

/** When generators race, the unique index keeps the first pick of each slot and drops the rest. */
export const storePlans = (db: Database, plans: Plan[]) =>
	db.transaction().execute(async transaction => {
		const accounts = await lockAccounts(
			transaction,
			plans.map(({ userId }) => userId)
		)
		const standing = plans.flatMap(plan => {
			const account = accounts.find(({ id }) => id === plan.userId)
			// A later day was planned meanwhile without these picks, and might repeat them.
			if (!account || (account.bulletinDate ?? plan.date) > plan.date) return []
			return { ...plan, dueAt: nextBulletinAt(plan.date, account.timeZone) }
		})

		for (const { userId, date, workId, replaced } of standing.flatMap(plan => plan.replaced)) {
			await transaction
				.updateTable('bulletinEntries')
				.set({ replaced })
				.where(row => row.and({ userId, date, workId }))
				.where('replaced', 'is', null)
				.execute()
		}
		await queryInBatches(
			standing.flatMap(({ added }) => added),
			entries =>
				transaction
					.insertInto('bulletinEntries')
					.values(entries)
					.onConflict(conflict => conflict.doNothing())
		)
		for (const { userId, date, dueAt } of standing) {
			await markMade(transaction, userId, date, dueAt)
			await forgetBefore(transaction, userId, addDays(date, -DAYS_KEPT))
		}
	})
