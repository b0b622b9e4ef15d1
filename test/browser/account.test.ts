import { VERSION } from '@tercet/server/installation.ts'
import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const server = await startTestServer({ works: inventWorks(3) })
afterAll(() => server.close())

test('Account shows who is signed in, keeps the theme, and leads to About', async () => {
	const person = await server.signIn({ displayName: 'Ana', email: 'ana@tercet.example' })
	const app = await openApp(server, { person, path: '/account' })
	await app.see('ana@tercet.example')
	await app.see('United States')
	await app.screenshot('account')

	await app.tap('About')
	await app.see(`Version ${VERSION}`)
	await app.screenshot('about')

	await app.tap('Back')
	const titleColour = () =>
		app.find('heading', 'Account').evaluate(title => globalThis.getComputedStyle(title).color)
	await app.tap('Dark', 'radio')
	await expect.poll(titleColour).toBe('rgb(255, 255, 255)')
	await app.waitForStorage(/preferences .*dark/)
	await app.page.reload()
	await expect.poll(titleColour).toBe('rgb(255, 255, 255)')
})

test('deleting asks first, survives a failure, and ends the sign-in', async () => {
	const person = await server.signIn()
	const app = await openApp(server, { person, path: '/account', width: 320, height: 640 })
	await app.tap('Delete account')
	await app.tap('Keep my account')
	await app.tap('Delete account')
	await app.page.route('**/v1/me', route => route.abort(), { times: 1 })
	await app.tap('Delete everything')
	await app.see('Tercet cannot be reached')
	await app.screenshot('account-delete')
	expect((await person.send('GET', '/v1/me')).status).toBe(200)

	await app.tap('Delete everything')
	await app.see('Send me a code')
	expect((await person.send('GET', '/v1/me')).status).toBe(401)
	expect(await app.page.evaluate('localStorage.getItem("tercet.token")')).toBeNull()

	await app.tap('Privacy', 'link')
	await app.see('What the server keeps')
	await app.screenshot('privacy')
})
