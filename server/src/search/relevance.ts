import type { Query } from './query.ts'

/** Likeness begins to count at `chance`, and is enough by itself at `enough`. */
const LIKENESS = { chance: 0.3, enough: 0.48 }
const MOST_WORDS_OF_A_THEME = 2
/** Once one work answers a description, others are shown on this much of the evidence. */
const RUNNER_UP = 0.4

/** The relevance floor. Unless some work is convincing, a search has found nothing. */
export const createFloor = (
	{ terms, isGarbled }: Query,
	coverage: Float32Array,
	hasMeaning: boolean
) => {
	const isTheme = terms.length <= MOST_WORDS_OF_A_THEME
	// A theme needs all of its words, and a description of nine needs a third of them, or two
	// when words are all there is to go by.
	const enoughCoverage = isTheme
		? 0.99
		: Math.min(terms.length ** -0.5, hasMeaning ? 1 : 2 / terms.length)
	const evidence = (row: number, alike: number) =>
		(coverage[row] ?? 0) / enoughCoverage +
		(isGarbled ? 0 : Math.max(alike - LIKENESS.chance, 0) / (LIKENESS.enough - LIKENESS.chance))

	return {
		isConvincing: (row: number, alike: number) => evidence(row, alike) >= 1,
		isRelevant: (row: number, alike: number) => evidence(row, alike) >= (isTheme ? 1 : RUNNER_UP)
	}
}
