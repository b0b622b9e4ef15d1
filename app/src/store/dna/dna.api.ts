import { api, call } from '../api'

export const dnaApi = api.injectEndpoints({
	endpoints: build => ({
		getDna: build.query({
			...call('getDna', { keepOffline: true }),
			providesTags: ['Taste', 'Today']
		})
	})
})

export const { useGetDnaQuery } = dnaApi
