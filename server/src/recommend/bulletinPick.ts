import type { Medium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { explain, type Explained } from './explain.ts'
import { rank } from './rank.ts'
import type { Taste } from './taste.ts'

/** The highest-scoring allowed work that is not a recent pick, or null when none is left. */
export const pickForBulletin = (taste: Taste, medium: Medium): Explained | null => {
	const recent = taste.person.recentPicks.map(pick => pick.workId)
	const [best] = rank(taste, medium, findCandidates(taste, medium, recent), { limit: 1 })
	return best ? explain(taste, best) : null
}
