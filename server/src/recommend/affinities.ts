import type { Lists } from './lists.ts'
import { peaksOf } from './rowSet.ts'
import type { WorkIndex } from './workIndex.ts'

/** What training found in people's histories. It names works, never people. */
export interface Learned {
	workIds: string[]
	/** For each of `workIds`, the positions of the works that people pair with it. */
	links: Lists
	/** Runs beside `links.values`. */
	strengths: Float32Array
	/** For each of `workIds`, its likes, weighted so that no one person counts for much. */
	votes: Float32Array
}

/** The same in the rows of one index. */
export interface Affinities extends Pick<Learned, 'links' | 'strengths'> {
	/** From a row to the position of its links. A link to a work that has gone is -1. */
	listOf: Map<number, number>
	/** For each row, how liked it is here, from 0 to 1. */
	favour: Float32Array
	favourPeaks: Float32Array
}

export const NO_AFFINITIES: Affinities = {
	listOf: new Map(),
	links: { starts: new Int32Array(1), values: new Int32Array() },
	strengths: new Float32Array(),
	favour: new Float32Array(),
	favourPeaks: new Float32Array()
}

/** Favour starts to tell at this many votes, so a handful of people cannot steer everyone. */
const FEW_VOTES = 2
const FAVOUR_RANGE = 12

export const affinitiesIn = (index: WorkIndex, learned: Learned): Affinities => {
	const rows = learned.workIds.map(id => index.rowOf.get(id) ?? -1)
	const favour = new Float32Array(index.ids.length)
	const listOf = new Map<number, number>()
	for (const [position, row] of rows.entries()) {
		if (row < 0 || listOf.has(row)) continue
		listOf.set(row, position)
		favour[row] = learned.votes[position] ?? 0
	}
	for (const { start, end } of Object.values(index.spans)) {
		const votes = favour.subarray(start, end)
		const unit = FEW_VOTES + votes.reduce((most, each) => Math.max(most, each), 0) / FAVOUR_RANGE
		votes.set(votes.map(each => Math.log1p(each / unit) / Math.log1p(FAVOUR_RANGE)))
	}
	const values = learned.links.values.map(position => rows[position] ?? -1)
	return {
		listOf,
		links: { ...learned.links, values },
		strengths: learned.strengths,
		favour,
		favourPeaks: peaksOf(favour)
	}
}

/** Where a row's links lie in `links.values` and `strengths`. */
export const linksFrom = ({ listOf, links }: Affinities, row: number) => {
	const position = listOf.get(row)
	if (position === undefined) return { start: 0, end: 0 }
	return { start: links.starts[position] ?? 0, end: links.starts[position + 1] ?? 0 }
}

export const strengthOfLink = (affinities: Affinities, from: number, to: number) => {
	const { start, end } = linksFrom(affinities, from)
	for (let at = start; at < end; at++) {
		if (affinities.links.values[at] === to) return affinities.strengths[at] ?? 0
	}
	return 0
}
