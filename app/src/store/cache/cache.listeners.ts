import { keptOffline } from '../api'
import { whenChanged, type Listen } from '../reducer'
import { selectSignedInUser } from '../session/session.slice'
import { writeReply } from './cache.storage'

export const listenToCache = (listen: Listen) => {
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
