import type { Platform } from '../platform/platform.ts'

export interface SnapshotOutcome {
	/** Empty for a fault of the folder or of a manifest. */
	serviceId: string
	country: string
	error: string | null
}

/** Keeps each failure for `tercet catalogue status`, until a reading with none clears it. */
export const recordOutcomes = async (
	{ db, now }: Pick<Platform, 'db' | 'now'>,
	outcomes: SnapshotOutcome[]
) => {
	for (const { serviceId, country } of outcomes) {
		await db
			.deleteFrom('snapshotErrors')
			.where('serviceId', '=', serviceId)
			.where('country', '=', country)
			.execute()
	}
	for (const { error, ...where } of outcomes) {
		if (!error) continue
		await db
			.insertInto('snapshotErrors')
			.values({ ...where, error: error.replaceAll('\0', ''), failedAt: now() })
			.onConflict(conflict => conflict.doNothing())
			.execute()
	}
}
