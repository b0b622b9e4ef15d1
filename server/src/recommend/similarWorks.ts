import { MEDIA, perMedium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { rank } from './rank.ts'
import { type Taste, tasteOf } from './taste.ts'

/** The ids of up to twelve works like this one, the three media taking turns. */
export const similarWorks = ({ index, person }: Taste, workId: string): string[] => {
	const taste = tasteOf(index, {
		...person,
		favouriteGenres: perMedium(() => []),
		interactions: [{ workId, kind: 'like', at: 0 }],
		serviceFilter: null
	})
	return MEDIA.flatMap(medium =>
		rank(taste, medium, findCandidates(taste, medium), { limit: 4 })
	).map(ranked => ranked.workId)
}
