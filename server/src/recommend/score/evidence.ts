import { linksFrom } from '../affinities.ts'
import { amountHeld, type Traits } from '../indexing/traits.ts'
import type { Lists } from '../lists.ts'
import { type Anchor, forTies } from './anchors.ts'
import type { Outlook } from './outlook.ts'

/** An amount for each row, and the largest in each block of 32. A block with no peak is stale. */
interface Tally {
	rows: Float32Array
	peaks: Float32Array
}

/** Only a person's strongest traits count, which bounds the work done for a long history. */
const MOST_THEMES = 24
const MOST_TIES = 200

const emptyTallies = (rows: number) => {
	const empty = (): Tally => ({
		rows: new Float32Array(32 * Math.ceil(rows / 32)),
		peaks: new Float32Array(Math.ceil(rows / 32))
	})
	return { themes: empty(), ties: empty(), learned: empty() }
}

// Allocating these for each person would cost more than filling them, so every ranking reuses them.
let tallies = emptyTallies(0)
let traitSums = new Float64Array()

const addTo = ({ rows, peaks }: Tally, row: number, amount: number) => {
	const peak = peaks[row >> 5] ?? 0
	if (peak === 0) for (let stale = row & ~31; stale <= (row | 31); stale++) rows[stale] = 0
	const total = (rows[row] ?? 0) + amount
	rows[row] = total
	if (total > peak) peaks[row >> 5] = total
}

export const amountAt = ({ rows, peaks }: Tally, row: number) =>
	peaks[row >> 5] ? (rows[row] ?? 0) : 0

/** The anchors' strongest traits among those that `holders` has works for, with their amounts. */
const strongestTraits = (
	anchors: readonly Anchor[],
	traits: Traits,
	holders: Lists,
	most: number
) => {
	const { ofWork, weights, scales } = traits
	if (traitSums.length < weights.length) traitSums = new Float64Array(weights.length)
	const sums = traitSums
	const found: number[] = []
	for (const { row, weight } of anchors) {
		const scaled = weight * (scales[row] ?? 0)
		for (let at = ofWork.starts[row] ?? 0, end = ofWork.starts[row + 1] ?? 0; at < end; at++) {
			const trait = ofWork.values[at] ?? 0
			if (holders.starts[trait] === holders.starts[trait + 1]) continue
			if (sums[trait] === 0) found.push(trait)
			sums[trait] = (sums[trait] ?? 0) + scaled * (weights[trait] ?? 0)
		}
	}
	const amounts = found.map(trait => sums[trait] ?? 0)
	const weakest = found.length > most ? (new Float64Array(amounts).sort().at(-most) ?? 0) : 0
	const strongest = new Map<number, number>()
	for (const trait of found) {
		if ((sums[trait] ?? 0) >= weakest) strongest.set(trait, sums[trait] ?? 0)
		sums[trait] = 0
	}
	return strongest
}

const spread = (tally: Tally, amounts: Map<number, number>, { scales }: Traits, holders: Lists) => {
	for (const [trait, amount] of amounts) {
		for (
			let at = holders.starts[trait] ?? 0, end = holders.starts[trait + 1] ?? 0;
			at < end;
			at++
		) {
			const row = holders.values[at] ?? 0
			addTo(tally, row, amount * (scales[row] ?? 0))
		}
	}
}

/** What each row shares with the liked works. The result is good until the next call. */
export const tallyLikes = ({ taste: { index, affinities }, medium, liked, constants }: Outlook) => {
	if (tallies.themes.rows.length < index.ids.length) tallies = emptyTallies(index.ids.length)
	const { start, end } = index.spans[medium]
	for (const tally of Object.values(tallies)) tally.peaks.fill(0)

	const tallyTraits = (tally: Tally, anchors: Anchor[], traits: Traits, most: number) => {
		const holders = traits.holders[medium]
		spread(tally, strongestTraits(anchors, traits, holders, most), traits, holders)
	}
	tallyTraits(tallies.themes, liked, index.themes, MOST_THEMES)
	const lately = liked.map(anchor => forTies(anchor, constants))
	tallyTraits(tallies.ties, lately, index.ties, MOST_TIES)

	for (const anchor of liked) {
		const links = linksFrom(affinities, anchor.row)
		for (let at = links.start; at < links.end; at++) {
			const row = affinities.links.values[at] ?? -1
			if (row < start || row >= end) continue
			addTo(tallies.learned, row, anchor.weight * (affinities.strengths[at] ?? 0))
		}
	}
	return tallies
}

/** What a row shares with the disliked works. Few rows get far enough to be asked about. */
export const sharedWithDislikes = ({ taste: { index }, medium, disliked }: Outlook) => {
	const themes = strongestTraits(disliked, index.themes, index.themes.holders[medium], Infinity)
	const ties = strongestTraits(disliked, index.ties, index.ties.holders[medium], Infinity)
	return (row: number) => amountHeld(index.themes, row, themes) + amountHeld(index.ties, row, ties)
}
