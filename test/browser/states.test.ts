import { afterAll, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { signInRegular } from '../support/regular.ts'
import { startTestServer } from '../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())

server.clock.set('2027-01-06T12:00:00Z')
const person = await signInRegular(server)
await person.get('/v1/bulletin')
server.clock.set('2027-01-07T12:00:00Z')

const [list] = (await person.get('/v1/lists')).lists
const film = await server.findWork('Arrival', 'film')
const friend = await server.signIn({ displayName: 'Ben' })
for (const title of ['Piranesi', 'Fleabag']) {
	const { token } = await friend.post('/v1/shares', { workId: (await server.findWork(title)).id })
	await person.post(`/v1/shares/${token}/open`)
}

test.each([
	['home', '/', '/v1/bulletin', 'Thursday’s three'],
	['work', `/works/${film.id}`, `/v1/works/${film.id}`, 'Where to watch'],
	['list', `/lists/${list.id}`, '/v1/lists', list.theme],
	['earlier-picks', '/earlier-picks', '/v1/bulletin/earlier', 'Wednesday 6 January'],
	['my-services', '/my-services', '/v1/services', 'Netflix'],
	['watchlist', '/saved', '/v1/me/watchlist', '6 titles'],
	['dna', '/profile', '/v1/me/dna', 'Top genres'],
	['shared-with-me', '/shared-with-me', '/v1/me/received-shares', 'From Ben']
])(
	'%s shows that it is loading, says when that fails, and tries again',
	async (name, path, call, content) => {
		const app = await openApp(server, { person, path: '/health' })
		let fail
		const failure = new Promise(resolve => (fail = resolve))
		await app.page.route(
			({ pathname }) => pathname.startsWith(call),
			route => failure.then(() => route.abort())
		)
		await app.page.goto(path)
		await app.find('progressbar', 'Loading').first().waitFor()
		await app.screenshot(`${name}-loading`)

		fail()
		await app.see('That did not load')
		await app.screenshot(`${name}-failed`)

		// Focused first, because a refetch in the background may take the button away.
		await app.find('button', 'Try again').first().focus()
		await app.page.unrouteAll()
		await app.page.keyboard.press('Enter')
		await app.see(content)
		await app.screenshot(name)
	}
)

test('each of the day’s three opens, with works like it', async () => {
	const app = await openApp(server, { person })
	const { entries } = await person.get('/v1/bulletin')
	for (const [tab, { medium, work }] of [
		['Series', entries[1]],
		['Book', entries[2]]
	]) {
		await app.tap(tab, 'tab')
		await app.screenshot(`home-${medium}`)
		await app.find('group', `Today’s ${medium}`).getByText('See details').click()
		await app.see(work.summary)
		await app.find('heading', 'If you like this').scrollIntoViewIfNeeded()
		await app.screenshot(`work-${medium}`)
		await app.tap('Back')
	}
	await app.find('group', 'Today’s book').getByText('Read it').click()
	await app.see('Show me another')
	await app.screenshot('home-answered')
	await app.find('button', /^Earlier Picks/).scrollIntoViewIfNeeded()
	await app.screenshot('home-shelves')
})
