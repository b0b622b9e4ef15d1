import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Medium } from '../taxonomy/index.ts'
import { typedText } from '../text.ts'
import { Cursor } from '../values.ts'
import { Work } from './works.ts'

export const SEARCH_LENGTH = { min: 2, max: 300 } as const
export const SEARCH_PAGE = 20

export const SearchMode = z
	.enum(['hybrid', 'indexing', 'lexical'])
	.describe('Words and meaning; the same while works are still being embedded; or words alone')
export type SearchMode = z.infer<typeof SearchMode>

export const SearchRequest = z.object({
	text: typedText(SEARCH_LENGTH),
	medium: Medium.optional(),
	cursor: Cursor.optional()
})
export type SearchRequest = z.infer<typeof SearchRequest>

export const SearchResult = z.object({
	work: Work,
	snippet: z.string().describe('The passage that matched, as plain text'),
	highlights: z
		.array(z.object({ start: z.int(), end: z.int() }))
		.describe('The matching words of the snippet, counted in UTF-16 code units')
})
export type SearchResult = z.infer<typeof SearchResult>

export const searchEndpoints = {
	search: {
		method: 'POST',
		path: '/v1/search',
		summary: 'Finds works by title, person, theme or a half-remembered description',
		access: 'user',
		body: SearchRequest,
		reply: z.object({ results: z.array(SearchResult), next: Cursor.nullable() })
	}
} as const satisfies Record<string, Endpoint>
