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
import { passesServiceFilter } from '../recommend/candidates.ts'
import type { Person } from '../recommend/person.ts'
import { mediumOf } from '../recommend/workIndex.ts'
import type { Recommender } from './recommender.ts'

type History = Person['interactions']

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
	onMyServices?: boolean
}

const toEntry = (snapshot: Snapshot, sort: SavedSort, { workId, at }: Position): Entry => {
	const row = snapshot.index.rowOf.get(workId) ?? -1
	return { workId, at, row, sortKey: SORT_KEYS[sort](snapshot, row, at) }
}

/** Each work that has any of the kinds, once, at the time of its latest. */
const arrange = (snapshot: Snapshot, history: History, { kinds, sort }: Selection) => {
	const latest = new Map<number, Entry>()
	for (const interaction of history) {
		if (!kinds.includes(interaction.kind)) continue
		const entry = toEntry(snapshot, sort, interaction)
		const isLatest = entry.at > (latest.get(entry.row)?.at ?? -Infinity)
		if (entry.row >= 0 && isLatest) latest.set(entry.row, entry)
	}
	return [...latest.values()].sort(inOrder)
}

/** Watchlist and History. The snapshot filters and sorts, so only a page's works are ever read. */
export const createSavedLists = (catalogue: Catalogue, recommender: Recommender) => {
	// A history stays the same array until it changes, so the pages of one list share one sort.
	const arranged = new WeakMap<History, { key: string; entries: Entry[] }>()
	const entriesOf = (snapshot: Snapshot, history: History, selection: Selection) => {
		const key = [snapshot.version, selection.sort, ...selection.kinds].join(' ')
		const kept = arranged.get(history)
		const entries = kept?.key === key ? kept.entries : arrange(snapshot, history, selection)
		arranged.set(history, { key, entries })
		return entries
	}

	const list = async (account: Account, selection: Selection) => {
		const { onMyServices = false, medium, sort, limit, cursor } = selection
		const position = readCursor(cursor, Position)
		const { person } = await recommender.tasteFor({ ...account, onlyMyServices: onMyServices })
		const snapshot = catalogue.snapshot()
		const { index } = snapshot
		const isOffered = person.serviceFilter && passesServiceFilter(index, person.serviceFilter)
		const matching = entriesOf(snapshot, person.interactions, selection).filter(
			({ workId, row }) =>
				(!medium || mediumOf(index, row) === medium) && (!isOffered || isOffered(workId))
		)

		const last = position && toEntry(snapshot, sort, position)
		const ahead = last ? matching.filter(entry => inOrder(last, entry) < 0) : matching
		const { page, next } = cutPage(ahead, limit, ({ workId, at }) => ({ workId, at }))
		const entries = await catalogue.attachWorks(page, account)
		const items = entries.map(({ work, at }) => ({ work, at: toInstant(at) }))
		return { items, next, total: matching.length }
	}

	return {
		watchlist: (account: Account, query: Omit<Selection, 'kinds'>) =>
			list(account, { ...query, kinds: ['watchlist'] }),

		history: (account: Account, { kind, ...query }: SavedQuery & { kind?: HistoryKind }) =>
			list(account, { ...query, kinds: kind ? [kind] : HistoryKind.options })
	}
}
