import { type Medium, perMedium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { countBits, genreMask } from './masks.ts'
import { rank, type Ranked } from './rank.ts'
import type { Taste } from './taste.ts'

const HAND: Medium[] = ['film', 'series', 'book', 'film', 'book']
const HANDS = 4
/** Only a work that someone has heard of can be rated, so each comes from the best known. */
const BEST_KNOWN = 200

/** Without this, choosing "adventure" would bring any blockbuster. */
const isMostlyChosen = ({ index, person }: Taste, medium: Medium) => {
	const chosen = genreMask(person.favouriteGenres[medium])
	return (row: number) => {
		const genres = index.genres[row] ?? 0
		return Number(2 * countBits(genres & chosen) >= countBits(genres))
	}
}

/**
 * The ids of well-known works to rate in onboarding: five, then spares for skips. Each is ranked as
 * if those before it had just been picked, which spreads them over genres, makers and franchises.
 */
export const worksToRate = (taste: Taste): string[] => {
	const person = { ...taste.person, serviceFilter: null, boosts: new Map() }
	const shortlists = perMedium(medium =>
		findCandidates({ ...taste, person }, medium).subarray(0, BEST_KNOWN + HANDS * HAND.length)
	)
	const chosen: Ranked[] = []
	for (const medium of Array.from({ length: HANDS }, () => HAND).flat()) {
		const recentPicks = chosen.map(({ workId }) => ({ workId, daysAgo: 0 }))
		const known = shortlists[medium]
			.filter(row => !chosen.some(pick => pick.row === row))
			.subarray(0, BEST_KNOWN)
		chosen.push(
			...rank({ ...taste, person: { ...person, recentPicks } }, medium, known, {
				limit: 1,
				fit: isMostlyChosen(taste, medium)
			})
		)
	}
	return chosen.map(({ workId }) => workId)
}
