import { LRUCache } from 'lru-cache'
import { SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { presentWork, type Viewer } from './presentWork.ts'
import { loadSnapshot } from './snapshot.ts'
import type { CatalogueWork } from './work.ts'
import { catalogueVersion, readWorks } from './works.ts'

const WORKS_KEPT_IN_MEMORY = 2000

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>

/** This process's view of the catalogue. It follows imports and corrections with no restart. */
export const openCatalogue = async (platform: Platform) => {
	const { db, log } = platform
	const closing = new AbortController()

	const load = async (version: string) => ({
		snapshot: await loadSnapshot(platform, version, closing.signal),
		works: new LRUCache<string, CatalogueWork>({ max: WORKS_KEPT_IN_MEMORY })
	})
	let current = await load(await catalogueVersion(db))

	const catchUp = async () => {
		const version = await catalogueVersion(db)
		if (version === current.snapshot.version) return
		current = await load(version)
		log.info({ works: current.snapshot.index.ids.length }, 'catalogue changed')
	}

	let lastRefresh = Promise.resolve()
	const refresh = () => (lastRefresh = lastRefresh.then(catchUp, catchUp))

	const read = async (ids: readonly string[]) => {
		const { works } = current
		const found = new Map<string, CatalogueWork>()
		for (const id of ids) {
			const work = works.get(id)
			if (work) found.set(id, work)
		}
		const missing = ids.filter(id => !found.has(id))
		for (const [id, work] of missing.length > 0 ? await readWorks(db, missing) : []) {
			works.set(id, work)
			found.set(id, work)
		}
		return found
	}

	const readOne = async (id: string) => {
		const work = (await read([id])).get(id)
		if (!work) throw new Refusal(404, 'unknown-work', 'That work is not in the catalogue.')
		return work
	}

	const present = (work: CatalogueWork, viewer?: Viewer) =>
		presentWork(work, viewer, current.snapshot.directory)

	return {
		snapshot: () => current.snapshot,
		/** Resolves once the snapshot holds every change committed before the call. */
		refresh,
		/** Works by the id asked for, which may be an alias. Unknown ids are left out. */
		read,
		readOne,
		present,

		/** Gives each row its work as the viewer sees it, keeping their order. */
		async attachWorks<Row extends { workId: string }>(rows: readonly Row[], viewer?: Viewer) {
			const works = await read(rows.map(({ workId }) => workId))
			return rows.flatMap(row => {
				const work = works.get(row.workId)
				return work ? [{ ...row, work: present(work, viewer) }] : []
			})
		},

		watch: { name: 'watch-catalogue', every: SECOND, everywhere: true, run: refresh } satisfies Job,

		async close() {
			closing.abort()
			await Promise.allSettled([lastRefresh])
		}
	}
}
