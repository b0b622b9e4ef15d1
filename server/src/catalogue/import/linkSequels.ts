import type { Database } from '../../platform/database/connect.ts'
import { batchesOf } from '../../platform/lists.ts'
import { findFranchises, toFilmPart, type FilmPart } from '../merge/derive/sequels.ts'
import type { SourceRecord } from '../merge/record.ts'
import { RECORDS_PER_COMMIT, storeRecords } from '../merge/storeRecords.ts'
import { allWorks } from '../works.ts'

/** What only the whole catalogue shows is stored as one more source, so that a merge stays local. */
export const linkSequels = async (db: Database) => {
	const films: FilmPart[] = []
	for await (const work of allWorks(db)) if (work.medium === 'film') films.push(toFilmPart(work))
	const records = Array.from(findFranchises(films), ([workId, franchise]): SourceRecord => ({
		key: workId,
		workId,
		asOf: null,
		statement: { origin: 'derived', supplement: true, medium: 'film', externalIds: [], franchise }
	}))
	for (const batch of batchesOf(records, RECORDS_PER_COMMIT))
		await storeRecords(db, 'sequels', batch)
}
