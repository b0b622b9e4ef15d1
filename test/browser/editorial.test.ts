import { afterAll, beforeEach, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { signInEditor } from '../support/editors.ts'
import { startTestServer } from '../support/server.ts'

const server = await startTestServer()
afterAll(server.close)
beforeEach(() => void server.clock.set('2027-01-07T12:00:00Z'))

const NOTE = 'I have pressed this on more friends than I can count. Go in knowing nothing.'

test('an editor publishes a list and writes a note, and each viewer gets theirs on time', async () => {
	const app = await openApp(server, { person: await signInEditor(server), path: '/profile' })
	const inAuckland = await server.signIn({ country: 'NZ', timeZone: 'Pacific/Auckland' })
	const inLosAngeles = await server.signIn({ country: 'US', timeZone: 'America/Los_Angeles' })

	await app.tap('Editor Console')
	await app.see('14 days have no note yet')
	await app.screenshot('editor-console-empty')
	await app.tap(/until you publish one Come hungry/)
	await app.see('Next week · Chosen by Tercet')
	await app.tap('Close')
	await app.tap('New list: Next week')
	expect(await app.find('button', 'Add a title, a theme and 5 works to publish').isDisabled()).toBe(
		true
	)
	await app.screenshot('editor-list-empty')
	await app.find('textbox', 'Title').fill('Rain on the windscreen')
	await app
		.find('textbox', 'Theme')
		.fill('Night drives, wet streets and people who should have gone home.')
	await app.tap('Add works')
	await app.find('searchbox', 'Search works').fill('detective')
	for (let position = 0; position < 5; position++) await app.find('checkbox').nth(position).click()
	await app.screenshot('editor-work-picker')
	await app.tap('Done · 5 chosen')
	const firstDown = app.find('button', /^Move .* down$/).first()
	const moved = (await firstDown.getAttribute('aria-label'))?.replace(/^Move | down$/g, '')
	await firstDown.click()
	await app.see('Draft · Saved')
	await app.screenshot('editor-list')
	await app.tap('Preview')
	await app.see(`2. ${moved}`)
	await app.screenshot('editor-list-preview')
	await app.tap('Close')
	await app.tap('Publish')
	await app.see('Published · 5 works')

	await app.tap('Write a note')
	await app.tap(/^Days/)
	await app.tap(/^Sun 10 Jan/)
	await app.screenshot('editor-note-days')
	await app.tap('Done')
	await app.tap('A country', 'radio')
	await app.tap(/^Country/)
	await app.page.getByLabel('Search countries').fill('New Zealand')
	await app.tap('New Zealand', 'radio')
	await app.see('This segment has 1 person')
	await app.screenshot('editor-note-suggestions')
	await app.find('group', 'Suggestions').getByRole('button').first().click()
	await app.find('textbox', 'Your note').fill(NOTE)
	await app.see('Likely to reach 1 of 1 person')
	expect(await app.find('group', 'Preview').innerText()).toContain(NOTE)
	await app.screenshot('editor-note')
	await app.tap('Save note')
	await app.find('button', 'Sun 10 Jan: 1 note').waitFor()
	await app.screenshot('editor-console')

	const crossMidnight = async (person: typeof inAuckland, midnight: string) => {
		server.clock.set(midnight)
		server.clock.advance(-1)
		const home = await openApp(server, { person })
		await home.see('Nothing is what it seems')
		expect(await home.page.getByText('Rain on the windscreen').count()).toBe(0)
		server.clock.advance(1)
		await home.page.reload()
		await home.see('Rain on the windscreen')
		return home.page.locator('body').textContent()
	}
	const auckland = await crossMidnight(inAuckland, '2027-01-11T00:00:00+13:00')
	expect(auckland).toContain(`${NOTE}Note by Test Editor`)
	const losAngeles = await crossMidnight(inLosAngeles, '2027-01-11T00:00:00-08:00')
	expect(losAngeles).not.toContain(NOTE)
	expect(losAngeles?.match(/Generated note/g)).toHaveLength(3)
}, 300_000)

test('a viewer reads this week’s list and a past one, offline too, and has no console', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	await person.mark((await server.findWork('Memento')).id, 'watched')
	const app = await openApp(server, { person, path: '/editor' })
	const shelf = app.find('button', /Nothing is what it seems/)
	await app.find('button', /^Memento/).scrollIntoViewIfNeeded()
	await app.screenshot('home-lists')
	await app.tap('Explore', 'tab')
	await app.tap('Earlier weeks')
	await app.see('Week of 9 November')
	await app.screenshot('past-lists')
	await app.tap(/Into the woods/)
	await app.see('Last week · Chosen by Tercet')
	await app.waitForStorage('getBulletin', 'getWeeklyLists', /interactions .*watched/)

	await app.page.route('**/v1/**', route => route.abort())
	await app.page.goto('/')
	await shelf.click()
	await app.see('You know 1 of 10')
	await app.screenshot('curated-list')
	await app.tap(/^1\. Memento.*Watched$/)
	await app.see('Where to watch')
	expect(await app.find('button', 'Correct this work').count()).toBe(0)
})

