import { normaliseTitle } from './names.ts'
import type { CatalogueWork } from './work.ts'

/** Notes titles as works stream past, so that lists sort by title without reading any work. */
export const createAlphabet = () => {
	const titles: { id: string; title: string }[] = []
	return {
		async *noting(works: AsyncIterable<CatalogueWork>) {
			for await (const work of works) {
				titles.push({ id: work.id, title: normaliseTitle(work.title) })
				yield work
			}
		},

		placesByRow(rowOf: ReadonlyMap<string, number>) {
			const places = new Int32Array(titles.length)
			const collator = new Intl.Collator('en', { numeric: true })
			titles.sort((a, b) => collator.compare(a.title, b.title))
			for (const [place, { id }] of titles.entries()) places[rowOf.get(id) ?? 0] = place
			return places
		}
	}
}
