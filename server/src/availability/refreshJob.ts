import { HOUR } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import type { RefreshSummary } from './refresh.thread.ts'

export const refreshJob = ({ settings, now, log }: Platform): Job => ({
	name: 'refresh availability',
	every: 6 * HOUR,
	run: async signal => {
		const file = threadFile('refresh', import.meta.url)
		const input = { settings, time: now() }
		const { changed, errors } = await runInThread<RefreshSummary>(file, input, signal)
		for (const cause of errors) log.warn({ cause }, 'availability not refreshed')
		if (changed > 0) log.info({ changed }, 'availability refreshed')
	}
})
