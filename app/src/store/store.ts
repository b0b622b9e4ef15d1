import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { api } from './api'
import { listenToCache } from './cache/cache.listeners'
import { listenToInteractions } from './interactions/interactions.listeners'
import { listenToPreferences } from './preferences/preferences.storage'
import { reducer, type AppDispatch, type RootState } from './reducer'
import { listenToSession } from './session/session.listeners'
import { listenToSharing } from './sharing/sharing.listeners'

export const createStore = () => {
	const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>()
	listenToCache(startListening)
	listenToInteractions(startListening)
	listenToPreferences(startListening)
	listenToSession(startListening)
	listenToSharing(startListening)

	return configureStore({
		reducer,
		middleware: defaults => defaults().prepend(middleware).concat(api.middleware)
	})
}
