import { MEDIA } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { rank } from './rank.ts'
import type { Taste } from './taste.ts'

/** The ids of well-known works to rate in onboarding: five, then spares for skips. */
export const worksToRate = (taste: Taste): string[] =>
	MEDIA.flatMap(medium => [
		...rank(taste, medium, findCandidates(taste, medium), { limit: 7 }).entries()
	])
		.sort(([a], [b]) => a - b)
		.map(([, ranked]) => ranked.workId)
