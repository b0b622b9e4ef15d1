import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const tasteRoutes = (
	route: Route,
	{ arrivals, dna, interactions, recommender, savedLists }: Features
) => {
	route(endpoints.changeInteractions, async ({ user, body }) => {
		const outcome = await interactions.change(user.id, body.changes)
		await arrivals.noteSaved(user, body.changes)
		return outcome
	})
	route(endpoints.listInteractions, ({ user, query }) => interactions.list(user.id, query.cursor))
	route(endpoints.listWatchlist, ({ user, query }) => savedLists.watchlist(user, query))
	route(endpoints.listHistory, ({ user, query }) => savedLists.history(user, query))
	route(endpoints.getDna, ({ user }) => dna.read(user))
	route(endpoints.listSimilarWorks, ({ user, params }) => recommender.similarTo(user, params.id))
	route(endpoints.listWorksToRate, ({ user }) => recommender.worksToRate(user))
}
