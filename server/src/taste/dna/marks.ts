import { GENRE_IDS, type GenreWeights, type InteractionKind, type Medium } from '@tercet/contract'
import { addOverBits, zeroByBit } from '../../recommend/masks.ts'
import type { TimedInteraction } from '../../recommend/person.ts'
import { mediumOf, type WorkIndex } from '../../recommend/workIndex.ts'

const POINTS: Record<InteractionKind, number> = {
	like: 2,
	watched: 1,
	read: 1,
	dislike: -1,
	watchlist: 0
}

/** A work that someone rated or finished. A year or a length of 0 is unknown. */
export interface MarkedWork {
	medium: Medium
	genres: number
	tones: number
	year: number
	runtimeMin: number
	pages: number
	points: number
	disliked: boolean
}

const unmarked = (index: WorkIndex, row: number): MarkedWork => ({
	medium: mediumOf(index, row),
	genres: index.genres[row] ?? 0,
	tones: index.tones[row] ?? 0,
	year: index.year[row] ?? 0,
	runtimeMin: index.runtimeMin[row] ?? 0,
	pages: index.pages[row] ?? 0,
	points: 0,
	disliked: false
})

export const markedWorks = (index: WorkIndex, interactions: readonly TimedInteraction[]) => {
	const works = new Map<number, MarkedWork>()
	for (const { workId, kind } of interactions) {
		const row = index.rowOf.get(workId)
		if (row === undefined || kind === 'watchlist') continue
		const work = works.get(row) ?? unmarked(index, row)
		work.points += POINTS[kind]
		work.disliked ||= kind === 'dislike'
		works.set(row, work)
	}
	return [...works.values()]
}

/** Each genre's share of the points. Those at or below zero are left out before sharing. */
export const weighGenres = (works: readonly MarkedWork[]): GenreWeights => {
	const points = zeroByBit()
	for (const work of works) addOverBits(points, work.genres, work.points)
	const earned = GENRE_IDS.map((genre, bit) => ({ genre, sum: points[bit] ?? 0 })).filter(
		({ sum }) => sum > 0
	)
	const total = earned.reduce((all, { sum }) => all + sum, 0)
	return Object.fromEntries(earned.map(({ genre, sum }) => [genre, sum / total]))
}

/** The share of the works for which something holds, which is 0 when there are none. */
export const shareOf = (works: readonly MarkedWork[], holds: (work: MarkedWork) => unknown) =>
	works.length === 0 ? 0 : works.filter(holds).length / works.length
