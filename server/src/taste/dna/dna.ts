import { setImmediate as letRequestsIn } from 'node:timers/promises'
import { DateTime } from 'luxon'
import type { Account } from '../../accounts/account.ts'
import type { Catalogue } from '../../catalogue/catalogue.ts'
import { VERSION } from '../../installation.ts'
import { SECOND } from '../../platform/clock.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Job } from '../../platform/jobs.ts'
import type { Platform } from '../../platform/platform.ts'
import { interactionsOf } from '../interactionRows.ts'
import { analyse } from './analyse.ts'

type Person = Pick<Account, 'id' | 'timeZone'>

export const createDna = ({ db, now }: Platform, catalogue: Catalogue) => {
	const localNow = ({ timeZone }: Person) => DateTime.fromMillis(now(), { zone: timeZone })

	const basisFor = (person: Person) => {
		const month = localNow(person).toFormat('yyyy-MM')
		return [VERSION, catalogue.snapshot().version, person.timeZone, month].join(' ')
	}

	const recompute = async (person: Person, revision: number) => {
		const interactions = await interactionsOf(db, person.id).execute()
		const dna = analyse(catalogue.snapshot().index, interactions, localNow(person))
		// An interaction that arrived meanwhile raised the revision, and so keeps the snapshot stale.
		await db
			.updateTable('dnaSnapshots')
			.set({ dna: toJson(dna), basis: basisFor(person), dueAt: null })
			.where(row => row.and({ userId: person.id, revision }))
			.execute()
		return dna
	}

	return {
		/** The snapshot, recomputed first if it is stale, so that nobody waits for the debounce. */
		async read(person: Person) {
			const snapshot = await db
				.selectFrom('dnaSnapshots')
				.selectAll()
				.where('userId', '=', person.id)
				.executeTakeFirst()
			const isFresh = snapshot?.dueAt === null && snapshot.basis === basisFor(person)
			if (isFresh && snapshot.dna) return fromJson(snapshot.dna)
			return recompute(person, snapshot?.revision ?? 0)
		},

		job: {
			name: 'recompute-dna',
			every: 5 * SECOND,
			async run(signal) {
				const due = await db
					.selectFrom('dnaSnapshots')
					.innerJoin('users', 'users.id', 'dnaSnapshots.userId')
					.select(['users.id', 'users.timeZone', 'dnaSnapshots.revision'])
					.where('dnaSnapshots.dueAt', '<=', now())
					.execute()
				for (const { revision, ...person } of due) {
					await recompute(person, revision)
					await letRequestsIn(undefined, { signal })
				}
			}
		} satisfies Job
	}
}