test('at a desk, an editor whose draft was changed meanwhile keeps their text', async () => {
	const editor = await signInEditor(server)
	const [{ works }] = (await editor.get('/v1/lists')).lists
	const workIds = works.slice(0, 4).map((work: { id: string }) => work.id)
	const content = { title: 'Twists', theme: '', weekStart: '2027-01-18', workIds }
	const { id, version } = await editor.post('/v1/editor/lists', content)
	const app = await openApp(server, { person: editor, path: '/editor', width: 1280, height: 800 })
	await app.tap(/Twists/)
	await app.see('Add a theme and 1 more work to publish')

	await editor.put(`/v1/editor/lists/${id}`, { ...content, theme: 'Theirs.', version })
	await app.find('textbox', 'Theme').fill('Mine.')
	await app.see('Someone else changed this list')
	await app.screenshot('editor-list-conflict-desk')
	await app.tap('Keep mine as a new draft')
	await app.see('Draft · Saved')
	await app.tap('Back')
	await app.see('Theirs.')
	await app.screenshot('editor-console-desk')

	await app.tap('All lists')
	await app.see(/^Draft · Week of 18 January/)
	await app.screenshot('editor-all-lists')
	await app.tap(/Mine\./)
	await app.tap('Delete')
	await app.tap('Delete the list')
	await app.see('List deleted')
	await expect.poll(() => app.find('button', /Twists/).count()).toBe(1)
})

test('at a desk, an editor writes two notes in a row, edits one and withdraws it', async () => {
	const editor = await signInEditor(server)
	const app = await openApp(server, { person: editor, path: '/editor', width: 1280, height: 800 })
	await app.tap(/^Wed 20 Jan/)
	await app.find('group', 'Suggestions').getByRole('button').first().click()
	await app.find('textbox', 'Your note').fill('The first of two.')
	await app.tap('Save, write another')
	await app.tap('Find a work')
	await app.find('searchbox', 'Search works').fill('Piranesi')
	await app
		.find('dialog')
		.getByRole('button', { name: /^Piranesi/ })
		.click()
	await app.find('textbox', 'Your note').fill('A house with tides.')
	await app.tap('Save note')
	await app.find('button', 'Wed 20 Jan: 2 notes').waitFor()

	await app.tap('All notes')
	await app.find('heading', 'All notes').waitFor()
	await app.see('A house with tides.')
	await app.screenshot('editor-all-notes')
	await app.tap(/A house with tides/)
	await app
		.find('textbox', 'Your note')
		.fill('An endless house, and the kindest narrator in years.')
	await app.screenshot('editor-note-desk')
	await app.tap('Back')
	await app.tap('Keep editing')
	await app.tap('Save note')
	await app.tap(/An endless house/)
	await app.tap('Withdraw')
	await app.tap('Withdraw the note')
	await app.see('Note withdrawn')
	expect(JSON.stringify(await editor.get('/v1/editor/notes'))).not.toContain('An endless house')
})

test('the console says when it cannot load, and when a note would reach nobody', async () => {
	const app = await openApp(server, { person: await signInEditor(server), path: '/profile' })
	await app.page.route('**/fortnight', route => route.fulfill({ status: 503 }), { times: 1 })
	await app.tap('Editor Console')
	await app.see('That did not load')
	await app.screenshot('editor-console-failed')
	await app.tap('Try again')
	await app.tap('Write a note')
	await app.tap('A genre', 'radio')
	await app.see('Nobody is in this segment yet')
	await app.screenshot('editor-note-nobody')
})

test('on a small phone, an editor answers a report, pastes arrivals and adds a work', async () => {
	const viewer = await server.signIn({ country: 'GB' })
	const heat = await server.findWork('Heat')
	const text = 'This has been on Netflix here since December.'
	await viewer.post('/v1/reports', {
		category: 'wrong_data',
		text,
		appVersion: '1.0.0',
		workId: heat.id
	})
	const app = await openApp(server, {
		person: await signInEditor(server),
		path: '/editor',
		width: 320
	})

	await app.tap('1 report waiting')
	await app.see(text)
	await app.screenshot('editor-reports')
	await app.tap('Correct it')
	await app.tap('Netflix', 'checkbox')
	await app.find('textbox', 'Minutes').fill('171')
	await app.screenshot('editor-correction')
	await app.tap('Save 2 corrections')
	await app.tap('Close')
	await app.see('Nothing is waiting')
	await app.screenshot('editor-reports-empty')
	await expect
		.poll(() => viewer.get(`/v1/works/${heat.id}`))
		.toMatchObject({
			runtimeMin: 171,
			availability: { offers: [{ serviceId: 'netflix', asOf: '2027-01-07' }] }
		})

	await app.tap('Back')
	await app.tap(/^Arriving and leaving/)
	await app.tap('Netflix', 'radio')
	await app
		.find('textbox', 'Titles, one a line')
		.fill('January 15\n• Jaws (1975)\n• Fargo\n• No Such Picture')
	await app.screenshot('editor-arriving')
	await app.tap('Find the titles')
	await app.see('1 matched · 1 to check · 1 not found')
	await app.tap(/^Fargo Film/, 'checkbox')
	await app.screenshot('editor-matches')
	await app.tap('Add 2 titles to Netflix')

	await app.tap('Add a missing work')
	await app.find('textbox', 'Title').fill('No Such Picture')
	await app.tap('Add to the catalogue')
	await app.see('Write at least 20 characters.')
	await app.screenshot('editor-new-work')
	await app
		.find('textbox', 'Summary')
		.fill('A projectionist looks for a film that everyone remembers.')
	await app.tap('Mystery', 'checkbox')
	await app.tap('Add to the catalogue')
	await app.find('button', 'Correct this work').waitFor()
}, 300_000)
