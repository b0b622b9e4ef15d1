import { isAnyOf } from '@reduxjs/toolkit'
import type { Listen } from '../reducer'
import { catchUp } from '../session/session.thunks'
import { transferApi } from './transfer.api'

const { applyImport, undoImport } = transferApi.endpoints

/** An import can change anything that the app holds: history, DNA, picks and the profile. */
export const listenToTransfer = (listen: Listen) =>
	listen({
		matcher: isAnyOf(applyImport.matchFulfilled, undoImport.matchFulfilled),
		effect: async (_, { dispatch }) => {
			dispatch(transferApi.util.invalidateTags(['Availability', 'Taste', 'Today']))
			await dispatch(catchUp())
		}
	})
