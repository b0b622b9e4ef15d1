import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const server = await startTestServer({ works: inventWorks(12) })
afterAll(() => server.close())

const askForCode = async (app, email: string) => {
	server.clock.advance(60_000)
	await app.find('textbox', 'E-mail address').fill(email)
	await app.tap('Send me a code')
	await app.see('Check your e-mail')
}

const signIn = async (app, email: string) => {
	await askForCode(app, email)
	await app.find('textbox', '8-digit code').fill(server.inbox.codeFor(email))
	await app.see('Thursday’s three')
}

const filmLike = app =>
	app.find('group', 'Today’s film').getByRole('checkbox', { name: 'Like', exact: true })
const storedToken = app => app.page.evaluate('localStorage.getItem("tercet.token")')
const kindsOf = async person => (await person.get('/v1/interactions')).items.map(({ kind }) => kind)

test('a 401 returns to Sign-in, and its unsent change waits for the same account', async () => {
	const [person, other] = [await server.signIn(), await server.signIn()]
	const app = await openApp(server, { person })
	await app.see('Thursday’s three')
	await app.page.route('**/v1/interactions', async route => {
		if (route.request().method() === 'POST') await person.send('POST', '/v1/sign-out')
		await route.continue()
	})
	await filmLike(app).click()

	await app.see('You were signed out')
	await app.screenshot('sign-in-expired')
	expect(await storedToken(app)).toBeNull()

	await signIn(app, other.email)
	expect(await filmLike(app).isChecked()).toBe(false)
	await app.page.route('**/v1/me', route => route.fulfill({ status: 401 }), { times: 1 })
	await app.page.reload()
	await app.see('You were signed out')

	await signIn(app, person.email)
	server.clock.advance(60_000)
	const returned = await server.signIn({ email: person.email })
	await expect.poll(() => kindsOf(returned)).toEqual(['like'])
	expect(await kindsOf(other)).toEqual([])
})

test('a failed mail can be retried, a wrong code is named, and a pasted one is cleaned', async () => {
	const email = 'careful@tercet.example'
	const app = await openApp(server)
	await app.find('textbox', 'E-mail address').fill('careful')
	await app.tap('Send me a code')
	await app.see('Enter an address like')

	server.inbox.state.refusing = true
	await app.find('textbox', 'E-mail address').fill(` ${email.toUpperCase()}`)
	await app.tap('Send me a code')
	await app.see('Try again').finally(() => (server.inbox.state.refusing = false))
	await app.screenshot('sign-in-failed')
	await app.tap('Try again')
	await app.see('Check your e-mail')

	const code = server.inbox.codeFor(email)
	const field = app.find('textbox', '8-digit code')
	await field.fill(code.replace(/^\d/, digit => String((Number(digit) + 1) % 10)))
	await app.find('alert').waitFor()
	await app.screenshot('sign-in-wrong-code')
	expect(await app.find('button', 'Send a new code').count()).toBe(0)
	await app.page.clock.fastForward(61_000)
	await app.find('button', 'Send a new code').waitFor()

	await field.fill(` ${code.slice(0, 4)} ${code.slice(4)}`)
	await app.see('What shall we call you?')
	await app.screenshot('your-name')
})

test('a time zone that differs from the account’s is sent', async () => {
	const person = await server.signIn({ timeZone: 'Europe/Paris' })
	const app = await openApp(server, { person })
	await app.see('Thursday’s three')
	await person.patch('/v1/me', { timeZone: 'Asia/Tokyo' })
	await app.page.reload()
	await expect.poll(async () => (await person.get('/v1/me')).timeZone).toBe('Europe/Paris')
})

test('a sheet stays above the home indicator while the offline strip is shown', async () => {
	const bottomInset = 34
	const app = await openApp(server, { person: await server.signIn(), path: '/account' })
	await app.see('Delete account')
	const devTools = await app.page.context().newCDPSession(app.page)
	await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: bottomInset } })
	await app.page.context().setOffline(true)
	await app.see('You are offline')

	await app.tap('Delete account')

	const getBottomGap = async () => {
		const { y, height } = await app.find('button', 'Keep my account').boundingBox()
		return app.page.viewportSize().height - y - height
	}
	await expect.poll(getBottomGap).toBeGreaterThan(bottomInset)
})

test('signing out with an unsent change asks first, then forgets it', async () => {
	const person = await server.signIn()
	const app = await openApp(server, { person })
	await app.page.route('**/v1/interactions', route => route.abort())
	await filmLike(app).click()
	await app.tap('Profile', 'tab')
	await app.tap('Account')
	await app.tap('Sign out')
	await app.see('You would lose 1 change')
	await app.screenshot('sign-out')
	await app.tap('Sign out anyway')
	await expect.poll(async () => (await person.send('GET', '/v1/me')).status).toBe(401)

	await app.page.unrouteAll()
	await signIn(app, person.email)
	expect(await filmLike(app).isChecked()).toBe(false)
})
