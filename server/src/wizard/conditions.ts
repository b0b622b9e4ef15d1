import {
	SUBCATEGORY_IDS,
	type LengthLimits,
	type Medium,
	type WizardAnswers
} from '@tercet/contract'
import { countBits, genreMask, lowestBit } from '../recommend/masks.ts'
import { addRow, type RowSet } from '../recommend/rowSet.ts'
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

export const isWithin = (bounds: Bound[], row: number) => {
	for (const { values, min, max } of bounds) {
		const value = values[row] ?? 0
		if (value < min || value > max) return false
	}
	return true
}

/** The wizard's answers as tests on a row of the index. */
export const conditionsOf = (index: WorkIndex, answers: WizardAnswers) => {
	const { genres, subcategories = [] } = answers
	const chosenGenres = genreMask(genres)
	const isChosen = Uint8Array.from(SUBCATEGORY_IDS, id => Number(subcategories.includes(id)))
	const bounds = boundsOf(index, answers.medium, answers)
	const { starts, values } = index.subcategories

	const genresMet = (row: number) => (index.genres[row] ?? 0) & chosenGenres
	const subcategoriesMet = (row: number) => {
		let met = 0
		for (let at = starts[row] ?? 0; at < (starts[row + 1] ?? 0); at++) {
			met += isChosen[values[at] ?? 0] ?? 0
		}
		return met
	}

	const hasGenre = (row: number) => chosenGenres === 0 || genresMet(row) !== 0
	const hasSubcategory = (row: number) => subcategories.length === 0 || subcategoriesMet(row) > 0
	const hasLength = (row: number) => isWithin(bounds, row)

	const matchesAmong = (candidates: RowSet) => {
		const rows: RowSet = new Int32Array(candidates.length)
		let total = 0
		for (let word = 0; word < candidates.length; word++) {
			for (let rest = candidates[word] ?? 0; rest !== 0; rest &= rest - 1) {
				const row = (word << 5) + lowestBit(rest)
				if (!hasGenre(row) || !hasLength(row) || !hasSubcategory(row)) continue
				addRow(rows, row)
				total++
			}
		}
		return { rows, total }
	}

	return {
		bounds,
		hasGenre,
		hasSubcategory,
		hasLength,
		matchesAmong,
		fit: (row: number) => countBits(genresMet(row)) + subcategoriesMet(row)
	}
}
