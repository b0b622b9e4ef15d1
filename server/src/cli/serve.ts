import type { Command } from 'commander'
import type { FastifyInstance } from 'fastify'
import { ensureStarterCatalogue } from '../catalogue/import/starter.ts'
import { startJobs, type Job } from '../platform/jobs.ts'
import { requireMailSettings } from '../platform/mail.ts'
import type { Platform } from '../platform/platform.ts'
import { createApi } from '../routes.ts'
import { withFeatures } from './withFeatures.ts'
import { withPlatform } from './withPlatform.ts'

const startMetrics = async (platform: Platform) => {
	if (!platform.settings.TERCET_METRICS_PORT) return undefined
	const { serveMetrics } = await import('../platform/metrics.ts')
	return serveMetrics(platform)
}

const runUntilStopped = async (platform: Platform, jobs: Job[], api?: FastifyInstance) => {
	const { settings, log } = platform
	const metrics = await startMetrics(platform)
	try {
		if (api) metrics?.watchRequests(api)
		const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve))
		await api?.listen({ host: settings.HOST, port: settings.PORT })
		const stopJobs = startJobs(platform, metrics ? jobs.map(metrics.watchJob) : jobs)
		log.info('started')
		log.info({ signal: await stopped }, 'stopping')
		await Promise.all([stopJobs(), api?.close()])
	} finally {
		await metrics?.close()
	}
}

const serve = async (platform: Platform) => {
	requireMailSettings(platform.settings)
	await ensureStarterCatalogue(platform)
	await withFeatures(platform, async features => {
		const api = await createApi(platform, features)
		await runUntilStopped(platform, [...features.jobs, features.language.watch], api)
	})
}

const work = (platform: Platform) =>
	withFeatures(platform, ({ jobs }) => runUntilStopped(platform, jobs))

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
