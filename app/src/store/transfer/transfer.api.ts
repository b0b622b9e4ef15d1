import type { ImportOptions } from '@tercet/contract'
import type { PickedFile } from '@/device/filePicker'
import { api, call } from '../api'

/** A preview lists this many titles of each outcome. The rest are counted, and still apply. */
const LISTED = 500

export interface Upload extends Pick<ImportOptions, 'profile' | 'dateOrder'> {
	files: PickedFile[]
}

const formOf = ({ files, profile, dateOrder }: Upload) => {
	const form = new FormData()
	form.append('limit', String(LISTED))
	if (profile) form.append('profile', profile)
	if (dateOrder) form.append('dateOrder', dateOrder)
	for (const { formPart } of files) form.append('file', formPart as Blob)
	return form
}

export const transferApi = api.injectEndpoints({
	endpoints: build => ({
		previewImport: build.mutation({
			...call('previewImport'),
			query: (upload: Upload) => ({ name: 'previewImport', body: formOf(upload) })
		}),
		applyImport: build.mutation(call('applyImport')),
		undoImport: build.mutation(call('undoImport')),
		listImports: build.query({ ...call('listImports'), providesTags: ['Taste'] }),
		listArrivals: build.query({
			...call('listArrivals'),
			providesTags: ['Availability', 'Today']
		}),
		markArrivalsSeen: build.mutation(call('markArrivalsSeen'))
	})
})

export const {
	usePreviewImportMutation,
	useApplyImportMutation,
	useUndoImportMutation,
	useListImportsQuery,
	useListArrivalsQuery,
	useMarkArrivalsSeenMutation
} = transferApi
