import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { BROWSER_APP_DIR } from '../../installation.ts'
import { Refusal } from '../refusal.ts'

/** Serves the app's browser build, whose own router handles every page address. */
export const serveBrowserApp = async (http: FastifyInstance) => {
	await http.register(fastifyStatic, { root: BROWSER_APP_DIR, suppressWarning: true })

	http.get<{ Params: { file: string } }>(
		'/assets/:file',
		{ schema: { hide: true } },
		(request, reply) =>
			// These names carry a hash of their content.
			reply.sendFile(`assets/${request.params.file}`, { immutable: true, maxAge: '1y' })
	)

	http.setNotFoundHandler(({ method, url, headers }, reply) => {
		const wantsPage = method === 'GET' && headers.accept?.includes('text/html')
		if (wantsPage && !url.startsWith('/v1/')) return reply.sendFile('index.html')
		throw new Refusal(404, 'not-found', 'There is nothing at this address.')
	})
}
