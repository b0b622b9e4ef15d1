import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const transferRoutes = (route: Route, { arrivals, transfers }: Features) => {
	route(endpoints.previewImport, ({ user, body }) => transfers.preview(user, body))
	route(endpoints.applyImport, ({ user, params, body }) => transfers.apply(user, params.id, body))
	route(endpoints.listImports, ({ user }) => transfers.list(user.id))
	route(endpoints.undoImport, ({ user, params }) => transfers.undo(user.id, params.id))
	route(endpoints.exportMe, ({ user, query }) => transfers.export(user, query.format))
	route(endpoints.listArrivals, ({ user }) => arrivals.list(user))
	route(endpoints.markArrivalsSeen, ({ user, body }) => arrivals.review(user, body.workIds))
}
