import {
	ACCESSIBLE,
	getGenericPassword,
	resetGenericPassword,
	setGenericPassword
} from 'react-native-keychain'
import { z } from 'zod'
import { storage } from './storage'

const service = 'app.tercet.session'
const SAVED_BY_THIS_INSTALL = 'keychain-in-use'

export const clearToken = async () => {
	await resetGenericPassword({ service })
}

export const saveToken = async (token: string) => {
	await setGenericPassword('token', token, {
		service,
		accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
	})
	await storage.write(SAVED_BY_THIS_INSTALL, true)
}

export const readToken = async () => {
	// The iOS keychain outlives the app, so a reinstall would otherwise start signed in.
	if (!(await storage.read(SAVED_BY_THIS_INSTALL, z.boolean()))) await clearToken()
	const saved = await getGenericPassword({ service })
	return saved ? saved.password : null
}
