import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Medium } from '../taxonomy/index.ts'
import { Cursor, Instant, pageOf } from '../values.ts'
import { InteractionKind } from './interactions.ts'
import { Work } from './works.ts'

export const SAVED_PAGE = { usual: 25, largest: 200 }

export const HistoryKind = InteractionKind.exclude(['watchlist'])
export type HistoryKind = z.infer<typeof HistoryKind>

export const SavedSort = z.enum(['newest', 'oldest', 'title', 'year', 'acclaim'])
export type SavedSort = z.infer<typeof SavedSort>

export const SavedEntry = z.object({
	work: Work,
	at: Instant.describe('The time of the latest interaction that puts it on the list')
})
export type SavedEntry = z.infer<typeof SavedEntry>

const SavedQuery = z.object({
	medium: Medium.optional(),
	sort: SavedSort.default('newest'),
	limit: z.coerce.number<number>().int().min(1).max(SAVED_PAGE.largest).default(SAVED_PAGE.usual),
	cursor: Cursor.optional()
})
export type SavedQuery = z.infer<typeof SavedQuery>

export const SavedPage = pageOf(SavedEntry).extend({
	total: z.int().describe('How many entries match, over all pages')
})
export type SavedPage = z.infer<typeof SavedPage>

export const savedEndpoints = {
	listWatchlist: {
		method: 'GET',
		path: '/v1/me/watchlist',
		summary: 'The works on the caller’s watchlist',
		access: 'user',
		query: SavedQuery.extend({ onMyServices: z.stringbool().default(false) }),
		reply: SavedPage
	},
	listHistory: {
		method: 'GET',
		path: '/v1/me/history',
		summary: 'The works that the caller liked, disliked, watched or read, each once',
		access: 'user',
		query: SavedQuery.extend({ kind: HistoryKind.optional() }),
		reply: SavedPage
	}
} as const satisfies Record<string, Endpoint>
