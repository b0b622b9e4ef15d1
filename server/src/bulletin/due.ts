import { setImmediate as letRequestsRun } from 'node:timers/promises'
import { toAccount } from '../accounts/users.ts'
import { MINUTE } from '../platform/clock.ts'
import { isPostgres, type Database } from '../platform/database/connect.ts'
import type { Platform } from '../platform/platform.ts'
import type { Bulletins } from './bulletins.ts'
import { storePlans, type Plan } from './entryRows.ts'

const BATCH_SIZE = 50
const LEASE = MINUTE

export const peopleDue = (db: Database, time: number) =>
	db.selectFrom('users').where('onboardingDone', '=', 1).where('bulletinDueAt', '<=', time)

// Moving the due time is the lease: if this worker dies, the batch falls due again.
const claimDueAccounts = async (db: Database, time: number) => {
	const rows = await db
		.with(
			name => name('due').materialized(),
			() =>
				peopleDue(db, time)
					.select('id')
					.orderBy('bulletinDueAt')
					.limit(BATCH_SIZE)
					.$if(isPostgres(db), due => due.forUpdate().skipLocked())
		)
		.updateTable('users')
		.set({ bulletinDueAt: time + LEASE })
		.where('id', 'in', query => query.selectFrom('due').select('id'))
		.returningAll()
		.execute()
	return rows.map(toAccount)
}

/** Makes bulletins a batch at a time while any are due and `mayGoOn` holds. Returns how many. */
export const makeDueBulletins = async (
	{ db, now, log }: Platform,
	bulletins: Bulletins,
	mayGoOn: () => Promise<boolean>
) => {
	let people = 0
	while (await mayGoOn()) {
		const accounts = await claimDueAccounts(db, now())
		if (accounts.length === 0) break
		const plans: Plan[] = []
		for (const account of accounts) {
			await bulletins.planToday(account).then(
				plan => plans.push(plan),
				(err: unknown) => log.error({ err }, 'bulletin not made')
			)
			await letRequestsRun()
		}
		if (plans.length > 0) await storePlans(db, plans)
		people += plans.length
	}
	return people
}
