import { afterAll, expect, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())

test('onboarding with 3 genres and 2 services leads to one film, series and book, each with a note', async () => {
	const email = 'newcomer@tercet.example'
	const app = await openApp(server)

	await app.find('textbox', 'E-mail address').fill(email)
	await app.screenshot('sign-in')
	await app.tap('Send me a code')
	await app.see('Check your e-mail')
	await app.screenshot('sign-in-code')
	await app.find('textbox', '8-digit code').fill(server.inbox.codeFor(email))
	await app.find('textbox', 'Your name').fill('Newcomer')
	await app.tap('Continue')

	for (const genre of ['Crime', 'Sci-fi', 'Thriller']) await app.tap(genre, 'checkbox')
	await app.screenshot('onboarding-genres')
	await app.tap('Next: series')
	await app.tap('Next: books')
	await app.tap('Continue')

	await app.tap(/^Netflix/, 'checkbox')
	await app.tap(/^Prime Video/, 'checkbox')
	await app.screenshot('onboarding-services')
	await app.tap('Continue')

	await app.find('checkbox', 'Like').first().waitFor()
	await app.screenshot('onboarding-ratings')
	await app.tap('Show my picks')

	await app.see('Thursday’s three')
	await app.screenshot('home-first-day')

	server.clock.advance(60_000)
	const person = await server.signIn({ email })
	const genres = ['crime', 'science-fiction', 'thriller']
	expect(await person.get('/v1/me')).toMatchObject({
		favouriteGenres: { film: genres, series: genres, book: genres },
		serviceIds: ['netflix', 'prime-video']
	})
	const { entries } = await person.get('/v1/bulletin')
	expect(entries.map(({ medium }) => medium)).toEqual(['film', 'series', 'book'])
	expect(await app.page.getByTestId('note').allTextContents()).toEqual(
		entries.map(({ note }) => note.text)
	)
	for (const { medium, work, note, state } of entries) {
		expect(await app.find('group', `Today’s ${medium}`).getByRole('heading').textContent()).toBe(
			work.title
		)
		expect(note.text).not.toBe('')
		expect(state).toBe('seen')
	}
})
