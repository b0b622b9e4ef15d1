import { setImmediate as letRequestsIn } from 'node:timers/promises'
import { DateTime } from 'luxon'
import type { Account } from '../../accounts/account.ts'
import { toAccount } from '../../accounts/users.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { VERSION } from '../../installation.ts'
import { SECOND } from '../../platform/clock.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Job } from '../../platform/jobs.ts'
import type { Platform } from '../../platform/platform.ts'
import type { Recommender } from '../recommender.ts'
import { analyse } from './analyse.ts'

export const createDna = (
	{ db, now }: Platform,
	catalogue: Catalogue,
	recommender: Recommender
) => {
	const localNow = ({ timeZone }: Account) => DateTime.fromMillis(now(), { zone: timeZone })

	const basisFor = (account: Account) => {
		const month = localNow(account).toFormat('yyyy-MM')
		return [VERSION, catalogue.snapshot().version, account.timeZone, month].join(' ')
	}

	const recompute = async (account: Account, revision: number) => {
		const basis = basisFor(account)
		const { index, person } = await recommender.tasteFor(account)
		const dna = analyse(index, person.interactions, localNow(account))
		// An interaction that arrived meanwhile raised the revision, and so keeps the snapshot stale.
		await db
			.updateTable('dnaSnapshots')
			.set({ dna: toJson(dna), basis, dueAt: null })
			.where(row => row.and({ userId: account.id, revision }))
			.execute()
		return dna
	}

	return {
		/** The snapshot, recomputed first if it is stale, so that nobody waits for the debounce. */
		async read(account: Account) {
			const snapshot = await db
				.selectFrom('dnaSnapshots')
				.selectAll()
				.where('userId', '=', account.id)
				.executeTakeFirst()
			const isFresh = snapshot?.dueAt === null && snapshot.basis === basisFor(account)
			if (isFresh && snapshot.dna) return fromJson(snapshot.dna)
			return recompute(account, snapshot?.revision ?? 0)
		},

		job: {
			name: 'recompute-dna',
			every: 5 * SECOND,
			async run(signal) {
				const due = await db
					.selectFrom('dnaSnapshots')
					.innerJoin('users', 'users.id', 'dnaSnapshots.userId')
					.selectAll('users')
					.select('dnaSnapshots.revision')
					.where('dnaSnapshots.dueAt', '<=', now())
					.execute()
				for (const row of due) {
					await recompute(toAccount(row), row.revision)
					await letRequestsIn(undefined, { signal })
				}
			}
		} satisfies Job
	}
}
