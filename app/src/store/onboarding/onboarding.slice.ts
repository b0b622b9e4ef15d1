import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { User } from '@tercet/contract'
import { sessionOpened } from '../session/session.slice'

interface OnboardingState {
	step: number
	/** Only what the person has changed. Each step saves its part on the way out. */
	choices: Partial<Pick<User, 'favouriteGenres' | 'country' | 'serviceIds'>>
}

const initialState: OnboardingState = { step: 1, choices: {} }

export const onboardingSlice = createSlice({
	name: 'onboarding',
	initialState,
	reducers: {
		onboardingStepOpened: (state, { payload }: PayloadAction<number>) => {
			state.step = payload
		},
		/** Ignored if the step was left while it was saving. */
		onboardingStepSaved: (state, { payload }: PayloadAction<number>) => {
			if (state.step === payload) state.step += 1
		},
		onboardingChoiceMade: (state, { payload }: PayloadAction<OnboardingState['choices']>) => {
			Object.assign(state.choices, payload)
		}
	},
	extraReducers: builder => builder.addCase(sessionOpened, () => initialState)
})

export const { onboardingStepOpened, onboardingStepSaved, onboardingChoiceMade } =
	onboardingSlice.actions
