import { type Medium, SCORE_WEIGHTS } from '@tercet/contract'
import { countBits, genreMask } from './masks.ts'
import type { Taste } from './taste.ts'

export interface Ranked {
	workId: string
	row: number
	terms: { total: number; genre: number; similarity: number; editor: number }
}

export interface RankOptions {
	limit: number
	/** How well a row answers a request. A better fit comes first, whatever its score. */
	fit?: (row: number) => number
	/** Holds back a franchise's other parts for as long as anything else is left. */
	onePerFranchise?: boolean
}

export const rank = (
	{ index, person, liked }: Taste,
	medium: Medium,
	candidates: ArrayLike<number>,
	{ limit, fit = () => 0 }: RankOptions
): Ranked[] => {
	const favourites = genreMask(person.favouriteGenres[medium])
	const likedGenres = liked.reduce((mask, row) => mask | (index.genres[row] ?? 0), 0)
	return Array.from(candidates, row => {
		const workId = index.ids[row] ?? ''
		const genres = index.genres[row] ?? 0
		const genre = 1 - Math.exp(-2 * countBits(genres & favourites))
		const similarity = countBits(genres & likedGenres) / (countBits(genres | likedGenres) || 1)
		const acclaim = 0.4 * (index.acclaim[row] ?? 0)
		const editor = acclaim + (person.boosts.get(workId) ?? 0) * (1 - acclaim)
		const total =
			SCORE_WEIGHTS.genre * genre +
			SCORE_WEIGHTS.similarity * similarity +
			SCORE_WEIGHTS.editor * editor
		return { workId, row, terms: { total, genre, similarity, editor } }
	})
		.sort((a, b) => fit(b.row) - fit(a.row) || b.terms.total - a.terms.total)
		.slice(0, limit)
}
