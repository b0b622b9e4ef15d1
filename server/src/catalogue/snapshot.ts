import type { ServiceDirectory } from '../availability/services.ts'
import { withDiskCache } from '../platform/diskCache.ts'
import type { Platform } from '../platform/platform.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'

/** The catalogue at one version, in the form that ranking reads. Its rows never move. */
export interface Snapshot {
	version: string
	index: WorkIndex
	/** Each row's place in the order of titles. */
	alphabetical: Int32Array
	directory: ServiceDirectory
}

export const loadSnapshot = (platform: Platform, version: string, signal?: AbortSignal) =>
	withDiskCache(platform, { name: 'snapshot', version }, () =>
		runInThread<Snapshot>(
			threadFile('snapshot', import.meta.url),
			{ settings: platform.settings, version },
			signal
		)
	)
