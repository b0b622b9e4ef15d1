import type { Medium } from '@tercet/contract'
import { allowedRows } from './candidates.ts'
import { explain, type Explained } from './explain.ts'
import { rankSet } from './rank.ts'
import type { Taste } from './taste.ts'

/** The highest-scoring allowed work that is not a recent pick, or null when none is left. */
export const pickForBulletin = (taste: Taste, medium: Medium): Explained | null => {
	const recent = taste.person.recentPicks.map(pick => pick.workId)
	const [best] = rankSet(taste, medium, allowedRows(taste, medium, recent), { limit: 1 })
	return best ? explain(taste, best) : null
}
