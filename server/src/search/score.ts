import { FULL_IMPACT, type IndexedTerm } from '../language/text/textIndex.ts'
import type { Query } from './query.ts'
import { SYNONYM_WEIGHT, type QueryExpansion } from './queryExpansion.ts'
import { detailOf, weightFor, WEIGHTS } from './weights.ts'

/** In a longer description, neighbouring words match a title or a keyword mostly by chance. */
const MOST_WORDS_WITH_PAIRS = 4

/** For each row, its score by words, and the share of the query's words that it has, by rarity. */
export const matchWords = (query: Query, expansion: QueryExpansion, rowCount: number) => {
	const { terms, pairs, titles } = query
	const scores = new Float32Array(rowCount)
	const coverage = new Float32Array(rowCount)
	const isCredited = new Uint8Array(rowCount)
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

	/** A row that lacks `term` is scored for the highest-weighted substitute that it has. */
	const addBestSubstitute = ({ term, rows, rarity }: IndexedTerm) => {
		isCredited.fill(0)
		for (const row of rows) isCredited[row] = 1
		for (const substitute of expansion.get(term) ?? []) {
			const { weight } = substitute
			const score = WEIGHTS.substituteTerm * trust * Math.min(rarity, substitute.rarity) * weight
			const share = (rarity / total) * Math.min(weight / SYNONYM_WEIGHT, 1)
			for (const row of substitute.rows) {
				if (isCredited[row]) continue
				isCredited[row] = 1
				scores[row] = (scores[row] ?? 0) + score
				coverage[row] = (coverage[row] ?? 0) + share
			}
		}
	}

	for (const term of terms) {
		const often =
			weightFor(query, WEIGHTS.frequency) + WEIGHTS.subject * Math.min(term.subjectness, 2)
		add(term, WEIGHTS.presence * detailOf(query), often, term.rarity / total)
		if (expansion.has(term.term)) addBestSubstitute(term)
	}
	for (const pair of terms.length <= MOST_WORDS_WITH_PAIRS ? pairs : [])
		add(pair, 0, WEIGHTS.pairs, 0)
	for (const row of titles.keys()) coverage[row] = 1
	return { scores, coverage }
}

/** Replaces the cosine similarity when the query or the work has no vector. */
export const estimateSimilarity = (coverage: number) => 0.2 + 0.45 * coverage
