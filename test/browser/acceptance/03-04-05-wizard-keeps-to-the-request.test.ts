import { afterAll, expect, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'
import { answerWizard, resultRows, resultTitles } from '../../support/wizardSteps.ts'

const server = await startTestServer()
afterAll(() => server.close())

test('acceptance check 3: thrillers of up to 100 minutes, five at most, with summaries', async () => {
	const person = await server.signIn({ serviceIds: ['netflix', 'prime-video'] })
	await person.mark((await server.findWork('Heat', 'film')).id, 'like')
	const app = await openApp(server, { person, path: '/explore' })

	await app.see('Five that fit')
	await app.screenshot('explore')
	await app.tap(/^Wizard/)
	await app.screenshot('wizard-medium')
	await app.tap(/^Film/)
	await app.tap('Thriller', 'checkbox')
	await app.screenshot('wizard-genres')
	await app.tap('Next: length')
	await app.tap(/^Up to 100 min/, 'radio')
	await app.screenshot('wizard-length')
	await app.tap('Next: subcategories')
	await app.screenshot('wizard-subcategories')
	await app.tap('Show my matches')

	await expect.poll(() => resultTitles(app)).toHaveLength(5)
	const rows = await resultRows(app)
	for (const [position, title] of (await resultTitles(app)).entries()) {
		const { genres, runtimeMin, summary } = await server.findWork(title, 'film')
		expect(genres).toContain('thriller')
		expect(runtimeMin).toBeLessThanOrEqual(100)
		expect(rows[position]).toContain(summary)
	}
	await app.screenshot('wizard-results')
})

test('acceptance check 4: with one service, every series shows its badge', async () => {
	const app = await openApp(server, { person: await server.signIn({ serviceIds: ['hulu'] }) })
	await app.tap('Wizard')
	await answerWizard(app, 'Series', ['Comedy', 'Drama'])

	await expect.poll(() => resultRows(app)).toHaveLength(5)
	for (const row of await resultRows(app)) expect(row).toContain('Hulu')
	expect(await app.find('checkbox', 'My services').isChecked()).toBe(true)
})

test('acceptance check 5: with no services the toggle is disabled, and a hint leads on', async () => {
	const app = await openApp(server, { person: await server.signIn(), path: '/wizard' })
	await app.tap(/^Film/)
	const toggle = app.find('switch', /^Only my services/)
	await app.see('Add your services')
	expect([await toggle.isDisabled(), await toggle.isChecked()]).toEqual([true, false])
	await app.screenshot('wizard-no-services')

	await app.tap('My Services')
	await app.tap(/^Netflix/, 'checkbox')
	await app.tap('Back')
	await expect.poll(() => toggle.isChecked()).toBe(true)
})
