import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWork, inventWorks } from '../support/works.ts'

const server = await startTestServer({
	works: [
		inventWork('film', 'Harbour Lights', { creators: ['An Invented Director'] }),
		inventWork('book', 'The Salt Road'),
		...inventWorks(6)
	]
})
afterAll(() => server.close())

const linkTo = async (title: string, displayName = 'Ana') => {
	const sender = await server.signIn({ displayName })
	return (await sender.post('/v1/shares', { workId: (await server.findWork(title)).id })).url
}

test('links opened while signed out are saved after sign-in, onboarding and restarts', async () => {
	const person = await server.signIn({ onboardingDone: false })
	const app = await openApp(server, { path: await linkTo('The Salt Road', '<b>Bold</b>') })
	await app.find('button', 'Sign in to save').waitFor()
	await app.see('<b>Bold</b> shared this book with you')

	const devTools = await app.page.context().newCDPSession(app.page)
	await devTools.send('Emulation.setTouchEmulationEnabled', { enabled: true })
	await app.page.goto(await linkTo('Harbour Lights'))
	await app.find('button', 'Open in the Tercet app').waitFor()
	await app.screenshot('link-preview')
	await app.tap('Sign in to save')
	await app.see('Send me a code')
	await app.waitForStorage(/waiting-links \[".+",".+"\]/)
	await app.page.reload()

	server.clock.advance(60_000)
	await app.find('textbox', 'E-mail address').fill(person.email)
	await app.tap('Send me a code')
	await app.see('Check your e-mail')
	await app.find('textbox', '8-digit code').fill(server.inbox.codeFor(person.email))
	await app.see('Step 1 of 3')
	await app.page.reload()
	for (const step of [1, 2, 3]) {
		await app.see(`Step ${step} of 3`)
		await app.tap('Skip')
	}

	await app.see('Kept in Shared With Me')
	await app.see('Ana shared this film with you')
	const titles = async () =>
		(await person.get('/v1/me/received-shares')).items.map(({ work }) => work.title).sort()
	await expect.poll(titles).toEqual(['Harbour Lights', 'The Salt Road'])

	await app.tap('Back')
	await app.see('Thursday’s three')
	await app.waitForStorage('waiting-links []')
	await app.page.reload()
	await app.tap('Profile', 'tab')
	await app.see('Shared With Me')
	expect(app.page.url()).toBe(`${server.url}/profile`)
})

test('without the app’s script, the page still shows the work', async () => {
	const app = await openApp(server, { path: '/health' })
	await app.page.route('**/*.js', route => route.abort())
	await app.page.goto(await linkTo('Harbour Lights'))
	await app.find('heading', 'Harbour Lights').waitFor()
	await app.page.evaluate('document.getAnimations().forEach(animation => animation.finish())')
	await app.screenshot('link-page')
})

test.each([
	['signed out', false, 'Send me a code'],
	['signed in', true, 'Thursday’s three']
])('an unknown link is no longer valid, %s', async (_, isSignedIn, start) => {
	const person = isSignedIn ? await server.signIn() : undefined
	const app = await openApp(server, { person, path: `/s/${'A'.repeat(22)}` })
	await app.find('button', 'Go to Tercet').waitFor()
	await app.see('This link is no longer valid')
	await app.screenshot('link-dead')
	await app.tap('Go to Tercet')
	await app.see(start)
})
