import { LRUCache } from 'lru-cache'
import { SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import { patchIndex } from '../recommend/patchIndex.ts'
import { buildWorkIndex, type WorkIndex } from '../recommend/workIndex.ts'
import { presentWork, type Viewer } from './presentWork.ts'
import { loadSnapshot, type Snapshot } from './snapshot.ts'
import type { CatalogueWork } from './work.ts'
import { catalogueVersion, readWorks } from './works.ts'

const WORKS_KEPT_IN_MEMORY = 2000

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>

/** This process's view of the catalogue. It follows imports and corrections with no restart. */
export const openCatalogue = async (platform: Platform) => {
	const { db, log } = platform
	const closing = new AbortController()

	const createState = (snapshot: Snapshot) => ({
		snapshot,
		works: new LRUCache<string, CatalogueWork>({ max: WORKS_KEPT_IN_MEMORY })
	})
	let current = createState(
		await loadSnapshot(platform, await catalogueVersion(db), closing.signal)
	)
	let patchesSinceRebuildStart: WorkIndex[] = []

	const rebuildIfChanged = async () => {
		patchesSinceRebuildStart = []
		const version = await catalogueVersion(db)
		if (version === current.snapshot.version) return
		const snapshot = await loadSnapshot(platform, version, closing.signal)
		// The rebuild may have read these works before they changed.
		for (const patch of patchesSinceRebuildStart) patchIndex(snapshot.index, patch)
		current = createState(snapshot)
		log.info({ works: snapshot.index.ids.length }, 'catalogue changed')
	}

	const reloadWorks = async (ids: readonly string[]) => {
		const patch = await buildWorkIndex((await readWorks(db, ids)).values())
		patchesSinceRebuildStart.push(patch)
		const { snapshot } = current
		patchIndex(snapshot.index, patch)
		// A new index object invalidates the caches that are keyed by it.
		current = createState({ ...snapshot, index: { ...snapshot.index } })
	}

	let lastRefresh = Promise.resolve()
	const refresh = () => (lastRefresh = lastRefresh.then(rebuildIfChanged, rebuildIfChanged))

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
		/** Applies committed changes of these works to reads and filters, ahead of the next `refresh`. */
		reloadWorks,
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
