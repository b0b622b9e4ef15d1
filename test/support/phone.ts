import { AsyncLocalStorage } from 'node:async_hooks'
import { readdirSync } from 'node:fs'
import { setImmediate as nextTurn } from 'node:timers/promises'
import axios from 'axios'
import { vi } from 'vitest'

export const NETWORKS = ['fine', 'down', 'loses replies', 'holds replies'] as const

const DEVICE_MODULES = new URL('../../app/src/device/', import.meta.url)

// The app's modules are loaded once, so each call finds out here which launch it belongs to.
const launches = new AsyncLocalStorage()

const onPhone =
	action =>
	async (...values) =>
		action(launches.getStore().phone, ...values)

const watcher = name => listener => {
	launches.getStore()[name] = listener
	return () => undefined
}

const mockDevice = (serverUrl: string) => {
	const modules = {
		foreground: { watchForeground: watcher('onForeground') },
		keychain: {
			readToken: onPhone(phone => phone.keychain),
			saveToken: onPhone((phone, token) => (phone.keychain = token)),
			clearToken: onPhone(phone => (phone.keychain = null))
		},
		locale: { deviceTimeZone: () => 'UTC' },
		network: { watchConnection: watcher('onConnection'), recheckConnection: () => undefined },
		randomId: { randomId: () => crypto.randomUUID() },
		settings: { SERVER_URL: serverUrl }
	}
	for (const [name] of readdirSync(DEVICE_MODULES).map(file => file.split('.'))) {
		if (name !== 'storage') vi.doMock(`@/device/${name}`, () => modules[name] ?? {})
	}
	vi.doMock('@/theme', () => ({ THEME_CHOICES: ['system'] }))
	vi.doMock('@react-native-async-storage/async-storage', () => ({
		createAsyncStorage: () => ({
			getItem: onPhone(({ disk }, key) => disk.get(key)),
			setItem: onPhone(({ disk }, key, value) => disk.set(key, value)),
			getAllKeys: onPhone(({ disk }) => [...disk.keys()]),
			removeMany: onPhone(({ disk }, keys) => keys.forEach(key => disk.delete(key)))
		})
	}))
}

/** The app's real store, with no screens, on phones whose disk and network the test controls. */
export const loadPhones = async (serverUrl: string) => {
	mockDevice(serverUrl)
	const app = await import('@/store')

	const send = axios.getAdapter('fetch')
	let inFlight = 0
	axios.defaults.adapter = onPhone(async (phone, request) => {
		if (phone.network === 'down') throw new Error('No network')
		inFlight++
		const reply = send(request)
		const [{ status }] = await Promise.allSettled([reply])
		inFlight--
		if (status === 'fulfilled') phone.delivered.push(request.data)
		if (phone.network === 'loses replies') throw new Error('The reply was lost')
		if (phone.network === 'holds replies') await new Promise(release => phone.held.push(release))
		return reply
	})

	const settle = async () => {
		do await nextTurn()
		while (inFlight > 0)
	}

	const createPhone = async () => {
		let launch = {}
		const phone = {
			disk: new Map(),
			keychain: null,
			network: 'fine',
			held: [],
			/** The bodies of the requests that the server accepted. */
			delivered: [],
			state: () => launch.store.getState(),

			/** Acts inside the running app, then waits until nothing more happens by itself. */
			act(action) {
				launches.run(launch, () => action(launch.store.dispatch))
				return settle()
			},

			restart() {
				phone.switchOff()
				launch = { phone, store: app.createStore() }
				return phone.act(dispatch => {
					dispatch(app.start())
					launch.onConnection(phone.network !== 'down')
				})
			},

			returnToApp: () => phone.act(() => launch.onForeground()),

			setNetwork(network: (typeof NETWORKS)[number]) {
				phone.network = network
				for (const release of phone.held.splice(0)) release()
				return phone.act(() => launch.onConnection(network !== 'down'))
			},

			/** Whatever the app still does then reaches neither this disk nor the server. */
			switchOff: () => (launch.phone = { disk: new Map(), network: 'down' })
		}
		await phone.restart()
		return phone
	}

	return { app, createPhone }
}
