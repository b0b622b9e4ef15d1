import { MEDIA, type Medium } from '@tercet/contract'
import { amountHeld } from '../indexing/traits.ts'
import { countBits, sumOverBits } from '../masks.ts'
import type { Taste } from '../taste.ts'
import type { WorkIndex } from '../workIndex.ts'
import { type Constants, OTHER_MEDIUM } from './constants.ts'
import type { Served } from './variety.ts'

/** A work from someone's history that candidates are compared with. The weights sum to 1 or less. */
export interface Anchor {
	row: number
	weight: number
	stepsAgo: number
}

/** How many works are taken from each medium. Older ones still count through Culture DNA. */
const LATEST = { own: 30, other: 12, disliked: 12 }
const MERELY_SEEN = 0.35
/** How sharply a like gives way to the others once the week's picks have answered it. */
const TURN_TAKING = 0.8
/** A pick with all of a like's themes answers it this many times over, beside one in its genres. */
const THEME_ANSWER = 3

const scaledToOne = (anchors: Anchor[], total: number) => {
	const sum = anchors.reduce((weights, anchor) => weights + anchor.weight, 0)
	for (const anchor of anchors) anchor.weight *= Math.min(total, 1) / sum
	return anchors
}

const timesAnswered = ({ genres, themes }: WorkIndex, served: Served, row: number) => {
	const mask = genres[row] ?? 0
	const byGenre = sumOverBits(served.genres, mask) / (countBits(mask) || 1)
	return byGenre + THEME_ANSWER * amountHeld(themes, row, served.themes)
}

/** How many older likes are recalled for each bulletin, and the recency that they are given. */
const RECALLED = { count: 3, stepsAgo: 2 }

/** The latest `limit` rows. Once bulletins have begun, older rows take turns to replace the last few. */
const selectRows = (enjoyed: readonly number[], limit: number, { rowSum }: Served) => {
	const latest = enjoyed.slice(0, limit).map((row, stepsAgo) => ({ row, stepsAgo }))
	if (rowSum === 0 || enjoyed.length <= limit) return latest
	const keptCount = limit - RECALLED.count
	const start = keptCount + (rowSum % (enjoyed.length - limit + 1))
	const recalled = enjoyed
		.slice(start, start + RECALLED.count)
		.map(row => ({ row, stepsAgo: RECALLED.stepsAgo }))
	return [...latest.slice(0, keptCount), ...recalled]
}

/** Their latest likes and viewings: the newer count more, and so do those of this medium. */
export const likedAnchors = (
	{ index, histories, verdicts }: Taste,
	medium: Medium,
	{ recency }: Constants,
	served: Served
) => {
	const anchors: Anchor[] = []
	let total = 0
	for (const from of MEDIA) {
		const isOwn = from === medium
		const rows = selectRows(histories[from].enjoyed, isOwn ? LATEST.own : LATEST.other, served)
		for (const { row, stepsAgo } of rows) {
			const liking = verdicts.get(row) === 'liked' ? 1 : MERELY_SEEN
			const turn = 1 / (1 + TURN_TAKING * timesAnswered(index, served, row))
			const weight = liking * turn ** 2 * (isOwn ? 1 : OTHER_MEDIUM) * (1 + stepsAgo) ** -recency
			anchors.push({ row, weight, stepsAgo })
			// With no other like to give way to, one gives way to the favourite genres.
			total += liking * turn
		}
	}
	return scaledToOne(anchors, total)
}

/** Interest in a franchise or an author fades faster than taste does. */
export const forTies = ({ row, weight, stepsAgo }: Anchor, { tiesFading }: Constants): Anchor => ({
	row,
	weight: weight / (1 + tiesFading * stepsAgo),
	stepsAgo
})

export const dislikedAnchors = ({ histories }: Taste, medium: Medium) => {
	const anchors = MEDIA.flatMap(from =>
		histories[from].disliked.slice(0, LATEST.disliked).map((row, stepsAgo) => ({
			row,
			stepsAgo,
			weight: (from === medium ? 1 : OTHER_MEDIUM) / Math.sqrt(1 + stepsAgo)
		}))
	)
	return scaledToOne(anchors, 1)
}
