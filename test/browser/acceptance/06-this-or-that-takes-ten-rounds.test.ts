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

	const titleAt = async (side: number) => {
		const label = await app
			.find('button', /^Details of /)
			.nth(side)
			.getAttribute('aria-label')
		return label.replace('Details of ', '')
	}
	let chosen = ''
	for (let round = 1; round <= 10; round++) {
		await app.see(`Round ${round} of 10`)
		if (chosen) expect(await titleAt(0)).toBe(chosen)
		if (round === 7) {
			await app.see('Won 3 in a row')
			await app.screenshot('game-round')
		}
		const side = round % 4 === 0 ? 1 : 0
		chosen = await titleAt(side)
		await app.page.getByTestId('game-card').nth(side).click()
	}

	const winner = await server.findWork(chosen, 'book')
	await app.page.waitForURL(`**/works/${winner.id}`)
	await app.find('heading', winner.title).waitFor()
	await app.tap('Back')
	await app.find('tab', 'Home').waitFor()
})
