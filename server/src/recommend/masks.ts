import { GENRE_IDS, TONE_IDS } from '@tercet/contract'

const maskOver =
	<Id>(all: readonly Id[]) =>
	(ids: readonly Id[]) =>
		ids.reduce((mask, id) => mask | (1 << all.indexOf(id)), 0)

/** Genres and tones are held a bit each, in the taxonomy's order. */
export const genreMask = maskOver(GENRE_IDS)
export const toneMask = maskOver(TONE_IDS)

export const FAMILY_MASK = genreMask(['family'])

export const lowestBit = (mask: number) => 31 - Math.clz32(mask & -mask)

/** Adds the bits up in twos, fours and eights, which takes as long for a full word as an empty one. */
export const countBits = (mask: number) => {
	const twos = mask - ((mask >>> 1) & 0x55555555)
	const fours = (twos & 0x33333333) + ((twos >>> 2) & 0x33333333)
	return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24
}

/** A number for each genre or each tone. */
export type ByBit = number[]

export const zeroByBit = (): ByBit => new Array<number>(32).fill(0)

export const sumOverBits = (values: ByBit, mask: number) => {
	let sum = 0
	for (let rest = mask; rest !== 0; rest &= rest - 1) sum += values[lowestBit(rest)] ?? 0
	return sum
}

export const addOverBits = (values: ByBit, mask: number, amount: number) => {
	for (let rest = mask; rest !== 0; rest &= rest - 1) {
		const bit = lowestBit(rest)
		values[bit] = (values[bit] ?? 0) + amount
	}
}
