import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { DISPLACED_KIND, type InteractionChange, type InteractionKind } from '@tercet/contract'
import { sessionEnded, sessionOpened } from '../session/session.slice'

export type KindsByWork = Record<string, InteractionKind[]>

interface InteractionsState {
	/** What the server is known to hold. The person sees this with the queue played over it. */
	confirmed: KindsByWork
	queue: InteractionChange[]
}

const initialState: InteractionsState = { confirmed: {}, queue: [] }

const applyChange = (kinds: InteractionKind[], { kind, on }: InteractionChange) => {
	const others = kinds.filter(other => other !== kind)
	return on ? [...others.filter(other => other !== DISPLACED_KIND[kind]), kind] : others
}

export const interactionsSlice = createSlice({
	name: 'interactions',
	initialState,
	reducers: {
		changeQueued: (state, { payload }: PayloadAction<InteractionChange>) => {
			state.queue.push(payload)
		},
		batchAnswered: (state, { payload }: PayloadAction<{ sent: string[]; refused: string[] }>) => {
			for (const change of state.queue) {
				if (!payload.sent.includes(change.id) || payload.refused.includes(change.id)) continue
				state.confirmed[change.workId] = applyChange(state.confirmed[change.workId] ?? [], change)
			}
			state.queue = state.queue.filter(({ id }) => !payload.sent.includes(id))
		},
		interactionsFetched: (state, { payload }: PayloadAction<KindsByWork>) => {
			state.confirmed = payload
		}
	},
	extraReducers: builder =>
		builder
			.addCase(sessionOpened, (_, { payload: { confirmed, queue } }) => ({ confirmed, queue }))
			.addMatcher(sessionEnded, () => initialState),
	selectors: {
		/** The kinds that are on for a work. Compare results with `shallowEqual`. */
		selectKinds: ({ confirmed, queue }, workId: string) =>
			queue.filter(change => change.workId === workId).reduce(applyChange, confirmed[workId] ?? []),
		selectUnsentCount: ({ queue }) => queue.length
	}
})

export const { changeQueued, batchAnswered, interactionsFetched } = interactionsSlice.actions
export const { selectKinds, selectUnsentCount } = interactionsSlice.selectors
