import type { Library } from '../language/language.ts'
import { findNearestTerms } from '../language/semantic/model.ts'
import { lookUp, type IndexedTerm } from '../language/text/textIndex.ts'
import type { Query } from './query.ts'

/** Maps a query term to its substitutes, such as "mansion" to "manor", by descending weight. */
export type QueryExpansion = Map<string, (IndexedTerm & { weight: number })[]>

/** Each expanded term costs one scan of the vocabulary. */
const MAX_EXPANDED_TERM_COUNT = 8
const MAX_SUBSTITUTE_COUNT = 20
const MIN_SIMILARITY = 0.6
/** From this weight, a substitute is highlighted and counts in full toward the relevance floor. */
export const SYNONYM_WEIGHT = 0.5

export const expandQuery = ({ text, semantic }: Library, { terms, isGarbled }: Query) => {
	const expansion: QueryExpansion = new Map()
	if (!semantic || isGarbled) return expansion

	const rarestTerms = terms
		.toSorted((a, b) => b.rarity - a.rarity)
		.slice(0, MAX_EXPANDED_TERM_COUNT)
	for (const { term } of rarestTerms) {
		const substitutes = findNearestTerms(semantic.model, term, MAX_SUBSTITUTE_COUNT)
			.filter(({ similarity }) => similarity > MIN_SIMILARITY)
			.map(neighbor => ({
				...lookUp(text, neighbor.term),
				weight: (neighbor.similarity - MIN_SIMILARITY) / (1 - MIN_SIMILARITY)
			}))
		expansion.set(term, substitutes)
	}
	return expansion
}
