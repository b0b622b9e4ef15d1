import { afterAll, expect, onTestFinished, test } from 'vitest'
import { loadPhones } from '../support/phone.ts'
import { startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const ANDROID_ROW_BYTES = 2 * 1024 * 1024

const server = await startTestServer({ works: inventWorks(3) })
afterAll(() => server.close())

const { app, createPhone } = await loadPhones(server.url)
const { endpoints, util } = app.api

const held = (phone, name, argument) => endpoints[name].select(argument)(phone.state()).data
const cacheKeys = phone => [...phone.disk.keys()].filter(key => key.startsWith('cache/'))

/** A phone that has read today's bulletin and then lost its network. */
const goOffline = async () => {
	const person = await server.signIn()
	const user = await person.get('/v1/me')
	const phone = await createPhone()
	onTestFinished(() => void phone.switchOff())
	await phone.act(dispatch => dispatch(app.openSession({ token: person.token, user })))
	await phone.act(dispatch => dispatch(endpoints.getBulletin.initiate()))
	await phone.setNetwork('down')
	return { person, phone, bulletin: held(phone, 'getBulletin') }
}

test('a damaged cache is dropped, and the queue beside it is still sent', async () => {
	const { person, phone, bulletin } = await goOffline()
	const workId = bulletin.entries[0].work.id
	await phone.act(dispatch => dispatch(app.setInteraction(workId, 'like', true)))
	for (const key of cacheKeys(phone)) phone.disk.set(key, phone.disk.get(key).slice(0, -1))

	await phone.restart()
	expect(held(phone, 'getBulletin')).toBeUndefined()
	expect(cacheKeys(phone).filter(key => key.includes('/replies/'))).toEqual([])
	expect(app.selectKinds(phone.state(), workId)).toEqual(['like'])

	await phone.setNetwork('fine')
	expect((await person.get('/v1/interactions')).items).toMatchObject([{ workId, kind: 'like' }])
})

test('two browser tabs that share a disk lose none of each other’s changes', async () => {
	const { person, phone, bulletin } = await goOffline()
	const secondTab = Object.assign(await createPhone(), {
		disk: phone.disk,
		keychain: phone.keychain,
		network: 'down'
	})
	await secondTab.restart()
	for (const [position, tab] of [phone, secondTab].entries()) {
		const workId = bulletin.entries[position].work.id
		await tab.act(dispatch => dispatch(app.setInteraction(workId, 'like', true)))
	}
	secondTab.switchOff()

	await phone.restart()
	await phone.setNetwork('fine')
	expect((await person.get('/v1/interactions')).items).toHaveLength(2)
})

test('long lists are cut to what Android can read, and never push out the bulletin', async () => {
	const { phone, bulletin } = await goOffline()
	const work = { ...bulletin.entries[0].work, summary: '映'.repeat(4000) }
	const share = { work, shareId: 'a', senderName: 'Ana', openedAt: '2027-01-01T00:00:00Z' }
	const page = { items: Array(50).fill(share), next: 'a' }
	const value = { pages: Array(5).fill(page), pageParams: Array(5).fill('') }
	for (const cursor of 'abcdef') {
		const list = { endpointName: 'listReceivedShares', arg: { query: { cursor } }, value }
		await phone.act(dispatch => dispatch(util.upsertQueryEntries([list])))
	}

	await phone.restart()
	const sizes = [...phone.disk.values()].map(text => Buffer.byteLength(text))
	expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_BYTES)
	expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(2 * ANDROID_ROW_BYTES)
	expect(held(phone, 'listReceivedShares', { query: { cursor: 'f' } }).pages[0]).toEqual(page)
	expect(held(phone, 'getBulletin')).toEqual(bulletin)
})

test('signing out leaves nothing of the person on the phone', async () => {
	const { person, phone, bulletin } = await goOffline()
	const workId = bulletin.entries[0].work.id
	await phone.act(dispatch => dispatch(app.setInteraction(workId, 'like', true)))
	await phone.act(dispatch => dispatch(app.signOut()))

	expect(phone.keychain).toBeNull()
	const left = JSON.stringify([...phone.disk])
	for (const trace of [person.id, person.email, workId]) expect(left).not.toContain(trace)
})
