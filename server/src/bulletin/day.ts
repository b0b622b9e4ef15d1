import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import { readNoteAuthors } from '../editorial/notes/noteRows.ts'
import type { Database } from '../platform/database/connect.ts'
import { passesServiceFilter } from '../recommend/candidates.ts'
import { readInteractionsWith } from '../taste/interactionRows.ts'
import type { Recommender } from '../taste/recommender.ts'
import type { EntryRow } from './tables.ts'

/** A current entry, checked against the catalogue and the person as they are now. */
export interface ReviewedPick {
	entry: EntryRow
	work: CatalogueWork
	editorName: string | null
	onWatchlist: boolean
	/** Liked, disliked, watched or read. */
	rated: boolean
	passesFilter: boolean
	stands: boolean
}

export interface Day {
	account: Account
	date: string
	/** Replaced ones too. */
	entries: EntryRow[]
	picks: ReviewedPick[]
}

export const reviewDay = async (
	{ db, catalogue, recommender }: { db: Database; catalogue: Catalogue; recommender: Recommender },
	day: Omit<Day, 'picks'>
): Promise<Day> => {
	const current = day.entries.filter(({ replaced }) => !replaced)
	const works = await catalogue.read(current.map(({ workId }) => workId))
	if (works.size === 0) return { ...day, picks: [] }

	const workIds = [...works.values()].map(({ id }) => id)
	const interactions = await readInteractionsWith(db, day.account.id, ...workIds)
	const { index } = catalogue.snapshot()
	const passes = passesServiceFilter(index, await recommender.serviceFilterFor(day.account))
	const authorOf = await readNoteAuthors(db, current)

	const picks = current.flatMap(entry => {
		const work = works.get(entry.workId)
		if (!work) return []
		const acts = interactions.filter(({ workId }) => workId === work.id)
		const ratings = acts.filter(({ kind }) => kind !== 'watchlist')
		// A server with a newer snapshot may have picked a work that this one has yet to load.
		const passesFilter = passes(work.id) || !index.rowOf.has(work.id)
		// An offline queue or an import can reveal that it was already known when we picked it.
		const knownBefore = entry.state !== 'seen' && ratings.some(({ at }) => at < entry.createdAt)
		const actedOn = ratings.length > 0 || acts.some(({ at }) => at >= entry.createdAt)
		const allowed = !work.retired && (passesFilter || entry.fromOtherServices === 1)
		return {
			entry,
			work,
			editorName: authorOf(entry),
			onWatchlist: acts.length > ratings.length,
			rated: ratings.length > 0,
			passesFilter,
			stands: !knownBefore && (actedOn || allowed)
		}
	})
	return { ...day, picks }
}
