import { api, call } from '../api'

export const { useMatchMoodQuery } = api.injectEndpoints({
	endpoints: build => ({
		matchMood: build.query({
			...call('matchMood'),
			providesTags: ['Availability'],
			keepUnusedDataFor: 0
		})
	})
})
