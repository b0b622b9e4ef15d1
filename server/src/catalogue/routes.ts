import { endpoints } from '@tercet/contract'
import { servicesIn } from '../availability/services.ts'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const catalogueRoutes = (route: Route, { catalogue }: Features) => {
	route(endpoints.getWork, async ({ user, params }) =>
		catalogue.present(await catalogue.readOne(params.id), user)
	)
	route(endpoints.listServices, ({ user, query }) => ({
		services: servicesIn(catalogue.snapshot().directory, query.country ?? user.country)
	}))
}
