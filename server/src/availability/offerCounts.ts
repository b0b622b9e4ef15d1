import type { StoredWork } from '../catalogue/work.ts'
import { queryInBatches } from '../platform/database/batches.ts'
import type { Database } from '../platform/database/connect.ts'
import type { AvailabilityTables } from './tables.ts'

type OfferCount = AvailabilityTables['offerCounts']

/** What replacing some works with others does to each service's count. */
export const countOfferChanges = (removed: StoredWork[], added: StoredWork[]) => {
	const changes = new Map<string, OfferCount>()
	const count = ({ medium, offers, retired }: StoredWork, step: number) => {
		if (retired) return
		for (const { serviceId, type, asOf, countries } of offers) {
			for (const country of countries) {
				const key = [serviceId, country, type, medium, asOf].join()
				const change = changes.get(key)
				if (change) change.works += step
				else changes.set(key, { serviceId, country, type, medium, asOf, works: step })
			}
		}
	}
	for (const work of removed) count(work, -1)
	for (const work of added) count(work, 1)
	return [...changes.values()].filter(({ works }) => works !== 0)
}

export const adjustOfferCounts = async (db: Database, changes: OfferCount[]) => {
	if (changes.length === 0) return
	await queryInBatches(changes, batch =>
		db
			.insertInto('offerCounts')
			.values(batch)
			.onConflict(conflict =>
				conflict
					.columns(['serviceId', 'country', 'type', 'medium', 'asOf'])
					.doUpdateSet(row => ({ works: row('offerCounts.works', '+', row.ref('excluded.works')) }))
			)
	)
	await db.deleteFrom('offerCounts').where('works', '=', 0).execute()
}
