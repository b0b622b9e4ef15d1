import { isAnyOf } from '@reduxjs/toolkit'
import { clearToken, saveToken } from '@/device/keychain'
import { storage } from '@/device/storage'
import { api } from '../api'
import { whenChanged, type Listen } from '../reducer'
import { CACHE_ROOT, USER_KEY } from '../storageKeys'
import { sessionApi } from './session.api'
import { selectSignedInUser, sessionEnded, sessionOpened, userChanged } from './session.slice'

const { updateMe, setMyServices } = sessionApi.endpoints
const profileSaved = isAnyOf(updateMe.matchFulfilled, setMyServices.matchFulfilled)

export const listenToSession = (listen: Listen) => {
	listen({
		predicate: profileSaved,
		effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload))
	})
	listen({ actionCreator: sessionOpened, effect: ({ payload }) => saveToken(payload.token) })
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
