import type { Medium } from '@tercet/contract'
import { NO_EARLIER_PART } from '../indexing/franchises.ts'
import { addTraits, amountHeld } from '../indexing/traits.ts'
import { addOverBits, type ByBit, zeroByBit } from '../masks.ts'
import type { Taste } from '../taste.ts'
import { mediumOf } from '../workIndex.ts'

/** What the latest bulletins were made of. A pick counts 1 on its day, and fades. */
export interface Served {
	genres: ByBit
	themes: Map<number, number>
	ties: Map<number, number>
	franchises: Map<number, number>
	/** The sum of their popularity. */
	fame: number
	/** The sum of their rows: a number that changes with each bulletin. */
	rowSum: number
}

const DAYS_TO_FADE = { subject: 8, maker: 14 }

/** The share of its genre and similarity terms that a work loses for each of these. */
const LOSSES = { waiting: 0.5, sameFranchise: 0.3, sameTie: 0.15 }

export const servedLately = ({ index, person }: Taste, medium: Medium): Served => {
	const served: Served = {
		genres: zeroByBit(),
		themes: new Map(),
		ties: new Map(),
		franchises: new Map(),
		fame: 0,
		rowSum: 0
	}
	for (const { workId, daysAgo } of person.recentPicks) {
		const row = daysAgo < DAYS_TO_FADE.maker ? index.rowOf.get(workId) : undefined
		if (row === undefined) continue
		const fading = (days: number) => 1 - Math.max(daysAgo, 0) / days
		const franchise = index.franchise[row] ?? 0
		served.franchises.set(
			franchise,
			(served.franchises.get(franchise) ?? 0) + fading(DAYS_TO_FADE.maker)
		)
		addTraits(served.ties, index.ties, row, fading(DAYS_TO_FADE.maker))

		const freshness = fading(DAYS_TO_FADE.subject)
		if (freshness <= 0 || mediumOf(index, row) !== medium) continue
		served.rowSum += row
		served.fame += freshness * (index.popularity[row] ?? 0)
		addOverBits(served.genres, index.genres[row] ?? 0, freshness)
		addTraits(served.themes, index.themes, row, freshness)
	}
	return served
}

/** After a run of famous picks, reputation counts for about half, and taste decides more. */
export const regardForStanding = ({ fame }: Served) => 1 / (1 + 0.35 * fame)

/** 1 for most works; less for a sequel ahead of its turn, or more from a recent pick's makers. */
export const timeliness = ({ index, verdicts }: Taste, served: Served, row: number) => {
	const earlierPart = index.earlierPart[row] ?? NO_EARLIER_PART
	const verdict = verdicts.get(earlierPart)
	const waits = earlierPart !== NO_EARLIER_PART && (!verdict || verdict === 'disliked')
	const franchise = served.franchises.get(index.franchise[row] ?? 0) ?? 0
	const ties = amountHeld(index.ties, row, served.ties)
	return (
		(waits ? 1 - LOSSES.waiting : 1) *
		(1 - LOSSES.sameFranchise * Math.min(franchise, 1)) *
		(1 - LOSSES.sameTie * Math.min(ties, 1))
	)
}
