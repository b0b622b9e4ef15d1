import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const moodRoutes = (route: Route, { matchMood }: Features) => {
	route(endpoints.matchMood, ({ user, body }) => matchMood(user, body))
}
