import { SAVED_PAGE } from '@tercet/contract'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { openApp } from '../support/browser.ts'
import { markAll, worksOf } from '../support/interactions.ts'
import { settle } from '../support/screenAudit.ts'
import { startTestServer } from '../support/server.ts'

const MONTH = 30 * 86_400_000

let server, works
beforeAll(async () => {
	server = await startTestServer()
	works = await worksOf(server)
})
afterAll(() => server.close())

const rowsOf = app => app.page.getByTestId('work-row').filter({ visible: true })

test('the watchlist pages, undoes, filters, sorts and starts a game', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	await markAll(server, person, works.slice(0, 100), 'watchlist')
	const app = await openApp(server, { person, path: '/saved' })
	await app.see('100 titles')
	await app.screenshot('watchlist-long')

	await app.tap(`Remove ${works[1].title}`)
	await app.see('99 titles')
	await app.tap('Undo')
	await app.see('100 titles')
	const second = async () => (await person.get('/v1/me/watchlist')).items[1].work.id
	await expect.poll(second).toBe(works[1].id)

	const last = app.find('button', `Remove ${works[99].title}`)
	await app.page.mouse.move(200, 400)
	while (!(await last.isVisible())) await app.page.mouse.wheel(0, 3000)
	expect(await rowsOf(app).count()).toBeLessThan(40)
	await app.tap('Saved', 'tab')

	await app.tap('Books', 'radio')
	await app.tap(/^Sort by/)
	await app.screenshot('watchlist-sort')
	await app.tap('Title, A to Z', 'radio')
	const books = await person.get('/v1/me/watchlist?medium=book&sort=title')
	await app.see(`${books.total} titles`)
	await app.find('button', `Remove ${books.items[0].work.title}`).waitFor()

	await app.tap('All', 'radio')
	await app.tap('On my services', 'checkbox')
	await app.see(`${(await person.get('/v1/me/watchlist?onMyServices=true')).total} titles`)
	await app.tap('Decide with This or That')
	await app.see('Round 1 of 10')
})

test('a list stays virtualised while another screen covers it', async () => {
	const person = await server.signIn()
	await markAll(server, person, works.slice(0, 100), 'dislike')
	const app = await openApp(server, { person, path: '/saved?list=history' })
	await app.see('100 titles')
	const mountedRows = app.page.getByTestId('work-row')

	await mountedRows.first().getByRole('button').first().click()
	await app.see('If you like this')
	await settle(app.page)
	expect(await mountedRows.count()).toBeLessThan(SAVED_PAGE.usual)
})

test('the watchlist is there offline though never opened, and offline changes show at once', async () => {
	const person = await server.signIn()
	const [film] = (await person.get('/v1/bulletin')).entries.map(({ work }) => work)
	const book = works.find(({ medium }) => medium === 'book')
	const app = await openApp(server, { person, path: `/works/${book.id}` })
	await app.tap('Save', 'checkbox')
	await app.tap('Back')
	await app.see(film.title)
	await app.waitForStorage('getBulletin', new RegExp(`listWatchlist.*${book.id}`))

	const api = /\/(v1\/|health)/
	await app.page.route(api, route => route.abort())
	await app.page.goto('/')
	await app.find('checkbox', 'Save').first().click()
	await app.tap('Saved', 'tab')
	await app.see('2 titles')
	await app.screenshot('watchlist-offline')
	await app.tap(`Remove ${book.title}`)
	await app.see('1 title')
	await app.tap('Books', 'radio')
	await app.tap('Show everything')
	await app.find('button', `Remove ${film.title}`).waitFor()
	await app.waitForStorage(new RegExp(`queue/.*${book.id}`))

	await app.page.unroute(api)
	await app.page.reload()
	const saved = async () => (await person.get('/v1/me/watchlist')).items.map(({ work }) => work.id)
	await expect.poll(saved).toEqual([film.id])
	await app.tap(`Mark ${film.title} as watched`)
	await app.see('Nothing saved yet')
	await app.screenshot('watchlist-empty')
	await app.tap('History', 'tab')
	await app.find('button', `Remove ${film.title}`).waitFor()
})

test('Culture DNA says its chart in words, and its counts open the history', async () => {
	const person = await server.signIn()
	const mysteries = works.filter(({ genres }) => genres.includes('mystery')).slice(0, 60)
	const books = mysteries.filter(({ medium }) => medium === 'book')
	const screen = mysteries.filter(({ medium }) => medium !== 'book')
	await markAll(server, person, mysteries.slice(0, 24), 'like')
	await markAll(server, person, books, 'read', server.now() - 3 * MONTH)
	await markAll(server, person, screen, 'watched', server.now() - MONTH)

	const app = await openApp(server, { person, path: '/profile' })
	await app.find('img', /^Your genres: Mystery \d+%, /).waitFor()

	await app.tap(/^24\s*Liked/)
	await app.see('24 titles')
	await app.screenshot('history')
	await app.tap('Profile', 'tab')
	await app.tap('History')
	await app.see('60 titles')
	await app.tap(`Remove ${mysteries[0].title}`)
	await app.see('59 titles')
	await app.tap('Profile', 'tab')
	await app.find('button', /^23\s*Liked/).waitFor()
})
