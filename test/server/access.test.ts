import { subscribe } from 'node:diagnostics_channel'
import { endpoints } from '@tercet/contract'
import { afterAll, expect, test } from 'vitest'
import { createClient } from '../support/client.ts'
import { callEndpoint, rowsHolding, startTourServer, tour } from '../support/tour.ts'

const PUBLIC = [
	'GET /*',
	'GET /.well-known/apple-app-site-association',
	'GET /.well-known/assetlinks.json',
	'GET /assets/:file',
	'GET /health',
	'GET /s/:token',
	'GET /v1/shares/:token',
	'POST /v1/sign-in',
	'POST /v1/sign-in/code'
]

/** What an id in these paths names belongs to nobody, or is meant to be passed around. */
const COMMON_GROUND = /^\/v1\/(works|lists|shares)\//

const registered: string[] = []
subscribe('fastify.initialization', ({ fastify }) =>
	fastify.addHook('onRoute', ({ method, url }) => {
		for (const verb of [method].flat()) if (verb !== 'HEAD') registered.push(`${verb} ${url}`)
	})
)

const { server } = await startTourServer()
afterAll(() => server.close())

const guarded = registered.filter(route => !PUBLIC.includes(route) && !/^GET \/docs\b/.test(route))

const statuses = async (client, routes: string[]) => {
	const found = {}
	for (const route of routes) {
		const [method, path] = route.replace(/:\w+/g, 'anything').split(' ')
		found[route] = (await client.send(method, path)).status
	}
	return found
}

const all = (routes: string[], status: number) =>
	Object.fromEntries(routes.map(route => [route, status]))

test('the walk sees every endpoint of the contract, and every route it takes to be public', () => {
	const declared = Object.values(endpoints).map(({ method, path }) => `${method} ${path}`)
	expect([...declared, ...PUBLIC].filter(route => !registered.includes(route))).toEqual([])
})

test('every other route refuses no token, a made-up one and one that was signed out', async () => {
	const leaver = await server.signIn()
	await leaver.post('/v1/sign-out')
	for (const client of [server.stranger, createClient(server.url, 'made-up'), leaver]) {
		expect(await statuses(client, guarded)).toEqual(all(guarded, 401))
	}
})

test('editors’ routes, and only those, give a viewer 403', async () => {
	const staying = guarded.filter(route => !['POST /v1/sign-out', 'DELETE /v1/me'].includes(route))
	const found = await statuses(await server.signIn(), staying)
	expect(staying.filter(route => found[route] === 403)).toEqual(
		staying.filter(route => route.includes(' /v1/editor/'))
	)
	expect(staying.filter(route => found[route] === 401 || found[route] >= 500)).toEqual([])
})

test('nobody can make themselves an editor or take another’s address', async () => {
	const [person, other] = [await server.signIn(), await server.signIn()]
	const { id, email } = person
	await person.send('PATCH', '/v1/me', { role: 'editor', id: other.id, email: other.email })
	expect(await person.get('/v1/me')).toMatchObject({ role: 'user', id, email })
})

test('nothing that one person does shows in what another can read', async () => {
	const [busy, bystander] = [await server.signIn(), await server.signIn()]
	const readEverything = async () => {
		const replies = {}
		for (const [name, { method, access, params }] of Object.entries(endpoints)) {
			if (method !== 'GET' || access !== 'user' || params) continue
			replies[name] = (await callEndpoint(bystander, name)).body
		}
		return replies
	}
	// The first reading makes their bulletin.
	await readEverything()
	const before = await readEverything()
	await tour(server, busy)
	expect(await readEverything()).toEqual(before)
})

test('repeating another person’s requests neither reaches nor changes what is theirs', async () => {
	const [owner, other] = [await server.signIn(), await server.signIn()]
	const requests = await tour(server, owner)
	// A link is there to be opened by others.
	const ownersRows = async () =>
		(await rowsHolding(server, owner.id)).map(row => row.replace(/"openCount":\d+/, ''))
	const before = await ownersRows()
	server.clock.advance(1000)

	for (const [name, request] of Object.entries(requests)) {
		const { status, body } = await callEndpoint(other, name, request)
		for (const trace of [owner.id, owner.email]) expect(JSON.stringify(body)).not.toContain(trace)
		if (request.params && !COMMON_GROUND.test(endpoints[name].path)) expect(status, name).toBe(404)
	}
	await other.delete('/v1/me')
	expect(await ownersRows()).toEqual(before)
})
