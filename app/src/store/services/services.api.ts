import { api, call } from '../api'

export const { useListServicesQuery } = api.injectEndpoints({
	endpoints: build => ({ listServices: build.query(call('listServices', { keepOffline: true })) })
})
