import { api, call } from '../api'

export const { useGetWorkQuery, useListSimilarWorksQuery, useListWorksToRateQuery } =
	api.injectEndpoints({
		endpoints: build => ({
			getWork: build.query({ ...call('getWork'), providesTags: ['Availability'] }),
			listSimilarWorks: build.query(call('listSimilarWorks')),
			// Never reused, or the list would change under the person's thumb when the fresh one came.
			listWorksToRate: build.query({ ...call('listWorksToRate'), keepUnusedDataFor: 0 })
		})
	})
