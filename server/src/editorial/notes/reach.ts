import { perMedium, type Medium } from '@tercet/contract'
import { unique } from '../../platform/lists.ts'
import { allowedRows } from '../../recommend/candidates.ts'
import { EDITOR_BOOSTS } from '../../recommend/person.ts'
import { rankSet } from '../../recommend/rank.ts'
import { hasRow, rowsIn } from '../../recommend/rowSet.ts'
import { outlookOf } from '../../recommend/score/outlook.ts'
import { createScorer } from '../../recommend/score/terms.ts'
import type { Taste } from '../../recommend/taste.ts'

/** Besides someone's likeliest picks, this many of the best-known works of a medium are tried. */
const WORKS_TRIED = 400

/** What someone still counts for after each note that reaches them. */
const ALREADY_REACHED = 0.2

/** Notes in one medium compete for one slot, so each makes the next there worth a little less. */
const SAME_SLOT = 0.85

/** What notes could do for one person. */
export interface Prospect {
	/** The works that would be picked if they had a note, each with the score it would then have. */
	winners: Map<string, { medium: Medium; score: number }>
	/** How many of the notes written so far should reach them. */
	notesDue: number
}

/**
 * No pick repeats, so over `days` bulletins a work gets its turn if it scores as well as the last of
 * that many best works. Give `workId` to try that work alone.
 */
export const prospectOf = (
	taste: Taste,
	{ media, days, workId }: { media: readonly Medium[]; days: number; workId?: string }
) => {
	const { index, person } = taste
	const recent = person.recentPicks.map(pick => pick.workId)
	const isNoted = (id: string) => person.boosts.get(id) === EDITOR_BOOSTS.note
	const prospect: Prospect = { winners: new Map(), notesDue: 0 }

	for (const medium of media) {
		const candidates = allowedRows(taste, medium, recent)
		const leaders = rankSet(taste, medium, candidates, { limit: days })
		prospect.notesDue += leaders.filter(leader => isNoted(leader.workId)).length

		const rows = workId
			? [index.rowOf.get(workId) ?? -1].filter(row => hasRow(candidates, row))
			: unique([...leaders.map(({ row }) => row), ...rowsIn(candidates, WORKS_TRIED)])
		const tried = Array.from(rows, row => ({ row, id: index.ids[row] ?? '' })).filter(
			({ id }) => id === workId || !isNoted(id)
		)
		const boosts = new Map(tried.map(({ id }) => [id, EDITOR_BOOSTS.note]))
		const { termsOf } = createScorer(outlookOf({ ...taste, person: { ...person, boosts } }, medium))
		for (const { row, id } of tried) {
			const terms = termsOf(row, leaders[days - 1]?.terms.total ?? 0)
			if (terms) prospect.winners.set(id, { medium, score: terms.total })
		}
	}
	return prospect
}

/** Greedy maximum coverage: each choice is the work that adds most to the people reached so far. */
export const widestReaching = (prospects: Prospect[], count: number) => {
	const people = prospects.map(({ winners, notesDue }) => ({
		winners,
		weight: ALREADY_REACHED ** notesDue
	}))
	const room = perMedium(() => 1)
	const chosen: string[] = []
	while (chosen.length < count) {
		const gains = new Map(chosen.map(id => [id, -Infinity]))
		let best: { id: string; medium: Medium; gain: number } | undefined
		for (const { winners, weight } of people) {
			for (const [id, { medium, score }] of winners) {
				const gain = (gains.get(id) ?? 0) + weight * room[medium] * score
				gains.set(id, gain)
				if (gain > (best?.gain ?? 0)) best = { id, medium, gain }
			}
		}
		if (!best) break
		chosen.push(best.id)
		room[best.medium] *= SAME_SLOT
		for (const person of people) if (person.winners.has(best.id)) person.weight *= ALREADY_REACHED
	}
	return chosen
}
