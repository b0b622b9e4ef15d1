import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks, offer } from '../support/works.ts'

const availability = [
	offer('netflix', { asOf: '2025-03-01' }),
	offer('hulu'),
	offer('prime-video', { type: 'rent' })
]
const server = await startTestServer({
	works: inventWorks(12, (_, medium) => (medium === 'book' ? {} : { availability }))
})
afterAll(() => server.close())

test('Home’s hint leads to My Services, where choices save themselves or roll back', async () => {
	const person = await server.signIn({ country: 'US' })
	const app = await openApp(server, { person })
	await app.see('Add your services')
	await app.tap('My Services')
	const only = app.find('switch', /^Only my services/)
	expect(await only.isDisabled()).toBe(true)

	await app.tap('Netflix 12 films · 12 series', 'checkbox')
	await only.click()
	await expect
		.poll(() => person.get('/v1/me'))
		.toMatchObject({ serviceIds: ['netflix'], onlyMyServices: false })

	await app.page.route('**/v1/me/services', route => route.abort(), { times: 1 })
	await app.tap(/^Hulu/, 'checkbox')
	await app.see('Tercet cannot be reached')
	expect(await app.find('checkbox', /^Hulu/).isChecked()).toBe(false)
	await app.tap('Try again')
	await expect.poll(async () => (await person.get('/v1/me')).serviceIds).toContain('hulu')
})

test('Where to watch tells the person’s services from the rest, and old data shows its age', async () => {
	const person = await server.signIn({ country: 'US', serviceIds: ['netflix'] })
	const app = await openApp(server, { person })
	await app.see('as of Mar 2025')
	await app.find('button', 'See details').first().click()
	await app.see(
		/On your services\s*Netflix\s*Other subscriptions\s*Hulu\s*Rent or buy\s*Prime Video/
	)
	await app.see('United States · as of 1 Mar 2025 to 1 Jan 2027')
	await app.screenshot('where-to-watch')
})

test('someone in a country with no data who skips onboarding still gets three picks', async () => {
	const person = await server.signIn({ country: 'US', onboardingDone: false })
	const app = await openApp(server, { person })
	await app.tap('Skip')
	await app.tap(/^Country/)
	await app.screenshot('country-picker')
	await app.find('textbox', 'Search countries').fill('turkiye')
	await app.tap('Türkiye', 'radio')
	await app.see('We have no data on what is streaming in Türkiye')
	await app.screenshot('onboarding-no-data')
	await app.tap('Skip')

	const offered = () => app.find('group').evaluateAll(rows => rows.map(row => row.ariaLabel))
	await expect.poll(offered).toHaveLength(5)
	const [skipped, ...kept] = await offered()
	await app.find('button', 'Swap for another').first().click()
	expect(await offered()).not.toContain(skipped)
	expect((await offered()).slice(1)).toEqual(kept)
	await app.tap('Skip')

	await app.see('Availability is unknown in Türkiye')
	await app.screenshot('home-no-data')
	expect(await app.page.getByTestId('note').count()).toBe(3)
})
