import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks, offer } from '../support/works.ts'

const server = await startTestServer({
	works: inventWorks(12, (_, medium) => ({
		availability: { film: [offer('netflix')], series: [offer('hulu')], book: [] }[medium]
	}))
})
afterAll(() => server.close())

const openHome = async (serviceIds = ['netflix', 'hulu']) => {
	const person = await server.signIn({ country: 'US', serviceIds })
	const app = await openApp(server, { person })
	const film = app.find('group', 'Today’s film')
	await film.waitFor()
	return {
		person,
		app,
		film,
		title: () => film.getByRole('heading').textContent(),
		action: (name: string) => film.getByRole('checkbox', { name, exact: true })
	}
}

test('a film that was seen can be swapped three times a day', async () => {
	const { app, film, title, action } = await openHome()
	await action('Save').click()
	await app.see('On your watchlist')
	expect(await film.getByText('Show me another').count()).toBe(0)

	const titles = [await title()]
	for (const left of [3, 2, 1]) {
		await action('Seen it').click()
		await app.tap(`Show me another · ${left} left`)
		await expect.poll(title).not.toBe(titles.at(-1))
		titles.push(await title())
	}
	expect(new Set(titles).size).toBe(4)
	await action('Dislike').click()
	await app.see('A new film comes tomorrow')
})

test('undoing a dislike brings back the like that it replaced', async () => {
	const { app, person, action } = await openHome()
	const kinds = async () => (await person.get('/v1/interactions')).items.map(({ kind }) => kind)
	await action('Like').click()
	await action('Dislike').click()
	expect(await action('Like').isChecked()).toBe(false)
	await app.tap('Undo')
	expect([await action('Like').isChecked(), await action('Dislike').isChecked()]).toEqual([
		true,
		false
	])
	await action('Save').click()
	await expect.poll(async () => (await kinds()).sort()).toEqual(['like', 'watchlist'])
})

test('on a small phone, the snackbar appears above the control that caused it', async () => {
	const { app, action } = await openHome()
	await app.page.setViewportSize({ width: 320, height: 640 })
	await action('Like').click()
	const undoBox = await app.find('button', 'Undo').boundingBox()
	const likeBox = await action('Like').boundingBox()
	expect(undoBox.y + undoBox.height).toBeLessThanOrEqual(likeBox.y)
})

test('a tablet shows all three picks at once', async () => {
	const width = 820
	const app = await openApp(server, { person: await server.signIn(), width })
	const lastCardBox = await app.find('group', 'Today’s book').boundingBox()
	expect(Math.round(lastCardBox.x + lastCardBox.width)).toBe(width)
})

test('a call that hangs gives up after 15 seconds and can be retried', async () => {
	const { app } = await openHome()
	await app.page.route('**/v1/bulletin/earlier', () => undefined, { times: 1 })
	await Promise.all([app.page.waitForRequest('**/v1/bulletin/earlier'), app.tap(/^Earlier Picks/)])
	await app.page.clock.fastForward(15_000)
	await app.see('Tercet took too long to answer.')
	await app.tap('Try again')
	await app.see('No earlier picks yet')
	await app.screenshot('earlier-picks-empty')
})

test('with no server, Home starts from its cache, works open, and changes wait', async () => {
	const { app, person, film, title } = await openHome()
	const pick = await title()
	await app.waitForStorage('getBulletin')
	await app.page.route(/\/v1\/|\/health/, route => route.abort())
	await app.page.reload()
	await app.see('You are offline')
	expect(await title()).toBe(pick)

	await film.getByRole('button', { name: 'See details' }).click()
	await app.see('Where to watch')
	await app.tap('Save', 'checkbox')
	await app.see('1 change to send')
	await app.waitForStorage(`queue/${person.id}`)
	await app.page.reload()
	await app.see('1 change to send')

	await app.page.unrouteAll()
	await app.page.clock.fastForward(5000)
	await expect
		.poll(async () => (await person.get('/v1/interactions')).items)
		.toMatchObject([{ kind: 'watchlist' }])
})

test('an empty slot can be filled from other services, and says so', async () => {
	const { app } = await openHome(['netflix'])
	await app.tap('Series', 'tab')
	await app.see('No series left on your services')
	await app.screenshot('home-empty-slot')
	await app.tap('Pick from other services')
	await app.see(/^From other services$/)
	expect(await app.find('group', 'Today’s series').textContent()).toContain('Hulu')
})

test('“Why this?” gives the three parts of the score and leads to Favourite Genres', async () => {
	const { app, person, film } = await openHome()
	const [{ score }] = (await person.get('/v1/bulletin')).entries
	await film.getByRole('button', { name: 'Why this?' }).click()
	for (const part of [score.genre, score.similarity, score.editor]) await app.see(part.text)
	await app.screenshot('why-this')

	await app.tap('Change favourite genres')
	await app.tap('Western', 'checkbox')
	await app.tap('War', 'checkbox')
	await app.screenshot('favourite-genres')
	await expect
		.poll(async () => (await person.get('/v1/me')).favouriteGenres.film)
		.toEqual(['western', 'war'])
})

test('a pick’s page has a shelf of works like it, which leads to another medium', async () => {
	const { app, person, film } = await openHome()
	const [{ work }] = (await person.get('/v1/bulletin')).entries
	const { works } = await person.get(`/v1/works/${work.id}/similar`)
	const book = works.find(({ medium }) => medium === 'book')
	await film.getByRole('heading').click()
	await app.see('If you like this')
	await app.tap(new RegExp(`^${book.title}\\b`))
	await app.see(book.summary)
})

test('returning the next day brings the new bulletin, and the old one is in Earlier Picks', async () => {
	const { app, title } = await openHome()
	const yesterday = await title()
	server.clock.advance(24 * 60 * 60 * 1000)
	await app.page.evaluate('document.dispatchEvent(new Event("visibilitychange"))')
	await app.see('Friday’s three')
	expect(await title()).not.toBe(yesterday)

	await app.tap(/^Earlier Picks/)
	await app.see('Thursday 7 January')
	expect(await app.page.getByTestId('work-row').first().textContent()).toContain(yesterday)
})
