import { api, call, pagedCall } from '../api'

export const sharingApi = api.enhanceEndpoints({ addTagTypes: ['Received'] }).injectEndpoints({
	endpoints: build => ({
		createShare: build.mutation(call('createShare')),
		getShare: build.query(call('getShare')),
		// A query, though it saves: repeating it is harmless, and it is retried on reconnecting.
		openShare: build.query(call('openShare')),
		listReceivedShares: build.infiniteQuery({
			...pagedCall('listReceivedShares', { keepOffline: true }),
			providesTags: ['Availability', 'Received']
		})
	})
})

export const {
	useCreateShareMutation,
	useGetShareQuery,
	useOpenShareQuery,
	useListReceivedSharesInfiniteQuery
} = sharingApi
