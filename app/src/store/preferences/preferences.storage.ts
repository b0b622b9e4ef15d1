import { storage } from '@/device/storage'
import { applyTheme } from '@/theme'
import { whenChanged, type AppThunk, type Listen } from '../reducer'
import { PREFERENCES_KEY } from '../storageKeys'
import { Preferences, preferencesChanged } from './preferences.slice'

export const restorePreferences = (): AppThunk<Promise<void>> => async dispatch => {
	const saved = await storage.read(PREFERENCES_KEY, Preferences)
	if (saved) dispatch(preferencesChanged(saved))
}

export const listenToPreferences = (listen: Listen) => {
	listen({
		actionCreator: preferencesChanged,
		effect: (_, store) => storage.write(PREFERENCES_KEY, store.getState().preferences)
	})
	listen({
		predicate: whenChanged(state => state.preferences.theme),
		effect: (_, store) => applyTheme(store.getState().preferences.theme)
	})
}
