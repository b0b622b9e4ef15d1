import { listReports } from '@tercet/server/reports/triage.ts'
import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { startTestServer } from '../support/server.ts'
import { answerWizard, resultTitles } from '../support/wizardSteps.ts'
import { inventWork, offer } from '../support/works.ts'

const TITLES = 'Ash Birch Cedar Elm Fir Hazel Larch Maple Oak Pine Rowan Yew'.split(' ')
const film = (title, genre, more) =>
	inventWork('film', title, { genres: [genre], availability: [offer('netflix')], ...more })

const server = await startTestServer({
	works: [
		...TITLES.map((title, place) =>
			film(title, 'crime', {
				subcategories: place < 3 ? ['heist'] : [],
				rating: 9 - place / 5,
				ratingCount: 100_000 - place * 5000
			})
		),
		film('Dust', 'western', { runtimeMin: 104 }),
		film('Spurs', 'western', { runtimeMin: 130 }),
		film('Mesa', 'western', { runtimeMin: 88, availability: [offer('hulu')] }),
		inventWork('book', 'Tides', { genres: ['poetry'], pages: 210 })
	]
})
afterAll(() => server.close())

const openWizard = async (profile = { serviceIds: ['netflix'] }) => {
	const person = await server.signIn(profile)
	return { person, app: await openApp(server, { person, path: '/wizard' }) }
}

test('a result that is turned down gives its row to the next best, until that is undone', async () => {
	const { app, person } = await openWizard()
	const shows = titles => expect.poll(() => resultTitles(app)).toEqual(titles.split(' '))
	await answerWizard(app, 'Film', ['Crime'])
	await shows('Ash Birch Cedar Elm Fir')

	await app.find('checkbox', 'Save').first().click()
	await app.find('checkbox', 'Seen it').nth(1).click()
	await shows('Ash Hazel Cedar Elm Fir')
	await app.find('checkbox', 'Dislike').nth(1).click()
	await shows('Ash Larch Cedar Elm Fir')
	await app.tap('Undo')
	await app.tap('Show five more')
	await shows('Ash Hazel Cedar Elm Fir Larch Maple Oak Pine Rowan')
	await app.tap('Show one more')
	await app.see('That is all of them.')

	const kinds = async () => (await person.get('/v1/interactions')).items.map(({ kind }) => kind)
	await expect.poll(async () => (await kinds()).sort()).toEqual(['watched', 'watchlist'])
})

test('Back keeps every choice, and the next run starts from the last for that medium', async () => {
	const { app } = await openWizard()
	const isOn = (role, name) => app.find(role, name).isChecked()
	await app.tap(/^Film/)
	await app.find('checkbox', 'Horror No matches').waitFor()
	expect(await app.find('button', 'Next: length').isDisabled()).toBe(true)
	await app.tap('Crime', 'checkbox')
	await app.tap('Next: length')
	await app.tap('Up to 100 min 12 films', 'radio')
	await app.tap('At most: less')
	await app.see('No films match so far')
	await app.tap('At most: more')
	await app.tap('Next: subcategories')
	await app.tap('Heist 3 films', 'checkbox')
	await app.see('3 films match')

	for (let step = 4; step > 1; step--) await app.tap('Back')
	await answerWizard(app, 'Book', ['Poetry'], '200 to 350 pages')
	await app.see('Only one fits.')

	await app.waitForStorage(/wizard\/film .*heist/)
	await app.page.reload()
	await app.tap(/^Film/)
	await app.see('12 films match so far')
	await app.tap('Next: length')
	expect(await isOn('radio', /^Up to 100 min/)).toBe(true)
	await app.tap('Next: subcategories')
	expect(await isOn('checkbox', /^Heist/)).toBe(true)

	// A subcategory leaves with its genre.
	await app.tap('Show my matches')
	await app.tap('Crime: change genres')
	await app.tap(/^Western/, 'checkbox')
	await app.tap('Crime', 'checkbox')
	await app.tap(/^Only my services/, 'switch')
	await app.tap('Show my matches')
	await expect.poll(() => resultTitles(app)).toEqual(['Mesa'])
})

test('no matches lead to relaxations, and each adds what it promised', async () => {
	const { app, person } = await openWizard()
	await answerWizard(app, 'Film', ['Western'], 'Up to 90 min')
	await app.see('Nothing fits all of that')
	await app.screenshot('wizard-no-matches')

	await app.tap('Relax filters')
	await expect.poll(() => resultTitles(app)).toEqual(['Dust'])
	await app.find('button', 'Up to 104 min: change length').waitFor()
	await app.tap('Include other services · 1 more')
	await app.see('Only two fit. Loosen one thing?')
	await app.screenshot('wizard-relaxations')
	await app.tap('Allow up to 130 min · 1 more')
	await expect.poll(() => resultTitles(app)).toHaveLength(3)
	expect((await person.get('/v1/me')).onlyMyServices).toBe(true)
})

test('it says so when availability is unknown, a call fails or the connection goes', async () => {
	const { app } = await openWizard({ country: 'JP' })
	await app.page.route('**/v1/wizard', route => route.abort(), { times: 1 })
	await answerWizard(app, 'Film', ['Crime'])
	await app.tap('Try again')
	await expect.poll(() => resultTitles(app)).toHaveLength(5)
	await app.see('Availability is unknown in Japan')

	await app.page.context().setOffline(true)
	await app.tap('Back')
	await app.see('The wizard needs a connection')
	await app.screenshot('wizard-offline')
	for (let step = 4; step > 0; step--) await app.tap('Back')
	await app.tap('Explore', 'tab')
	await app.see('These need a connection')
	expect(await app.find('button', /^Wizard/).isDisabled()).toBe(true)
	await app.screenshot('explore-offline')
})

test('“Not there any more” drops the offer, files a report and replaces the pick', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	const app = await openApp(server, { person })
	await app.find('button', 'See details').first().click()
	await app.tap('Not right?')
	await app.screenshot('not-right')

	await app.tap(/^Netflix Not there any more/)
	await expect.poll(() => app.page.getByText('On your services').count()).toBe(0)
	expect((await listReports(server.db, {})).items).toMatchObject([
		{ category: 'wrong_data', text: 'Ash is no longer on Netflix (United States).' }
	])
	await app.tap('Back')
	await app.see('Birch')
})
