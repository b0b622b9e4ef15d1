import { setMaxListeners } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE, SECOND } from './clock.ts'
import { asOutage, pauseAfter } from './outages.ts'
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
	let failures = 0
	const report = (err: unknown) => {
		if (signal.aborted) return
		failures += 1
		platform.log.error({ job: job.name, outage: asOutage(err)?.code, err }, 'job failed')
	}
	while (!signal.aborted) {
		const run = job.everywhere ? job.run(signal) : runUnderLease(platform, job, signal)
		await run.then(() => (failures = 0), report)
		await sleep(Math.max(pause, pauseAfter(failures)), undefined, { signal }).catch(report)
	}
}

/** Starts the jobs. The result stops them and waits for those under way. */
export const startJobs = (platform: Platform, jobs: Job[]) => {
	const stopping = new AbortController()
	// Every job listens, and Node takes more than ten listeners for a leak.
	setMaxListeners(0, stopping.signal)
	const loops = jobs.map(job => repeat(platform, job, stopping.signal))
	return async () => {
		stopping.abort()
		await Promise.all(loops)
	}
}
