import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { api } from './api'
import { listenToBulletin } from './bulletin/bulletin.listeners'
import { listenToCache } from './cache/cache.listeners'
import { listenToDna } from './dna/dna.listeners'
import { listenToInteractions } from './interactions/interactions.listeners'
import { listenToPreferences } from './preferences/preferences.storage'
import { reducer, type AppDispatch, type RootState } from './reducer'
import { listenToReminder } from './reminder/reminder.listeners'
import { listenToSaved } from './saved/saved.listeners'
import { listenToProfile } from './session/profile.listeners'
import { listenToSession } from './session/session.listeners'
import { listenToSharing } from './sharing/sharing.listeners'
import { listenToTransfer } from './transfer/transfer.listeners'

export const createStore = () => {
	const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>()
	listenToBulletin(startListening)
	listenToCache(startListening)
	listenToDna(startListening)
	listenToInteractions(startListening)
	listenToPreferences(startListening)
	listenToReminder(startListening)
	listenToSaved(startListening)
	listenToProfile(startListening)
	listenToSession(startListening)
	listenToSharing(startListening)
	listenToTransfer(startListening)

	return configureStore({
		reducer,
		middleware: defaults => defaults().prepend(middleware).concat(api.middleware)
	})
}
