import { LIMITS } from '@tercet/contract'
import { lockAccounts } from '../accounts/users.ts'
import { addDays, daysBetween } from '../platform/clock.ts'
import type { Database } from '../platform/database/connect.ts'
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

const entriesOf = (db: Database, userId: string) =>
	db.selectFrom('bulletinEntries').where('userId', '=', userId)

/** A day's entries, replaced ones too. */
export const readDay = (db: Database, userId: string, date: string): Promise<EntryRow[]> =>
	entriesOf(db, userId).selectAll().where('date', '=', date).execute()

export const readCurrentEntries = (db: Database, userId: string, from: string, before: string) =>
	entriesOf(db, userId)
		.selectAll()
		.where('date', '>=', from)
		.where('date', '<', before)
		.where('replaced', 'is', null)
		.orderBy('date', 'desc')
		.execute()

export type PastPick = Pick<EntryRow, 'workId' | 'date'>

export const readPicksBefore = (db: Database, userId: string, date: string): Promise<PastPick[]> =>
	entriesOf(db, userId)
		.select(['workId', 'date'])
		.where('date', '>=', addDays(date, -LIMITS.daysWithoutRepeats))
		.where('date', '<', date)
		.execute()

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

/** When generators race, the unique index keeps the first pick of each slot and drops the rest. */
export const storePlans = (db: Database, plans: Plan[]) =>
	db.transaction().execute(async transaction => {
		const accounts = await lockAccounts(
			transaction,
			plans.map(({ userId }) => userId)
		)
		for (const { userId, date, replaced, added } of plans) {
			const account = accounts.find(({ id }) => id === userId)
			// A later day was planned meanwhile without these picks, and might repeat them.
			if (!account || (account.bulletinDate ?? date) > date) continue

			for (const entry of replaced) {
				await transaction
					.updateTable('bulletinEntries')
					.set({ replaced: entry.replaced })
					.where(row => row.and({ userId, date, workId: entry.workId }))
					.where('replaced', 'is', null)
					.execute()
			}
			if (added.length > 0) {
				await transaction
					.insertInto('bulletinEntries')
					.values(added)
					.onConflict(conflict => conflict.doNothing())
					.execute()
			}
			await transaction
				.updateTable('users')
				.set({ bulletinDate: date, bulletinDueAt: nextBulletinAt(date, account.timeZone) })
				.where('id', '=', userId)
				.execute()
			await transaction
				.deleteFrom('bulletinEntries')
				.where('userId', '=', userId)
				.where('date', '<', addDays(date, -DAYS_KEPT))
				.execute()
		}
	})
