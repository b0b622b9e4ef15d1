import { withCatalogueLock } from '../catalogue/changes.ts'
import { serviceKey } from '../catalogue/keys.ts'
import type { SourceRecord } from '../catalogue/merge/record.ts'
import { RECORDS_PER_COMMIT, storeRecords } from '../catalogue/merge/storeRecords.ts'
import type { Database } from '../platform/database/connect.ts'
import { batchesOf, unique } from '../platform/lists.ts'
import { Refusal } from '../platform/refusal.ts'
import { readSnapshots, type SnapshotOutline } from './snapshotReview.ts'

const recordsOf = (db: Database, listing: string) =>
	db.selectFrom('sourceRecords').where('source', '=', listing)

/** Gives the listings that it displaced. Dates are compared again, now that the lock is held. */
const putInForce = async (db: Database, snapshot: SnapshotOutline, countries: string[]) => {
	const { titles, ...shared } = snapshot
	const displaced = await readSnapshots(db, snapshot)
	await db
		.insertInto('serviceSnapshots')
		.values(countries.map(country => ({ ...shared, country, titles: titles.get(country) ?? 0 })))
		.onConflict(conflict =>
			conflict
				.columns(['serviceId', 'country', 'type'])
				.doUpdateSet(row => ({ ...shared, titles: row.ref('excluded.titles') }))
				.where('serviceSnapshots.asOf', '<=', snapshot.asOf)
		)
		.execute()
	await db
		.insertInto('staleWorks')
		.columns(['id'])
		.expression(
			db.selectFrom('workKeys').select('workId').where('key', '=', serviceKey(snapshot.serviceId))
		)
		.onConflict(conflict => conflict.doNothing())
		.execute()
	return unique(displaced.map(({ listing }) => listing))
}

/** Deletes one batch of a listing that is in force nowhere, and says whether to go on. */
const deleteSome = async (db: Database, snapshot: SnapshotOutline, listing: string) => {
	if ((await readSnapshots(db, snapshot)).some(row => row.listing === listing)) return false
	const { numDeletedRows } = await db
		.deleteFrom('sourceRecords')
		.where('source', '=', listing)
		.where('key', 'in', recordsOf(db, listing).select('key').limit(RECORDS_PER_COMMIT))
		.executeTakeFirstOrThrow()
	return numDeletedRows > 0
}

/**
 * A listing counts for nothing until its snapshot is in force, and that is one small write,
 * so an import that is killed halfway never leaves half a catalogue.
 */
export const replaceSnapshot = async (
	db: Database,
	snapshot: SnapshotOutline,
	records: SourceRecord[],
	countries: string[]
) => {
	for (const batch of batchesOf(records, RECORDS_PER_COMMIT)) {
		await storeRecords(db, snapshot.listing, batch)
	}
	const displaced = await withCatalogueLock(db, async transaction => {
		const { stored } = await recordsOf(transaction, snapshot.listing)
			.select(({ fn }) => fn.countAll<number>().as('stored'))
			.executeTakeFirstOrThrow()
		if (stored < records.length) {
			throw new Refusal(409, 'import_clash', 'Another import replaced this catalogue. Try again.')
		}
		return putInForce(transaction, snapshot, countries)
	})
	for (const listing of displaced) {
		let hasMore = true
		while (hasMore) {
			hasMore = await withCatalogueLock(db, transaction =>
				deleteSome(transaction, snapshot, listing)
			)
		}
	}
}
