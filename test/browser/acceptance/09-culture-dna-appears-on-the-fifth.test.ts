import { expect, onTestFinished, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { markAll, worksOf } from '../../support/interactions.ts'
import { startTestServer } from '../../support/server.ts'

test('acceptance check 9: Profile shows “4 of 5”, and one more like brings the chart', async () => {
	const server = await startTestServer()
	onTestFinished(() => server.close())
	const person = await server.signIn()
	await markAll(server, person, (await worksOf(server)).slice(0, 4), 'like')

	const app = await openApp(server, { person })
	await app.tap('Profile', 'tab')
	await app.see('4 of 5')
	const [chart, like] = [app.find('img', /^Your genres/), app.find('checkbox', 'Like').first()]
	await like.waitFor()
	expect(await chart.count()).toBe(0)
	await app.screenshot('dna-forming')

	await like.click()
	await chart.waitFor()
	await app.see((await person.get('/v1/me/dna')).characterLabel)
})
