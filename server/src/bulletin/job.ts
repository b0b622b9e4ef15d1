import { availableParallelism } from 'node:os'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { SECOND } from '../platform/clock.ts'
import type { Job } from '../platform/jobs.ts'
import type { Platform } from '../platform/platform.ts'
import { runInThread, threadFile } from '../platform/threads.ts'
import type { Bulletins } from './bulletins.ts'
import { makeDueBulletins, peopleDue } from './due.ts'

/** Fewer people than this are served sooner than threads could start and warm up. */
const CROWD = 2000
const THREADS = Math.min(availableParallelism(), 2)

/** Makes each person's bulletin once their 04:00 has passed. Any number of workers can share it. */
export const bulletinJob = (
	platform: Platform,
	catalogue: Catalogue,
	bulletins: Bulletins,
	crowd = CROWD
): Job => {
	const { db, now, log, settings } = platform

	const isCrowded = async () =>
		Boolean(
			await peopleDue(db, now())
				.select('bulletinDueAt')
				.limit(1)
				.offset(crowd - 1)
				.executeTakeFirst()
		)

	const makeInThreads = async (signal: AbortSignal) => {
		// They then find the snapshot on disk, and do not each build it.
		await catalogue.refresh()
		const order = { settings, clockAhead: now() - Date.now() }
		const threads = Array.from({ length: THREADS }, () =>
			runInThread<number>(threadFile('crowd', import.meta.url), order, signal)
		)
		await Promise.allSettled(threads)
		return (await Promise.all(threads)).reduce((sum, people) => sum + people)
	}

	return {
		name: 'bulletins',
		every: 15 * SECOND,
		everywhere: true,
		async run(signal) {
			let people = await makeDueBulletins(
				platform,
				bulletins,
				async () => !signal.aborted && !(await isCrowded())
			)
			if (await isCrowded()) people += await makeInThreads(signal)
			if (people > 0) log.info({ people }, 'bulletins made')
		}
	}
}
