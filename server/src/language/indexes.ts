import { hash } from 'node:crypto'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { keptOnDisk } from '../platform/diskCache.ts'
import type { Platform } from '../platform/platform.ts'
import type { Settings } from '../platform/settings.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import type { Passages } from './meaning/passages.ts'
import type { TextIndex } from './text/textIndex.ts'

interface Indexes {
	text: TextIndex
	passages: Passages
}

export interface IndexOrder extends Pick<WorkIndex, 'ids' | 'spans'> {
	name: keyof Indexes
	settings: Settings
}

/** One of the two indexes over a snapshot's rows, from disk or else built in a thread. */
export const loadIndex = <Name extends keyof Indexes>(
	platform: Platform,
	name: Name,
	{ version, index: { ids, spans } }: Snapshot,
	signal: AbortSignal
) =>
	keptOnDisk(platform, { name, version: `${version} ${hash('sha256', ids.join())}` }, () =>
		runInThread<Indexes[Name]>(
			threadFile('indexes', import.meta.url),
			{ name, settings: platform.settings, ids, spans } satisfies IndexOrder,
			signal
		)
	)
