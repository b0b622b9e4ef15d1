import { afterAll, beforeAll, expect, test } from 'vitest'
import { startTestServer } from '../support/server.ts'
import { inventWork, offer } from '../support/works.ts'

let server
beforeAll(async () => {
	server = await startTestServer({
		works: [inventWork('film', 'Harbour', { availability: [offer('netflix')] })]
	})
})
afterAll(() => server.close())

test('a change touches only what it names, and never the role or address', async () => {
	const person = await server.signIn({ favouriteGenres: { film: ['crime'], book: ['poetry'] } })
	const user = await person.patch('/v1/me', {
		favouriteGenres: { film: ['war', 'war'] },
		role: 'editor',
		email: 'other@tercet.example'
	})
	expect(user).toMatchObject({
		favouriteGenres: { film: ['war'], series: [], book: ['poetry'] },
		displayName: 'Test Viewer',
		role: 'user',
		email: person.email
	})
})

test('the service filter says why it is not in force', async () => {
	const person = await server.signIn()
	const stateWith = async serviceIds =>
		(await person.put('/v1/me/services', { serviceIds })).serviceFilter
	expect(await stateWith([])).toBe('no-services')
	expect(await stateWith(['hulu'])).toBe('no-data')
	expect(await stateWith(['hulu', 'netflix'])).toBe('on')
	expect((await person.patch('/v1/me', { onlyMyServices: false })).serviceFilter).toBe('off')
})

test('a new country keeps the services that it has', async () => {
	const person = await server.signIn({ serviceIds: ['hulu', 'netflix'] })
	expect(await person.patch('/v1/me', { country: 'de' })).toMatchObject({
		country: 'DE',
		serviceIds: ['netflix']
	})
})

test.each([
	{ country: 'Germany' },
	{ timeZone: 'Mars/Olympus' },
	{ displayName: '   ' },
	{ displayName: 'a\0b' },
	{ favouriteGenres: { film: ['noirish'] } }
])('refuses %j and names the field', async change => {
	const { body } = await (await server.signIn()).send('PATCH', '/v1/me', change)
	expect(body).toMatchObject({
		status: 400,
		detail: expect.stringContaining(Object.keys(change)[0])
	})
})

test('an unknown service is refused and the others are kept', async () => {
	const person = await server.signIn({ serviceIds: ['netflix'] })
	const { body } = await person.send('PUT', '/v1/me/services', { serviceIds: ['notflix'] })
	expect(body.code).toBe('unknown-service')
	expect((await person.get('/v1/me')).serviceIds).toEqual(['netflix'])
})
