import { isAnyOf } from '@reduxjs/toolkit'
import { HistoryKind, type InteractionKind } from '@tercet/contract'
import {
	batchAnswered,
	interactionsFetched,
	type KindsByWork
} from '../interactions/interactions.slice'
import type { Listen } from '../reducer'
import { sessionOpened } from '../session/session.slice'
import { LIST_KINDS, savedApi, WATCHLIST_COPY } from './saved.api'

/** Each `Saved` tag id, with the interaction kinds that put a work in its views. */
const SAVED_TAGS = [
	...Object.entries(LIST_KINDS).map(([id, kinds]) => ({ id, kinds })),
	...HistoryKind.options.map(kind => ({ id: kind, kinds: [kind] }))
]

const hasAddedWork = (kinds: InteractionKind[], before: KindsByWork, after: KindsByWork) => {
	const isMember = (kindsByWork: KindsByWork, workId: string) =>
		kindsByWork[workId]?.some(kind => kinds.includes(kind))
	return Object.keys(after).some(workId => isMember(after, workId) && !isMember(before, workId))
}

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
			const hasChangedMembers = (kinds: InteractionKind[]) =>
				hasAddedWork(kinds, before, after) || hasAddedWork(kinds, after, before)
			// A local removal only hides its row, so that a long list does not refetch every page.
			const ids = SAVED_TAGS.filter(({ kinds }) =>
				batchAnswered.match(action) ? hasAddedWork(kinds, before, after) : hasChangedMembers(kinds)
			).map(({ id }) => id)
			if (hasChangedMembers(LIST_KINDS.watchlist)) ids.push('copy')
			store.dispatch(savedApi.util.invalidateTags(ids.map(id => ({ type: 'Saved', id }))))
		}
	})
}
