import { pick } from '@react-native-documents/picker'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import notifee, { AuthorizationStatus, RepeatFrequency } from 'react-native-notify-kit'
import { renderApp } from './support/renderApp'

jest.mock('@react-native-documents/picker', () => ({
	...jest.requireActual('@react-native-documents/picker'),
	pick: jest.fn(),
	releaseSecureAccess: jest.fn()
}))

const answer = (authorizationStatus: AuthorizationStatus) =>
	jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus })

const scheduled = () => jest.mocked(notifee.createTriggerNotification).mock.lastCall[1]

test('the reminder asks for permission only when turned on, and follows the time chosen', async () => {
	answer(AuthorizationStatus.AUTHORIZED)
	await renderApp({ link: 'tercet://account' })
	const reminder = await screen.findByRole('switch', { name: /Daily reminder/ })
	expect(reminder).not.toBeChecked()
	expect(notifee.requestPermission).not.toHaveBeenCalled()

	fireEvent.press(reminder)
	fireEvent.press(await screen.findByText('Reminder time'))
	fireEvent.press(await screen.findByLabelText('Hour: more'))
	fireEvent.press(screen.getByLabelText('Minutes: more'))
	fireEvent.press(screen.getByLabelText(/^Remind me at/))
	await waitFor(() => expect(new Date(scheduled().timestamp).toTimeString()).toMatch(/^09:05/))
	expect(scheduled().timestamp).toBeGreaterThan(Date.now())
	expect(scheduled().repeatFrequency).toBe(RepeatFrequency.DAILY)

	fireEvent.press(reminder)
	await waitFor(() => expect(notifee.cancelTriggerNotification).toHaveBeenCalled())
})

test('the reminder stays off when notifications are refused', async () => {
	answer(AuthorizationStatus.DENIED)
	await renderApp({ link: 'tercet://account' })
	fireEvent.press(await screen.findByText('Daily reminder'))
	expect(await screen.findByText('Allow Tercet’s notifications first.')).toBeOnTheScreen()
	expect(notifee.createTriggerNotification).not.toHaveBeenCalled()
})

test('a picked file is previewed, unless it is too large to send', async () => {
	const { calls } = await renderApp({ link: 'tercet://import' })
	const choose = async (size: number) => {
		jest.mocked(pick).mockResolvedValue([{ uri: 'content://one', name: 'ratings.csv', size }])
		fireEvent.press(await screen.findByLabelText('Choose a file'))
	}
	await choose(30e6)
	expect(await screen.findByText(/more than the 20 MB/)).toBeOnTheScreen()
	await choose(300)
	expect(await screen.findByText('1 title found')).toBeOnTheScreen()
	expect(calls.filter(({ name }) => name === 'previewImport')).toHaveLength(1)
})
