import { endpoints } from '@tercet/contract'
import type { Features } from '../../features.ts'
import type { Route } from '../../platform/http/route.ts'

export const listRoutes = (route: Route, { weeklyLists }: Features) => {
	route(endpoints.getWeeklyLists, ({ user }) => weeklyLists.current(user))
	route(endpoints.getPastLists, ({ user, query }) => weeklyLists.past(user, query.cursor))
	route(endpoints.getList, ({ user, params }) => weeklyLists.read(user, params.id))
}
