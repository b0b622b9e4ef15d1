import { WIZARD_MOST_SHOWN, WIZARD_RESULTS, type WizardAnswers } from '@tercet/contract'
import { api, call } from '../api'
import type { Reply } from '../request'

export const wizardApi = api.injectEndpoints({
	endpoints: build => ({
		countWizardMatches: build.query({
			...call('countWizardMatches'),
			providesTags: ['Availability', 'Taste']
		}),
		// Each page is the best five that the pages before it do not hold.
		runWizard: build.infiniteQuery<Reply<'runWizard'>, WizardAnswers, string[]>({
			query: ({ queryArg, pageParam }) => ({
				name: 'runWizard',
				body: { ...queryArg, exceptWorkIds: pageParam }
			}),
			infiniteQueryOptions: {
				initialPageParam: [],
				getNextPageParam: (last, pages) => {
					const held = pages.flatMap(({ results }) => results.map(({ work }) => work.id))
					// Only a page that is short, even an empty one, brings the relaxations.
					const isFull = last.results.length === WIZARD_RESULTS
					return isFull && held.length <= WIZARD_MOST_SHOWN ? held : undefined
				}
			},
			providesTags: ['Availability'],
			// Never reused, or the rows would change under the person's thumb when the fresh ones came.
			keepUnusedDataFor: 0
		})
	})
})

export const { useCountWizardMatchesQuery } = wizardApi
