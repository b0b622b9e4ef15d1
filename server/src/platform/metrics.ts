import fastify, { type FastifyInstance } from 'fastify'
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client'
import { peopleDue } from '../bulletin/due.ts'
import { SECOND } from './clock.ts'
import type { Job } from './jobs.ts'
import type { Platform } from './platform.ts'

/** Prometheus metrics on a port of their own, so that no proxy in front of the API exposes them. */
export const serveMetrics = async ({ db, now, settings }: Platform) => {
	const registry = new Registry()
	const registers = [registry]
	collectDefaultMetrics({ register: registry })

	const requests = new Histogram({
		name: 'tercet_request_seconds',
		help: 'Time taken to answer',
		labelNames: ['method', 'route', 'status'],
		buckets: [0.001, 0.005, 0.01, 0.02, 0.05, 0.1, 0.5, 2, 10],
		registers
	})
	const jobRuns = new Counter({
		name: 'tercet_job_runs_total',
		help: 'Runs of each job',
		labelNames: ['name', 'outcome'],
		registers
	})
	new Gauge({
		name: 'tercet_bulletins_due',
		help: 'People whose 04:00 has passed and whose bulletin is not yet made',
		registers,
		async collect() {
			const due = await peopleDue(db, now())
				.select(({ fn }) => fn.countAll<number>().as('people'))
				.executeTakeFirst()
				// The other metrics matter most when the database is down.
				.catch(() => undefined)
			this.set(due?.people ?? NaN)
		}
	})

	const listener = fastify()
	listener.get('/metrics', async (_, reply) =>
		reply.type(registry.contentType).send(await registry.metrics())
	)
	await listener.listen({ host: settings.TERCET_METRICS_HOST, port: settings.TERCET_METRICS_PORT })

	return {
		watchRequests(api: FastifyInstance) {
			api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
				const labels = { method, route: routeOptions.url ?? 'none', status: statusCode }
				requests.observe(labels, elapsedTime / SECOND)
				done()
			})
		},

		watchJob: (job: Job): Job => ({
			...job,
			async run(signal) {
				let outcome = 'failed'
				try {
					await job.run(signal)
					outcome = 'done'
				} finally {
					jobRuns.inc({ name: job.name, outcome })
				}
			}
		}),

		close: () => listener.close()
	}
}
