import type { Clue } from '@tercet/contract'
import { findByExternalIds, findByTitles } from '../../catalogue/lookup.ts'
import { readWorks } from '../../catalogue/works.ts'
import type { Database } from '../../platform/database/connect.ts'
import { batchesOf, unique } from '../../platform/lists.ts'
import { BOOK_RULES } from './books.ts'
import { createNetflixRules } from './netflix.ts'
import { createScreenRules } from './screen.ts'
import type { Shelves, Verdict } from './verdict.ts'

const CLUES_AT_A_TIME = 2000

/** A work that no other catalogue lists goes by its own id, which is the same on most servers. */
const ownIdIn = (externalId: string) => /^tercet:(.+)/.exec(externalId)?.slice(1) ?? []

const readShelves = async (db: Database, ids: string[], titles: string[]): Promise<Shelves> => {
	const byId = await findByExternalIds(db, ids)
	const byTitle = await findByTitles(db, titles)
	const idsUnder = (id: string) => [...(byId.get(id) ?? []), ...ownIdIn(id)]
	const works = await readWorks(db, [...ids.map(idsUnder), ...byTitle.values()].flat())
	const worksOf = (workIds: string[] = []) => unique(workIds).flatMap(id => works.get(id) ?? [])
	return { withId: id => worksOf(idsUnder(id)), titled: title => worksOf(byTitle.get(title)) }
}

const hasListingOf = async (db: Database, serviceId: string) => {
	const listings = db
		.selectFrom('serviceSnapshots')
		.select('asOf')
		.where('serviceId', '=', serviceId)
	return Boolean(await listings.executeTakeFirst())
}

/** Gives each entry its verdict, holding only a batch's works in memory at a time. */
export async function* matchEntries<Item extends { clue: Clue }>(
	db: Database,
	entries: Item[]
): AsyncIterable<[Item, Verdict]> {
	const clues = entries.map(({ clue }) => clue)
	const screenRules = createScreenRules(clues)
	const netflixRules = createNetflixRules(clues, await hasListingOf(db, 'netflix'))
	const rulesFor = ({ naming, medium }: Clue) => {
		if (naming?.startsWith('netflix')) return netflixRules
		return medium === 'book' ? BOOK_RULES : screenRules
	}

	for (const batch of batchesOf(entries, CLUES_AT_A_TIME)) {
		const shelves = await readShelves(
			db,
			batch.flatMap(({ clue }) => clue.externalIds ?? []),
			batch.flatMap(({ clue }) => rulesFor(clue).titlesOf(clue))
		)
		for (const entry of batch) yield [entry, rulesFor(entry.clue).judge(entry.clue, shelves)]
	}
}
