import type { Medium } from '@tercet/contract'
import { bestRows } from '../language/bestRows.ts'
import type { Library } from '../language/language.ts'
import { likenessOfRow } from '../language/meaning/meanings.ts'
import { likeness, roughLikeness } from '../language/meaning/vectors.ts'
import type { Query } from './query.ts'
import { createFloor } from './relevance.ts'
import { guessLikeness, matchWords, priorOf, WEIGHTS } from './score.ts'

/** This many works are compared exactly. Any further matches follow in their rough order. */
const SHORTLIST = 600

/** The rows of the first `count` works that match, best first. */
export const findMatches = (
	{ index, meanings }: Library,
	query: Query,
	{ meaning, medium, count }: { meaning?: Float32Array; medium?: Medium; count: number }
) => {
	const { start, end } = medium ? index.spans[medium] : { start: 0, end: index.ids.length }
	const rows = new Int32Array(end - start).map((_, offset) => start + offset)
	const { scores, coverage } = matchWords(query, index.ids.length)

	const guessed = (row: number) => guessLikeness(coverage[row] ?? 0)
	const byPassages = (compare?: (position: number) => number) =>
		meanings && compare
			? (row: number) => likenessOfRow(meanings, row, compare) ?? guessed(row)
			: guessed
	const roughly = byPassages(meanings && meaning && roughLikeness(meanings.vectors, meaning))
	const exactly = byPassages(meanings && meaning && (at => likeness(meanings.vectors, at, meaning)))
	const scoreBy = (alike: typeof guessed) => (row: number) =>
		(scores[row] ?? 0) + WEIGHTS.meaning * alike(row) + priorOf(index, query, row)

	const { isConvincing, isRelevant } = createFloor(query, coverage)
	const candidates = meaning ? rows : rows.filter(row => isRelevant(row, guessed(row)))
	const shortlist = bestRows(candidates, scoreBy(roughly), SHORTLIST)
	const relevant = shortlist.filter(row => isRelevant(row, exactly(row)))
	const best = bestRows(relevant, scoreBy(exactly), SHORTLIST)
	if (best.length < count) {
		const compared = new Set(shortlist)
		const others = candidates.filter(row => isRelevant(row, 0) && !compared.has(row))
		for (const row of bestRows(others, scoreBy(roughly), count - best.length)) best.push(row)
	}
	return best.some(row => isConvincing(row, exactly(row))) ? best.slice(0, count) : []
}
