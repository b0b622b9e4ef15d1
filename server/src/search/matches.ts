import type { Medium } from '@tercet/contract'
import { bestRows } from '../language/bestRows.ts'
import type { Library } from '../language/language.ts'
import { likenessOfRow } from '../language/meaning/meanings.ts'
import { likeness, roughLikeness } from '../language/meaning/vectors.ts'
import { hasRow } from '../recommend/rowSet.ts'
import { createPrior } from './prior.ts'
import type { Query } from './query.ts'
import type { Related } from './relatedWords.ts'
import { createFloor } from './relevance.ts'
import { guessLikeness, matchWords } from './score.ts'
import { WEIGHTS } from './weights.ts'

/** This many works are compared exactly. Any further matches follow in the order of their words. */
const SHORTLIST = 600
/** A work that would need more likeness than this to reach the shortlist is not compared. */
const HIGH_LIKENESS = 0.5

interface Options {
	meaning?: Float32Array
	related: Related
	medium?: Medium
	count: number
}

/** The rows of the first `count` works that match, best first. */
export const findMatches = (
	library: Library,
	query: Query,
	{ meaning, related, medium, count }: Options
) => {
	const { index, meanings } = library
	const { start, end } = medium ? index.spans[medium] : { start: 0, end: index.ids.length }
	const rows = new Int32Array(end - start).map((_, offset) => start + offset)
	const priorOf = createPrior(library, query)
	if (query.isOnlyHints && query.titles.size === 0)
		return bestRows(
			rows.filter(row => hasRow(index.pickable, row)),
			priorOf,
			count
		)
	const { scores, coverage } = matchWords(query, related, index.ids.length)

	const guessed = (row: number) => guessLikeness(coverage[row] ?? 0)
	const byPassages = (compare?: (position: number) => number) =>
		meanings && compare
			? (row: number) => likenessOfRow(meanings, row, compare) ?? guessed(row)
			: guessed
	const roughly = byPassages(meanings && meaning && roughLikeness(meanings.vectors, meaning))
	const exactly = byPassages(meanings && meaning && (at => likeness(meanings.vectors, at, meaning)))
	const scoreBy = (alike: typeof guessed) => (row: number, toBeat: number) => {
		const score = (scores[row] ?? 0) + priorOf(row)
		if (score + WEIGHTS.meaning * HIGH_LIKENESS < toBeat) return -Infinity
		return score + WEIGHTS.meaning * alike(row)
	}

	const { isConvincing, isRelevant } = createFloor(query, coverage, meaning !== undefined)
	const candidates = meaning ? rows : rows.filter(row => isRelevant(row, guessed(row)))
	const shortlist = bestRows(candidates, scoreBy(roughly), SHORTLIST)
	const relevant = shortlist.filter(row => isRelevant(row, exactly(row)))
	const best = bestRows(relevant, scoreBy(exactly), SHORTLIST)
	if (best.length < count) {
		const compared = new Set(shortlist)
		const others = candidates.filter(row => isRelevant(row, 0) && !compared.has(row))
		for (const row of bestRows(others, scoreBy(guessed), count - best.length)) best.push(row)
	}
	return best.some(row => isConvincing(row, exactly(row))) ? best.slice(0, count) : []
}
