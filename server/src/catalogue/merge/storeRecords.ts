import { toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { unique } from '../../platform/lists.ts'
import { planAndWrite, type Plan } from '../changes.ts'
import { identityOf } from './identity.ts'
import { createMatcher, proposedId, searchKeysOf, type Arrival } from './matcher.ts'
import type { SourceRecord } from './record.ts'
import {
	absorbWork,
	markStale,
	readCandidates,
	readRecords,
	saveAliases,
	saveIdentities,
	saveRecords
} from './recordQueries.ts'

/** Small enough that a live server hardly waits for the lock. */
export const RECORDS_PER_COMMIT = 1000

/** A record is `waiting` while it supplements a work that no source has described. */
type Outcome = 'added' | 'merged' | 'waiting'

/** The records that say something new. An older one never replaces a newer. */
const findArrivals = async (db: Database, source: string, records: SourceRecord[]) => {
	const lastByKey = new Map(records.map(record => [record.key, record]))
	const stored = await readRecords(db, source, [...lastByKey.keys()])
	return [...lastByKey.values()].flatMap(({ key, asOf, statement, workId }): Arrival[] => {
		const held = stored.get(key)
		const date = asOf ?? held?.asOf ?? null
		if (date && held?.asOf && date < held.asOf) return []
		if (date === held?.asOf && toJson(statement) === held.statement) return []
		const identity = identityOf(statement)
		return [{ key, asOf: date, statement, workId: held?.workId ?? workId, identity }]
	})
}

const idsNamedBy = (arrival: Arrival) => [
	arrival.workId ?? proposedId(arrival),
	...(arrival.statement.exportedIds ?? [])
]

const plan = async (
	db: Database,
	source: string,
	records: SourceRecord[]
): Promise<Plan<Outcome[]>> => {
	const arrivals = await findArrivals(db, source, records)
	if (arrivals.length === 0) return { result: [] }

	const keys = arrivals.flatMap(searchKeysOf)
	const { known, aliases } = await readCandidates(db, keys, arrivals.flatMap(idsNamedBy))
	const { place, currentId, isTaken, works, absorbed } = createMatcher(known, aliases)
	const placed = arrivals
		.map(arrival => ({ arrival, ...place(arrival) }))
		.map(placement => ({ ...placement, workId: currentId(placement.workId) }))
	const touched = unique(placed.flatMap(({ workId }) => works.get(workId) ?? []))
	const exportedAliases = placed.flatMap(({ arrival, workId }) =>
		(arrival.statement.exportedIds ?? []).filter(id => !isTaken(id)).map(id => ({ id, workId }))
	)

	const rows = placed.map(({ arrival: { key, asOf, statement }, workId }) => ({
		source,
		key,
		workId,
		asOf,
		statement: toJson(statement)
	}))

	return {
		result: placed.map(({ arrival, wasKnown }) => {
			if (wasKnown) return 'merged'
			return arrival.identity.described ? 'added' : 'waiting'
		}),
		write: async (transaction, turn) => {
			for (const work of known.filter(({ id }) => absorbed.has(id))) {
				await absorbWork(transaction, work, currentId(work.id))
			}
			await saveRecords(
				transaction,
				rows.map(row => ({ ...row, turn }))
			)
			await saveIdentities(transaction, touched, known)
			await saveAliases(transaction, exportedAliases)
			const describedIds = touched.flatMap(({ id, identity }) => (identity.described ? id : []))
			await markStale(transaction, describedIds)
		}
	}
}

/** Stores one batch in one transaction, leaving its works stale. Unchanged records give nothing. */
export const storeRecords = (db: Database, source: string, records: SourceRecord[]) =>
	planAndWrite(db, reader => plan(reader, source, records))
