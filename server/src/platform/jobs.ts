import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE, SECOND } from './clock.ts'
import type { Platform } from './platform.ts'

export interface Job {
	name: string
	/** Milliseconds from the end of one run to the start of the next. */
	every: number
	/** Runs in every process at once, in place of in whichever holds the job's lease. */
	everywhere?: boolean
	run: (signal: AbortSignal) => Promise<unknown>
}

const LEASE = 2 * MINUTE
const LEASE_POLL = 30 * SECOND

const runUnderLease = async ({ db, now, log }: Platform, job: Job, signal: AbortSignal) => {
	const { name } = job
	const dueAt = now() + LEASE
	const won = await db
		.insertInto('jobLeases')
		.values({ name, dueAt })
		.onConflict(conflict =>
			conflict.column('name').doUpdateSet({ dueAt }).where('jobLeases.dueAt', '<=', now())
		)
		.returning('name')
		.executeTakeFirst()
	if (!won) return

	const putOff = (delay: number) =>
		db
			.updateTable('jobLeases')
			.set({ dueAt: now() + delay })
			.where('name', '=', name)
			.execute()

	const renewal = setInterval(() => {
		putOff(LEASE).catch((err: unknown) => log.warn({ err, job: name }, 'lease not renewed'))
	}, LEASE_POLL)
	await job.run(signal).finally(() => clearInterval(renewal))
	await putOff(job.every)
}

const repeat = async (platform: Platform, job: Job, signal: AbortSignal) => {
	const pause = job.everywhere ? job.every : Math.min(job.every, LEASE_POLL)
	const report = (err: unknown) => {
		if (!signal.aborted) platform.log.error({ err, job: job.name }, 'job failed')
	}
	while (!signal.aborted) {
		await (job.everywhere ? job.run(signal) : runUnderLease(platform, job, signal)).catch(report)
		await sleep(pause, undefined, { signal }).catch(report)
	}
}

/** Starts the jobs. The result stops them and waits for those under way. */
export const startJobs = (platform: Platform, jobs: Job[]) => {
	const stopping = new AbortController()
	const loops = jobs.map(job => repeat(platform, job, stopping.signal))
	return async () => {
		stopping.abort()
		await Promise.all(loops)
	}
}
