import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const gameRoutes = (route: Route, { games }: Features) => {
	route(endpoints.startGame, ({ user, body }) => games.start(user, body))
	route(endpoints.pickInGame, ({ user, params, body }) => games.pick(user, params.id, body))
	route(endpoints.abandonGame, ({ user, params }) => games.abandon(user, params.id))
}
