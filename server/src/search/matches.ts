import type { Medium } from '@tercet/contract'
import { bestRows } from '../language/bestRows.ts'
import type { Library } from '../language/language.ts'
import { likenessOfRow } from '../language/meaning/meanings.ts'
import { likeness, roughLikeness } from '../language/meaning/vectors.ts'
import { FULL_IMPACT, type IndexedTerm } from '../language/text/textIndex.ts'
import { mediumOf, type WorkIndex } from '../recommend/workIndex.ts'
import type { Query } from './query.ts'

/** In log-odds of being the work meant. */
export const WEIGHTS = {
	words: 2.5,
	pairs: 0.3,
	meaning: 14,
	popularity: 6,
	years: 2,
	medium: 4,
	title: 40
}
const YEARS_MISREMEMBERED = 4

/** A work is relevant if its share of the query's words and its likeness add up to this line. */
const FLOOR = { coverageAlone: 0.5, likenessAlone: 0.42 }
const SHORTLIST = 600

const matchWords = ({ terms, pairs }: Query, rowCount: number) => {
	const scores = new Float32Array(rowCount)
	const coverage = new Float32Array(rowCount)
	const total = terms.reduce((sum, { rarity }) => sum + rarity, 0)
	const add = ({ rows, impacts, rarity }: IndexedTerm, weight: number, share: number) => {
		const scale = (weight * rarity) / Math.sqrt(total) / FULL_IMPACT
		for (let at = 0; at < rows.length; at++) {
			const row = rows[at] ?? 0
			scores[row] = (scores[row] ?? 0) + scale * (impacts[at] ?? 0)
			coverage[row] = (coverage[row] ?? 0) + share
		}
	}
	for (const term of terms) add(term, 1, term.rarity / total)
	for (const pair of pairs) add(pair, WEIGHTS.pairs, 0)
	return { scores, coverage }
}

const priorOf = (index: WorkIndex, { medium, years }: Query, row: number) => {
	const year = index.year[row] ?? 0
	const yearsOut = years ? Math.max(years.from - year, year - years.to, 0) : Infinity
	return (
		WEIGHTS.popularity * Math.sqrt(index.popularity[row] ?? 0) +
		WEIGHTS.years / (1 + (yearsOut / YEARS_MISREMEMBERED) ** 2) +
		(medium === mediumOf(index, row) ? WEIGHTS.medium : 0)
	)
}

export const findMatches = (
	{ index, meanings }: Library,
	query: Query & { meaning?: Float32Array },
	{ medium, count }: { medium?: Medium; count: number }
) => {
	const { meaning, titles } = query
	const { start, end } = medium ? index.spans[medium] : { start: 0, end: index.ids.length }
	const rows = new Int32Array(end - start).map((_, offset) => start + offset)
	const { scores, coverage } = matchWords(query, index.ids.length)
	for (const [row, strength] of titles) {
		scores[row] = (scores[row] ?? 0) + (strength * WEIGHTS.title) / WEIGHTS.words
		coverage[row] = 1
	}
	const guessed = (row: number) => 0.15 + 0.3 * (coverage[row] ?? 0)
	const by = (ofPassage?: (position: number) => number) =>
		meanings && ofPassage
			? (row: number) => likenessOfRow(meanings, row, ofPassage) ?? guessed(row)
			: guessed
	const roughly = by(meanings && meaning && roughLikeness(meanings.vectors, meaning))
	const exactly = by(meanings && meaning && (at => likeness(meanings.vectors, at, meaning)))
	const scoreOf = (row: number, alike: number) =>
		WEIGHTS.words * (scores[row] ?? 0) + WEIGHTS.meaning * alike + priorOf(index, query, row)
	const relevantScore = (row: number) => {
		const alike = exactly(row)
		const isRelevant =
			(coverage[row] ?? 0) >= FLOOR.coverageAlone / 2 || alike >= FLOOR.likenessAlone
		return isRelevant ? scoreOf(row, alike) : -Infinity
	}
	const shortlist = meaning
		? bestRows(rows, row => scoreOf(row, roughly(row)), Math.max(SHORTLIST, count))
		: rows
	return bestRows(shortlist, relevantScore, count)
}
