import 'react-native-gesture-handler/jestSetup'
import 'react-native-unistyles/mocks'
import '@/theme/unistyles'
import '@shopify/flash-list/jestSetup'
// The picker's guide names this file, which its package does not export.
import '../../../node_modules/@react-native-documents/picker/jest/build/jest/setup'

// The libraries' own mocks.

jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-device-info', () =>
	require('react-native-device-info/jest/react-native-device-info-mock')
)
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest')
)
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'))
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))
jest.mock(
	'react-native-safe-area-context',
	() => require('react-native-safe-area-context/jest/mock').default
)

// Ours, for the libraries that publish none.

jest.mock('react-native-bootsplash', () => ({
	hide: jest.fn(async () => {}),
	isVisible: jest.fn(() => false)
}))

jest.mock('react-native-config', () => {
	const Config = {
		TERCET_SERVER_URL: 'https://api.tercet.test',
		TERCET_LINK_HOST: 'tercet.test',
		TERCET_APP_ID: 'app.tercet',
		SENTRY_DSN: ''
	}
	return { __esModule: true, default: Config, Config }
})

// Node already has what this adds to Hermes.
jest.mock('react-native-get-random-values', () => ({}))

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))

jest.mock('react-native-keychain', () => {
	const entries = new Map()
	return {
		ACCESSIBLE: {
			AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
			WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly'
		},
		STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
		setGenericPassword: jest.fn(async (username, password, { service = '' } = {}) => {
			entries.set(service, { username, password, service })
			return { service }
		}),
		getGenericPassword: jest.fn(async ({ service = '' } = {}) => entries.get(service) ?? false),
		getAllGenericPasswordServices: jest.fn(async () => Array.from(entries.keys())),
		resetGenericPassword: jest.fn(async ({ service = '' } = {}) => {
			entries.delete(service)
			return true
		})
	}
})

jest.mock('react-native-share', () => ({
	open: jest.fn(async () => ({ success: true, message: '' }))
}))
