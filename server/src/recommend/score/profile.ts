import { addOverBits, type ByBit, countBits, sumOverBits, zeroByBit } from '../masks.ts'
import type { WorkIndex } from '../workIndex.ts'
import type { Anchor } from './anchors.ts'

/** The mean of the anchors' unit vectors of genres or of tones. */
export const profileOf = (masks: Int32Array, anchors: readonly Anchor[]) => {
	const profile = zeroByBit()
	for (const { row, weight } of anchors) {
		const mask = masks[row] ?? 0
		addOverBits(profile, mask, weight / Math.sqrt(countBits(mask)))
	}
	return profile
}

/** A work's mean cosine with the anchors behind a profile. */
export const overlap = (profile: ByBit, mask: number) =>
	mask === 0 ? 0 : sumOverBits(profile, mask) / Math.sqrt(countBits(mask))

/** Also the most that any work can overlap with it. */
export const lengthOf = (profile: ByBit) =>
	Math.sqrt(profile.reduce((sum, value) => sum + value * value, 0))

const FIRST_YEAR = 1890
const YEARS = 170
const YEARS_TO_FADE = 4

const yearSlot = (year: number) => Math.min(Math.max(year - FIRST_YEAR, 0), YEARS - 1)

/** For each year, how near it is to the years of the anchors, from 0 to 1. */
export const eraOf = ({ year }: WorkIndex, anchors: readonly Anchor[]) => {
	const era = new Array<number>(YEARS).fill(0)
	for (const { row, weight } of anchors) {
		const slot = yearSlot(year[row] ?? 0)
		if (year[row]) era[slot] = (era[slot] ?? 0) + weight
	}
	// One pass each way spreads every year's weight over its neighbours, fading with distance.
	const fade = Math.exp(-1 / YEARS_TO_FADE)
	for (let slot = 1; slot < YEARS; slot++)
		era[slot] = (era[slot] ?? 0) + fade * (era[slot - 1] ?? 0)
	for (let slot = YEARS - 2; slot >= 0; slot--) {
		era[slot] = (1 - fade * fade) * (era[slot] ?? 0) + fade * (era[slot + 1] ?? 0)
	}
	return era
}

export const nearnessInYears = (era: readonly number[], year: number) =>
	year === 0 ? 0 : Math.sqrt(era[yearSlot(year)] ?? 0)
