import { MINUTE } from '../../platform/clock.ts'
import type { Platform } from '../../platform/platform.ts'
import { folderStamp, isModelOff, modelFolder } from './folder.ts'
import { startModelProcess, type ModelProcess } from './modelProcess.ts'

export type Model = ModelProcess & { dimensions: number }

const RETRY_AFTER = 10 * MINUTE
const FALLBACK = 'search and mood use the text index alone (`tercet catalogue index` fetches it)'

/** Keeps one model process running from disk, for as long as the files there allow. */
export const createModelKeeper = ({ settings, log, now }: Platform) => {
	const folder = modelFolder(settings)
	let model: Model | undefined
	let failed: { stamp: string; until: number } | undefined

	const start = async (stamp: string) => {
		const started = startModelProcess(folder)
		try {
			model = { ...started, dimensions: (await started.embed('')).length }
			failed = undefined
			log.info({ model: settings.TERCET_MODEL }, 'model loaded')
		} catch (err) {
			started.stop()
			failed = { stamp, until: now() + RETRY_AFTER }
			log.error({ err, folder }, `the model cannot be loaded, so ${FALLBACK}`)
		}
	}

	const current = () => (model?.isRunning() ? model : undefined)

	return {
		current,
		isUnavailable: () => isModelOff(settings) || failed !== undefined,

		/** Loads the model if it is not running. Files that failed are left alone until they change. */
		async ensure() {
			if (isModelOff(settings) || current()) return current()
			const stamp = await folderStamp(folder)
			if (failed?.stamp === stamp && now() < failed.until) return undefined
			if (stamp) await start(stamp)
			else {
				failed = { stamp, until: Infinity }
				log.warn({ folder }, `the model is not on disk yet, so ${FALLBACK}`)
			}
			return current()
		},

		stop: () => model?.stop()
	}
}
