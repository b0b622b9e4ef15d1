import type { Medium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { rank } from './rank.ts'
import type { Taste } from './taste.ts'

const HAND: Medium[] = ['film', 'series', 'book', 'film', 'book']
const HANDS = 4
/** Only a work that someone has heard of can be rated, so each comes from the best known. */
const BEST_KNOWN = 200

/**
 * The ids of well-known works to rate in onboarding: five, then spares for skips. Each is ranked as
 * if those before it had just been picked, which spreads them over genres, makers and franchises.
 */
export const worksToRate = (taste: Taste): string[] => {
	const chosen: string[] = []
	for (const medium of Array.from({ length: HANDS }, () => HAND).flat()) {
		const recentPicks = chosen.map(workId => ({ workId, daysAgo: 0 }))
		const person = { ...taste.person, recentPicks, serviceFilter: null, boosts: new Map() }
		const anywhere = { ...taste, person }
		const known = findCandidates(anywhere, medium, chosen).subarray(0, BEST_KNOWN)
		chosen.push(...rank(anywhere, medium, known, { limit: 1 }).map(best => best.workId))
	}
	return chosen
}
