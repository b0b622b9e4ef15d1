import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { loadPhones } from '../support/phone.ts'
import { sendTestClockInDateHeader, startTestServer } from '../support/server.ts'
import { inventWorks } from '../support/works.ts'

const HOUR_MS = 3_600_000

const server = await startTestServer({ works: inventWorks(6) })
afterAll(() => server.close())
afterEach(() => vi.useRealTimers())
sendTestClockInDateHeader(server)

const { app, createPhone } = await loadPhones(server.url)
const { endpoints } = app.api

const getData = (phone, name, argument?) => endpoints[name].select(argument)(phone.state()).data
const getFilm = bulletin => bulletin.entries.find(({ medium }) => medium === 'film').work
const getKinds = async client =>
	(await client.get('/v1/interactions')).items.map(({ kind }) => kind)

const openSession = async (phone, client) => {
	const user = await client.get('/v1/me')
	await phone.act(dispatch => dispatch(app.openSession({ token: client.token, user })))
}

/** Signs in on a new phone and subscribes to the bulletin, as Home does. */
const openHome = async () => {
	const client = await server.signIn({ country: 'US' })
	const phone = await createPhone()
	onTestFinished(() => void phone.switchOff())
	await openSession(phone, client)
	await phone.act(dispatch => dispatch(endpoints.getBulletin.initiate()))
	return { client, phone, film: getFilm(getData(phone, 'getBulletin')) }
}

/** Fails the one held reply, on a network that works from then on. */
const loseHeldReply = phone => {
	phone.network = 'fine'
	return phone.act(() => phone.held.pop()(Promise.reject(new Error('The reply was lost'))))
}

/** Makes every write to the phone's disk fail. */
const fillDisk = phone => {
	vi.spyOn(console, 'error').mockReturnValue()
	vi.spyOn(phone.disk, 'set').mockImplementation(() => {
		throw new Error('SQLITE_FULL')
	})
	onTestFinished(() => void vi.restoreAllMocks())
}

test('a change made on a phone whose clock is behind replaces an earlier one', async () => {
	vi.setSystemTime(server.now() - HOUR_MS)
	const { client, phone, film } = await openHome()
	await client.mark(film.id, 'like')
	server.clock.advance(5000)
	await phone.returnToApp()

	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', false)))
	expect(await getKinds(client)).toEqual([])
})

test('a change made after the clock is set back replaces the one before it', async () => {
	vi.setSystemTime(server.now())
	const { client, phone, film } = await openHome()
	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', true)))
	vi.setSystemTime(server.now() - HOUR_MS)

	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', false)))
	expect(await getKinds(client)).toEqual([])
})

test('a country chosen on another device refetches availability', async () => {
	const { client, phone, film } = await openHome()
	const argument = { params: { id: film.id } }
	await phone.act(dispatch => dispatch(endpoints.getWork.initiate(argument)))
	await client.patch('/v1/me', { country: 'FR' })

	await phone.returnToApp()
	expect(getData(phone, 'getWork', argument).availability.country).toBe('FR')
})

test('a profile change whose reply is lost is fetched', async () => {
	const { phone } = await openHome()
	phone.network = 'holds replies'
	await phone.act(dispatch => dispatch(endpoints.updateMe.initiate({ body: { country: 'FR' } })))

	await loseHeldReply(phone)
	expect(phone.state().session.user.country).toBe('FR')
})

test('profile replies that arrive out of order leave the latest profile', async () => {
	const { phone } = await openHome()
	phone.network = 'holds replies'
	await phone.act(dispatch => dispatch(endpoints.updateMe.initiate({ body: { country: 'FR' } })))
	phone.network = 'fine'
	const body = { onlyMyServices: false }
	await phone.act(dispatch => dispatch(endpoints.updateMe.initiate({ body })))

	await phone.setNetwork('fine')
	expect(phone.state().session.user).toMatchObject({ country: 'FR', onlyMyServices: false })
})

