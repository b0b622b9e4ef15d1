import { act, fireEvent, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'
import { renderApp } from './support/renderApp'

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000))

const press = async (name: string | RegExp) => {
	fireEvent.press(await screen.findByRole('button', { name }))
	await settle()
}

/** Android's back button: the newest listener that takes the press ends it. */
const fitBackButton = () => {
	const listeners = new Set<() => unknown>()
	jest.replaceProperty(Platform, 'OS', 'android')
	jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener: () => boolean) => {
		listeners.add(listener)
		return { remove: () => listeners.delete(listener) }
	})
	return () =>
		act(async () =>
			Array.from(listeners)
				.reverse()
				.some(listener => listener())
		)
}

test('a pick gives one haptic tap and one call, even when tapped twice', async () => {
	const { calls } = await renderApp({ link: 'tercet://this-or-that' })
	await press(/^Film/)
	for (const card of screen.getAllByTestId('game-card')) fireEvent.press(card)
	await settle()

	expect(trigger).toHaveBeenCalledTimes(1)
	expect(calls.filter(({ name }) => name === 'pickInGame')).toHaveLength(1)
})

test.each([
	['from Home', undefined],
	['by a link, with no screen behind it', 'tercet://this-or-that']
])('Android’s back button asks before leaving a game opened %s', async (_, link) => {
	const pressBack = fitBackButton()
	const { calls } = await renderApp({ link })
	const abandoned = () => calls.some(({ name }) => name === 'abandonGame')
	if (!link) await press('This or That')
	await press(/^Film/)

	await pressBack()
	await press('Keep playing')
	expect(screen.getAllByTestId('game-card')).toHaveLength(2)
	expect(abandoned()).toBe(false)

	await pressBack()
	await press('Leave the game')
	expect(screen.queryByTestId('game-card')).toBeNull()
	expect(abandoned()).toBe(true)
})
