import { isAnyOf } from '@reduxjs/toolkit'
import {
	batchAnswered,
	interactionsFetched,
	type KindsByWork
} from '../interactions/interactions.slice'
import type { Listen } from '../reducer'
import { sessionOpened } from '../session/session.slice'
import { LIST_KINDS, savedApi, WATCHLIST_COPY, type SavedList } from './saved.api'

const grew = (list: SavedList, from: KindsByWork, to: KindsByWork) =>
	Object.entries(to).some(([workId, kinds]) =>
		kinds.some(kind => LIST_KINDS[list].includes(kind) && !from[workId]?.includes(kind))
	)

export const listenToSaved = (listen: Listen) => {
	// Subscribed for the whole sign-in, so the copy follows changes while the tab stays shut.
	listen({
		actionCreator: sessionOpened,
		effect: (_, { dispatch }) =>
			void dispatch(savedApi.endpoints.listWatchlist.initiate(WATCHLIST_COPY))
	})

	listen({
		matcher: isAnyOf(batchAnswered, interactionsFetched),
		effect: (action, store) => {
			const before = store.getOriginalState().interactions.confirmed
			const after = store.getState().interactions.confirmed
			const changed = (list: SavedList) => grew(list, before, after) || grew(list, after, before)
			// A removal made here only hides its row, which spares a long list fetching every page again.
			const stale = (['watchlist', 'history'] as const).filter(list =>
				batchAnswered.match(action) ? grew(list, before, after) : changed(list)
			)
			const ids = changed('watchlist') ? [...stale, 'copy'] : stale
			store.dispatch(savedApi.util.invalidateTags(ids.map(id => ({ type: 'Saved', id }))))
		}
	})
}