test('a late bulletin reply does not bring back a replaced pick', async () => {
	const { client, phone, film } = await openHome()
	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'watched', true)))
	phone.network = 'holds replies'
	await phone.returnToApp()
	phone.network = 'fine'
	await phone.act(dispatch => dispatch(app.pickAnother(film.id)))

	await phone.setNetwork('fine')
	const expected = getFilm(await client.get('/v1/bulletin'))
	expect(getFilm(getData(phone, 'getBulletin')).id).toBe(expected.id)
})

test('a deletion whose reply is lost ends as a sign-out', async () => {
	const { client, phone, film } = await openHome()
	await phone.setNetwork('loses replies')
	await phone.act(dispatch => dispatch(endpoints.deleteMe.initiate()))
	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', true)))

	await phone.setNetwork('fine')
	await phone.returnToApp()
	expect(phone.state().session).toMatchObject({ token: null, expired: false })
	expect(JSON.stringify([...phone.disk])).not.toContain(client.id)
})

test('a 401 after a deletion that never arrived is an expiry', async () => {
	const { client, phone } = await openHome()
	await phone.setNetwork('down')
	await phone.act(dispatch => dispatch(endpoints.deleteMe.initiate()))
	await phone.setNetwork('fine')
	await client.post('/v1/sign-out')

	await phone.returnToApp()
	expect(phone.state().session).toMatchObject({ token: null, expired: true })
})

test.each([
	['getPastLists', 'returning to the foreground', phone => phone.returnToApp()],
	['listReceivedShares', 'reconnecting', phone => phone.setNetwork('fine')]
])('%s with no subscriber stays available offline after %s', async (name, _, triggerRefetch) => {
	const { phone } = await openHome()
	const argument = { query: {} }
	await phone.act(async dispatch => {
		const subscription = dispatch(endpoints[name].initiate(argument))
		await subscription
		subscription.unsubscribe()
	})
	await phone.setNetwork('down')

	await triggerRefetch(phone)
	expect(getData(phone, name, argument)).toBeDefined()
})

test('a late reply for one account does not reach the next', async () => {
	const { client, phone } = await openHome()
	phone.network = 'holds replies'
	await phone.returnToApp()
	phone.network = 'fine'
	await phone.act(dispatch => dispatch(app.signOut()))
	await openSession(phone, await server.signIn())

	await phone.setNetwork('fine')
	expect(getData(phone, 'getBulletin')).toBeUndefined()
	expect(JSON.stringify(phone.state())).not.toContain(client.id)
})

test('signing in works when storage cannot list its keys', async () => {
	const phone = await createPhone()
	onTestFinished(() => void phone.switchOff())
	phone.disk.keys = () => {
		throw new Error('SQLITE_CORRUPT')
	}

	await openSession(phone, await server.signIn())
	expect(app.selectSignedInUser(phone.state())).not.toBeNull()
})

test('on a full disk, a queue is not sent with another account’s token', async () => {
	const { phone, film } = await openHome()
	await phone.setNetwork('down')
	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', true)))
	fillDisk(phone)
	await server.features.signIns.end(phone.keychain)
	await phone.setNetwork('fine')
	const otherClient = await server.signIn()
	await openSession(phone, otherClient)

	await phone.restart()
	expect(await getKinds(otherClient)).toEqual([])
})

test('on a full disk, a change made offline warns that it is not stored', async () => {
	const { phone, film } = await openHome()
	const onMessage = vi.fn()
	onTestFinished(app.watchSnackbar(onMessage))
	await phone.setNetwork('down')
	fillDisk(phone)

	await phone.act(dispatch => dispatch(app.setInteraction(film.id, 'like', true)))
	expect(onMessage).toHaveBeenCalledWith({ text: expect.stringContaining('storage') })
})

test('an import whose reply is lost is fetched', async () => {
	const { client, phone, film } = await openHome()
	const form = new FormData()
	const csv = `Date,Name,Year,Letterboxd URI\n2026-01-02,${film.title},${film.year},\n`
	form.append('file', new Blob([csv]), 'watched.csv')
	const { id } = await client.post('/v1/me/imports', form)
	phone.network = 'holds replies'
	await phone.act(dispatch => dispatch(endpoints.applyImport.initiate({ params: { id } })))

	await loseHeldReply(phone)
	expect(app.selectKinds(phone.state(), film.id)).toEqual(['watched'])
})
