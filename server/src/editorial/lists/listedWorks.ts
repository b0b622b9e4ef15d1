import type { Catalogue } from '../../catalogue/catalogue.ts'
import type { Viewer } from '../../catalogue/presentWork.ts'
import { uniqueBy } from '../../platform/lists.ts'
import type { ListOutline } from './listRows.ts'

/** A list's works in order, less any that have since been retired or merged into another. */
export const listedWorks = async (catalogue: Catalogue, workIds: string[], viewer: Viewer) => {
	const found = await catalogue.read(workIds)
	const works = workIds.flatMap(id => found.get(id) ?? []).filter(({ retired }) => !retired)
	return uniqueBy(works, ({ id }) => id).map(work => catalogue.present(work, viewer))
}

export const presentList = async (
	catalogue: Catalogue,
	{ workIds, ...list }: ListOutline,
	viewer: Viewer
) => ({
	...list,
	works: await listedWorks(catalogue, workIds, viewer)
})
