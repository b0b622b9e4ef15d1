import { api, call } from '../api'

export const sessionApi = api.injectEndpoints({
	endpoints: build => ({
		requestCode: build.mutation(call('requestCode')),
		signIn: build.mutation(call('signIn')),
		updateMe: build.mutation(call('updateMe')),
		deleteMe: build.mutation(call('deleteMe')),
		setMyServices: build.mutation(call('setMyServices'))
	})
})

export const {
	useRequestCodeMutation,
	useSignInMutation,
	useUpdateMeMutation,
	useDeleteMeMutation,
	useSetMyServicesMutation
} = sessionApi
