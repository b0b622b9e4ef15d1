import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const wizardRoutes = (route: Route, { wizard }: Features) => {
	route(endpoints.runWizard, ({ user, body }) => wizard.run(user, body))
	route(endpoints.countWizardMatches, ({ user, body }) => wizard.count(user, body))
}
