import { isAnyOf } from '@reduxjs/toolkit'
import type { User } from '@tercet/contract'
import { clearToken } from '@/device/keychain'
import { storage } from '@/device/storage'
import { api } from '../api'
import { isOutcomeUnknown } from '../failure'
import { whenChanged, type Listen } from '../reducer'
import { CACHE_ROOT, USER_KEY } from '../storageKeys'
import { sessionApi } from './session.api'
import { selectSignedInUser, sessionEnded, sessionExpired, userChanged } from './session.slice'
import { fetchUser, forgetAccount } from './session.thunks'

const { deleteMe, updateMe, setMyServices } = sessionApi.endpoints
const profileSaveStarted = isAnyOf(updateMe.matchPending, setMyServices.matchPending)
const profileSaved = isAnyOf(updateMe.matchFulfilled, setMyServices.matchFulfilled)
const profileSaveFailed = isAnyOf(updateMe.matchRejected, setMyServices.matchRejected)

const TAGS_BY_FIELD = [
	['country', 'Availability'],
	['serviceIds', 'Availability'],
	['onlyMyServices', 'Availability'],
	['favouriteGenres', 'Taste'],
	['timeZone', 'Today']
] as const

const getStaleTags = (before: User, after: User) =>
	TAGS_BY_FIELD.filter(
		([field]) => JSON.stringify(before[field]) !== JSON.stringify(after[field])
	).map(([, tag]) => tag)

const listenToProfile = (listen: Listen) => {
	listen({
		predicate: profileSaved,
		effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload))
	})

	listen({
		predicate: profileSaveStarted,
		effect: async ({ meta: { requestId } }, listener) => {
			const userAtStart = listener.getState().session.user
			const [reply, { session }] = await listener.take(
				action =>
					(profileSaved(action) || profileSaveFailed(action)) && action.meta.requestId === requestId
			)
			// Replies to overlapping requests can arrive in either order.
			const hasOverlapped = session.user !== userAtStart
			const isUnconfirmed = profileSaveFailed(reply) && isOutcomeUnknown(reply.payload)
			if (hasOverlapped || isUnconfirmed) await listener.dispatch(fetchUser())
		}
	})

	// Compares profiles instead of requests, so that changes made on another device count too.
	listen({
		actionCreator: userChanged,
		effect: (_, store) => {
			const before = store.getOriginalState().session.user
			const after = store.getState().session.user
			if (before && after) store.dispatch(api.util.invalidateTags(getStaleTags(before, after)))
		}
	})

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
}

export const listenToSession = (listen: Listen) => {
	listenToProfile(listen)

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
