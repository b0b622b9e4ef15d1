import { api, call, pagedCall } from '../api'

const SHOWS = { providesTags: ['Editorial'] } as const
const CHANGES = { invalidatesTags: ['Editorial'] } as const
const CORRECTS = { invalidatesTags: ['Editorial', 'Availability'] } as const

// A form must start from what the server holds now, never from a copy kept since an earlier visit.
const FRESH = { keepUnusedDataFor: 0 }

export const editorialApi = api.injectEndpoints({
	endpoints: build => ({
		getFortnight: build.query({ ...call('getFortnight'), providesTags: ['Editorial', 'Today'] }),

		getEditorNotes: build.infiniteQuery({ ...pagedCall('getEditorNotes'), ...SHOWS }),
		getEditorNote: build.query({ ...call('getEditorNote'), ...FRESH }),
		createNote: build.mutation({ ...call('createNote'), ...CHANGES }),
		updateNote: build.mutation({ ...call('updateNote'), ...CHANGES }),
		withdrawNote: build.mutation({ ...call('withdrawNote'), ...CHANGES }),
		suggestWorksToNote: build.query({ ...call('suggestWorksToNote'), ...FRESH }),
		estimateReach: build.query({ ...call('estimateReach'), ...FRESH }),

		getEditorLists: build.infiniteQuery({ ...pagedCall('getEditorLists'), ...SHOWS }),
		getEditorList: build.query({ ...call('getEditorList'), ...FRESH }),
		createList: build.mutation({ ...call('createList'), ...CHANGES }),
		updateList: build.mutation({ ...call('updateList'), ...CHANGES }),
		publishList: build.mutation({ ...call('publishList'), ...CHANGES }),
		unpublishList: build.mutation({ ...call('unpublishList'), ...CHANGES }),
		deleteList: build.mutation({ ...call('deleteList'), ...CHANGES }),

		getReports: build.infiniteQuery({ ...pagedCall('getReports'), ...SHOWS }),
		moveReport: build.mutation({ ...call('moveReport'), ...CHANGES }),

		getEditableWork: build.query({ ...call('getEditableWork'), ...FRESH }),
		correctWork: build.mutation({ ...call('correctWork'), ...CORRECTS }),
		addMissingWork: build.mutation({ ...call('addMissingWork'), ...CORRECTS }),
		matchTitles: build.mutation(call('matchTitles')),
		changeOffers: build.mutation({ ...call('changeOffers'), ...CORRECTS })
	})
})
