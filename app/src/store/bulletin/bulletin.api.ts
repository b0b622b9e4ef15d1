import { api, call, pagedCall } from '../api'

export const bulletinApi = api.injectEndpoints({
	endpoints: build => ({
		getBulletin: build.query({
			...call('getBulletin', { keepOffline: true }),
			providesTags: ['Availability', 'Bulletin', 'Today']
		}),
		markBulletinSeen: build.mutation(call('markBulletinSeen')),
		listEarlierBulletins: build.infiniteQuery({
			...pagedCall('listEarlierBulletins'),
			providesTags: ['Availability', 'Today']
		})
	})
})

export const {
	useGetBulletinQuery,
	useMarkBulletinSeenMutation,
	useListEarlierBulletinsInfiniteQuery
} = bulletinApi
