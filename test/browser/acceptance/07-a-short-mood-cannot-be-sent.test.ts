import { expect, onTestFinished, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'
import { inventWorks } from '../../support/works.ts'

test('acceptance check 7: five characters in Mood leave the submit button disabled', async () => {
	const server = await startTestServer({ works: inventWorks(1) })
	onTestFinished(() => server.close())
	const app = await openApp(server, { person: await server.signIn() })
	await app.tap('Mood')
	const [field, submit] = [app.find('textbox'), app.find('button', 'Find me a film')]

	await field.fill('tired, sad')
	await expect.poll(() => submit.isEnabled()).toBe(true)

	for (const text of ['tired', '   tired   ', '👨‍👩‍👧‍👦'.repeat(5)]) {
		await field.fill(text)
		await app.see('At least 10 characters')
		await expect.poll(() => submit.isDisabled()).toBe(true)
	}
})
