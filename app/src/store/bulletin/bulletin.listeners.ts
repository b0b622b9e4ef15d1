import { isAnyOf } from '@reduxjs/toolkit'
import { isOutcomeUnknown } from '../failure'
import type { Listen } from '../reducer'
import { sessionEnded } from '../session/session.slice'
import { refreshToday } from '../session/session.thunks'
import { bulletinApi } from './bulletin.api'

const RETRY_MS = 20_000

const { getBulletin } = bulletinApi.endpoints

/** A request can fail while `/health` still answers, and then no reconnection refetches it. */
export const listenToBulletin = (listen: Listen) =>
	listen({
		predicate: getBulletin.matchRejected,
		effect: async ({ payload }, listener) => {
			// RTK Query also rejects, with no payload, a request that it skips as a duplicate.
			if (!payload || !isOutcomeUnknown(payload)) return
			listener.cancelActiveListeners()
			const isResolved = await listener.condition(
				isAnyOf(getBulletin.matchFulfilled, sessionEnded),
				RETRY_MS
			)
			if (isResolved || !listener.getState().connection.online) return
			await listener.dispatch(refreshToday())
		}
	})
