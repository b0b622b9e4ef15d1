import { readSettings } from '@tercet/server/platform/settings.ts'
import { afterAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

const FINGERPRINT = Array(32).fill('AB').join(':')
const MARKUP = `"><img src=x onerror='1'> $& </title>`

const server = await startTestServer({
	works: [
		inventWork('film', 'Harbour Lights', { availability: [offer('netflix', { country: 'GB' })] }),
		inventWork('book', 'Less "than" < 3 & $` more', { externalId: 'test:signs' })
	],
	environment: {
		PUBLIC_URL: 'https://tercet.example',
		TERCET_APPLE_TEAM_ID: 'ABCDE12345',
		TERCET_ANDROID_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()}`
	}
})
afterAll(() => server.close())

const film = await server.findWork('Harbour Lights')
const share = (sender, workId = film.id) => sender.post('/v1/shares', { workId })
const received = person => person.get('/v1/me/received-shares')

test('a link holds only a fresh token of 22 characters', async () => {
	const sender = await server.signIn()
	const [first, second] = [await share(sender), await share(sender)]
	expect(first.token).toMatch(/^[\w-]{22}$/)
	expect(first.url).toBe(`https://tercet.example/s/${first.token}`)
	expect(second.token).not.toBe(first.token)
	expect((await sender.send('POST', '/v1/shares', { workId: 'nothing' })).status).toBe(404)
})

test('a stranger sees the work and the sender’s name, and nothing else of them', async () => {
	const sender = await server.signIn({ displayName: 'Ana', country: 'GB' })
	const preview = await server.stranger.get(`/v1/shares/${(await share(sender)).token}`)
	expect(preview).toEqual({ senderName: 'Ana', work: expect.objectContaining({ id: film.id }) })
	expect(preview.work.availability.country).toBeNull()
})

test('a sender with no name is a friend, never their address', async () => {
	const { token } = await share(await server.signIn({ displayName: undefined }))
	expect((await server.stranger.get(`/v1/shares/${token}`)).senderName).toBe('A friend')
})

test('opening saves once, with the first date and the recipient’s availability', async () => {
	const { token } = await share(await server.signIn({ displayName: 'Ana' }))
	const recipient = await server.signIn({ country: 'GB' })
	const open = () => recipient.post(`/v1/shares/${token}/open`)
	const openedAt = new Date(server.now()).toISOString()
	await Promise.all([open(), open(), open()])
	server.clock.advance(60_000)
	await open()

	expect(await received(recipient)).toMatchObject({
		items: [{ senderName: 'Ana', openedAt, work: { availability: { state: 'available' } } }],
		next: null
	})
})

test('a preview and an opening are counted, and a fetch of the page is not', async () => {
	const { token } = await share(await server.signIn())
	await server.stranger.get(`/s/${token}`)
	await server.stranger.get(`/v1/shares/${token}`)
	await (await server.signIn()).post(`/v1/shares/${token}/open`)
	const rows = await server.db.selectFrom('shares').selectAll().where('token', '=', token).execute()
	expect(rows).toMatchObject([{ openCount: 2 }])
	expect(server.logged.join()).not.toContain(token)
})

test('received shares come newest first, and pages neither skip nor repeat', async () => {
	const [sender, recipient] = [await server.signIn(), await server.signIn()]
	for (let count = 0; count < 53; count++) {
		if (count % 10 === 0) server.clock.advance(1000)
		await recipient.post(`/v1/shares/${(await share(sender)).token}/open`)
	}
	const first = await received(recipient)
	const second = await recipient.get(`/v1/me/received-shares?cursor=${first.next}`)
	const items = [...first.items, ...second.items]
	const dates = items.map(({ openedAt }) => openedAt)
	expect(new Set(items.map(({ shareId }) => shareId)).size).toBe(53)
	expect(dates).toEqual(dates.toSorted().reverse())
	expect(second.next).toBeNull()
})

test.each(['A'.repeat(22), 'cut-short', '%00', '%3Cb%3E'])('%s is no longer valid', async token => {
	const person = await server.signIn()
	const dead = { status: 404, body: { detail: 'This link is no longer valid.' } }
	expect(await server.stranger.send('GET', `/v1/shares/${token}`)).toMatchObject(dead)
	expect(await person.send('POST', `/v1/shares/${token}/open`)).toMatchObject(dead)
	expect(await server.stranger.send('GET', `/s/${token}`)).toMatchObject({
		status: 404,
		body: expect.stringContaining('<h1>This link is no longer valid</h1>')
	})
})

test('the page has Open Graph tags and leads to the installed app', async () => {
	const { token, url } = await share(await server.signIn({ displayName: 'Ana' }))
	const { body, headers } = await server.stranger.send('GET', `/s/${token}`)
	expect(body).toContain('property="og:title" content="Harbour Lights (2010)"')
	expect(body).toContain('property="og:description" content="Ana shared this film with you.')
	expect(body).toContain(`property="og:url" content="${url}"`)
	expect(body).toContain(`href="tercet://s/${token}"`)
	expect(headers.get('cache-control')).toBe('no-store')
	expect(headers.get('referrer-policy')).toBe('no-referrer')
})

test('markup in a name or a title stays text on the page', async () => {
	const book = await server.findWork('Less "than" < 3 & $` more')
	const { token } = await share(await server.signIn({ displayName: MARKUP }), book.id)
	const page = await server.stranger.get(`/s/${token}`)
	expect(page).toContain('<h1>Less &quot;than&quot; &lt; 3 &amp; $&#x60; more</h1>')
	expect(page).toContain(
		'content="&quot;&gt;&lt;img src=x onerror=&#x27;1&#x27;&gt; $&amp; &lt;/title&gt; shared'
	)
	expect(page).not.toContain('<img')
	expect(page.match(/<\/title>/g)).toHaveLength(1)
})

test('mail carries nothing that a person typed, and markup is refused as an address', async () => {
	const { email } = await server.signIn({ displayName: MARKUP })
	server.clock.advance(60_000)
	await server.stranger.post('/v1/sign-in/code', { email })
	const { html, text, headerLines } = server.inbox.mails.at(-1)
	expect(JSON.stringify({ html, text, headerLines })).not.toContain('onerror')

	for (const address of [`<b>${email}`, `${email}\r\nBcc: other@tercet.example`]) {
		const { status } = await server.stranger.send('POST', '/v1/sign-in/code', { email: address })
		expect(status).toBe(400)
	}
})

test('the association files name the app from settings', async () => {
	expect(await server.stranger.get('/.well-known/apple-app-site-association')).toEqual({
		applinks: { details: [{ appIDs: ['ABCDE12345.app.tercet'], components: [{ '/': '/s/*' }] }] }
	})
	expect(await server.stranger.get('/.well-known/assetlinks.json')).toMatchObject([
		{ target: { package_name: 'app.tercet', sha256_cert_fingerprints: [FINGERPRINT] } }
	])
	expect(() => readSettings({ TERCET_ANDROID_FINGERPRINTS: 'AB:CD' })).toThrow('expected SHA-256')
})
