import { storage } from '@/device/storage'
import { whenChanged, type Listen } from '../reducer'
import { WAITING_LINKS_KEY } from '../storageKeys'
import { sharingApi } from './sharing.api'

export const listenToSharing = (listen: Listen) => {
	listen({
		predicate: whenChanged(state => state.waitingLinks),
		effect: (_, store) => storage.write(WAITING_LINKS_KEY, store.getState().waitingLinks)
	})
	listen({
		matcher: sharingApi.endpoints.openShare.matchFulfilled,
		effect: (_, { dispatch }) => void dispatch(sharingApi.util.invalidateTags(['Received']))
	})
}
