import { MEDIA, type Medium, perMedium, SUBCATEGORY_IDS } from '@tercet/contract'
import type { CatalogueWork } from '../catalogue/work.ts'
import { type Lists, packLists } from './lists.ts'
import { genreMask, toneMask } from './masks.ts'
import { addRow, emptyRowSet, type RowSet } from './rowSet.ts'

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
	/** Both from 0 to 1, within the work's medium. */
	popularity: Float32Array
	acclaim: Float32Array
}

export const buildWorkIndex = async (
	source: Iterable<CatalogueWork> | AsyncIterable<CatalogueWork>,
	aliases: ReadonlyMap<string, string> = new Map()
): Promise<WorkIndex> => {
	const works: CatalogueWork[] = []
	for await (const work of source) works.push({ ...work, summary: '', otherSummaries: [] })
	const order = (work: CatalogueWork) => MEDIA.indexOf(work.medium)
	works.sort((a, b) => order(a) - order(b) || (b.ratingCount ?? 0) - (a.ratingCount ?? 0))
	const before = (position: number) => works.filter(work => order(work) < position).length
	const spans = perMedium(medium => ({
		start: before(MEDIA.indexOf(medium)),
		end: before(MEDIA.indexOf(medium) + 1)
	}))
	const rowOf = new Map(works.map((work, row) => [work.id, row]))
	for (const [alias, id] of aliases) {
		const row = rowOf.get(id)
		if (row !== undefined) rowOf.set(alias, row)
	}
	const pickable = emptyRowSet(works.length)
	const flatrate: WorkIndex['flatrate'] = new Map()
	for (const [row, work] of works.entries()) {
		if (work.recommendable && !work.retired) addRow(pickable, row)
		for (const { country, serviceId, type } of work.offers) {
			if (type !== 'flatrate') continue
			const services = flatrate.get(country) ?? new Map<string, RowSet>()
			const rows = services.get(serviceId) ?? emptyRowSet(works.length)
			addRow(rows, row)
			flatrate.set(country, services.set(serviceId, rows))
		}
	}
	const popularity = Float32Array.from(
		works,
		work => ((work.ratingCount ?? 0) / (works[spans[work.medium].start]?.ratingCount || 1)) ** 0.2
	)
	return {
		ids: works.map(work => work.id),
		rowOf,
		spans,
		pickable,
		flatrate,
		genres: Int32Array.from(works, work => genreMask(work.genres)),
		tones: Int32Array.from(works, work => toneMask(work.tones)),
		subcategories: packLists(
			works.map(work => work.subcategories.map(id => SUBCATEGORY_IDS.indexOf(id)))
		),
		year: Int16Array.from(works, work => work.year ?? 0),
		runtimeMin: Uint16Array.from(works, work => work.runtimeMin ?? 0),
		seasons: Uint16Array.from(works, work => work.seasons ?? 0),
		episodeMin: Uint16Array.from(works, work => work.episodeMin ?? 0),
		pages: Uint16Array.from(works, work => work.pages ?? 0),
		popularity,
		acclaim: popularity.map((value, row) => (value * (works[row]?.rating ?? 6)) / 10)
	}
}
