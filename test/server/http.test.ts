import { endpoints } from '@tercet/contract'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'

let server
beforeAll(async () => {
	server = await startTestServer({ works: [] })
})
afterAll(() => server.close())

test('the OpenAPI document describes every endpoint of the contract', async () => {
	const { paths } = await server.stranger.get('/docs/json')
	for (const { method, path, summary } of Object.values(endpoints)) {
		expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary)
	}
})

test.each([
	['broken JSON', '/v1/sign-in', '{"email":', 400, 'invalid-request'],
	['no body', '/v1/sign-in', '', 400, 'invalid-input'],
	['a body over 64 kB', '/v1/sign-in', `"${'a'.repeat(70_000)}"`, 413, 'too-large'],
	['a broken address', '/v1/%zz', '', 400, 'invalid-request'],
	['an unknown address', '/v1/nothing', '', 404, 'not-found']
])('%s gets a problem', async (_, path, body, status, code) => {
	const headers = { 'content-type': 'application/json' }
	const response = await fetch(server.url + path, { method: 'POST', headers, body })
	expect(response.headers.get('content-type')).toContain('application/problem+json')
	expect(await response.json()).toMatchObject({ status, code, detail: expect.any(String) })
})

test('an overlong address gets a problem, and word that the connection ends', async () => {
	const { body, headers } = await server.stranger.send('GET', `/v1/shares/${'a'.repeat(17_000)}`)
	expect(body).toMatchObject({ status: 431, code: 'too-large' })
	expect(headers.get('connection')).toBe('close')
})

test('private replies are not cached', async () => {
	const { headers } = await (await server.signIn()).send('GET', '/v1/me')
	expect(headers.get('cache-control')).toBe('no-store')
})

test.each(['/health', '/v1/me', '/v1/nothing', '/docs'])(
	'%s has the security headers',
	async path => {
		const { headers } = await server.stranger.send('GET', path)
		expect(headers.get('content-security-policy')).toContain("default-src 'self'")
		expect(headers.get('x-content-type-options')).toBe('nosniff')
	}
)
