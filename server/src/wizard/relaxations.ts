import {
	LENGTH_RANGES,
	WIZARD_RESULTS,
	type Genre,
	type Relaxation,
	type WizardAnswers
} from '@tercet/contract'
import { rowsIn, type RowSet } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { conditionsOf } from './conditions.ts'
import { countMatches } from './counts.ts'
import { boundsOf, type Bound } from './lengths.ts'

interface Shortfall {
	index: WorkIndex
	request: WizardAnswers
	total: number
	candidates: RowSet
	/** The candidates with no service filter, if one is in force. */
	anywhere: RowSet | undefined
	favouriteGenres: Genre[]
}

const anyLength = (request: WizardAnswers): WizardAnswers => {
	const { maxRuntimeMin, maxSeasons, maxEpisodeMin, minPages, maxPages, ...rest } = request
	return rest
}

/** By what factor the limits must stretch to admit a row: Infinity if no valid limit would. */
const stretchFor = (bounds: Bound[], row: number) =>
	bounds.reduce((stretch, { values, min, max, most }) => {
		const value = values[row] ?? 0
		if (value > Math.max(max, LENGTH_RANGES[most].max)) return Infinity
		return Math.max(stretch, min / value, value / max)
	}, 1)

const stretchedTo = (request: WizardAnswers, bounds: Bound[], rows: number[]) => {
	const stretched = { ...request }
	for (const { values, min, max, least, most } of bounds) {
		const lengths = rows.map(row => values[row] ?? 0)
		if (Math.max(...lengths) > max) stretched[most] = Math.max(...lengths)
		if (least && Math.min(...lengths) < min) stretched[least] = Math.min(...lengths)
	}
	return stretched
}

/** The least stretch that adds a work, the least that makes five, and no limit at all. */
const longerLengths = ({ index, request, total, candidates }: Shortfall) => {
	const bounds = boundsOf(index, request.medium, request)
	const nearest = [
		...rowsIn(conditionsOf(index, request).meeting(candidates, 'genre', 'subcategory'))
	]
		.map(row => ({ row, stretch: stretchFor(bounds, row) }))
		.filter(({ stretch }) => stretch > 1 && stretch < Infinity)
		.sort((a, b) => a.stretch - b.stretch)
		.slice(0, WIZARD_RESULTS - total)
		.map(({ row }) => row)
	return [
		stretchedTo(request, bounds, nearest.slice(0, 1)),
		stretchedTo(request, bounds, nearest),
		anyLength(request)
	]
}

/** One of their favourites if any would help, and then the one with most to offer. */
const extraGenre = ({ index, request, total, candidates, favouriteGenres }: Shortfall) => {
	const isFavourite = (id: Genre) => Number(favouriteGenres.includes(id))
	return countMatches(index, candidates, request)
		.genres.filter(({ count }) => count > total)
		.sort((a, b) => isFavourite(b.id) - isFavourite(a.id) || b.count - a.count)[0]?.id
}

export const findRelaxations = (shortfall: Shortfall): Relaxation[] => {
	const { index, request, total, candidates, anywhere } = shortfall
	const relax = (kind: Relaxation['kind'], relaxed: WizardAnswers, rows = candidates) => ({
		kind,
		request: relaxed,
		adds: conditionsOf(index, relaxed).matchesAmong(rows).total - total
	})

	const found: Relaxation[] = []
	for (const longer of longerLengths(shortfall)) {
		const before = found.at(-1)?.adds ?? 0
		if (total + before >= WIZARD_RESULTS) break
		const relaxation = relax('length', longer)
		if (relaxation.adds > before) found.push(relaxation)
	}

	found.push(relax('subcategories', { ...request, subcategories: [] }))
	if (anywhere) found.push(relax('services', { ...request, onlyMyServices: false }, anywhere))
	if (found.every(({ adds }) => adds === 0)) {
		const loosest = { ...anyLength(request), subcategories: [], onlyMyServices: false }
		found.push(relax('everything', loosest, anywhere))
	}
	const genre = extraGenre(shortfall)
	if (genre) found.push(relax('genres', { ...request, genres: [...request.genres, genre] }))

	return found.filter(({ adds }) => adds > 0)
}
