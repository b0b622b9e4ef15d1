import { createHash, randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { afterAll, expect, test, vi } from 'vitest'
import { loadPhones, NETWORKS } from '../support/phone.ts'
import { sendTestClockInDateHeader, startTestServer } from '../support/server.ts'
import { inventWork } from '../support/works.ts'

const server = await startTestServer({
	works: [inventWork('film', 'Harbour Lights'), inventWork('film', 'The Salt Road')]
})
afterAll(() => server.close())
sendTestClockInDateHeader(server)

const { app, createPhone } = await loadPhones(server.url)
const people = [await server.signIn(), await server.signIn()]
const users = await Promise.all(people.map(person => person.get('/v1/me')))
const workIds = server.features.catalogue.snapshot().index.ids

const TURNS_OFF = { like: 'dislike', dislike: 'like', watched: 'watchlist' }

const either = fc.constantFrom(0, 1)
const choice = fc.record({
	work: fc.constantFrom(0, 0, 0, 1, 'unknown'),
	kind: fc.constantFrom('like', 'dislike', 'watched', 'watchlist'),
	on: fc.constantFrom(true, true, false)
})
const event = fc.oneof(
	{
		weight: 4,
		arbitrary: fc.tuple(fc.constant('choose'), fc.array(choice, { minLength: 1, maxLength: 3 }))
	},
	{ weight: 3, arbitrary: fc.tuple(fc.constant('network'), fc.constantFrom(...NETWORKS)) },
	{ weight: 3, arbitrary: fc.tuple(fc.constantFrom('restart', 'return', 'expire', 'signOut')) }
)
const story = fc.array(fc.record({ phone: either, account: either, event }), {
	maxLength: 40,
	size: 'max'
})

// Mailing a code for each of hundreds of sign-ins would take minutes.
const signIn = async (phone, user) => {
	const token = randomUUID()
	const tokenHash = createHash('sha256').update(token).digest('hex')
	await server.db
		.insertInto('signIns')
		.values({ tokenHash, userId: user.id, lastUsedAt: server.now() })
		.execute()
	await phone.act(dispatch => dispatch(app.openSession({ token, user })))
}

const userOn = phone => app.selectSignedInUser(phone.state())

const EVENTS = {
	network: (phone, network) => phone.setNetwork(network),
	restart: phone => phone.restart(),
	return: phone => phone.returnToApp(),
	expire: phone => server.features.signIns.end(phone.keychain ?? ''),

	choose: (phone, picks, choices) =>
		phone.act(dispatch => {
			for (const { work, kind, on } of picks) {
				const workId = workIds[work] ?? work
				dispatch(app.setInteraction(workId, kind, on))
				const { id } = phone.state().interactions.queue.at(-1)
				choices.push({ id, workId, kind, on, phone, userId: userOn(phone).id })
			}
		}),

	// Whoever signs out has agreed to lose what the phone could not send.
	signOut(phone, _, choices) {
		for (const made of choices) {
			if (made.phone !== phone || made.userId !== userOn(phone).id) continue
			made.givenUp = !phone.delivered.join().includes(made.id)
		}
		return phone.act(dispatch => dispatch(app.signOut()))
	}
}

const lastChosen = (choices, user) => {
	const state = new Set()
	for (const { userId, workId, kind, on, givenUp } of choices) {
		if (userId !== user.id || givenUp || workId === 'unknown') continue
		state.delete(`${workId} ${on ? TURNS_OFF[kind] : kind}`)
		if (on) state.add(`${workId} ${kind}`)
	}
	return state
}

const onServer = async person =>
	new Set((await person.get('/v1/interactions')).items.map(item => `${item.workId} ${item.kind}`))

const onScreen = phone =>
	new Set(workIds.flatMap(id => app.selectKinds(phone.state(), id).map(kind => `${id} ${kind}`)))

/** Each account comes back to the phone on a good network, so that whatever waited is sent. */
const drain = async phone => {
	await phone.setNetwork('fine')
	for (const user of users) {
		await EVENTS.expire(phone)
		await phone.returnToApp()
		expect(userOn(phone)).toBeNull()
		await signIn(phone, user)
		expect(app.selectUnsentCount(phone.state())).toBe(0)
	}
}

test('whatever befalls two phones, each account ends as its owner last chose', async () => {
	const holds = fc.asyncProperty(story, async steps => {
		await server.db.deleteFrom('interactions').execute()
		const phones = [await createPhone(), await createPhone()]
		const choices = []
		try {
			for (const step of steps) {
				vi.setSystemTime(server.clock.advance(1000))
				const phone = phones[step.phone]
				const [name, detail] = step.event
				if (!userOn(phone)) await signIn(phone, users[step.account])
				await EVENTS[name](phone, detail, choices)
			}

			for (const phone of phones) await drain(phone)
			for (const person of people)
				expect(await onServer(person)).toEqual(lastChosen(choices, person))
			for (const phone of phones) {
				await phone.returnToApp()
				expect(onScreen(phone)).toEqual(lastChosen(choices, userOn(phone)))
			}
		} finally {
			for (const phone of phones) phone.switchOff()
		}
	})
	await fc.assert(holds, { seed: 7, numRuns: 30 })
}, 300_000)
