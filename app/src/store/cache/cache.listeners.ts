import { api, keptOffline } from '../api'
import { whenChanged, type Listen } from '../reducer'
import { selectSignedInUser } from '../session/session.slice'
import { writeReply, type Entries } from './cache.storage'

export const listenToCache = (listen: Listen) => {
	// RTK Query removes an entry with no subscriber when it is invalidated or the connection returns.
	listen({
		predicate: whenChanged(state => state.api.queries),
		effect: (action, store) => {
			if (api.util.resetApiState.match(action)) return
			const after = store.getState().api.queries
			const removed = Object.entries(store.getOriginalState().api.queries).flatMap(
				([query, entry]) => {
					const { endpointName = '', originalArgs: arg, data: value } = entry ?? {}
					const isRemoved = keptOffline.has(endpointName) && value && !after[query]
					return isRemoved ? [{ endpointName, arg, value }] : []
				}
			)
			if (removed.length > 0) store.dispatch(api.util.upsertQueryEntries(removed as Entries))
		}
	})

	listen({
		predicate: whenChanged(state => state.api.queries),
		effect: async (_, store) => {
			const user = selectSignedInUser(store.getState())
			if (!user) return
			const before = store.getOriginalState().api.queries
			const writes = Object.entries(store.getState().api.queries).map(async ([query, entry]) => {
				const { endpointName = '', originalArgs: arg, data: value } = entry ?? {}
				if (!keptOffline.has(endpointName) || !value || value === before[query]?.data) return
				await writeReply(user.id, query, { endpointName, arg, value })
			})
			await Promise.all(writes)
		}
	})
}
