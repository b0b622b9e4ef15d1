import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import type { InteractionChange, InteractionKind, User } from '@tercet/contract'

export interface SessionState {
	/** False until the device has been asked who is signed in. */
	restored: boolean
	token: string | null
	/** Outlives the token, because screens that are being left still draw it. */
	user: User | null
	/** The server ended the last sign-in, so Sign-in shows its banner. */
	expired: boolean
}

/** The token and its queue arrive in one action, so one is never seen with another's. */
interface OpenedSession {
	token: string
	user: User
	queue: InteractionChange[]
	confirmed: Record<string, InteractionKind[]>
}

const initialState: SessionState = { restored: false, token: null, user: null, expired: false }

export const sessionSlice = createSlice({
	name: 'session',
	initialState,
	reducers: {
		sessionOpened: (state, { payload: { token, user } }: PayloadAction<OpenedSession>) => ({
			...state,
			token,
			user,
			expired: false
		}),
		sessionRestored: state => ({ ...state, restored: true }),
		sessionExpired: state => ({ ...state, token: null, expired: true }),
		signedOut: state => ({ ...state, token: null, expired: false }),
		userChanged: (state, { payload }: PayloadAction<User>) => {
			if (state.user?.id === payload.id) state.user = payload
		}
	},
	selectors: { selectSignedInUser: ({ token, user }) => (token ? user : null) }
})

export const { sessionOpened, sessionRestored, sessionExpired, signedOut, userChanged } =
	sessionSlice.actions
export const { selectSignedInUser } = sessionSlice.selectors

export const sessionEnded = isAnyOf(sessionExpired, signedOut)
