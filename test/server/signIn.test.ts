import { once } from 'node:events'
import { createServer } from 'node:net'
import { DAY, MINUTE, SECOND } from '@tercet/server/platform/clock.ts'
import { SMTPServer } from 'smtp-server'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { startTestServer } from '../support/server.ts'

let server
beforeAll(async () => {
	server = await startTestServer({ works: [] })
})
afterAll(() => server.close())

const askForCode = email => server.stranger.send('POST', '/v1/sign-in/code', { email })
const enter = (email, code, more) =>
	server.stranger.send('POST', '/v1/sign-in', { email, code, ...more })
const mailedCode = async email => {
	expect((await askForCode(email)).status).toBe(202)
	return server.inbox.codeFor(email)
}
const another = code => String((Number(code) + 1) % 1e8).padStart(8, '0')
const changeSetting = (name, value) => {
	const before = server.settings[name]
	server.settings[name] = value
	onTestFinished(() => {
		server.settings[name] = before
	})
}

describe('a code', () => {
	test('works once, even when entered twenty times at once', async () => {
		const code = await mailedCode('once@tercet.example')
		const replies = await Promise.all(
			Array.from({ length: 20 }, () => enter('once@tercet.example', code))
		)
		expect(replies.filter(({ status }) => status === 200)).toHaveLength(1)
		expect(replies.find(({ status }) => status === 200).body.user).toMatchObject({
			email: 'once@tercet.example',
			displayName: '',
			role: 'user',
			onboardingDone: false
		})
	})

	test('allows five tries, and a wrong one is not a 401', async () => {
		for (const [wrongTries, status] of [
			[4, 200],
			[5, 400]
		]) {
			const email = `tries${wrongTries}@tercet.example`
			const code = await mailedCode(email)
			for (let tries = 0; tries < wrongTries; tries++) {
				expect((await enter(email, another(code))).body).toMatchObject({
					status: 400,
					code: 'wrong-code'
				})
			}
			expect((await enter(email, code)).status).toBe(status)
		}
	})

	test('lasts ten minutes', async () => {
		const early = await mailedCode('early@tercet.example')
		const late = await mailedCode('late@tercet.example')
		server.clock.advance(10 * MINUTE - 1)
		expect((await enter('early@tercet.example', early)).status).toBe(200)
		server.clock.advance(1)
		expect((await enter('late@tercet.example', late)).body.code).toBe('code-expired')
	})

	test('opens only its own address', async () => {
		const code = await mailedCode('mine@tercet.example')
		await mailedCode('theirs@tercet.example')
		expect((await enter('theirs@tercet.example', code)).status).toBe(400)
	})

	test('is stored and logged neither as itself nor beside the address', async () => {
		const code = await mailedCode('hidden@tercet.example')
		const rows = await Promise.all(
			['signInCodes', 'rateLimits'].map(table => server.db.selectFrom(table).selectAll().execute())
		)
		expect(JSON.stringify([rows, server.logged])).not.toMatch(new RegExp(`"${code}"|hidden@`))
	})

	test('reaches one account however the address is typed', async () => {
		const person = await server.signIn({ email: 'case@tercet.example' })
		server.clock.advance(MINUTE)
		await askForCode('  Case@Tercet.Example ')
		const code = server.inbox.codeFor('case@tercet.example')
		const { body } = await enter('CASE@tercet.example', code, {
			timeZone: 'Asia/Tokyo',
			country: 'JP'
		})
		expect(body.user).toMatchObject({ id: person.id, timeZone: 'Asia/Tokyo', country: 'US' })
	})
})

