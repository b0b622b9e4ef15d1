import { setupListeners } from '@reduxjs/toolkit/query'
import { watchForeground } from '@/device/foreground'
import { watchConnection } from '@/device/network'
import { connectionChanged } from './connection/connection.slice'
import { restorePreferences } from './preferences/preferences.storage'
import type { AppThunk } from './reducer'
import { watchHour } from './serverTime'
import { catchUp, refreshToday, restoreSession } from './session/session.thunks'
import { restoreWaitingLinks } from './sharing/sharing.thunks'

/** Restores what the device holds and follows its connection. Returns the way to stop. */
export const start = (): AppThunk<() => void> => (dispatch, getState) => {
	void Promise.all([dispatch(restorePreferences()), dispatch(restoreWaitingLinks())]).then(() =>
		dispatch(restoreSession())
	)

	return setupListeners(dispatch, (_, { onOnline, onOffline }) => {
		const stopWatchingConnection = watchConnection(online => {
			if (online === getState().connection.online) return
			dispatch(connectionChanged(online))
			dispatch(online ? onOnline() : onOffline())
			if (online) void dispatch(catchUp())
		})
		const stopWatchingForeground = watchForeground(() => void dispatch(refreshToday()))
		// The bulletin changes at 04:00 and the lists on Monday at 00:00, also while the app is open.
		const stopWatchingHour = watchHour(() => void dispatch(refreshToday()))
		return () => {
			stopWatchingConnection()
			stopWatchingForeground()
			stopWatchingHour()
		}
	})
}
