import { SEARCH_PAGE, type SearchRequest } from '@tercet/contract'
import { z } from 'zod'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Language } from '../language/language.ts'
import { searchLimit } from '../language/limit.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import type { Platform } from '../platform/platform.ts'
import type { RateLimits } from '../platform/rateLimits.ts'
import { createSimilarWorkFinder } from '../recommend/similarWorks.ts'
import type { Recommender } from '../taste/recommender.ts'
import { readComparison, type Comparison } from './comparison.ts'
import { findMatches } from './matches.ts'
import { readQuery } from './query.ts'
import { expandQuery } from './queryExpansion.ts'
import { createSnippets } from './snippet.ts'

interface Dependencies {
	catalogue: Catalogue
	language: Language
	rateLimits: RateLimits
	recommender: Recommender
}

export const createSearch = (
	{ settings }: Platform,
	{ catalogue, language, rateLimits, recommender }: Dependencies
) => {
	const findSimilarIds = async (account: Account, { workId, medium }: Comparison) => {
		const taste = await recommender.tasteFor(account)
		return createSimilarWorkFinder(taste, workId)(medium, SEARCH_PAGE)
	}

	return async (account: Account, { text, medium, cursor }: SearchRequest) => {
		const offset = readCursor(cursor, z.int().nonnegative()) ?? 0
		await rateLimits.spend(searchLimit(settings), account.id)

		const library = await language.getLibrary()
		const query = readQuery(library, text)
		const expansion = expandQuery(library, query)
		const comparison = readComparison(library, text, medium)
		const end = offset + SEARCH_PAGE
		const ids = comparison
			? await findSimilarIds(account, comparison)
			: findMatches(library, query, { expansion, medium, count: end + 1 }).flatMap(
					row => library.index.ids[row] ?? []
				)
		const { page, next } = cutPage(ids.slice(offset), SEARCH_PAGE, () => end)

		const works = await catalogue.read(page)
		const snippetOf = createSnippets(query, expansion)
		const results = page
			.flatMap(id => works.get(id) ?? [])
			.filter(work => !work.retired)
			.map(work => ({ work: catalogue.present(work, account), ...snippetOf(work) }))
		return { results, next }
	}
}
