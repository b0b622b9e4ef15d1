import { linksFrom } from '../affinities.ts'
import type { Traits } from '../indexing/traits.ts'
import type { Lists } from '../lists.ts'
import type { Anchor } from './anchors.ts'
import { SHAPE } from './constants.ts'
import type { Outlook } from './outlook.ts'

/** For each row, what it shares with the anchors, weighted as they are. */
export type Evidence = Record<'themes' | 'ties' | 'learned' | 'disliked', Float32Array>

const emptyEvidence = (rows: number): Evidence => ({
	themes: new Float32Array(rows),
	ties: new Float32Array(rows),
	learned: new Float32Array(rows),
	disliked: new Float32Array(rows)
})

// Allocating these for each person would cost more than filling them, so every ranking reuses them.
let evidence = emptyEvidence(0)
let traitTotals = new Float64Array()

const MOST_TIES = 200

/** Adds to each work the dot product of its traits with the anchors' `most` strongest. */
const spread = (
	totals: Float32Array,
	anchors: readonly Anchor[],
	{ ofWork, weights, scales }: Traits & { scales?: Float32Array },
	holders: Lists,
	most: number
) => {
	if (traitTotals.length < weights.length) traitTotals = new Float64Array(weights.length)
	const sums = traitTotals
	const found: number[] = []
	for (const { row, weight } of anchors) {
		const end = ofWork.starts[row + 1] ?? 0
		for (let at = ofWork.starts[row] ?? 0; at < end; at++) {
			const trait = ofWork.values[at] ?? 0
			if (holders.starts[trait] === holders.starts[trait + 1]) continue
			const own = weights[trait] ?? 0
			if (sums[trait] === 0) found.push(trait)
			sums[trait] = (sums[trait] ?? 0) + weight * own * (scales ? own * (scales[row] ?? 0) : 1)
		}
	}
	const weakest =
		found.length > most
			? new Float64Array(found.map(trait => sums[trait] ?? 0)).sort().at(-most)
			: 0
	for (const trait of found) {
		const amount = sums[trait] ?? 0
		sums[trait] = 0
		if (amount < (weakest ?? 0)) continue
		const end = holders.starts[trait + 1] ?? 0
		for (let at = holders.starts[trait] ?? 0; at < end; at++) {
			const row = holders.values[at] ?? 0
			totals[row] = (totals[row] ?? 0) + amount * (scales ? (scales[row] ?? 0) : 1)
		}
	}
}

/** The result is good until the next call. */
export const gatherEvidence = ({ taste, medium, liked, disliked }: Outlook): Evidence => {
	const { ids, spans, themes, ties } = taste.index
	if (evidence.themes.length < ids.length) evidence = emptyEvidence(ids.length)
	for (const totals of Object.values(evidence))
		totals.fill(0, spans[medium].start, spans[medium].end)

	spread(evidence.themes, liked, themes, themes.holders[medium], SHAPE.themes)
	spread(evidence.ties, liked, ties, ties.holders[medium], MOST_TIES)
	spread(evidence.disliked, disliked, themes, themes.holders[medium], SHAPE.themes)
	spread(evidence.disliked, disliked, ties, ties.holders[medium], MOST_TIES)

	const { learned } = evidence
	const { links, strengths } = taste.affinities
	for (const anchor of liked) {
		const { start, end } = linksFrom(taste.affinities, anchor.row)
		for (let at = start; at < end; at++) {
			const row = links.values[at] ?? -1
			if (row >= 0) learned[row] = (learned[row] ?? 0) + anchor.weight * (strengths[at] ?? 0)
		}
	}
	return evidence
}
