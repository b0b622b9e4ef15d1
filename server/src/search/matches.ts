import type { Medium } from '@tercet/contract'
import { bestRows } from '../language/bestRows.ts'
import type { Library } from '../language/language.ts'
import { embedTerms } from '../language/semantic/model.ts'
import { computeSimilarity, hasVector } from '../language/semantic/vectorTable.ts'
import { hasRow } from '../recommend/rowSet.ts'
import { createPrior } from './prior.ts'
import type { Query } from './query.ts'
import type { QueryExpansion } from './queryExpansion.ts'
import { createFloor } from './relevance.ts'
import { estimateSimilarity, matchWords } from './score.ts'
import { WEIGHTS } from './weights.ts'

/** The best rows by lexical score are reranked by similarity. Further matches keep their order. */
const RERANK_COUNT = 2000

interface Options {
	expansion: QueryExpansion
	medium?: Medium
	count: number
}

/** The rows of the first `count` works that match, best first. */
export const findMatches = (
	library: Library,
	query: Query,
	{ expansion, medium, count }: Options
) => {
	const { index, semantic } = library
	const { start, end } = medium ? index.spans[medium] : { start: 0, end: index.ids.length }
	const rows = new Int32Array(end - start).map((_, offset) => start + offset)
	const getPrior = createPrior(library, query)
	if (query.isOnlyHints && query.titles.size === 0) {
		const pickableRows = rows.filter(row => hasRow(index.pickable, row))
		return bestRows(pickableRows, getPrior, count)
	}

	const { scores, coverage } = matchWords(query, expansion, index.ids.length)
	const terms = query.terms.map(({ term }) => term)
	const queryVector = semantic && embedTerms(semantic.model, terms)
	const getSimilarity = (row: number) =>
		queryVector && hasVector(semantic.workVectors, row)
			? computeSimilarity(semantic.workVectors, row, queryVector)
			: estimateSimilarity(coverage[row] ?? 0)
	const getLexicalScore = (row: number) => (scores[row] ?? 0) + getPrior(row)
	const getHybridScore = (row: number) =>
		getLexicalScore(row) + WEIGHTS.similarity * getSimilarity(row)

	const { isConvincing, isRelevant } = createFloor(query, coverage)
	const candidates = rows.filter(row => (coverage[row] ?? 0) > 0)
	const shortlist = bestRows(candidates, getLexicalScore, RERANK_COUNT)
	const relevantRows = shortlist.filter(row => isRelevant(row, getSimilarity(row)))
	let matches = bestRows(relevantRows, getHybridScore, RERANK_COUNT)
	if (matches.length < count) {
		const shortlistedRows = new Set(shortlist)
		const remainingRows = candidates.filter(row => isRelevant(row, 0) && !shortlistedRows.has(row))
		matches = matches.concat(bestRows(remainingRows, getLexicalScore, count - matches.length))
	}
	return matches.some(row => isConvincing(row, getSimilarity(row))) ? matches.slice(0, count) : []
}
