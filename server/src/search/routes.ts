import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const searchRoutes = (route: Route, { search }: Features) => {
	route(endpoints.search, ({ user, body }) => search(user, body))
}
