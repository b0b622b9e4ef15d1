import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const reportRoutes = (route: Route, { reports }: Features) => {
	route(endpoints.reportProblem, ({ user, body }) => reports.file(user, body))
}
