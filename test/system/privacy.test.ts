import { mondayOf } from '@tercet/server/editorial/weeks.ts'
import { sql } from 'kysely'
import { afterEach, expect, test } from 'vitest'
import { closeSites, openSite, steadyPort } from '../support/site.ts'
import { tour } from '../support/tour.ts'
import { inventWorks } from '../support/works.ts'

afterEach(closeSites)

const works = inventWorks(16)
const TYPED = 'Zanzibar'

test('logs and metrics hold no address, code, token or typed text', async () => {
	const site = await openSite({ engine: 'postgres', works })
	const port = await steadyPort()
	const server = await site.serve({ LOG_LEVEL: 'debug', TERCET_METRICS_PORT: String(port) })
	const { stranger } = server
	const person = await server.signIn({ displayName: TYPED })

	await site.run('editor', 'grant', person.email)
	const workIds = (await site.rows('works')).slice(0, 5).map(({ id }) => id)
	const weekStart = mondayOf((await person.get('/v1/bulletin')).date)
	const list = { title: TYPED, theme: TYPED, weekStart, workIds }
	const { id, version } = await person.post('/v1/editor/lists', list)
	await person.post(`/v1/editor/lists/${id}/publish`, { version })
	const { openShare, matchMood, search, reportProblem } = await tour({ now: Date.now }, person)
	const link = openShare.params.token

	for (const path of [`/s/${link}`, `/v1/shares/${link}`, `/${TYPED}?q=${TYPED}`, `/${TYPED}%zz`]) {
		await stranger.send('GET', path)
	}
	await stranger.send('POST', '/v1/sign-in', { email: person.email, code: TYPED })
	site.inbox.state.refusing = true
	await stranger.send('POST', '/v1/sign-in/code', { email: 'refused@tercet.example' })
	// PostgreSQL quotes the whole of a row that it refuses.
	await site.withDb(db => sql`alter table users add check (false) not valid`.execute(db))
	expect((await person.send('PATCH', '/v1/me', { displayName: TYPED })).status).toBe(500)

	expect((await stranger.send('GET', '/metrics')).status).toBe(404)
	const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text()
	const { stdout, stderr } = await server.stop()

	const lines = stderr.trim().split('\n')
	const messages = lines.map(line => JSON.parse(line).msg)
	expect(messages).toEqual(expect.arrayContaining(['request', 'request failed', 'mail not sent']))
	expect(metrics).toContain('_count{method="GET",route="/s/:token",status="200"} 1')
	expect(metrics).toContain('tercet_job_runs_total{name="bulletins",outcome="done"}')
	expect(metrics).toMatch(/^tercet_bulletins_due \d/m)

	const published = [stdout, metrics, ...lines.filter(line => !line.includes('listening'))]
	const secrets = [
		...['tercet.example', '127.0.0.1', person.id, person.token, link, site.settings.TERCET_SECRET],
		...[TYPED, 'Nowhere Known', ...[matchMood, search, reportProblem].map(({ body }) => body.text)]
	]
	for (const secret of secrets) expect(published.filter(text => text.includes(secret))).toEqual([])
	expect(published.join(' ').split(/[^\d.]/)).not.toContain(site.inbox.codeFor(person.email))
})

test('the limit by client holds behind a proxy, and no header dodges it', async () => {
	const site = await openSite({ works, environment: { TERCET_CODES_PER_CLIENT_HOUR: '2' } })
	const [direct, proxied] = await Promise.all([
		site.serve(),
		site.serve({ TERCET_TRUSTED_PROXIES: 'loopback' })
	])

	let asked = 0
	const statusesFrom = async ({ url }, ...forwardedFor) => {
		const statuses = []
		for (const addresses of forwardedFor) {
			const { status } = await fetch(`${url}/v1/sign-in/code`, {
				method: 'POST',
				headers: {
					'content-type': 'application/json',
					'x-forwarded-for': addresses,
					'x-real-ip': `192.0.2.${++asked}`,
					forwarded: `for=192.0.2.${asked}`
				},
				body: JSON.stringify({ email: `person${asked}@tercet.example` })
			})
			statuses.push(status)
		}
		return statuses
	}
	const LIMITED = [202, 202, 429]

	expect(await statusesFrom(direct, '192.0.2.1', '192.0.2.2', '192.0.2.3')).toEqual(LIMITED)

	// A proxy adds the address that it saw after whatever the client claimed.
	const claims = ['192.0.2.1', '127.0.0.1', 'nonsense'].map(claim => `${claim}, 203.0.113.7`)
	expect(await statusesFrom(proxied, ...claims)).toEqual(LIMITED)
	expect(await statusesFrom(proxied, '203.0.113.8')).toEqual([202])
	expect(await statusesFrom(proxied, '2001:db8::1', '2001:db8::2', '2001:db8::3')).toEqual(LIMITED)
})
