import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'
import { reminders } from '@/device/reminders'
import { preferencesChanged } from '../preferences/preferences.slice'
import { whenChanged, type Listen } from '../reducer'
import { signedOut } from '../session/session.slice'
import { showSnackbar } from '../snackbar'

const WORDS = {
	title: 'Today’s three are ready',
	body: 'A film, a series and a book, chosen for you.'
}

const nextTime = (time: { hours: number; minutes: number }) => {
	const today = set(Date.now(), { ...time, seconds: 0, milliseconds: 0 })
	return today.getTime() > Date.now() ? today : addDays(today, 1)
}

export const listenToReminder = (listen: Listen) => {
	// Restoring preferences sets it again at each start, which is how it follows a new time zone.
	listen({
		predicate: whenChanged(({ preferences }) => preferences.remind && preferences.remindAt),
		effect: async (_, store) => {
			const { remind, remindAt } = store.getState().preferences
			try {
				await (remind ? reminders?.repeatDaily(nextTime(remindAt), WORDS) : reminders?.cancel())
			} catch {
				store.dispatch(preferencesChanged({ remind: false }))
				showSnackbar({ text: 'This phone could not change the reminder.' })
			}
		}
	})
	listen({
		actionCreator: signedOut,
		effect: (_, store) => {
			if (store.getState().preferences.remind) store.dispatch(preferencesChanged({ remind: false }))
		}
	})
}
