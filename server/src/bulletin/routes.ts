import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const bulletinRoutes = (route: Route, { bulletins, earlierBulletins }: Features) => {
	route(endpoints.getBulletin, ({ user }) => bulletins.today(user))
	route(endpoints.markBulletinSeen, ({ user, body }) => bulletins.markSeen(user, body.date))
	route(endpoints.pickAnother, ({ user, body }) => bulletins.pickAnother(user, body.workId))
	route(endpoints.pickFromOtherServices, ({ user, body }) =>
		bulletins.pickFromOtherServices(user, body.medium)
	)
	route(endpoints.listEarlierBulletins, ({ user, query }) =>
		earlierBulletins.list(user, query.cursor)
	)
}
