import type { Query } from './query.ts'

/** Cosine similarity counts as evidence above `min`, and is enough alone at `sufficient`. */
const SIMILARITY = { min: 0.4, sufficient: 0.68 }
const MOST_WORDS_OF_A_THEME = 2
/** Once one work answers a description, others are shown on this much of the evidence. */
const RUNNER_UP = 0.4

/** The relevance floor. Unless some work is convincing, a search has found nothing. */
export const createFloor = ({ terms, isGarbled }: Query, coverage: Float32Array) => {
	const isTheme = terms.length <= MOST_WORDS_OF_A_THEME
	// A theme needs all of its terms. A longer description needs about two of them.
	const enoughCoverage = isTheme ? 0.99 : Math.min(terms.length ** -0.5, 2 / terms.length)
	const evidence = (row: number, similarity: number) =>
		(coverage[row] ?? 0) / enoughCoverage +
		(isGarbled
			? 0
			: Math.max(similarity - SIMILARITY.min, 0) / (SIMILARITY.sufficient - SIMILARITY.min))

	return {
		isConvincing: (row: number, similarity: number) => evidence(row, similarity) >= 1,
		isRelevant: (row: number, similarity: number) =>
			evidence(row, similarity) >= (isTheme ? 1 : RUNNER_UP)
	}
}
