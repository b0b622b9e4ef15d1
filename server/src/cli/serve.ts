import type { Command } from 'commander'
import { ensureStarterCatalogue } from '../catalogue/import/starter.ts'
import { startJobs, type Job } from '../platform/jobs.ts'
import { requireMailSettings } from '../platform/mail.ts'
import type { Platform } from '../platform/platform.ts'
import { createApi } from '../routes.ts'
import { withFeatures } from './withFeatures.ts'
import { withPlatform } from './withPlatform.ts'

const runJobsUntilStopped = async (platform: Platform, jobs: Job[]) => {
	const stopJobs = startJobs(platform, jobs)
	const signal = await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve))
	platform.log.info({ signal }, 'stopping')
	await stopJobs()
}

const serve = async (platform: Platform) => {
	const { settings } = platform
	requireMailSettings(settings)
	await ensureStarterCatalogue(platform)
	await withFeatures(platform, async features => {
		const api = await createApi(platform, features)
		await api.listen({ host: settings.HOST, port: settings.PORT })
		await runJobsUntilStopped(platform, [...features.jobs, features.language.watch])
		await api.close()
	})
}

const work = (platform: Platform) =>
	withFeatures(platform, features => {
		platform.log.info('worker started')
		return runJobsUntilStopped(platform, features.jobs)
	})

export const addServeCommands = (program: Command) => {
	program
		.command('serve')
		.description('run the API, the browser app and the jobs')
		.action(() => withPlatform(serve))

	program
		.command('worker')
		.description('run the jobs only')
		.action(() => withPlatform(work))
}
