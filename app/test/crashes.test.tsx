import { addBreadcrumb, close, getClient, setExtra, setUser } from '@sentry/react-native'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { NativeModules } from 'react-native'
import Config from 'react-native-config'
import { reportCrash, startCrashReports } from '@/device/crashReports'
import { APP_VERSION } from '@/device/version'
import { replies } from '../../dev/stand-in/replies'
import { film } from '../../dev/stand-in/works'
import { renderApp } from './support/renderApp'

// The real SDK runs. Only the native module beneath it, which would do the sending, is replaced.
jest.mock('@sentry/react-native', () => {
	const answers = {
		initNativeSdk: true,
		fetchNativeRelease: { id: 'app.tercet', version: '1.2.3', build: '45' },
		fetchNativeDeviceContexts: {
			user: { id: 'installation' },
			contexts: { device: { name: 'Ana’s iPhone', model: 'iPhone17,1' }, os: { name: 'iOS' } }
		}
	}
	require('react-native').NativeModules.RNSentry = new Proxy(
		{},
		{ get: (methods, name) => (methods[name] ??= jest.fn(async () => answers[name])) }
	)
	return jest.requireActual('@sentry/react-native')
})

const PERSONAL = [
	'ana@tercet.example',
	'I feel low today',
	'Wf_K7r9GSWL5fCs5aaaaaa',
	'Ana’s iPhone'
]
const [address, typed, token] = PERSONAL

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000))

const sent = () =>
	NativeModules.RNSentry.captureEnvelope.mock.calls.map(([bytes]) =>
		Buffer.from(bytes, 'base64').toString()
	)

const startWith = async (dsn: string) => {
	Config.SENTRY_DSN = dsn
	startCrashReports()
	await settle()
}

// Unless it finds Hermes, the SDK swaps Promise for a polyfill that fake timers would stall.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() }

afterAll(() => void close())

test('with no DSN, Sentry is never started', async () => {
	await startWith('')
	reportCrash(new Error('Unheard'))
	await settle()
	expect(getClient()).toBeUndefined()
	expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled()
	expect(sent()).toEqual([])
})

test('a report has the version and the place, and no address, typed text or token', async () => {
	await startWith('https://key@sentry.invalid/1')
	const link = `https://tercet.test/s/${token}`
	setUser({ email: address })
	setExtra('mood', typed)
	addBreadcrumb({ message: typed, data: { url: link } })
	const cause = new Error(`Bearer ${token}`)
	reportCrash(new TypeError(`${typed}\n${address}\n    at ${link}\n${link}`, { cause }))
	reportCrash({ detail: address })
	reportCrash(typed)
	await settle()

	expect(sent()).toHaveLength(3)
	for (const text of PERSONAL) expect(sent().join()).not.toContain(text)
	const envelope = sent().find(text => text.includes('TypeError'))
	const event = JSON.parse(envelope.split('\n')[2])
	expect(event).toMatchObject({
		release: 'app.tercet@1.2.3+45',
		tags: { version: APP_VERSION },
		contexts: { device: { model: 'iPhone17,1' } }
	})
	expect(event.exception.values).toContainEqual(
		expect.objectContaining({
			type: 'TypeError',
			stacktrace: {
				frames: expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })])
			}
		})
	)
	expect(NativeModules.RNSentry.initNativeSdk).toHaveBeenCalledWith(
		expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false, attachScreenshot: false })
	)
})

test('a screen that crashes is reported, and a restart brings the app back', async () => {
	jest.spyOn(console, 'error').mockImplementation(() => undefined)
	await startWith('https://key@sentry.invalid/1')
	const getBulletin = jest.fn(() => ({ ...replies.getBulletin, entries: null }))
	await renderApp({ replies: { getBulletin } })
	expect(await screen.findByText('Tercet has stopped')).toBeOnTheScreen()
	await settle()
	expect(sent()).toHaveLength(1)

	getBulletin.mockReturnValue(replies.getBulletin)
	fireEvent.press(screen.getByLabelText('Restart Tercet'))
	expect(await screen.findByText(film.title)).toBeOnTheScreen()
})
