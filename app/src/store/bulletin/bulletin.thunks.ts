import type { Medium } from '@tercet/contract'
import { UNREACHABLE } from '../failure'
import { sendQueue } from '../interactions'
import type { AppThunk } from '../reducer'
import { request, type Call } from '../request'
import { showFailure } from '../snackbar'
import { bulletinApi } from './bulletin.api'

const changePick =
	(change: Call<'pickAnother' | 'pickFromOtherServices'>): AppThunk<Promise<void>> =>
	async (dispatch, getState) => {
		const { token } = getState().session
		// The server replaces only a pick that it knows the person has answered.
		const { data, error } = (await dispatch(sendQueue()))
			? await request(change, { dispatch, getState })
			: { data: undefined, error: UNREACHABLE }
		if (getState().session.token !== token) return
		if (data) dispatch(bulletinApi.util.updateQueryData('getBulletin', undefined, () => data))
		else showFailure(error, () => void dispatch(changePick(change)))
		// An older reply may still be in flight, and a failed request may have changed the pick.
		dispatch(bulletinApi.util.invalidateTags(['Bulletin']))
	}

export const pickAnother = (workId: string) => changePick({ name: 'pickAnother', body: { workId } })

export const pickFromOtherServices = (medium: Medium) =>
	changePick({ name: 'pickFromOtherServices', body: { medium } })
