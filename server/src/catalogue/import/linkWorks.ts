import type { Medium } from '@tercet/contract'
import type { Database } from '../../platform/database/connect.ts'
import { batchesOf } from '../../platform/lists.ts'
import { findAdaptations, toTelling, type Telling } from '../merge/derive/adaptations.ts'
import { findFranchises, toFilmPart, type FilmPart } from '../merge/derive/sequels.ts'
import type { Facts, SourceRecord } from '../merge/record.ts'
import { RECORDS_PER_COMMIT, storeRecords } from '../merge/storeRecords.ts'
import { allWorks } from '../works.ts'

const derived = (workId: string, medium: Medium, facts: Partial<Facts>): SourceRecord => ({
	key: workId,
	workId,
	asOf: null,
	statement: { origin: 'derived', supplement: true, medium, externalIds: [], ...facts }
})

/** What only the whole catalogue shows is stored as more sources, so that a merge stays local. */
export const linkWorks = async (db: Database) => {
	const films: FilmPart[] = []
	const tellings: Telling[] = []
	for await (const work of allWorks(db)) {
		if (work.medium === 'film') films.push(toFilmPart(work))
		if (work.recommendable) tellings.push(toTelling(work))
	}
	const sources = {
		sequels: Array.from(findFranchises(films), ([id, franchise]) =>
			derived(id, 'film', { franchise })
		),
		adaptations: findAdaptations(tellings).map(({ screen, book: { medium, title, creator } }) =>
			derived(screen.id, screen.medium, { adapts: { medium, title, creator } })
		)
	}
	for (const [source, records] of Object.entries(sources)) {
		for (const batch of batchesOf(records, RECORDS_PER_COMMIT))
			await storeRecords(db, source, batch)
	}
}
