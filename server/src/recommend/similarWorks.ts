import { MEDIA, type Medium, perMedium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { rank } from './rank.ts'
import { type Taste, tasteOf } from './taste.ts'
import { mediumOf } from './workIndex.ts'

const PER_MEDIUM = 4
const SHORTLIST = 12

/**
 * The ids of up to twelve works like this one, the three media taking turns: of the best picks for
 * someone who liked this work alone, the most similar. Only what the viewer disliked is hidden.
 */
export const similarWorks = (viewer: Taste, workId: string): string[] => {
	const { index, affinities, verdicts } = viewer
	const row = index.rowOf.get(workId)
	if (row === undefined) return []
	const admirer = tasteOf(
		index,
		{
			favouriteGenres: perMedium(() => []),
			interactions: [{ workId, kind: 'like', at: 0 }],
			recentPicks: [],
			serviceFilter: null,
			boosts: new Map(),
			seed: workId
		},
		affinities
	)
	const shelfOf = (medium: Medium) => {
		const rows = findCandidates(admirer, medium).filter(
			other => (index.genres[other] ?? 0) & (index.genres[row] ?? 0)
		)
		return rank(admirer, medium, rows, { limit: SHORTLIST, onePerFranchise: true })
			.filter(ranked => verdicts.get(ranked.row) !== 'disliked')
			.sort((a, b) => b.terms.similarity - a.terms.similarity)
			.slice(0, PER_MEDIUM)
	}
	const shelves = [...new Set([mediumOf(index, row), ...MEDIA])].map(shelfOf)
	return Array.from({ length: PER_MEDIUM }, (_, place) =>
		shelves.flatMap(shelf => shelf[place]?.workId ?? [])
	).flat()
}
