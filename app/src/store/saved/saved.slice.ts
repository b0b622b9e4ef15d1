import { createSlice } from '@reduxjs/toolkit'
import type { InteractionChange } from '@tercet/contract'
import { changeQueued } from '../interactions/interactions.slice'
import { sessionEnded, sessionOpened } from '../session/session.slice'

interface SavedState {
	/** Made on this device, sent or not. A page that was fetched before one does not reflect it. */
	changes: InteractionChange[]
}

const initialState: SavedState = { changes: [] }

export const savedSlice = createSlice({
	name: 'saved',
	initialState,
	reducers: {},
	extraReducers: builder =>
		builder
			.addCase(sessionOpened, (_, { payload }) => ({ changes: payload.queue }))
			.addCase(changeQueued, (state, { payload }) => void state.changes.push(payload))
			.addMatcher(sessionEnded, () => initialState)
})
