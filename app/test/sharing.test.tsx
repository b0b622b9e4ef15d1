import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import Share from 'react-native-share'
import { film } from '../../dev/stand-in/works'
import { openLink, Refused, renderApp } from './support/renderApp'

const token = 'A'.repeat(22)
const url = `https://tercet.test/s/${token}`

const urlsOf = (calls, endpoint) =>
	calls.filter(({ name }) => name === endpoint).map(({ url }) => url)

test('Share opens the system sheet with the link, and makes only one for two tries', async () => {
	const { calls } = await renderApp({
		link: `tercet://works/${film.id}`,
		replies: { createShare: { token, url } }
	})
	for (const tries of [1, 2]) {
		fireEvent.press(await screen.findByLabelText('Share'))
		await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(tries))
		await waitFor(() => expect(screen.getByLabelText('Share')).not.toBeBusy())
	}
	expect(Share.open).toHaveBeenLastCalledWith(
		expect.objectContaining({
			url,
			message: expect.stringContaining(film.title),
			failOnCancel: false
		})
	)
	expect(urlsOf(calls, 'createShare')).toHaveLength(1)
})

test('offline, Share says why it does nothing', async () => {
	const { calls } = await renderApp({ link: `tercet://works/${film.id}` })
	act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected: false }))
	fireEvent.press(await screen.findByLabelText('Share, needs a connection'))

	expect(await screen.findByText('Sharing needs a connection.')).toBeOnTheScreen()
	expect(urlsOf(calls, 'createShare')).toEqual([])
	expect(Share.open).not.toHaveBeenCalled()
})

test('a link is saved whether it starts the app or arrives while it runs', async () => {
	const { calls } = await renderApp({ link: url })
	expect(await screen.findByText('Sample Friend shared this film with you')).toBeOnTheScreen()
	await openLink('tercet://s/another')
	await waitFor(() =>
		expect(urlsOf(calls, 'openShare')).toEqual([
			`/v1/shares/${token}/open`,
			'/v1/shares/another/open'
		])
	)
})

test('a link that meets an expired sign-in is previewed, then saved after signing in', async () => {
	const openShare = jest
		.fn(() => ({ work: film, senderName: 'Ana' }))
		.mockReturnValueOnce(new Refused(401))
	await renderApp({ link: url, replies: { openShare } })
	fireEvent.press(await screen.findByLabelText('Sign in to save'))
	fireEvent.press(await screen.findByLabelText('Send me a code'))
	fireEvent.changeText(await screen.findByLabelText('8-digit code'), '12345678')

	expect(await screen.findByText('Ana shared this film with you')).toBeOnTheScreen()
	expect(openShare).toHaveBeenCalledTimes(2)
})

test('a right-to-left name is isolated from the sentence around it', async () => {
	await renderApp({ link: url, replies: { openShare: { work: film, senderName: 'אבי' } } })

	const expected = '\u200e\u2068אבי\u2069 shared this film with you'
	expect(await screen.findByText(expected)).toBeOnTheScreen()
})
