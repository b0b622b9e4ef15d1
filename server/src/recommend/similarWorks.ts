import { MEDIA, type Medium, perMedium } from '@tercet/contract'
import { findCandidates } from './candidates.ts'
import { addTraits, amountHeld } from './indexing/traits.ts'
import { FACTUAL } from './kinship.ts'
import { genreMask } from './masks.ts'
import { rank, type Ranked } from './rank.ts'
import { type Taste, tasteOf } from './taste.ts'
import { mediumOf } from './workIndex.ts'

const PER_MEDIUM = 4
/** How many picks are ranked for each one that is kept. */
const SHORTLIST_FACTOR = 4

const FACT = genreMask(FACTUAL)
/** Fact is no answer to fiction, nor a cartoon to a film for adults, unless a tie joins the two. */
const DIVIDES = [FACT, genreMask(['animation', 'family'])]

/**
 * Returns a function that lists the ids of up to `count` works of a medium that are like
 * `workId`: of the best picks for someone who liked it alone, the most similar. Only what `viewer`
 * disliked is hidden.
 */
export const createSimilarWorkFinder = (viewer: Taste, workId: string) => {
	const { index, affinities, verdicts } = viewer
	const row = index.rowOf.get(workId)
	if (row === undefined) return () => []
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
	const genres = index.genres[row] ?? 0
	const wanted = genres & FACT ? FACT | genreMask(['biography']) : genres
	const ownTies = addTraits(new Map(), index.ties, row, 1)
	const isAcross = (other: number) =>
		DIVIDES.some(divide => !((index.genres[other] ?? 0) & divide) !== !(genres & divide))
	const closeness = ({ row: other, terms }: Ranked) =>
		terms.similarity / (isAcross(other) && amountHeld(index.ties, other, ownTies) === 0 ? 2 : 1)
	return (medium: Medium, count: number) => {
		const rows = findCandidates(admirer, medium).filter(
			other => (index.genres[other] ?? 0) & wanted
		)
		return rank(admirer, medium, rows, { limit: SHORTLIST_FACTOR * count, onePerFranchise: true })
			.filter(ranked => verdicts.get(ranked.row) !== 'disliked')
			.sort((a, b) => closeness(b) - closeness(a))
			.slice(0, count)
			.map(ranked => ranked.workId)
	}
}

/** The ids of up to twelve works like this one, the three media taking turns. */
export const similarWorks = (viewer: Taste, workId: string): string[] => {
	const row = viewer.index.rowOf.get(workId)
	if (row === undefined) return []
	const findSimilarIds = createSimilarWorkFinder(viewer, workId)
	const media = [...new Set([mediumOf(viewer.index, row), ...MEDIA])]
	const idLists = media.map(medium => findSimilarIds(medium, PER_MEDIUM))
	return Array.from({ length: PER_MEDIUM }, (_, index) =>
		idLists.flatMap(ids => ids[index] ?? [])
	).flat()
}
