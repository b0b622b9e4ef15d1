import { LRUCache } from 'lru-cache'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { compiledOnce, type Given } from '../platform/database/compiledOnce.ts'
import type { Database } from '../platform/database/connect.ts'
import { NO_AFFINITIES } from '../recommend/affinities.ts'
import type { Person } from '../recommend/person.ts'
import { tasteOf, type Taste } from '../recommend/taste.ts'
import { readInteractions } from './interactionRows.ts'

const INTERACTIONS_KEPT = 100_000
/** A taste with no history takes about as much memory as this many interactions. */
const EMPTY_SIZE = 20

interface Kept {
	stamp: string
	interactions: Person['interactions']
	/** Without the index, which must be free to go when the catalogue changes. */
	digest: Omit<Taste, 'index' | 'affinities' | 'person'>
}

/** `saveInteractions` raises it, on whichever server and in the same transaction. */
const readRevision = compiledOnce((db, userId: Given) =>
	db.selectFrom('dnaSnapshots').select('revision').where('userId', '=', userId)
)

/** `tasteOf` from the database. A history is read again only once it or the catalogue changes. */
export const createTasteReader = (db: Database) => {
	const recent = new LRUCache<string, Kept>({
		maxSize: INTERACTIONS_KEPT,
		sizeCalculation: ({ interactions }) => EMPTY_SIZE + interactions.length
	})

	return async (
		userId: string,
		person: Omit<Person, 'interactions'>,
		{ index, version }: Snapshot,
		affinities = NO_AFFINITIES
	): Promise<Taste> => {
		// Read before the history, so that a change in between can only make the stamp too old.
		const [latest] = await readRevision(db, userId)
		const stamp = `${version} ${latest?.revision ?? 0}`
		let kept = recent.get(userId)
		if (kept?.stamp !== stamp) {
			const interactions = await readInteractions(db, userId)
			const { verdicts, histories } = tasteOf(index, { ...person, interactions })
			kept = { stamp, interactions, digest: { verdicts, histories } }
			recent.set(userId, kept)
		}
		return {
			...kept.digest,
			index,
			affinities,
			person: { ...person, interactions: kept.interactions }
		}
	}
}
