import type { LengthLimits, Medium } from '@tercet/contract'
import { addRow, emptyRowSet } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'

interface Measure {
	column: 'runtimeMin' | 'seasons' | 'episodeMin' | 'pages'
	least?: keyof LengthLimits
	most: keyof LengthLimits
}

const MEASURES: Record<Medium, Measure[]> = {
	film: [{ column: 'runtimeMin', most: 'maxRuntimeMin' }],
	series: [
		{ column: 'seasons', most: 'maxSeasons' },
		{ column: 'episodeMin', most: 'maxEpisodeMin' }
	],
	book: [{ column: 'pages', least: 'minPages', most: 'maxPages' }]
}

export type Bound = ReturnType<typeof boundsOf>[number]

export const boundsOf = (index: WorkIndex, medium: Medium, limits: LengthLimits) =>
	MEASURES[medium].flatMap(({ column, least, most }) => {
		const [min, max] = [least && limits[least], limits[most]]
		if (min === undefined && max === undefined) return []
		// An unknown length is held as 0, and fails every limit.
		return { least, most, values: index[column], min: Math.max(min ?? 1, 1), max: max ?? Infinity }
	})

const isWithin = (bounds: Bound[], row: number) => {
	for (const { values, min, max } of bounds) {
		const value = values[row] ?? 0
		if (value < min || value > max) return false
	}
	return true
}

export const rowsWithin = ({ ids, spans }: WorkIndex, medium: Medium, bounds: Bound[]) => {
	const rows = emptyRowSet(ids.length)
	const { start, end } = spans[medium]
	for (let row = start; row < end; row++) if (isWithin(bounds, row)) addRow(rows, row)
	return rows
}
