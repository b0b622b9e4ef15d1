import { setTimeout as sleep } from 'node:timers/promises'
import type { Command } from 'commander'
import type { FastifyInstance } from 'fastify'
import { ensureStarterCatalogue } from '../catalogue/import/starter.ts'
import { SECOND } from '../platform/clock.ts'
import { startJobs, type Job } from '../platform/jobs.ts'
import { createLog } from '../platform/log.ts'
import { requireMailSettings } from '../platform/mail.ts'
import { asOutage, pauseAfter } from '../platform/outages.ts'
import type { Platform } from '../platform/platform.ts'
import { readSettings } from '../platform/settings.ts'
import { withFeatures } from './withFeatures.ts'
import { withPlatform } from './withPlatform.ts'

const TIME_TO_FINISH = 20 * SECOND

const startMetrics = async (platform: Platform) => {
	if (!platform.settings.TERCET_METRICS_PORT) return undefined
	const { serveMetrics } = await import('../platform/metrics.ts')
	return serveMetrics(platform)
}

/** Lets the requests under way finish, without then waiting for their clients to hang up. */
const closeApi = (api: FastifyInstance) => {
	api.server.keepAliveTimeout = 1
	const deadline = setTimeout(() => {
		api.log.warn('connections cut')
		api.server.closeAllConnections()
	}, TIME_TO_FINISH)
	return api.close().finally(() => clearTimeout(deadline))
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
		await Promise.all([stopJobs(), api && closeApi(api)])
	} finally {
		await metrics?.close()
	}
}

const serve = async (platform: Platform) => {
	const { settings, log } = platform
	requireMailSettings(settings)
	if (settings.PUBLIC_URL.startsWith('https:') && !settings.TERCET_TRUSTED_PROXIES) {
		log.warn('TERCET_TRUSTED_PROXIES is not set, so all who come through the proxy share one limit')
	}
	await ensureStarterCatalogue(platform)
	// Imported here, so that the other commands start without loading Fastify.
	const { createApi } = await import('../routes.ts')
	await withFeatures(platform, async features => {
		const api = await createApi(platform, features)
		await runUntilStopped(platform, [...features.jobs, ...features.language.jobs], api)
	})
}

const work = (platform: Platform) =>
	withFeatures(platform, ({ jobs }) => runUntilStopped(platform, jobs))

/** Waits out an outage at the start. Exiting would only have a supervisor start it over and over. */
const startWhenPossible = async (command: (platform: Platform) => Promise<void>) => {
	const log = createLog(readSettings(process.env).LOG_LEVEL)
	for (let failures = 1; ; failures++) {
		try {
			await withPlatform(command)
			return
		} catch (err) {
			const outage = asOutage(err)
			if (!outage) throw err
			log.error({ outage: outage.code, err }, 'cannot start yet')
			await sleep(pauseAfter(failures))
		}
	}
}

export const addServeCommands = (program: Command) => {
	program
		.command('serve')
		.description('run the API, the browser app and the jobs')
		.action(() => startWhenPossible(serve))

	program
		.command('worker')
		.description('run the jobs only')
		.action(() => startWhenPossible(work))
}
