import { SECOND } from '../../platform/clock.ts'
import type { Database } from '../../platform/database/connect.ts'

const DEBOUNCE = 30 * SECOND

/** Puts the recomputation off until 30 seconds after this, the person's latest interaction. */
export const markDnaStale = async (db: Database, userId: string, interactedAt: number) => {
	const dueAt = interactedAt + DEBOUNCE
	const { revision } = await db
		.insertInto('dnaSnapshots')
		.values({ userId, revision: 1, dueAt })
		.onConflict(conflict =>
			conflict
				.column('userId')
				.doUpdateSet(row => ({ dueAt, revision: row('dnaSnapshots.revision', '+', 1) }))
		)
		.returning('revision')
		.executeTakeFirstOrThrow()
	return revision
}