describe('sending', () => {
	test('waits 60 seconds between codes and stops at 20 a day', async () => {
		const email = 'eager@tercet.example'
		await mailedCode(email)
		server.clock.advance(59 * SECOND)
		const tooSoon = await askForCode(email)
		expect([tooSoon.status, tooSoon.headers.get('retry-after')]).toEqual([429, '1'])
		for (let sent = 1; sent < 20; sent++) {
			server.clock.advance(MINUTE)
			await mailedCode(email)
		}
		server.clock.advance(MINUTE)
		expect((await askForCode(email)).body.code).toBe('too-many-codes')
		server.clock.advance(DAY)
		await mailedCode(email)
	})

	test('is limited by client address, whatever a header claims', async () => {
		server.clock.advance(DAY)
		changeSetting('TERCET_CODES_PER_CLIENT_HOUR', 2)
		await mailedCode('first@tercet.example')
		await mailedCode('second@tercet.example')
		const reply = await server.api.inject({
			method: 'POST',
			url: '/v1/sign-in/code',
			headers: { 'x-forwarded-for': '127.0.0.9' },
			body: { email: 'third@tercet.example' }
		})
		expect(reply.json().code).toBe('too-many-codes-from-here')
	})

	test('a refusal gives a 503, starts no wait and leaves the earlier code working', async () => {
		const email = 'unlucky@tercet.example'
		const earlier = await mailedCode(email)
		server.clock.advance(MINUTE)
		server.inbox.state.refusing = true
		const { status } = await askForCode(email)
		server.inbox.state.refusing = false
		expect(status).toBe(503)
		expect(server.logged.join()).not.toContain(email)
		expect((await enter(email, earlier)).status).toBe(200)
		await mailedCode(email)
	})

	test('a failed TLS handshake is logged with its cause', async () => {
		changeSetting('SMTP_URL', server.settings.SMTP_URL.replace('smtp:', 'smtps:'))
		await askForCode('handshake@tercet.example')
		expect(server.logged.findLast(line => line.includes('mail not sent'))).toContain('SSL routines')
	})

	test('a mail server that never answers gives a 503', async () => {
		const silent = createServer(socket => socket.resume()).listen(0, '127.0.0.1')
		await once(silent, 'listening')
		onTestFinished(() => void silent.close())
		changeSetting('SMTP_URL', `smtp://127.0.0.1:${silent.address().port}`)
		expect((await askForCode('waiting@tercet.example')).body.code).toBe('mail-unavailable')
	})

	test('a mail server that is too slow is disconnected before it gets the message', async () => {
		const stepDelay = 4500
		let messageCount = 0
		const slowServer = new SMTPServer({
			disabledCommands: ['STARTTLS', 'AUTH'],
			disableReverseLookup: true,
			onMailFrom: (_address, _session, done) => void setTimeout(done, stepDelay),
			onRcptTo: (_address, _session, done) => void setTimeout(done, stepDelay),
			onData(stream, _session, done) {
				messageCount += 1
				stream.resume().on('end', done)
			}
		})
		const listener = slowServer.listen(0, '127.0.0.1')
		await once(listener, 'listening')
		onTestFinished(() => slowServer.close())
		const disconnection = once(listener, 'connection').then(([socket]) => once(socket, 'close'))
		changeSetting('SMTP_URL', `smtp://127.0.0.1:${listener.address().port}`)

		expect((await askForCode('delayed@tercet.example')).status).toBe(503)
		await disconnection
		expect(messageCount).toBe(0)
	})

	test.each(['', 'nobody', 'a@tercet.example\r\nBcc: b@tercet.example', 'a@b.example,c@d.example'])(
		'refuses the address %j',
		async email => expect((await askForCode(email)).body.code).toBe('invalid-input')
	)
})

describe('a token', () => {
	const statusOf = async person => (await person.send('GET', '/v1/me')).status

	test('ends on sign-out and on deletion', async () => {
		const [leaving, deleting] = [await server.signIn(), await server.signIn()]
		expect((await leaving.send('POST', '/v1/sign-out')).status).toBe(204)
		expect((await deleting.send('DELETE', '/v1/me')).status).toBe(204)
		expect([await statusOf(leaving), await statusOf(deleting)]).toEqual([401, 401])
	})

	test('expires only when unused', async () => {
		const [regular, absent] = [await server.signIn(), await server.signIn()]
		server.clock.advance(60 * DAY)
		await regular.get('/v1/me')
		server.clock.advance(60 * DAY)
		expect([await statusOf(regular), await statusOf(absent)]).toEqual([200, 401])
		await server.runJob('sweep-sign-ins')
		const rows = await server.db.selectFrom('signIns').selectAll().execute()
		expect(rows.map(({ userId }) => userId)).toEqual([regular.id])
		expect(JSON.stringify(rows)).not.toContain(regular.token)
	})
})
