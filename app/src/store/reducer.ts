import {
	combineSlices,
	type ThunkAction,
	type ThunkDispatch,
	type TypedStartListening,
	type UnknownAction
} from '@reduxjs/toolkit'
import { api } from './api'
import { connectionSlice } from './connection/connection.slice'
import { gameSlice } from './game/game.slice'
import { interactionsSlice } from './interactions/interactions.slice'
import { onboardingSlice } from './onboarding/onboarding.slice'
import { preferencesSlice } from './preferences/preferences.slice'
import { savedSlice } from './saved/saved.slice'
import { sessionSlice } from './session/session.slice'
import { waitingLinksSlice } from './sharing/sharing.slice'

export const reducer = combineSlices(
	api,
	connectionSlice,
	gameSlice,
	interactionsSlice,
	onboardingSlice,
	preferencesSlice,
	savedSlice,
	sessionSlice,
	waitingLinksSlice
)

export type RootState = ReturnType<typeof reducer>
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>
export type Listen = TypedStartListening<RootState, AppDispatch>

/** A listener's predicate: true when the selected value has changed. */
export const whenChanged =
	(select: (state: RootState) => unknown) => (_: unknown, state: RootState, before: RootState) =>
		select(state) !== select(before)
