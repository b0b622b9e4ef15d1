import { startJobs } from '@tercet/server/platform/jobs.ts'
import { expect, onTestFinished, test, vi } from 'vitest'
import { openTestPlatform } from '../support/platform.ts'

const open = async () => {
	const platform = await openTestPlatform()
	onTestFinished(platform.close)
	return platform
}

test('a leased job runs in one process until it is due again', async () => {
	const platform = await open()
	const job = { name: 'tidy', every: 60_000, run: vi.fn(async () => undefined) }
	const runTwoProcesses = () =>
		Promise.all([startJobs(platform, [job])(), startJobs(platform, [job])()])

	await runTwoProcesses()
	await runTwoProcesses()
	expect(job.run).toHaveBeenCalledTimes(1)
	platform.clock.advance(job.every)
	await runTwoProcesses()
	expect(job.run).toHaveBeenCalledTimes(2)
})

test('a job that fails is logged and tried again', async () => {
	const platform = await open()
	const run = vi.fn(async () => undefined).mockRejectedValueOnce(new Error('no luck'))
	const stop = startJobs(platform, [{ name: 'flaky', every: 5, everywhere: true, run }])
	await vi.waitUntil(() => run.mock.calls.length > 1, 30_000)
	await stop()
	expect(platform.logged.join()).toContain('no luck')
})
