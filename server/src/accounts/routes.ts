import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import { clientNetwork } from '../platform/http/clientNetwork.ts'
import { bearerToken, type Route } from '../platform/http/route.ts'

export const accountRoutes = (route: Route, { codes, signIns, profiles }: Features) => {
	route(endpoints.requestCode, ({ body, request }) =>
		codes.send(body.email, clientNetwork(request))
	)
	route(endpoints.signIn, async ({ body }) => {
		const { token, account } = await signIns.start(body)
		const timeZone = body.timeZone ?? account.timeZone
		return { token, user: await profiles.update(account.id, { timeZone }) }
	})
	route(endpoints.signOut, ({ request }) => signIns.end(bearerToken(request)))
	route(endpoints.getMe, ({ user }) => profiles.present(user))
	route(endpoints.updateMe, ({ user, body }) => profiles.update(user.id, body))
	route(endpoints.deleteMe, ({ user }) => profiles.remove(user.id))
	route(endpoints.setMyServices, ({ user, body }) => profiles.setServices(user.id, body.serviceIds))
}
