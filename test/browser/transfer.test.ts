import { readFile } from 'node:fs/promises'
import { afterAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { createClient } from '../support/client.ts'
import { HEADERS, lines, zipOf } from '../support/histories.ts'
import { startTestServer } from '../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())

const LETTERBOXD = zipOf({
	'ratings.csv': lines(
		`${HEADERS.letterboxd},Rating`,
		'2026-09-01,Arrival,2016,,5',
		'2026-10-02,Memento,2000,,4.5',
		'2026-10-20,Spirited Away,2001,,4',
		'2026-11-03,Parasite,2019,,3',
		'2026-12-04,Groundhog Day,1993,,2',
		'2026-12-05,The Lighthouse Keeper’s Niece,2024,,4'
	)
})

const chooseFiles = async (app, contentByName: Record<string, string | Uint8Array>) => {
	const chooser = app.page.waitForEvent('filechooser')
	await app.tap('Choose a file')
	const files = Object.entries(contentByName).map(([name, content]) => ({
		name,
		mimeType: 'text/plain',
		buffer: Buffer.from(content)
	}))
	await (await chooser).setFiles(files)
}

const choose = (app, name: string, content: string | Uint8Array) =>
	chooseFiles(app, { [name]: content })

const review = async (app, text: string, name: string) => {
	await app.see(text)
	await app.screenshot(name)
}

test('the preview says how many chosen files were left out', async () => {
	const app = await openApp(server, { person: await server.signIn(), path: '/profile' })
	await app.tap(/^Account/)
	await app.tap(/^Import your history/)
	await chooseFiles(app, { 'letterboxd.zip': LETTERBOXD, 'comments.csv': 'Date,Content,Comment' })
	await review(app, 'From Letterboxd · 1 file left out', 'import-file-left-out')
})

test('an import is previewed and applied, changes the DNA, and is undone', async () => {
	const person = await server.signIn()
	const app = await openApp(server, { person, path: '/profile' })
	await app.see('0 of 5')
	await app.tap(/^Account/)
	await app.tap(/^Import your history/)
	await review(app, 'Bring your history', 'import')

	await choose(app, 'holiday.csv', 'Where,When\nRome,May')
	await review(app, 'holiday.csv: The file’s columns match no layout', 'import-refused')

	await choose(app, 'letterboxd.zip', LETTERBOXD)
	await review(app, '5 titles found', 'import-preview')
	await app.tap(/Missing/, 'tab')
	await review(app, 'The Lighthouse Keeper’s Niece', 'import-missing')
	expect((await person.get('/v1/interactions')).items).toEqual([])

	await app.tap('Import 5 titles')
	await review(app, '5 titles added', 'import-done')
	await app.tap('See my Culture DNA')
	await app.see((await person.get('/v1/me/dna')).characterLabel)

	await app.tap(/^Account/)
	await app.tap(/^Import your history/)
	await review(app, 'Earlier imports', 'import-earlier')
	await app.tap('Undo the import from Letterboxd')
	await review(app, 'Undo this import?', 'import-undo')
	await app.tap('Undo the import')
	await app.see('The import was undone.')
	await app.tap('Back')
	await app.tap('Back')
	await app.see('0 of 5')
})

test('a household’s file asks for the profile, then about a title with two meanings', async () => {
	const person = await server.signIn()
	const app = await openApp(server, { person, path: '/import', width: 320, height: 700 })
	const activity = lines(
		HEADERS.netflixActivity,
		'Ada,2026-12-20 19:00:00,00:22:00,,The Office: Season 1: Pilot (Episode 1),',
		'Ada,2026-12-19 19:00:00,00:55:00,,The Crown: Season 2: Lisbon (Episode 3),',
		'Ada,2026-12-19 18:58:00,00:01:00,,Trailer: Arrival,TRAILER',
		'Ben,2026-12-18 19:00:00,01:50:00,,Memento,'
	)
	await choose(app, 'ViewingActivity.csv', activity)
	await review(app, 'Which one is you?', 'import-profiles')
	await app.tap('Ada')
	await app.tap(/The Office.*2005/, 'radio')
	await review(app, 'Import 2 titles', 'import-choice')
	await app.tap(/Skipped/, 'tab')
	await review(app, 'Trailers and clips', 'import-skipped')
	await app.tap('Import 2 titles')
	await app.see('2 titles added')

	const { items } = await person.get('/v1/me/history')
	expect(items.map(({ work }) => `${work.title} ${work.year}`)).toEqual([
		'The Office 2005',
		'The Crown 2016'
	])
})

test('dates that read either way are the person’s to settle, and a second try adds nothing', async () => {
	const person = await server.signIn({ country: 'US' })
	const app = await openApp(server, { person, path: '/import' })
	const history = lines(HEADERS.netflix, 'The Crown: Season 2: Lisbon,3/4/26')
	await choose(app, 'NetflixViewingHistory.csv', history)
	await review(app, 'can be read either way', 'import-dates')
	const reread = app.page.waitForResponse('**/v1/me/imports')
	await app.tap('3/4 is 3 April', 'radio')
	await reread
	await app.page.locator('[aria-busy=true]').waitFor({ state: 'detached' })

	await app.page.route('**/apply', route => route.abort(), { times: 1 })
	await app.tap('Import 1 title')
	await app.find('alert').first().waitFor()
	await app.screenshot('import-failed')
	await app.tap('Import 1 title')
	await app.tap('Import another file')
	expect((await person.get('/v1/interactions')).items[0].createdAt).toMatch(/^2026-04-03/)

	await choose(app, 'NetflixViewingHistory.csv', history)
	await review(app, 'Nothing new to import', 'import-nothing-new')
	await app.tap('Back')
	await choose(app, 'NetflixViewingHistory.csv', lines(HEADERS.netflix, 'No Such Picture,1/31/26'))
	await review(app, 'Keep 1 title for later', 'import-no-match')
})

test('export, delete the account, sign up again and import: nothing is lost', async () => {
	const person = await server.signIn({
		displayName: 'Ada',
		country: 'GB',
		serviceIds: ['netflix'],
		favouriteGenres: { film: ['crime', 'drama', 'war'] }
	})
	await person.mark((await server.findWork('Memento')).id, 'like')
	await person.mark((await server.findWork('Dune', 'book')).id, 'watchlist')
	const everything = async client => {
		const { id, createdAt, ...profile } = await client.get('/v1/me')
		return { profile, interactions: await client.get('/v1/interactions') }
	}
	const before = await everything(person)

	const app = await openApp(server, { person, path: '/account' })
	await app.tap('Export your data')
	await review(app, 'Take it with you', 'export')
	const download = app.page.waitForEvent('download')
	await app.tap(/^Everything, as JSON/)
	const name = (await download).suggestedFilename()
	const file = await readFile(await (await download).path())
	expect(name).toBe('tercet-2027-01-07.json')
	await app.tap('Close')
	await app.tap('Delete account')
	await app.tap('Delete everything')

	server.clock.advance(60_000)
	await app.find('textbox', 'E-mail address').fill(person.email)
	await app.tap('Send me a code')
	await app.see('Check your e-mail')
	await app.find('textbox', '8-digit code').fill(server.inbox.codeFor(person.email))
	await app.find('textbox', 'Your name').fill('A')
	await app.tap('Continue')
	await app.tap('Skip')
	await app.see('Step 2 of 3')
	await app.tap('Skip')
	await review(app, 'Know any of these?', 'onboarding-import')
	await app.tap(/^Or import your history/)
	await choose(app, name, file)
	await review(app, 'Restore my profile too', 'import-export')
	await app.tap('Import 2 titles')
	await app.tap('See my Culture DNA')
	await app.see('2 of 5')

	const token = await app.page.evaluate(`localStorage['tercet.token']`)
	expect(await everything(createClient(server.url, token))).toEqual(before)
})

test('Home shows a saved title once when a new subscription brings it', async () => {
	const person = await server.signIn({ country: 'US' })
	await person.mark((await server.findWork('The Crown')).id, 'watchlist')
	await person.put('/v1/me/services', { serviceIds: ['netflix'] })
	const app = await openApp(server, { person })
	await app
		.find('button', /^The Crown/)
		.first()
		.scrollIntoViewIfNeeded()
	await review(app, 'Now on your services', 'arrivals')
	await expect.poll(() => person.get('/v1/me/arrivals')).toEqual({ works: [] })
})
