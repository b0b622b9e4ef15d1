import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
	name: 'connection',
	initialState: { online: true },
	reducers: {
		connectionChanged: (_, { payload }: PayloadAction<boolean>) => ({ online: payload })
	},
	selectors: { selectIsOnline: ({ online }) => online }
})

export const { connectionChanged } = connectionSlice.actions
export const { selectIsOnline } = connectionSlice.selectors
