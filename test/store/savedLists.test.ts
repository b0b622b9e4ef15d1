import { afterAll, expect, onTestFinished, test } from 'vitest'
import { loadPhones } from '../support/phone.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork } from '../support/works.ts'

const server = await startTestServer({
	works: [inventWork('film', 'Orchard'), inventWork('film', 'Gale')]
})
afterAll(() => server.close())

const watchedWork = await server.findWork('Orchard')
const unwatchedWork = await server.findWork('Gale')
const { app, createPhone } = await loadPhones(server.url)
const { browseSaved } = app.api.endpoints

/** Subscribes to a History view for a user who has watched `watchedWork` only. */
const openHistory = async (kind?: string) => {
	const client = await server.signIn()
	await client.mark(watchedWork.id, 'watched')
	const user = await client.get('/v1/me')
	const phone = await createPhone()
	onTestFinished(() => void phone.switchOff())

	const view = { list: 'history', sort: 'newest', kind }
	await phone.act(dispatch => dispatch(app.openSession({ token: client.token, user })))
	await phone.act(dispatch => dispatch(browseSaved.initiate(view)))
	return {
		getQueryState: () => browseSaved.select(view)(phone.state()),
		likeWork: work => phone.act(dispatch => dispatch(app.setInteraction(work.id, 'like', true)))
	}
}

test('liking a work that History already lists does not refetch History', async () => {
	const { getQueryState, likeWork } = await openHistory()
	const { requestId } = getQueryState()

	await likeWork(watchedWork)
	expect(getQueryState()).toMatchObject({ status: 'fulfilled', requestId })
})

test('liking a work that History does not list refetches History', async () => {
	const { getQueryState, likeWork } = await openHistory()

	await likeWork(unwatchedWork)
	expect(getQueryState().data.pages[0].total).toBe(2)
})

test('liking a watched work refetches the view of liked works', async () => {
	const { getQueryState, likeWork } = await openHistory('like')

	await likeWork(watchedWork)
	expect(getQueryState().data.pages[0].total).toBe(1)
})
