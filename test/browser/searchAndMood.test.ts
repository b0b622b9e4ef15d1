import { afterAll, expect, test } from 'vitest'
import { MOOD_EXAMPLES } from '@/components/organisms/mood/examples'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())
await server.features.language.getLibrary()

const REFUSAL = { type: 'about:blank', title: 'Unavailable', status: 503, code: 'busy' }

const open = async (path: string) => {
	const person = await server.signIn({ country: 'US', serviceIds: ['netflix', 'disney-plus'] })
	const app = await openApp(server, { person, path })
	const refuseOnce = () =>
		app.page.route(
			`**/v1${path}`,
			route => route.fulfill({ status: 503, json: { ...REFUSAL, detail: 'Back in a minute.' } }),
			{ times: 1 }
		)
	return { ...app, refuseOnce, rows: app.page.getByTestId('work-row') }
}

test('Mind Search pages, filters, keeps recent searches and says when it cannot answer', async () => {
	const app = await open('/search')
	await app.see('On the tip of your tongue?')
	await app.screenshot('search')
	await app.find('searchbox').fill(' a ')
	expect(await app.find('button', 'Search').isDisabled()).toBe(true)

	await app.tap('Grief')
	await app.rows.first().hover()
	const secondPage = app.page.waitForRequest(request => /cursor/.test(request.postData() ?? ''))
	await app.page.mouse.wheel(0, 6000)
	await secondPage
	await app.tap('Books', 'radio')
	await expect.poll(() => app.rows.first().innerText()).toContain('Book ·')

	await app.find('searchbox').fill('xqzvw plorgh')
	await app.find('searchbox').press('Enter')
	await app.see('Nothing found in books')
	await app.screenshot('search-nothing-found')

	await app.refuseOnce()
	await app.tap('Search everything')
	await app.see('Search is unavailable')
	await app.see('Back in a minute.')
	await app.screenshot('search-refused')
	await app.tap('Try again')
	await app.see('Nothing found')

	await app.waitForStorage('xqzvw plorgh')
	await app.page.reload()
	await app.tap('Forget xqzvw plorgh')
	expect(await app.find('button', /^Forget/).count()).toBe(1)
	await app.screenshot('search-recent')

	await app.page.context().setOffline(true)
	await app.see('Search needs a connection')
	expect(await app.find('searchbox').isEditable()).toBe(false)
	await app.screenshot('search-offline')
})

test('Mood shows what it understood, lets a chip go, and keeps the words', async () => {
	const text = 'Awful day, I need something warm, nothing scary'
	const app = await open('/mood')
	await app.see('Or borrow a mood')
	await app.screenshot('mood')

	await app.find('textbox').fill('so tired '.repeat(40))
	await app.see('Keep it to 300 characters.')
	await app.screenshot('mood-too-long')
	await app.find('textbox').fill(text)
	await app.refuseOnce()
	await app.tap('Find me a film')
	await app.see('Mood is unavailable')
	await app.screenshot('mood-refused')
	await app.tap('Try again')
	await app.find('button', 'Remove Nothing scary').waitFor()
	expect(await app.rows.count()).toBe(10)
	expect(await app.rows.first().innerText()).toMatch(/A warm/)
	await app.screenshot('mood-results')

	const again = app.page.waitForResponse('**/v1/mood')
	await app.tap('Remove Warm')
	expect((await (await again).json()).understood.tones).not.toContain('warm')
	await app.tap('Undo')
	await app.find('button', 'Remove Warm').waitFor()
	await app.tap('Book', 'radio')
	await expect.poll(() => app.rows.first().innerText()).toContain('Book ·')

	await app.tap(/change your words/)
	expect(await app.find('textbox').inputValue()).toBe(text)
	await app.find('textbox').fill('xqzvw plorgh zzkt')
	await app.tap('Find me a book')
	await app.see('Nothing found')
	await app.screenshot('mood-nothing-found')

	await app.tap('Try other words')
	await app.page.context().setOffline(true)
	await app.see('Mood needs a connection')
	await app.screenshot('mood-offline')
	expect(await app.find('button', 'Find me a book').isDisabled()).toBe(true)
})

test('going back from Mood’s results returns to the typed text', async () => {
	const [{ text }] = MOOD_EXAMPLES
	const app = await open('/explore')
	await app.tap(/^Mood/)
	await app.tap(text)
	await app.see('For your mood')

	await app.page.goBack()

	expect(await app.find('textbox').inputValue()).toBe(text)
})

test('each mood that the app suggests is understood as intended', async () => {
	const person = await server.signIn()
	const leadingTones = []
	for (const { text } of MOOD_EXAMPLES) {
		const { understood } = await person.post('/v1/mood', { text, medium: 'film' })
		leadingTones.push(understood.tones[0])
	}
	expect(leadingTones).toEqual(['cosy', 'twisty', 'eerie', 'whimsical'])
})
