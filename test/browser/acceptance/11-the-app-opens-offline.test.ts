import { afterAll, expect, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())

const KEPT_PATHS = `caches.keys()
	.then(names => Promise.all(names.map(async name => (await caches.open(name)).keys())))
	.then(requests => requests.flat().map(({ url }) => new URL(url).pathname))`

test('acceptance check 11: offline, the cached bulletin shows under the banner and Search is disabled', async () => {
	const person = await server.signIn({ displayName: 'Ana' })
	const saved = await server.findWork('Piranesi')
	await person.mark(saved.id, 'watchlist')
	const [{ work: film, note }] = (await person.get('/v1/bulletin')).entries
	const [list] = (await person.get('/v1/lists')).lists

	const app = await openApp(server, { person, serviceWorkers: 'allow' })
	await app.see(note.text)
	await app.waitForStorage('getBulletin', 'getWeeklyLists', 'listWatchlist', 'getDna')
	await expect
		.poll(() =>
			app.page.evaluate('navigator.serviceWorker.ready.then(({ active }) => active.state)')
		)
		.toBe('activated')

	const serversOwn = await app.page.goto('/health')
	expect(serversOwn.fromServiceWorker()).toBe(true)
	expect(await serversOwn.json()).toMatchObject({ status: 'ok' })
	for (const path of await app.page.evaluate(KEPT_PATHS))
		expect(path).toMatch(/\.(html|js|css|ttf|woff2|png)$/)

	// Chromium's switch does not always reach a service worker, so the server hangs up as well.
	const hangUp = socket => socket.destroy()
	server.api.server.on('connection', hangUp).closeAllConnections()
	await app.page.context().setOffline(true)
	await app.page.goto('/')
	await app.see(note.text)
	await app.see('You are offline')
	await app
		.find('group', 'Today’s film')
		.getByRole('checkbox', { name: 'Like', exact: true })
		.click()
	await app.see('1 change to send')
	await app.screenshot('home-offline')

	await app.tap('Search', 'tab')
	await app.see('Search needs a connection')
	expect(await app.find('button', 'Search').isDisabled()).toBe(true)

	await app.page.goto(`/lists/${list.id}`)
	await app.see(list.theme)
	await app.page.getByTestId('work-row').first().getByRole('button').first().click()
	await app.find('checkbox', 'Dislike').waitFor()

	await app.page.goto('/profile')
	await app.see('of 5')
	await app.tap('Saved', 'tab')
	await app.tap(/^Piranesi/)
	await app.see(saved.summary)
	await app.tap('Share, needs a connection')
	await app.see('Sharing needs a connection.')
	await app.screenshot('work-offline')

	server.api.server.off('connection', hangUp)
	await app.page.context().setOffline(false)
	await expect
		.poll(async () => (await person.get('/v1/interactions')).items)
		.toContainEqual(expect.objectContaining({ workId: film.id, kind: 'like' }))
})
