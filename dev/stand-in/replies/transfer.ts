import { EXPORT_FORMAT, type AppliedImport } from '@tercet/contract'
import { film } from '../works.ts'
import { user } from './accounts.ts'
import type { Canned } from './canned.ts'

const { id, email, role, createdAt, displayName, serviceIds } = user

const applied: AppliedImport = {
	id: 'sample',
	sources: ['letterboxd'],
	appliedAt: createdAt,
	added: 1,
	waiting: 0
}

export const transferReplies: Canned = {
	previewImport: {
		id: applied.id,
		sources: applied.sources,
		profiles: [],
		profile: null,
		dateOrder: null,
		restoresProfile: false,
		counts: { matched: 1, known: 0, ambiguous: 0, missing: 0 },
		matched: [{ work: film, kinds: ['like', 'watched'] }],
		unmatched: [],
		skipped: [],
		ignoredFiles: []
	},
	applyImport: applied,
	listImports: { imports: [applied] },
	undoImport: undefined,
	exportMe: {
		format: EXPORT_FORMAT,
		version: 1,
		exportedAt: createdAt,
		account: { id, email, role, createdAt },
		profile: { displayName, serviceIds },
		history: [],
		waiting: [],
		picks: [],
		droppedOffers: [],
		receivedShares: []
	},
	listArrivals: { works: [] },
	markArrivalsSeen: undefined
}
