import {
	HistoryKind,
	SAVED_PAGE,
	type InteractionKind,
	type Medium,
	type SavedSort
} from '@tercet/contract'
import { api, call, pagedCall } from '../api'

export type SavedList = 'watchlist' | 'history'

export const LIST_KINDS: Record<SavedList, InteractionKind[]> = {
	watchlist: ['watchlist'],
	history: HistoryKind.options
}

export interface SavedView {
	list: SavedList
	sort: SavedSort
	medium?: Medium
	onMyServices?: boolean
	kind?: HistoryKind
}

/** The start of the watchlist, which is kept on the device. */
export const WATCHLIST_COPY = { query: { limit: SAVED_PAGE.largest } }

const PAGED = { watchlist: pagedCall('listWatchlist'), history: pagedCall('listHistory') }

export const savedApi = api.injectEndpoints({
	endpoints: build => ({
		listWatchlist: build.query({
			...call('listWatchlist', { keepOffline: true }),
			providesTags: ['Availability', { type: 'Saved', id: 'copy' }]
		}),
		browseSaved: build.infiniteQuery({
			...PAGED.history,
			query: ({ queryArg, pageParam }: { queryArg: SavedView; pageParam: string }) => {
				const { list, onMyServices, ...filters } = queryArg
				const query = { ...filters, onMyServices: onMyServices?.toString() }
				return PAGED[list].query({ queryArg: { query }, pageParam })
			},
			providesTags: (_pages, _error, { list, kind }) => [
				'Availability',
				{ type: 'Saved', id: kind ?? list }
			]
		})
	})
})

export const { useBrowseSavedInfiniteQuery } = savedApi

export const selectWatchlistCopy = savedApi.endpoints.listWatchlist.select(WATCHLIST_COPY)
