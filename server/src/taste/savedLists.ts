import {
	HistoryKind,
	Id,
	type InteractionKind,
	type SavedQuery,
	type SavedSort
} from '@tercet/contract'
import { z } from 'zod'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Snapshot } from '../catalogue/snapshot.ts'
import { toInstant } from '../platform/clock.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import type { Platform } from '../platform/platform.ts'
import { passesServiceFilter } from '../recommend/candidates.ts'
import type { ServiceFilter } from '../recommend/person.ts'
import { mediumOf } from '../recommend/workIndex.ts'
import { readLatestByWork } from './interactionRows.ts'
import type { Recommender } from './recommender.ts'

const Position = z.object({ workId: Id, at: z.int() })
type Position = z.infer<typeof Position>

interface Entry extends Position {
	row: number
	sortKey: number
}

const SORT_KEYS: Record<SavedSort, (snapshot: Snapshot, row: number, at: number) => number> = {
	newest: (_snapshot, _row, at) => -at,
	oldest: (_snapshot, _row, at) => at,
	title: ({ alphabetical }, row) => alphabetical[row] ?? 0,
	year: ({ index }, row) => -(index.year[row] ?? 0),
	acclaim: ({ index }, row) => -(index.acclaim[row] ?? 0)
}

const inOrder = (a: Entry, b: Entry) =>
	a.sortKey - b.sortKey || Number(a.workId > b.workId) - Number(a.workId < b.workId)

interface Selection extends SavedQuery {
	kinds: InteractionKind[]
	services: ServiceFilter | null
}

/** Watchlist and History. The snapshot filters and sorts, so only a page's works are ever read. */
export const createSavedLists = (
	{ db }: Platform,
	catalogue: Catalogue,
	recommender: Recommender
) => {
	const list = async (account: Account, selection: Selection) => {
		const { kinds, services, medium, sort, limit, cursor } = selection
		const position = readCursor(cursor, Position)
		const saved = await readLatestByWork(db, account.id, kinds)
		const snapshot = catalogue.snapshot()
		const { index } = snapshot
		const isOffered = passesServiceFilter(index, services)
		const toEntry = ({ workId, at }: Position): Entry => {
			const row = index.rowOf.get(workId) ?? -1
			return { workId, at, row, sortKey: SORT_KEYS[sort](snapshot, row, at) }
		}

		const matching = saved
			.filter(({ workId }) => isOffered(workId))
			.map(toEntry)
			.filter(({ row }) => !medium || mediumOf(index, row) === medium)
		const last = position && toEntry(position)
		const ahead = matching.filter(entry => !last || inOrder(last, entry) < 0).sort(inOrder)
		const { page, next } = cutPage(ahead, limit, ({ workId, at }) => ({ workId, at }))
		const entries = await catalogue.attachWorks(page, account)
		const items = entries.map(({ work, at }) => ({ work, at: toInstant(at) }))
		return { items, next, total: matching.length }
	}

	return {
		async watchlist(account: Account, query: SavedQuery & { onMyServices: boolean }) {
			const viewer = { ...account, onlyMyServices: query.onMyServices }
			const services = await recommender.serviceFilterFor(viewer)
			return list(account, { ...query, kinds: ['watchlist'], services })
		},

		history: (account: Account, { kind, ...query }: SavedQuery & { kind?: HistoryKind }) =>
			list(account, { ...query, kinds: kind ? [kind] : HistoryKind.options, services: null })
	}
}
