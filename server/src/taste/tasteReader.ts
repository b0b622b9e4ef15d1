import { LRUCache } from 'lru-cache'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { compiledOnce, type Given } from '../platform/database/compiledOnce.ts'
import type { Database } from '../platform/database/connect.ts'
import { unique } from '../platform/lists.ts'
import { NO_AFFINITIES } from '../recommend/affinities.ts'
import { newestFirst } from '../recommend/history.ts'
import type { Person } from '../recommend/person.ts'
import { tasteOf, type Taste } from '../recommend/taste.ts'
import { readInteractions, readInteractionsWith } from './interactionRows.ts'

const INTERACTIONS_KEPT = 100_000
/** A taste with no history takes about as much memory as this many interactions. */
const EMPTY_SIZE = 20
const MOST_CHANGED = 10

interface Kept {
	version: string
	revision: number
	/** The works whose interactions are older than `revision`. */
	changedIds: string[]
	interactions: Person['interactions']
	/** Without the index, which must be free to go when the catalogue changes. */
	digest: Omit<Taste, 'index' | 'affinities' | 'person'>
}

/** `saveInteractions` raises it, on whichever server and in the same transaction. */
const readRevision = compiledOnce((db, userId: Given) =>
	db.selectFrom('dnaSnapshots').select('revision').where('userId', '=', userId)
)

export type TasteReader = ReturnType<typeof createTasteReader>

/** `tasteOf` from the database. A history is read again only once it or the catalogue changes. */
export const createTasteReader = (db: Database) => {
	const recent = new LRUCache<string, Kept>({
		maxSize: INTERACTIONS_KEPT,
		sizeCalculation: ({ interactions }) => EMPTY_SIZE + interactions.length
	})

	const readChanges = async (userId: string, { interactions, changedIds }: Kept) => [
		...(await readInteractionsWith(db, userId, ...changedIds)),
		...interactions.filter(({ workId }) => !changedIds.includes(workId))
	]

	return {
		async read(
			userId: string,
			person: Omit<Person, 'interactions'>,
			{ index, version }: Snapshot,
			affinities = NO_AFFINITIES
		): Promise<Taste> {
			// Read before the history, so that a change in between can only make the revision too old.
			const [{ revision } = { revision: 0 }] = await readRevision(db, userId)
			let kept = recent.get(userId)
			if (kept?.revision !== revision || kept.version !== version) kept = undefined
			if (!kept || kept.changedIds.length > 0) {
				const interactions = await (kept ? readChanges(userId, kept) : readInteractions(db, userId))
				// Kept in the order that ranking wants, so that sorting them again costs little.
				interactions.sort(newestFirst)
				const { verdicts, histories } = tasteOf(index, { ...person, interactions })
				kept = { version, revision, changedIds: [], interactions, digest: { verdicts, histories } }
				recent.set(userId, kept)
			}
			return {
				...kept.digest,
				index,
				affinities,
				person: { ...person, interactions: kept.interactions }
			}
		},

		/** Says which works a committed revision changed, so that only those need reading again. */
		noteChange(userId: string, revision: number, workIds: string[]) {
			const kept = recent.get(userId)
			if (kept?.revision !== revision - 1) return
			const changedIds = unique([...kept.changedIds, ...workIds])
			if (changedIds.length <= MOST_CHANGED) recent.set(userId, { ...kept, revision, changedIds })
		}
	}
}
