import { afterAll, beforeAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { markAll, worksOf } from '../support/interactions.ts'
import { startTestServer } from '../support/server.ts'

let server
beforeAll(async () => {
	server = await startTestServer()
})
afterAll(() => server.close())

const gameOf = person =>
	server.db.selectFrom('games').selectAll().where('userId', '=', person.id).executeTakeFirst()

const startPlaying = async (person, visit = {}) => {
	const app = await openApp(server, { person, path: '/explore', ...visit })
	await app.tap(/^This or That/)
	await app.tap(/^Series/)
	return { app, cards: app.page.getByTestId('game-card') }
}

test('holding shows details, and a double tap or a lost reply advances once', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	const { app, cards } = await startPlaying(person, { width: 320, height: 568 })
	await cards.first().click({ delay: 900 })
	await app.find('button', 'This one').waitFor()
	await app.screenshot('game-details')
	await app.tap('Close')
	expect((await gameOf(person)).round).toBe(1)

	await app
		.find('button', /^Details of/)
		.last()
		.press('Enter')
	await app.tap('This one')
	await app.see('Round 2 of 10')
	await cards.first().dblclick()
	await app.see('Round 3 of 10')

	await app.page.route('**/picks', route => route.fetch().then(() => route.abort()), { times: 1 })
	await cards.last().click()
	await app.tap('Try again')
	await app.see('Round 4 of 10')
	expect((await gameOf(person)).round).toBe(4)
})

test('leaving by the button or the browser’s Back asks first, and abandons the game', async () => {
	const person = await server.signIn()
	const { app } = await startPlaying(person)
	await app.tap('Leave')
	await app.see('Leave this game?')
	await app.screenshot('game-leave')
	await app.tap('Keep playing')
	await app.find('dialog').waitFor({ state: 'hidden' })
	expect((await gameOf(person)).state).toBe('active')

	await app.page.evaluate('history.back()')
	await app.tap('Leave the game')
	await app.find('tab', 'Explore').waitFor()
	await expect.poll(async () => (await gameOf(person)).state).toBe('abandoned')
})

test('with too few on the person’s services it says why, and one tap helps', async () => {
	const person = await server.signIn({ serviceIds: ['hulu'] })
	const onHulu = (await worksOf(server, 'series')).filter(({ offers }) =>
		offers.some(({ serviceId, country }) => serviceId === 'hulu' && country === 'US')
	)
	await markAll(server, person, onHulu.slice(3), 'watched')
	const { app } = await startPlaying(person)
	await app.see(/your services carry only 3/)
	await app.screenshot('game-too-few')
	await app.tap('Play with every service')
	await app.see('Round 1 of 10')

	await app.page.context().setOffline(true)
	await app.see('This or That needs a connection')
	await app.screenshot('game-offline')
	await app.page.context().setOffline(false)
	await app.see('Which would you rather watch?')
})
