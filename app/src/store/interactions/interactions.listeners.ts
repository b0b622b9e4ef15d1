import { isAnyOf } from '@reduxjs/toolkit'
import { whenChanged, type Listen } from '../reducer'
import { selectSignedInUser, sessionOpened } from '../session/session.slice'
import { showSnackbar } from '../snackbar'
import { changeQueued } from './interactions.slice'
import { writeInteractions } from './interactions.storage'
import { sendQueue } from './interactions.thunks'

const RETRY_MS = 20_000
const NOT_STORED_MESSAGE = {
	text: 'This device’s storage may be full. Keep Tercet open until you are back online, or this change will be lost.'
}

export const listenToInteractions = (listen: Listen) => {
	listen({
		predicate: whenChanged(state => state.interactions),
		effect: async (action, store) => {
			const state = store.getState()
			const user = selectSignedInUser(state)
			const before = store.getOriginalState().interactions
			if (!user) return
			try {
				await writeInteractions(user.id, before, state.interactions)
			} catch (error) {
				if (changeQueued.match(action) && !state.connection.online) showSnackbar(NOT_STORED_MESSAGE)
				throw error
			}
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
