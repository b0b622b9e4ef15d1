import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Game, GameRequest } from '@tercet/contract'
import type { Failure } from '../failure'
import { sessionEnded } from '../session/session.slice'

interface GameState {
	request: GameRequest | null
	/** Why the game could not start or go on. */
	failure: Failure | null
	game: Game | null
	/** The work just tapped, until the server has moved the round on. */
	chosenId: string | null
}

const initialState: GameState = { request: null, failure: null, game: null, chosenId: null }

export const gameSlice = createSlice({
	name: 'game',
	initialState,
	reducers: {
		gameRequested: (_, { payload }: PayloadAction<GameRequest>) => ({
			...initialState,
			request: payload
		}),
		gameFailed: ({ request }, { payload }: PayloadAction<Failure>) => ({
			...initialState,
			request,
			failure: payload
		}),
		gameAdvanced: (state, { payload }: PayloadAction<Game>) => {
			state.game = payload
			state.chosenId = null
		},
		workChosen: (state, { payload }: PayloadAction<string | null>) => {
			state.chosenId = payload
		},
		gameLeft: () => initialState
	},
	extraReducers: builder => builder.addMatcher(sessionEnded, () => initialState)
})

export const { gameRequested, gameFailed, gameAdvanced, workChosen, gameLeft } = gameSlice.actions
