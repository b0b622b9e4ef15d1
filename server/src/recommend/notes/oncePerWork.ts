import type { CatalogueWork } from '../../catalogue/work.ts'

/** The same works are picked and cited for many people, so what is read from one is kept with it. */
export const oncePerWork = <Result>(read: (work: CatalogueWork) => Result) => {
	const kept = new WeakMap<CatalogueWork, Result>()
	return (work: CatalogueWork) => {
		if (!kept.has(work)) kept.set(work, read(work))
		return kept.get(work) as Result
	}
}
