import { type Medium, perMedium } from '@tercet/contract'
import { addAt, type Lists, numberIn, packLists } from '../lists.ts'

/** Things that works can have in common, numbered, and listed both ways. */
export interface Traits {
	ofWork: Lists
	/** For each trait, the rows of its best-known pickable works. */
	holders: Record<Medium, Lists>
	/** Two works are as alike as the weights of the traits they share, times both their scales. */
	weights: Float32Array
	scales: Float32Array
}

/** The sum of `amounts` over a row's traits, times its scale. */
export const amountHeld = (
	{ ofWork, scales }: Traits,
	row: number,
	amounts: ReadonlyMap<number, number>
) => {
	if (amounts.size === 0) return 0
	let sum = 0
	for (let at = ofWork.starts[row] ?? 0, end = ofWork.starts[row + 1] ?? 0; at < end; at++) {
		sum += amounts.get(ofWork.values[at] ?? 0) ?? 0
	}
	return sum * (scales[row] ?? 0)
}

/** Adds a row's traits to `amounts`, so that `amountHeld` gives `share` of its likeness to a work. */
export const addTraits = (
	amounts: Map<number, number>,
	{ ofWork, weights, scales }: Traits,
	row: number,
	share: number
) => {
	for (let at = ofWork.starts[row] ?? 0, end = ofWork.starts[row + 1] ?? 0; at < end; at++) {
		const trait = ofWork.values[at] ?? 0
		const amount = share * (weights[trait] ?? 0) * (scales[row] ?? 0)
		amounts.set(trait, (amounts.get(trait) ?? 0) + amount)
	}
	return amounts
}

export interface Holder {
	medium: Medium
	pickable: boolean
}

/** Keeps the work done for one person the same however large the catalogue grows. */
const HOLDERS_PER_MEDIUM = 400

export const countHolders = (lists: readonly (readonly number[])[], traitCount: number) => {
	const counts = new Int32Array(traitCount)
	for (const list of lists) for (const trait of list) addAt(counts, trait, 1)
	return counts
}

/** Drops the traits that only one work has, since they link nothing. */
export const indexTraits = (
	works: readonly Holder[],
	{ lists, traitCount }: { lists: readonly (readonly number[])[]; traitCount: number },
	weigh: (trait: number, holderCount: number) => number
): Traits => {
	const counts = countHolders(lists, traitCount)
	const kept = new Map<number, number>()
	const shared = lists.map(list =>
		list.filter(trait => (counts[trait] ?? 0) > 1).map(trait => numberIn(kept, trait))
	)
	const holders = perMedium(medium => {
		const rows = Array.from(kept, (): number[] => [])
		for (const [row, work] of works.entries()) {
			if (work.medium !== medium || !work.pickable) continue
			for (const trait of shared[row] ?? []) rows[trait]?.push(row)
		}
		return packLists(rows.map(list => list.slice(0, HOLDERS_PER_MEDIUM)))
	})
	const weights = Float32Array.from(kept.keys(), trait => weigh(trait, counts[trait] ?? 0))
	return {
		ofWork: packLists(shared),
		holders,
		weights,
		scales: new Float32Array(works.length).fill(1)
	}
}
