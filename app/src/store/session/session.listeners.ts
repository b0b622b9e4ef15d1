import { isAnyOf } from '@reduxjs/toolkit'
import { clearToken } from '@/device/keychain'
import { storage } from '@/device/storage'
import { api } from '../api'
import { isOutcomeUnknown } from '../failure'
import { whenChanged, type Listen } from '../reducer'
import { CACHE_ROOT, USER_KEY } from '../storageKeys'
import { sessionApi } from './session.api'
import { selectSignedInUser, sessionEnded, sessionExpired, userChanged } from './session.slice'
import { forgetAccount } from './session.thunks'

const { deleteMe } = sessionApi.endpoints

export const listenToSession = (listen: Listen) => {
	// After a deletion with no reply, a 401 confirms it and a fetched profile refutes it.
	listen({
		predicate: deleteMe.matchRejected,
		effect: async ({ payload }, listener) => {
			if (!isOutcomeUnknown(payload)) return
			listener.cancelActiveListeners()
			const [action] = await listener.take(isAnyOf(sessionEnded, userChanged))
			if (sessionExpired.match(action)) await listener.dispatch(forgetAccount())
		}
	})

	listen({
		predicate: whenChanged(selectSignedInUser),
		effect: (_, store) => storage.write(USER_KEY, selectSignedInUser(store.getState()))
	})

	listen({
		matcher: sessionEnded,
		effect: async (_, { dispatch }) => {
			dispatch(api.util.resetApiState())
			await Promise.all([clearToken(), storage.removeUnder(CACHE_ROOT)])
		}
	})
}
