import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const sharingRoutes = (route: Route, { shares }: Features) => {
	route(endpoints.createShare, ({ user, body }) => shares.create(user.id, body.workId))
	route(endpoints.getShare, ({ params }) => shares.preview(params.token))
	route(endpoints.openShare, ({ user, params }) => shares.open(user, params.token))
	route(endpoints.listReceivedShares, ({ user, query }) => shares.listReceived(user, query.cursor))
}
