import { fireEvent, screen } from '@testing-library/react-native'
import BootSplash from 'react-native-bootsplash'
import { getAllGenericPasswordServices, setGenericPassword } from 'react-native-keychain'
import { saveToken } from '@/device/keychain'
import { storage } from '@/device/storage'
import { replies } from '../../dev/stand-in/replies'
import { TOKEN } from '../../dev/stand-in/replies/accounts'
import { film } from '../../dev/stand-in/works'
import { openLink, Refused, renderApp } from './support/renderApp'

test('signing in keeps the token in this phone’s keychain and shows the bulletin', async () => {
	await renderApp({ signedIn: false })
	fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'viewer@tercet.example')
	expect(BootSplash.hide).toHaveBeenCalled()
	fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }))
	fireEvent.changeText(await screen.findByLabelText('8-digit code'), '12345678')

	expect(await screen.findByText(film.title)).toBeOnTheScreen()
	expect(setGenericPassword).toHaveBeenCalledWith(
		expect.any(String),
		TOKEN,
		expect.objectContaining({ accessible: expect.stringContaining('ThisDeviceOnly') })
	)
})

test('a token left in the keychain by an earlier install is wiped', async () => {
	await saveToken(TOKEN)
	await storage.removeUnder('')
	await renderApp({ signedIn: false })

	expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen()
	expect(await getAllGenericPasswordServices()).toEqual([])
})

test('a 401 empties the keychain and returns to Sign-in', async () => {
	await renderApp({ replies: { listInteractions: new Refused(401) } })

	expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen()
	expect(await getAllGenericPasswordServices()).toEqual([])
})

test('the retry button of the 401 banner sends a new code to the same address', async () => {
	const { calls } = await renderApp({ replies: { listInteractions: new Refused(401) } })
	await screen.findByText(/You were signed out/)

	fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

	expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen()
	expect(calls.filter(({ name }) => name === 'requestCode')).toMatchObject([
		{ body: { email: replies.getMe.email } }
	])
})

test('a link that starts the app opens its screen', async () => {
	await renderApp({ link: `https://tercet.test/works/${film.id}` })
	expect(await screen.findByText(film.summary)).toBeOnTheScreen()
})

test('a link that arrives while the app runs opens its screen', async () => {
	await renderApp()
	await screen.findByText(film.title)
	await openLink(`tercet://works/${film.id}`)
	expect(await screen.findByText(film.summary)).toBeOnTheScreen()
})
