import { expect, onTestFinished, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { HALF_REMEMBERED } from '../../support/halfRememberedFilm.ts'
import { startTestServer } from '../../support/server.ts'

test('acceptance check 8: a description finds the film, with a service badge', async () => {
	const server = await startTestServer()
	onTestFinished(() => server.close())
	await server.features.language.getLibrary()
	const app = await openApp(server, { person: await server.signIn({ country: 'US' }) })

	await app.tap('Search', 'tab')
	await app.find('searchbox').fill(HALF_REMEMBERED)
	await app.tap('Search')

	const best = app.page.getByTestId('work-row').first()
	expect(await best.innerText()).toMatch(/Memento.*Film · 2000.*HBO Max/s)
	expect((await best.getByTestId('highlight').allInnerTexts()).join()).toMatch(/tattoo/)
	await app.screenshot('search-results')
})
