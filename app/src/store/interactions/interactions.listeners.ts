import { isAnyOf } from '@reduxjs/toolkit'
import { whenChanged, type Listen } from '../reducer'
import { selectSignedInUser, sessionOpened } from '../session/session.slice'
import { changeQueued } from './interactions.slice'
import { writeInteractions } from './interactions.storage'
import { sendQueue } from './interactions.thunks'

const RETRY_MS = 20_000

export const listenToInteractions = (listen: Listen) => {
	listen({
		predicate: whenChanged(state => state.interactions),
		effect: async (_, store) => {
			const state = store.getState()
			const user = selectSignedInUser(state)
			const before = store.getOriginalState().interactions
			if (user) await writeInteractions(user.id, before, state.interactions)
		}
	})

	listen({
		matcher: isAnyOf(changeQueued, sessionOpened),
		effect: async (_, listener) => {
			listener.cancelActiveListeners()
			while (!(await listener.dispatch(sendQueue()))) await listener.delay(RETRY_MS)
		}
	})
}
