import type { Medium } from '@tercet/contract'
import { outlookOf } from './score/outlook.ts'
import { createScorer, type Terms } from './score/terms.ts'
import { seededNumber } from './seededNumber.ts'
import type { Taste } from './taste.ts'

export interface Ranked {
	workId: string
	row: number
	terms: Terms
}

export interface RankOptions {
	limit: number
	/** How well a row answers a request. A better fit comes first, whatever its score. */
	fit?: (row: number) => number
	/** Holds back a franchise's other parts for as long as anything else is left. */
	onePerFranchise?: boolean
}

interface Contender extends Ranked {
	fit: number
}

/** The best of the candidates, best first. The person's seed breaks ties. */
export const rank = (
	taste: Taste,
	medium: Medium,
	candidates: ArrayLike<number>,
	{ limit, fit: fitOf, onePerFranchise = false }: RankOptions
): Ranked[] => {
	const { ids, franchise } = taste.index
	const score = createScorer(outlookOf(taste, medium))
	const luck = ({ workId }: Ranked) => seededNumber(`${taste.person.seed} ${workId}`)
	const beats = (a: Contender, b: Contender) =>
		(a.fit - b.fit || a.terms.total - b.terms.total || luck(a) - luck(b)) > 0

	const best = (rows: ArrayLike<number>, count: number, distinct: boolean) => {
		const leaders: Contender[] = []
		let leastFit = -Infinity
		let leastTotal = -Infinity
		for (let at = 0, end = rows.length; at < end; at++) {
			const row = rows[at] ?? 0
			const fit = fitOf ? fitOf(row) : 0
			if (fit < leastFit) continue
			const terms = score(row, fit === leastFit ? leastTotal : 0)
			if (!terms) continue

			const contender = { workId: ids[row] ?? '', row, terms, fit }
			const rival = distinct && leaders.find(each => franchise[each.row] === franchise[row])
			if (rival && beats(rival, contender)) continue
			if (rival) leaders.splice(leaders.indexOf(rival), 1)
			leaders.splice(leaders.findLastIndex(each => beats(each, contender)) + 1, 0, contender)
			if (leaders.length > count) leaders.pop()
			leastFit = leaders[count - 1]?.fit ?? -Infinity
			leastTotal = leaders[count - 1]?.terms.total ?? -Infinity
		}
		return leaders
	}

	const leaders = best(candidates, limit, onePerFranchise)
	if (leaders.length < Math.min(limit, candidates.length)) {
		const heldBack = Array.from(candidates).filter(row => leaders.every(each => each.row !== row))
		leaders.push(...best(heldBack, limit - leaders.length, false))
	}
	return leaders.map(({ workId, row, terms }) => ({ workId, row, terms }))
}
