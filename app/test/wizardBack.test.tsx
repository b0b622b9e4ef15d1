import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { renderApp } from './support/renderApp'

test('Android’s back button goes back one step of the wizard and keeps the choices', async () => {
	await renderApp()
	const listen = jest.spyOn(BackHandler, 'addEventListener')
	fireEvent.press(await screen.findByText('Wizard'))
	const film = await screen.findByText('A whole story in one evening')
	jest.replaceProperty(Platform, 'OS', 'android')
	fireEvent.press(film)
	fireEvent.press(await screen.findByText('Western'))
	await act(() => jest.advanceTimersByTimeAsync(100))
	fireEvent.press(screen.getByText('Next: length'))
	await screen.findByText('Step 3 of 5')

	await act(async () => expect(listen.mock.lastCall[1]()).toBe(true))
	expect(screen.getByRole('checkbox', { name: 'Western' })).toBeChecked()
})
