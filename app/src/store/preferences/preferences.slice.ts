import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { z } from 'zod'
import { THEME_CHOICES } from '@/theme'

/** Choices that belong to this device, whoever is signed in. Each needs a fallback. */
export const Preferences = z.object({
	theme: z.enum(THEME_CHOICES).catch('system'),
	remind: z.boolean().catch(false),
	remindAt: z.object({ hours: z.int(), minutes: z.int() }).catch({ hours: 8, minutes: 0 })
})
type Preferences = z.infer<typeof Preferences>

export const preferencesSlice = createSlice({
	name: 'preferences',
	initialState: () => Preferences.parse({}),
	reducers: {
		preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
			...state,
			...payload
		})
	}
})

export const { preferencesChanged } = preferencesSlice.actions
