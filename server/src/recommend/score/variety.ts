import type { Medium } from '@tercet/contract'
import { NO_EARLIER_PART } from '../indexing/franchises.ts'
import { listAt } from '../lists.ts'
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
}

const DAYS_TO_FADE = { subject: 8, maker: 14 }

/** The share of its genre and similarity terms that a work loses for each of these. */
export const LOSSES = { earlierPartUnseen: 0.5, sameFranchise: 0.3, sameTie: 0.15 }

const add = (totals: Map<number, number>, key: number, amount: number) =>
	totals.set(key, (totals.get(key) ?? 0) + amount)

export const servedLately = ({ index, person }: Taste, medium: Medium): Served => {
	const served: Served = {
		genres: zeroByBit(),
		themes: new Map(),
		ties: new Map(),
		franchises: new Map(),
		fame: 0
	}
	for (const { workId, daysAgo } of person.recentPicks) {
		const row = daysAgo < DAYS_TO_FADE.maker ? index.rowOf.get(workId) : undefined
		if (row === undefined) continue
		const fading = (days: number) => 1 - Math.max(daysAgo, 0) / days
		add(served.franchises, index.franchise[row] ?? 0, fading(DAYS_TO_FADE.maker))
		for (const tie of listAt(index.ties.ofWork, row))
			add(served.ties, tie, fading(DAYS_TO_FADE.maker))

		const freshness = fading(DAYS_TO_FADE.subject)
		if (freshness <= 0 || mediumOf(index, row) !== medium) continue
		served.fame += freshness * (index.popularity[row] ?? 0)
		addOverBits(served.genres, index.genres[row] ?? 0, freshness)
		for (const theme of listAt(index.themes.ofWork, row)) add(served.themes, theme, freshness)
	}
	return served
}

/** After a run of famous picks, reputation counts for about half, and taste decides more. */
export const regardForStanding = ({ fame }: Served) => 1 / (1 + 0.35 * fame)

/** 1 for most works; less for a sequel ahead of its turn, or more from a recent pick's makers. */
export const timeliness = ({ index, verdicts }: Taste, served: Served, row: number) => {
	const earlierPart = index.earlierPart[row] ?? NO_EARLIER_PART
	const waits = earlierPart !== NO_EARLIER_PART && !verdicts.has(earlierPart)
	const franchise = served.franchises.get(index.franchise[row] ?? 0) ?? 0
	let ties = 0
	if (served.ties.size > 0) {
		for (const tie of listAt(index.ties.ofWork, row)) {
			ties += (served.ties.get(tie) ?? 0) * (index.ties.weights[tie] ?? 0)
		}
	}
	return (
		(waits ? 1 - LOSSES.earlierPartUnseen : 1) *
		(1 - LOSSES.sameFranchise * Math.min(franchise, 1)) *
		(1 - LOSSES.sameTie * Math.min(ties, 1))
	)
}
