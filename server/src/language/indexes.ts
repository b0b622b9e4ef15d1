import { hash } from 'node:crypto'
import { stat } from 'node:fs/promises'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { withDiskCache } from '../platform/diskCache.ts'
import type { Platform } from '../platform/platform.ts'
import type { ProgressListener } from '../platform/progress.ts'
import type { Settings } from '../platform/settings.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import type { SemanticBuild } from './semantic/buildSemanticIndex.ts'
import { getVectorFilePath } from './semantic/vectorFile.ts'
import type { TextIndex } from './text/textIndex.ts'

export interface Indexes {
	text: TextIndex
	semantic: SemanticBuild & { modelVersion: string }
}

export interface IndexRequest extends Pick<WorkIndex, 'ids' | 'spans'> {
	name: keyof Indexes
	settings: Settings
	modelVersion: string
}

/** Changes when the operator replaces the vector file, which invalidates the cached index. */
const getModelVersion = async ({ TERCET_MODEL }: Settings) => {
	const filePath = getVectorFilePath(TERCET_MODEL)
	return filePath ? `${filePath} ${(await stat(filePath)).mtimeMs}` : TERCET_MODEL
}

/** Reads the index called `name` from the disk cache, or else builds it in a worker thread. */
export const loadIndex = async <Name extends keyof Indexes>(
	platform: Platform,
	name: Name,
	{ version, index: { ids, spans } }: Snapshot,
	signal: AbortSignal,
	onProgress?: ProgressListener
) => {
	const { settings } = platform
	const modelVersion = name === 'semantic' ? await getModelVersion(settings) : ''
	const indexVersion = `${version} ${hash('sha256', ids.join())} ${modelVersion}`
	return withDiskCache(platform, { name, version: indexVersion }, () =>
		runInThread<Indexes[Name]>(
			threadFile('indexes', import.meta.url),
			{ name, settings, modelVersion, ids, spans } satisfies IndexRequest,
			signal,
			onProgress
		)
	)
}
