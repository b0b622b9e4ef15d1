import type { SearchMode } from '@tercet/contract'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { loadIndex } from './indexes.ts'
import type { SemanticIndex } from './semantic/buildSemanticIndex.ts'
import { selectRows } from './semantic/vectorTable.ts'
import type { TextIndex } from './text/textIndex.ts'

/** A catalogue snapshot with its text index and, once a model has loaded, its semantic index. */
export interface Library extends Snapshot {
	text: TextIndex
	semantic?: SemanticIndex
}

export type Language = ReturnType<typeof createLanguage>

/** Up to this work count, a request waits for the text index of a changed catalogue. */
const MAX_BLOCKING_WORK_COUNT = 5000

/** Maps the previous vectors to the rows of `snapshot`, for use until the index is rebuilt. */
const remapSemanticIndex = (previous: Library | undefined, snapshot: Snapshot) => {
	if (!previous?.semantic) return undefined
	const { model, workVectors } = previous.semantic
	const previousRows = snapshot.index.ids.map(id => previous.index.rowOf.get(id))
	return { model, workVectors: selectRows(workVectors, previousRows) }
}

/** Holds the indexes for search and mood. Nothing loads until a request or one of `jobs` runs. */
export const createLanguage = (platform: Platform, catalogue: Catalogue) => {
	const { settings, log } = platform
	const isModelEnabled = settings.TERCET_MODEL !== 'off'
	const shutdown = new AbortController()
	let currentLibrary: Library | undefined
	let isLibraryInUse = isModelEnabled
	let cachedTextVersion = ''
	let semanticVersion = ''
	let hasModelFailed = false

	const loadLibrary = async () => {
		const snapshot = catalogue.snapshot()
		if (currentLibrary?.version === snapshot.version) return currentLibrary
		const text = await loadIndex(platform, 'text', snapshot, shutdown.signal)
		currentLibrary = { ...snapshot, text, semantic: remapSemanticIndex(currentLibrary, snapshot) }
		return currentLibrary
	}

	let lastLoad: Promise<unknown> = Promise.resolve()
	const queueLoad = () => {
		const load = lastLoad.then(loadLibrary, loadLibrary)
		lastLoad = load
		return load
	}

	const getMode = (): SearchMode => {
		if (!isModelEnabled || hasModelFailed) return 'lexical'
		return semanticVersion === catalogue.snapshot().version ? 'hybrid' : 'indexing'
	}

	const updateTextIndex = async (signal: AbortSignal) => {
		if (cachedTextVersion === catalogue.snapshot().version) return
		const abortLoad = () => shutdown.abort()
		signal.addEventListener('abort', abortLoad)
		const library = await queueLoad().finally(() => signal.removeEventListener('abort', abortLoad))
		cachedTextVersion = library.version
		if (isLibraryInUse) return
		// The index is cached on disk now, so it takes no memory until the first search.
		currentLibrary = undefined
		lastLoad = Promise.resolve()
	}

	const logProgress = (fraction: number, step: string) =>
		log.info({ step, percent: Math.round(100 * fraction) }, 'building the semantic index')

	const updateSemanticIndex = async (signal: AbortSignal) => {
		const library = currentLibrary
		if (!library || library.version === semanticVersion) return
		try {
			library.semantic = await loadIndex(platform, 'semantic', library, signal, logProgress)
		} catch (cause) {
			hasModelFailed = !library.semantic
			throw new Error(
				`The embedding model (TERCET_MODEL=${settings.TERCET_MODEL}) failed to load.`,
				{
					cause
				}
			)
		}
		if (currentLibrary && currentLibrary !== library) {
			currentLibrary.semantic = remapSemanticIndex(library, currentLibrary)
		}
		hasModelFailed = false
		semanticVersion = library.version
		log.info({ search: getMode() }, 'semantic index loaded')
	}

	const jobs: Job[] = [
		{ name: 'update-text-index', every: SECOND, everywhere: true, run: updateTextIndex }
	]
	if (isModelEnabled) {
		jobs.push({
			name: 'update-semantic-index',
			every: SECOND,
			everywhere: true,
			run: updateSemanticIndex
		})
	}

	return {
		getMode,
		/** Only processes that answer requests run these. */
		jobs,

		async getLibrary() {
			isLibraryInUse = true
			if (currentLibrary && currentLibrary.index.ids.length > MAX_BLOCKING_WORK_COUNT) {
				return currentLibrary
			}
			return queueLoad()
		},

		async close() {
			shutdown.abort()
			await Promise.allSettled([lastLoad])
		}
	}
}
