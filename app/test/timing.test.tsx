import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, screen } from '@testing-library/react-native'
import Share from 'react-native-share'
import { replies } from '../../dev/stand-in/replies'
import { user } from '../../dev/stand-in/replies/accounts'
import { film } from '../../dev/stand-in/works'
import { openLink, Refused, renderApp } from './support/renderApp'

const LATENCY_MS = 5000

const advanceTime = (milliseconds = 1000) => act(() => jest.advanceTimersByTimeAsync(milliseconds))
const countCalls = (calls, endpoint: string) => calls.filter(({ name }) => name === endpoint).length
const delayReply = (reply: unknown) => () =>
	new Promise(resolve => setTimeout(resolve, LATENCY_MS, reply))

const setConnection = async (isConnected: boolean) => {
	const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall
	act(() => listener({ isConnected, isInternetReachable: isConnected }))
	await advanceTime()
}

const pressButton = async (name: string | RegExp) => {
	fireEvent.press(await screen.findByRole('button', { name }))
	await advanceTime()
}

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
const doublePressButton = async (name: string | RegExp) => {
	const [button] = await screen.findAllByRole('button', { name })
	await act(async () => {
		fireEvent.press(button)
		fireEvent.press(button)
	})
	await advanceTime()
}

test('a double tap on a work opens it once', async () => {
	await renderApp()
	await doublePressButton(new RegExp(film.title))

	await pressButton('Back')
	expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})

test('a double tap on Back closes one screen', async () => {
	await renderApp()
	await openLink('tercet://account')
	await pressButton('About')

	await doublePressButton('Back')
	expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen()
})

test('a double tap on Send report sends one report', async () => {
	const { calls } = await renderApp({
		link: 'tercet://report',
		replies: { reportProblem: delayReply(replies.reportProblem) }
	})
	fireEvent.changeText(await screen.findByLabelText('Description'), 'The list does not scroll.')

	await doublePressButton('Send report')
	expect(countCalls(calls, 'reportProblem')).toBe(1)
})

test('a link that arrives after its screen was left opens no share sheet', async () => {
	const link = { token: 'token', url: 'https://tercet.test/s/token' }
	await renderApp({ replies: { createShare: delayReply(link) } })
	await openLink(`tercet://works/${film.id}`)
	await pressButton('Share')

	await pressButton('Back')
	await advanceTime(LATENCY_MS)
	expect(Share.open).not.toHaveBeenCalled()
})

test('going back in onboarding while a step saves stays on the earlier step', async () => {
	const newUser = { ...user, onboardingDone: false }
	await renderApp({
		replies: { getMe: newUser, updateMe: newUser, setMyServices: delayReply(newUser) }
	})
	await pressButton('Skip')
	fireEvent.press(await screen.findByRole('checkbox', { name: /Lantern/ }))
	await pressButton('Continue')

	await pressButton('Back')
	await advanceTime(LATENCY_MS)
	expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen()
})

test('Keep my account is disabled once the deletion is sent', async () => {
	await renderApp({ link: 'tercet://account', replies: { deleteMe: delayReply(undefined) } })
	await pressButton('Delete account')

	await pressButton('Delete everything')
	expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled()
})

test('a code that was sent before a restart or a lost reply can be entered', async () => {
	await renderApp({ signedIn: false, replies: { requestCode: new Refused(429, 'code-just-sent') } })
	fireEvent.changeText(await screen.findByLabelText('E-mail address'), user.email)

	await pressButton('Send me a code')
	expect(screen.getByLabelText('8-digit code')).toBeOnTheScreen()
	expect(screen.queryAllByText('The server refused.')).toHaveLength(0)
})

test('an app left open refetches the bulletin after 04:00', async () => {
	jest.setSystemTime(new Date(2027, 0, 7, 3, 58))
	const { calls } = await renderApp()
	await advanceTime(60_000)
	const callCount = countCalls(calls, 'getBulletin')

	await advanceTime(180_000)
	expect(countCalls(calls, 'getBulletin')).toBe(callCount + 1)
})

test('a failed refetch of the bulletin is retried', async () => {
	jest.setSystemTime(new Date(2027, 0, 7, 8, 30))
	const getBulletin = jest.fn(() => replies.getBulletin).mockReturnValueOnce(new Refused(503))
	await renderApp({ replies: { getBulletin } })

	await advanceTime(30_000)
	expect(screen.getByText('Thursday’s three')).toBeOnTheScreen()
})

test('arrivals of one country are hidden after moving to another', async () => {
	const getMe = jest.fn(() => user)
	await renderApp({
		replies: { getMe, updateMe: getMe, listArrivals: { works: [film] } }
	})
	expect(await screen.findByText('Now on your services')).toBeOnTheScreen()

	getMe.mockReturnValue({ ...user, country: 'FR' })
	await setConnection(false)
	await setConnection(true)
	expect(screen.queryAllByText('Now on your services')).toHaveLength(0)
})
