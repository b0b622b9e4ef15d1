import type { Medium } from '@tercet/contract'
import { lowestBit } from './masks.ts'
import { addRow, emptyRowSet, removeRow, type RowSet } from './rowSet.ts'
import { outlookOf } from './score/outlook.ts'
import { createScorer, type Terms } from './score/terms.ts'
import { seededNumber } from './seededNumber.ts'
import type { Taste } from './taste.ts'

export interface Ranked {
	workId: string
	row: number
	terms: Terms
}

interface RankOptions {
	limit: number
	/** How well a row answers a request. A better fit comes first, whatever its score. */
	fit?: (row: number) => number
	/** Holds back a franchise's other parts for as long as anything else is left. */
	onePerFranchise?: boolean
}

interface Contender extends Ranked {
	fit: number
}

/** The best of a set of rows, best first. The person's seed breaks ties. */
export const rankSet = (
	taste: Taste,
	medium: Medium,
	candidates: RowSet,
	{ limit, fit: fitOf, onePerFranchise = false }: RankOptions
): Ranked[] => {
	const { ids, franchise } = taste.index
	const { ceilingOf, termsOf } = createScorer(outlookOf(taste, medium))
	const luck = ({ workId }: Ranked) => seededNumber(`${taste.person.seed} ${workId}`)
	const beats = (a: Contender, b: Contender) =>
		(a.fit - b.fit || a.terms.total - b.terms.total || luck(a) - luck(b)) > 0

	const admit = (leaders: Contender[], contender: Contender, distinct: boolean) => {
		const rival = distinct && leaders.find(({ row }) => franchise[row] === franchise[contender.row])
		if (rival && beats(rival, contender)) return
		if (rival) leaders.splice(leaders.indexOf(rival), 1)
		leaders.splice(leaders.findLastIndex(each => beats(each, contender)) + 1, 0, contender)
	}

	const best = (rows: RowSet, count: number, distinct: boolean) => {
		const leaders: Contender[] = []
		let leastFit = -Infinity
		let leastTotal = 0
		for (let block = 0; block < rows.length; block++) {
			const word = rows[block] ?? 0
			if (word === 0) continue
			const ceiling = ceilingOf(block)
			if (ceiling < leastTotal && !fitOf) continue
			for (let rest = word; rest !== 0; rest &= rest - 1) {
				const row = (block << 5) + lowestBit(rest)
				const fit = fitOf ? fitOf(row) : 0
				if (fit < leastFit || (fit === leastFit && ceiling < leastTotal)) continue
				const terms = termsOf(row, fit === leastFit ? leastTotal : 0)
				if (!terms) continue
				admit(leaders, { workId: ids[row] ?? '', row, terms, fit }, distinct)
				leaders.splice(count)
				leastFit = leaders[count - 1]?.fit ?? -Infinity
				leastTotal = leaders[count - 1]?.terms.total ?? 0
			}
		}
		return leaders
	}

	const leaders = best(candidates, limit, onePerFranchise)
	if (onePerFranchise && leaders.length < limit) {
		const heldBack = candidates.slice()
		for (const { row } of leaders) removeRow(heldBack, row)
		leaders.push(...best(heldBack, limit - leaders.length, false))
	}
	return leaders.map(({ workId, row, terms }) => ({ workId, row, terms }))
}

/** The same for a list of rows. */
export const rank = (
	taste: Taste,
	medium: Medium,
	candidates: ArrayLike<number>,
	options: RankOptions
) => {
	const rows = emptyRowSet(taste.index.ids.length)
	for (let at = candidates.length - 1; at >= 0; at--) addRow(rows, candidates[at] ?? 0)
	return rankSet(taste, medium, rows, options)
}
