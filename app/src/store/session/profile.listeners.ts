import { isAnyOf } from '@reduxjs/toolkit'
import type { User } from '@tercet/contract'
import { api } from '../api'
import { isOutcomeUnknown } from '../failure'
import type { Listen } from '../reducer'
import { sessionApi } from './session.api'
import { userChanged } from './session.slice'
import { fetchUser } from './session.thunks'

const { updateMe, setMyServices } = sessionApi.endpoints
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

export const listenToProfile = (listen: Listen) => {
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
}
