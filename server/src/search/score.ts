import { FULL_IMPACT, type IndexedTerm } from '../language/text/textIndex.ts'
import { mediumOf, type WorkIndex } from '../recommend/workIndex.ts'
import type { Query } from './query.ts'

/** What each sign adds to the log-odds that a work is the one meant. */
export const WEIGHTS = {
	words: 3.1,
	pairs: 1.5,
	meaning: 13,
	popularity: 5,
	genre: 0.5,
	years: 2,
	medium: 4,
	title: 40
}
const YEARS_MISREMEMBERED = 4
/** In a longer description, neighbouring words match a title or a keyword mostly by chance. */
const MOST_WORDS_WITH_PAIRS = 4

const topicality = ({ subjectness }: IndexedTerm) => 0.75 + 0.25 * Math.min(subjectness, 2)

/** For each row, its score by BM25 and title, and the share of the query's words that it has, by their rarity. */
export const matchWords = ({ terms, pairs, titles }: Query, rowCount: number) => {
	const scores = new Float32Array(rowCount)
	const coverage = new Float32Array(rowCount)
	const total = terms.reduce((sum, { rarity }) => sum + rarity, 0)
	const add = ({ rows, impacts, rarity }: IndexedTerm, weight: number, share: number) => {
		// The longer the description, the less any one of its words can be trusted.
		const scale = (weight * rarity) / Math.sqrt(total) / FULL_IMPACT
		for (let at = 0; at < rows.length; at++) {
			const row = rows[at] ?? 0
			scores[row] = (scores[row] ?? 0) + scale * (impacts[at] ?? 0)
			coverage[row] = (coverage[row] ?? 0) + share
		}
	}
	for (const term of terms) add(term, WEIGHTS.words * topicality(term), term.rarity / total)
	for (const pair of terms.length <= MOST_WORDS_WITH_PAIRS ? pairs : []) add(pair, WEIGHTS.pairs, 0)
	for (const [row, strength] of titles) {
		scores[row] = (scores[row] ?? 0) + WEIGHTS.title * strength
		coverage[row] = 1
	}
	return { scores, coverage }
}

/** Stands in for the likeness of a work that the model has not read. */
export const guessLikeness = (coverage: number) => 0.2 + 0.25 * coverage

/** How likely a work is before its words are read: by how well known it is, and by the hints. */
export const priorOf = (index: WorkIndex, { medium, years, genres }: Query, row: number) => {
	const year = index.year[row] ?? 0
	const yearsOut = years ? Math.max(years.from - year, year - years.to, 0) : Infinity
	return (
		WEIGHTS.popularity * Math.sqrt(index.popularity[row] ?? 0) +
		WEIGHTS.years / (1 + yearsOut / YEARS_MISREMEMBERED) +
		(genres & (index.genres[row] ?? 0) ? WEIGHTS.genre : 0) +
		(medium && medium === mediumOf(index, row) ? WEIGHTS.medium : 0)
	)
}
