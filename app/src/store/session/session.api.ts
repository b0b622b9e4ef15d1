import type { ProfileChange } from '@tercet/contract'
import { api, call } from '../api'

const staleAfter = ({ country, onlyMyServices, favouriteGenres, timeZone }: ProfileChange) =>
	[
		country !== undefined || onlyMyServices !== undefined ? 'Availability' : null,
		favouriteGenres ? 'Taste' : null,
		timeZone ? 'Today' : null
	] as const

export const sessionApi = api.injectEndpoints({
	endpoints: build => ({
		requestCode: build.mutation(call('requestCode')),
		signIn: build.mutation(call('signIn')),
		updateMe: build.mutation({
			...call('updateMe'),
			invalidatesTags: (user, _, { body }) => (user ? staleAfter(body) : [])
		}),
		deleteMe: build.mutation(call('deleteMe')),
		setMyServices: build.mutation({
			...call('setMyServices'),
			invalidatesTags: ['Availability']
		})
	})
})

export const {
	useRequestCodeMutation,
	useSignInMutation,
	useUpdateMeMutation,
	useDeleteMeMutation,
	useSetMyServicesMutation
} = sessionApi
