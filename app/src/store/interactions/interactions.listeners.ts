import { isAnyOf } from '@reduxjs/toolkit'
import { storage } from '@/device/storage'
import { whenChanged, type Listen, type RootState } from '../reducer'
import { selectSignedInUser, sessionOpened } from '../session/session.slice'
import { interactionsKey, queueKey } from '../storageKeys'
import { changeQueued } from './interactions.slice'
import { sendQueue } from './interactions.thunks'

const RETRY_MS = 20_000

export const listenToInteractions = (listen: Listen) => {
	const keep = (keyFor: (userId: string) => string, select: (state: RootState) => unknown) =>
		listen({
			predicate: whenChanged(select),
			effect: async (_, store) => {
				const user = selectSignedInUser(store.getState())
				if (user) await storage.write(keyFor(user.id), select(store.getState()))
			}
		})
	keep(queueKey, state => state.interactions.queue)
	keep(interactionsKey, state => state.interactions.confirmed)

	listen({
		matcher: isAnyOf(changeQueued, sessionOpened),
		effect: async (_, listener) => {
			listener.cancelActiveListeners()
			while (!(await listener.dispatch(sendQueue()))) await listener.delay(RETRY_MS)
		}
	})
}
