import type { Catalogue } from '../../catalogue/catalogue.ts'
import { SECOND } from '../../platform/clock.ts'
import type { Job } from '../../platform/jobs.ts'
import type { Platform } from '../../platform/platform.ts'
import { folderStamp, isModelOff, modelFolder } from '../model/folder.ts'
import { ModelFailure } from '../model/modelProcess.ts'
import { embedCatalogue } from './embedCatalogue.ts'

const PROGRESS_EVERY = 30 * SECOND

/** One process at a time embeds for all of them, at low priority. */
export const embeddingJobs = (platform: Platform, catalogue: Catalogue): Job[] => {
	const { settings, log, now } = platform
	let settled = ''
	let reportedAt = 0

	const onProgress = (done: number, of: number) => {
		if (now() - reportedAt < PROGRESS_EVERY) return
		reportedAt = now()
		log.info({ done, of }, 'embedding works')
	}

	const run = async (signal: AbortSignal) => {
		const snapshot = catalogue.snapshot()
		const stamp = await folderStamp(modelFolder(settings))
		const task = `${snapshot.version} ${stamp}`
		if (!stamp || task === settled) return
		try {
			const options = { processes: 1, inBackground: true, signal, onProgress }
			const works = await embedCatalogue(platform, snapshot, options)
			if (works > 0) log.info({ works }, 'works embedded')
			settled = task
		} catch (error) {
			// The same files would only fail again.
			if (error instanceof ModelFailure) settled = task
			if (!signal.aborted) log.error({ err: error }, 'works cannot be embedded')
		}
	}

	return isModelOff(settings) ? [] : [{ name: 'embed-catalogue', every: 3 * SECOND, run }]
}
