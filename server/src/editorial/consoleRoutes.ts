import { endpoints } from '@tercet/contract'
import type { Features } from '../features.ts'
import type { Route } from '../platform/http/route.ts'

export const consoleRoutes = (route: Route, { editorConsole }: Features) => {
	const { fortnight, notes, forecasts, lists, reports, corrections } = editorConsole

	route(endpoints.getFortnight, ({ user }) => fortnight(user))

	route(endpoints.getEditorNotes, ({ user, query }) => notes.page(user, query.cursor))
	route(endpoints.createNote, ({ user, body }) => notes.create(user, body))
	route(endpoints.getEditorNote, ({ user, params }) => notes.read(user, params.id))
	route(endpoints.updateNote, ({ user, params, body }) => notes.update(user, params.id, body))
	route(endpoints.withdrawNote, ({ user, params }) => notes.withdraw(user, params.id))
	route(endpoints.suggestWorksToNote, ({ user, body }) => forecasts.suggest(user, body))
	route(endpoints.estimateReach, ({ body }) => forecasts.estimate(body))

	route(endpoints.getEditorLists, ({ user, query }) => lists.page(user, query.cursor))
	route(endpoints.createList, ({ user, body }) => lists.create(user, body))
	route(endpoints.getEditorList, ({ user, params }) => lists.read(user, params.id))
	route(endpoints.updateList, ({ user, params, body }) => lists.update(user, params.id, body))
	route(endpoints.publishList, ({ user, params, body }) =>
		lists.publish(user, params.id, body.version)
	)
	route(endpoints.unpublishList, ({ user, params, body }) =>
		lists.unpublish(user, params.id, body.version)
	)
	route(endpoints.deleteList, ({ user, params, query }) =>
		lists.delete(user, params.id, query.version)
	)

	route(endpoints.getReports, ({ user, query }) => reports.page(user, query))
	route(endpoints.moveReport, ({ params, body }) => reports.move(params.id, body.state))

	route(endpoints.getEditableWork, ({ user, params }) => corrections.read(user, params.id))
	route(endpoints.correctWork, ({ user, params, body }) =>
		corrections.correct(user, params.id, body)
	)
	route(endpoints.addMissingWork, ({ user, body }) => corrections.add(user, body))
	route(endpoints.matchTitles, ({ user, body }) => corrections.match(user, body.text))
	route(endpoints.changeOffers, ({ body }) => corrections.changeOffers(body))
}
