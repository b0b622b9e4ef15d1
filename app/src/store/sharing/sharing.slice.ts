import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Failure } from '../failure'
import { sharingApi } from './sharing.api'

const MOST_WAITING = 20

const { getShare, openShare } = sharingApi.endpoints

interface Answer {
	meta: { arg: { originalArgs: { params: { token: string } } } }
}

const forget = (waiting: string[], { meta }: Answer) =>
	waiting.filter(token => token !== meta.arg.originalArgs.params.token)

const forgetIfDead = (waiting: string[], answer: Answer & { payload?: Failure }) =>
	answer.payload?.status === 404 ? forget(waiting, answer) : waiting

/** The tokens of links that were opened before there was an account to keep them in, oldest first. */
export const waitingLinksSlice = createSlice({
	name: 'waitingLinks',
	initialState: [] as string[],
	reducers: {
		linksHeld: (waiting, { payload: tokens }: PayloadAction<string[]>) =>
			[...waiting.filter(token => !tokens.includes(token)), ...tokens].slice(-MOST_WAITING)
	},
	extraReducers: builder =>
		builder
			.addMatcher(openShare.matchFulfilled, forget)
			.addMatcher(openShare.matchRejected, forgetIfDead)
			.addMatcher(getShare.matchRejected, forgetIfDead)
})

export const { linksHeld } = waitingLinksSlice.actions
