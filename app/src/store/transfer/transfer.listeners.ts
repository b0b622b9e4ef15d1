import { isAnyOf } from '@reduxjs/toolkit'
import { isOutcomeUnknown } from '../failure'
import type { Listen } from '../reducer'
import { catchUp } from '../session/session.thunks'
import { transferApi } from './transfer.api'

const { applyImport, undoImport } = transferApi.endpoints
const importChanged = isAnyOf(applyImport.matchFulfilled, undoImport.matchFulfilled)
const importFailed = isAnyOf(applyImport.matchRejected, undoImport.matchRejected)

/** An import can change anything that the app holds: history, DNA, picks and the profile. */
export const listenToTransfer = (listen: Listen) =>
	listen({
		predicate: action =>
			importChanged(action) || (importFailed(action) && isOutcomeUnknown(action.payload)),
		effect: async (_, { dispatch }) => {
			dispatch(transferApi.util.invalidateTags(['Availability', 'Taste', 'Today']))
			await dispatch(catchUp())
		}
	})
