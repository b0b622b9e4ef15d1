import { User } from '@tercet/contract'
import { readToken, saveToken } from '@/device/keychain'
import { deviceTimeZone } from '@/device/locale'
import { storage } from '@/device/storage'
import { api } from '../api'
import { readReplies } from '../cache/cache.storage'
import { readInteractions } from '../interactions/interactions.storage'
import { syncInteractions } from '../interactions/interactions.thunks'
import type { AppThunk } from '../reducer'
import { request } from '../request'
import { queueKey, USER_KEY } from '../storageKeys'
import { sessionApi } from './session.api'
import { sessionOpened, sessionRestored, signedOut, userChanged } from './session.slice'

/** Resolves to undefined if the request fails, or if the profile changed while it was in flight. */
export const fetchUser = (): AppThunk<Promise<User | undefined>> => async (dispatch, getState) => {
	const { token, user: before } = getState().session
	if (!token) return undefined
	const { data: user } = await request({ name: 'getMe' }, { dispatch, getState })
	if (!user || getState().session.user !== before) return undefined
	dispatch(userChanged(user))
	return user
}

const refreshUser = (): AppThunk<Promise<void>> => async dispatch => {
	const user = await dispatch(fetchUser())
	if (!user) return
	const timeZone = deviceTimeZone()
	if (timeZone !== user.timeZone) {
		await dispatch(sessionApi.endpoints.updateMe.initiate({ body: { timeZone } }))
	}
}

/** Sends what waited, and learns what the person did on other devices. */
export const catchUp = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	if (!getState().session.token) return
	await Promise.all([dispatch(refreshUser()), dispatch(syncInteractions())])
}

/** Refetches everything that depends on the date, then catches up. */
export const refreshToday = (): AppThunk<Promise<void>> => dispatch => {
	dispatch(api.util.invalidateTags(['Today']))
	return dispatch(catchUp())
}

interface Credentials {
	token: string
	user: User
}

const resumeSession =
	({ token, user }: Credentials): AppThunk<Promise<void>> =>
	async dispatch => {
		const [interactions, replies] = await Promise.all([
			readInteractions(user.id),
			readReplies(user.id)
		])
		dispatch(api.util.upsertQueryEntries(replies))
		dispatch(sessionOpened({ token, user, ...interactions }))
		void dispatch(catchUp())
	}

export const openSession =
	({ token, user }: Credentials): AppThunk<Promise<void>> =>
	async dispatch => {
		try {
			// `user` goes first, so that `token` is never stored beside the previous account's profile.
			await storage.write(USER_KEY, user)
			await saveToken(token)
		} catch {
			// Without storage, the session lasts until the app closes.
		}
		await dispatch(resumeSession({ token, user }))
	}

export const restoreSession = (): AppThunk<Promise<void>> => async dispatch => {
	try {
		const [token, saved] = await Promise.all([readToken(), storage.read(USER_KEY, User)])
		if (!token) return
		// A damaged profile is fetched again rather than costing the sign-in.
		const asHolder = { dispatch, getState: () => ({ session: { token } }) }
		const user = saved ?? (await request({ name: 'getMe' }, asHolder)).data
		if (user) await dispatch(resumeSession({ token, user }))
	} finally {
		dispatch(sessionRestored())
	}
}

/** Removes the account from this device, unsent changes included. */
export const forgetAccount = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
	const { user } = getState().session
	dispatch(signedOut())
	if (user) await storage.removeUnder(queueKey(user.id))
}

export const signOut = (): AppThunk<Promise<void>> => (dispatch, getState) => {
	// Leaving must work offline too; a token that the server never hears about expires unused.
	void request({ name: 'signOut' }, { dispatch, getState })
	return dispatch(forgetAccount())
}
