import { z } from 'zod'
import { storage } from '@/device/storage'
import type { AppThunk } from '../reducer'
import { WAITING_LINKS_KEY } from '../storageKeys'
import { sharingApi } from './sharing.api'
import { linksHeld } from './sharing.slice'

export const restoreWaitingLinks = (): AppThunk<Promise<void>> => async dispatch => {
	const tokens = await storage.read(WAITING_LINKS_KEY, z.array(z.string()))
	if (tokens) dispatch(linksHeld(tokens))
}

/** Saves all the waiting links but the newest, which it returns: showing that one saves it. */
export const saveWaitingLinks = (): AppThunk<string | undefined> => (dispatch, getState) => {
	const { waitingLinks } = getState()
	for (const token of waitingLinks.slice(0, -1)) {
		void dispatch(sharingApi.util.prefetch('openShare', { params: { token } }, { force: true }))
	}
	return waitingLinks.at(-1)
}
