import { expect, onTestFinished, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'

test('acceptance check 6: a game for books runs exactly ten rounds, then opens the winner', async () => {
	const server = await startTestServer()
	onTestFinished(() => server.close())
	const app = await openApp(server, { person: await server.signIn() })
	await app.tap('This or That')
	await app.see('What are you after?')
	await app.screenshot('game-medium')
	await app.tap(/^Book/)

	let chosen = ''
	for (let round = 1; round <= 10; round++) {
		await app.see(`Round ${round} of 10`)
		const cards = app.find('button', /^Choose /)
		if (chosen) expect(await cards.first().getAttribute('aria-label')).toBe(chosen)
		if (round === 7) {
			await app.see('Won 3 in a row')
			await app.screenshot('game-round')
			expect(await app.violations()).toEqual([])
		}
		const card = cards.nth(round % 4 === 0 ? 1 : 0)
		chosen = await card.getAttribute('aria-label')
		await card.click()
	}

	const winner = await server.findWork(chosen.replace('Choose ', ''), 'book')
	await app.page.waitForURL(`**/works/${winner.id}`)
	await app.find('heading', winner.title).waitFor()
	await app.tap('Back')
	await app.find('tab', 'Home').waitFor()
})
