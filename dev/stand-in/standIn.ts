import { endpoints, type Endpoint, type EndpointName } from '@tercet/contract'
import { createHttp } from '@tercet/server/platform/http/createHttp.ts'
import { createRoute } from '@tercet/server/platform/http/route.ts'
import { createLog } from '@tercet/server/platform/log.ts'
import type { Settings } from '@tercet/server/platform/settings.ts'
import { TOKEN, user } from './replies/accounts.ts'
import { replies } from './replies/index.ts'
import { works } from './works.ts'

const account = { ...user, createdAt: 0, droppedOffers: [], bulletinDate: null }

/** Canned replies behind the real HTTP layer, which checks each one against the contract. */
export const createStandIn = async (settings: Settings) => {
	const http = await createHttp({ settings, log: createLog(settings.LOG_LEVEL) })
	const route = createRoute(http, token => Promise.resolve(token === TOKEN ? account : undefined))
	for (const [name, reply] of Object.entries(replies)) {
		route<Endpoint>(endpoints[name as EndpointName], ({ request }) =>
			name === 'getWork' ? (works.find(({ id }) => request.url.endsWith(id)) ?? reply) : reply
		)
	}
	return http
}
