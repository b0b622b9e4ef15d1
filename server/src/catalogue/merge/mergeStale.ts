import { adjustOfferCounts, countOfferChanges } from '../../availability/offerCounts.ts'
import { queryInBatches } from '../../platform/database/batches.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { groupBy, unique } from '../../platform/lists.ts'
import { planAndWrite, renewCatalogueVersion, type Plan } from '../changes.ts'
import { mergeWork } from './mergeWork.ts'
import { shelfOf } from './offers.ts'
import { readIdentities } from './recordQueries.ts'

const WORKS_PER_COMMIT = 500

export interface MergeCounts {
	added: number
	changed: number
}

const mergeFromRecords = async (db: Database, ids: string[]) => {
	const works = (await readIdentities(db, ids)).filter(({ identity }) => identity.described)
	const describedIds = works.map(({ id }) => id)
	const records = await queryInBatches(describedIds, batch =>
		db.selectFrom('sourceRecords').selectAll().where('workId', 'in', batch)
	)
	const serviceIds = unique(works.flatMap(({ identity }) => identity.serviceIds))
	const snapshots = await queryInBatches(serviceIds, batch =>
		db.selectFrom('serviceSnapshots').selectAll().where('serviceId', 'in', batch)
	)
	const snapshotsByShelf = new Map(snapshots.map(snapshot => [shelfOf(snapshot), snapshot]))
	// Sorted here, since each engine orders text in its own way.
	records.sort((a, b) => (a.key < b.key ? 1 : -1))
	const recordsByWork = groupBy(records, ({ workId }) => workId)
	return works.map(work => {
		const statements = (recordsByWork.get(work.id) ?? []).map(({ statement, source, asOf, turn }) =>
			Object.assign(fromJson(statement), { source, asOf, turn })
		)
		return mergeWork(work, statements, snapshotsByShelf)
	})
}

/** An absorbed work stays in view until the work it became is ready to take its place. */
const readAbsorbed = (db: Database, ids: string[]) =>
	queryInBatches(ids, batch =>
		db
			.selectFrom('workAliases')
			.innerJoin('works', 'works.id', 'workAliases.id')
			.select(['works.id', 'work'])
			.where('workId', 'in', batch)
	)

const plan = async (db: Database, ids: string[]): Promise<Plan<MergeCounts>> => {
	const rows = await queryInBatches(ids, batch =>
		db.selectFrom('works').select(['id', 'work']).where('id', 'in', batch)
	)
	const before = new Map(rows.map(({ id, work }) => [id, work]))
	const absorbed = await readAbsorbed(db, ids)
	const changed = (await mergeFromRecords(db, ids))
		.map(work => ({ work, row: { id: work.id, medium: work.medium, work: toJson(work) } }))
		.filter(({ row }) => row.work !== before.get(row.id))
	const replaced = changed.flatMap(({ row }) => before.get(row.id) ?? [])
	const offerChanges = countOfferChanges(
		[...replaced, ...absorbed.map(({ work }) => work)].map(fromJson),
		changed.map(({ work }) => work)
	)

	return {
		result: { added: changed.length - replaced.length, changed: replaced.length },
		write: async transaction => {
			await queryInBatches(changed, batch =>
				transaction
					.insertInto('works')
					.values(batch.map(({ row }) => row))
					.onConflict(conflict =>
						conflict.column('id').doUpdateSet(row => ({ work: row.ref('excluded.work') }))
					)
			)
			await queryInBatches(
				absorbed.map(({ id }) => id),
				batch => transaction.deleteFrom('works').where('id', 'in', batch)
			)
			await queryInBatches(ids, batch =>
				transaction.deleteFrom('staleWorks').where('id', 'in', batch)
			)
			await adjustOfferCounts(transaction, offerChanges)
			if (changed.length + absorbed.length > 0) await renewCatalogueVersion(transaction)
		}
	}
}

export const mergeWorks = (db: Database, ids: string[]) =>
	planAndWrite(db, reader => plan(reader, ids))

/** Merges every stale work, those that a killed import left behind included. */
export const mergeStaleWorks = async (db: Database, onProgress?: (fraction: number) => void) => {
	const stale = db.selectFrom('staleWorks')
	const { total } = await stale
		.select(({ fn }) => fn.countAll<number>().as('total'))
		.executeTakeFirstOrThrow()
	const counts: MergeCounts = { added: 0, changed: 0 }
	for (let done = 0; ; done += WORKS_PER_COMMIT) {
		const page = await stale.select('id').orderBy('id').limit(WORKS_PER_COMMIT).execute()
		if (page.length === 0) return counts
		onProgress?.(done / Math.max(total, done + page.length))
		const ids = page.map(({ id }) => id)
		const { added, changed } = await mergeWorks(db, ids)
		counts.added += added
		counts.changed += changed
	}
}
