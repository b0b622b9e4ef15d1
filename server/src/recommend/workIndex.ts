import { MEDIA, type Medium, perMedium, SUBCATEGORY_IDS } from '@tercet/contract'
import type { CatalogueWork } from '../catalogue/work.ts'
import { indexFranchises, partOf } from './indexing/franchises.ts'
import { standings } from './indexing/standing.ts'
import { createThemeReader } from './indexing/themes.ts'
import { createTieReader } from './indexing/ties.ts'
import type { Traits } from './indexing/traits.ts'
import { type Lists, numberIn, packLists } from './lists.ts'
import { genreMask, toneMask } from './masks.ts'
import { addRow, emptyRowSet, peaksOf, type RowSet } from './rowSet.ts'

/** The catalogue as ranking reads it: a row a work, by medium and then best known first. */
export interface WorkIndex {
	ids: string[]
	/** By id or alias. */
	rowOf: Map<string, number>
	spans: Record<Medium, { start: number; end: number }>
	/** Recommendable and not retired. */
	pickable: RowSet
	/** By country, then service. */
	flatrate: Map<string, Map<string, RowSet>>
	genres: Int32Array
	tones: Int32Array
	/** Positions in `SUBCATEGORY_IDS`. */
	subcategories: Lists
	/** In these five, 0 means unknown. */
	year: Int16Array
	runtimeMin: Uint16Array
	seasons: Uint16Array
	episodeMin: Uint16Array
	pages: Uint16Array
	/** How many rated it, and how highly: both from 0 to 1, within the work's medium. */
	popularity: Float32Array
	acclaim: Float32Array
	peaks: { popularity: Float32Array; acclaim: Float32Array }
	themes: Traits
	ties: Traits
	/** A number that the parts of one franchise share. */
	franchise: Int32Array
	/** The row of the part to see first, or a negative number. */
	earlierPart: Int32Array
}

export const mediumOf = ({ spans }: WorkIndex, row: number): Medium => {
	if (row < spans.film.end) return 'film'
	return row < spans.series.end ? 'series' : 'book'
}

const LONGEST = 2 ** 16 - 1

const indexFlatrate = (works: readonly { services: number[] }[], names: Iterable<string>) => {
	const flatrate: WorkIndex['flatrate'] = new Map()
	const sets = Array.from(names, name => {
		const [country = '', serviceId = ''] = name.split(' ')
		const services = flatrate.get(country) ?? new Map<string, RowSet>()
		const rows = emptyRowSet(works.length)
		flatrate.set(country, services.set(serviceId, rows))
		return rows
	})
	for (const [row, { services }] of works.entries()) {
		for (const rows of services.flatMap(service => sets[service] ?? [])) addRow(rows, row)
	}
	return flatrate
}

export const buildWorkIndex = async (
	source: Iterable<CatalogueWork> | AsyncIterable<CatalogueWork>,
	aliases: ReadonlyMap<string, string> = new Map()
): Promise<WorkIndex> => {
	const themes = createThemeReader()
	const ties = createTieReader()
	const services = new Map<string, number>()
	const read = (work: CatalogueWork) => ({
		id: work.id,
		medium: work.medium,
		pickable: work.recommendable && !work.retired,
		services: work.offers
			.filter(offer => offer.type === 'flatrate')
			.map(offer => numberIn(services, `${offer.country} ${offer.serviceId}`)),
		genres: genreMask(work.genres),
		tones: toneMask(work.tones),
		subcategories: work.subcategories.map(id => SUBCATEGORY_IDS.indexOf(id)),
		year: work.year ?? 0,
		runtimeMin: work.runtimeMin,
		seasons: work.seasons,
		episodeMin: work.episodeMin,
		pages: work.pages,
		rating: work.rating,
		ratingCount: work.ratingCount ?? 0,
		themes: themes.read(work),
		ties: ties.read(work),
		part: partOf(work)
	})

	const byMedium = perMedium((): ReturnType<typeof read>[] => [])
	for await (const work of source) byMedium[work.medium].push(read(work))
	const shelves = MEDIA.map(medium =>
		byMedium[medium].sort((a, b) => b.ratingCount - a.ratingCount)
	)
	const works = shelves.flat()
	const standing = shelves.flatMap(standings)
	const popularity = Float32Array.from(standing, work => work.popularity)
	const acclaim = Float32Array.from(standing, work => work.acclaim)

	const rowOf = new Map(works.map((work, row) => [work.id, row]))
	for (const [alias, id] of aliases) {
		const row = rowOf.get(id)
		if (row !== undefined) rowOf.set(alias, row)
	}
	const pickable = emptyRowSet(works.length)
	for (const [row, work] of works.entries()) if (work.pickable) addRow(pickable, row)
	const lengths = (field: 'runtimeMin' | 'seasons' | 'episodeMin' | 'pages') =>
		Uint16Array.from(works, work => Math.min(work[field] ?? 0, LONGEST))

	let end = 0
	return {
		ids: works.map(work => work.id),
		rowOf,
		spans: perMedium(medium => ({ start: end, end: (end += byMedium[medium].length) })),
		pickable,
		flatrate: indexFlatrate(works, services.keys()),
		genres: Int32Array.from(works, work => work.genres),
		tones: Int32Array.from(works, work => work.tones),
		subcategories: packLists(works.map(work => work.subcategories)),
		year: Int16Array.from(works, work => work.year),
		runtimeMin: lengths('runtimeMin'),
		seasons: lengths('seasons'),
		episodeMin: lengths('episodeMin'),
		pages: lengths('pages'),
		popularity,
		acclaim,
		peaks: { popularity: peaksOf(popularity), acclaim: peaksOf(acclaim) },
		themes: themes.index(works),
		ties: ties.index(works),
		...indexFranchises(works)
	}
}
