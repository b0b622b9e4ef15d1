import { afterAll, expect, test } from 'vitest'
import { openApp } from '../../support/browser.ts'
import { startTestServer } from '../../support/server.ts'

const server = await startTestServer()
afterAll(() => server.close())

test('acceptance check 10: a shared work appears in Shared With Me, once', async () => {
	const work = await server.findWork('Arrival', 'film')
	const ana = await openApp(server, {
		person: await server.signIn({ displayName: 'Ana' }),
		path: `/works/${work.id}`
	})
	await ana.page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
	await ana.tap('Share')
	await ana.see('Share Arrival')
	await ana.screenshot('share-link')
	await ana.tap('Copy link')
	await ana.see('Link copied')
	const link: string = await ana.page.evaluate('navigator.clipboard.readText()')
	expect(link.replace(server.url, '')).toMatch(/^\/s\/[\w-]{22}$/)

	const person = await server.signIn({ displayName: 'Ben' })
	const ben = await openApp(server, { person, path: '/shared-with-me' })
	await ben.see('Nothing shared with you yet')
	await ben.screenshot('shared-with-me-empty')

	await ben.page.goto(link)
	await ben.see('Ana shared this film with you')
	await ben.screenshot('shared-link')
	await ben.tap('Back')
	await ben.tap('Profile', 'tab')
	await ben.tap('Shared With Me')
	await ben.see('From Ana · 7 Jan 2027')

	await ben.page.goto(link)
	await ben.see('Ana shared this film with you')
	expect((await person.get('/v1/me/received-shares')).items).toHaveLength(1)
	await ben.page.goto('/shared-with-me')
	await ben.see('From Ana')
	expect(await ben.page.getByTestId('work-row').allTextContents()).toEqual([
		expect.stringContaining('Arrival')
	])
})
