import { api, call, pagedCall } from '../api'

const STALE_WITH = ['Availability', 'Today', 'Editorial'] as const

export const listsApi = api.injectEndpoints({
	endpoints: build => ({
		getWeeklyLists: build.query({
			...call('getWeeklyLists', { keepOffline: true }),
			providesTags: STALE_WITH
		}),
		getPastLists: build.infiniteQuery({
			...pagedCall('getPastLists', { keepOffline: true }),
			providesTags: STALE_WITH
		}),
		getList: build.query({ ...call('getList'), providesTags: STALE_WITH })
	})
})

export const { useGetWeeklyListsQuery, useGetPastListsInfiniteQuery, useGetListQuery } = listsApi
