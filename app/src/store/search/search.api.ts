import { api, pagedCall } from '../api'

export const { useSearchInfiniteQuery } = api.injectEndpoints({
	endpoints: build => ({
		search: build.infiniteQuery({
			...pagedCall('search'),
			providesTags: ['Availability'],
			// Checking a held search again would spend the minute's allowance on all of its pages.
			keepUnusedDataFor: 0
		})
	})
})
