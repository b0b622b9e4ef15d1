import { FULL_IMPACT, type IndexedTerm } from '../language/text/textIndex.ts'
import type { Query } from './query.ts'
import type { Related } from './relatedWords.ts'
import { detailOf, weightFor, WEIGHTS } from './weights.ts'

/** In a longer description, neighbouring words match a title or a keyword mostly by chance. */
const MOST_WORDS_WITH_PAIRS = 4

/** For each row, its score by words, and the share of the query's words that it has, by rarity. */
export const matchWords = (query: Query, related: Related, rowCount: number) => {
	const { terms, pairs, titles } = query
	const scores = new Float32Array(rowCount)
	const coverage = new Float32Array(rowCount)
	const credited = new Float32Array(rowCount)
	const total = terms.reduce((sum, { rarity }) => sum + rarity, 0)
	// The longer the description, the less any one of its words can be trusted.
	const trust = total ** -0.5

	const add = (
		{ rows, impacts, rarity }: IndexedTerm,
		once: number,
		often: number,
		share: number
	) => {
		for (let at = 0; at < rows.length; at++) {
			const row = rows[at] ?? 0
			const weight = once + (often * (impacts[at] ?? 0)) / FULL_IMPACT
			scores[row] = (scores[row] ?? 0) + trust * rarity * weight
			coverage[row] = (coverage[row] ?? 0) + share
		}
	}

	/** A work that lacks a word is credited with the closest one that it has. */
	const addRelated = ({ term, rows, rarity }: IndexedTerm) => {
		credited.fill(0)
		for (const row of rows) credited[row] = Infinity
		for (const other of related.get(term) ?? []) {
			const credit = WEIGHTS.relatedWord * trust * Math.min(rarity, other.rarity) * other.closeness
			for (const row of other.rows) {
				const gain = credit - (credited[row] ?? 0)
				if (gain <= 0) continue
				scores[row] = (scores[row] ?? 0) + gain
				credited[row] = credit
			}
		}
	}

	for (const term of terms) {
		const often =
			weightFor(query, WEIGHTS.frequency) + WEIGHTS.subject * Math.min(term.subjectness, 2)
		add(term, WEIGHTS.presence * detailOf(query), often, term.rarity / total)
		if (related.has(term.term)) addRelated(term)
	}
	for (const pair of terms.length <= MOST_WORDS_WITH_PAIRS ? pairs : [])
		add(pair, 0, WEIGHTS.pairs, 0)
	for (const row of titles.keys()) coverage[row] = 1
	return { scores, coverage }
}

/** Stands in for the likeness of a work that the model has not read. */
export const guessLikeness = (coverage: number) => 0.2 + 0.25 * coverage
