import { useEffect, useMemo } from 'react'
import { shallowEqual } from 'react-redux'
import { useAppDispatch, useAppSelector, useIsOnline } from '@/hooks'
import {
	selectSavedEntries,
	selectWatchlistCopy,
	syncInteractions,
	useBrowseSavedInfiniteQuery,
	type SavedView
} from '@/store'

/** A list as the person should see it now, whether or not the server has heard their changes. */
export const useSavedEntries = (view: SavedView) => {
	const dispatch = useAppDispatch()
	const isOnline = useIsOnline()
	const query = useBrowseSavedInfiniteQuery(view)
	const pages = query.currentData?.pages
	const copyServes = !pages && view.list === 'watchlist' && view.sort === 'newest'
	const copy = useAppSelector(state => (copyServes ? selectWatchlistCopy(state).data : undefined))
	const fetched = useMemo(() => pages?.flatMap(({ items }) => items) ?? copy?.items, [pages, copy])

	const { kept, added, isBehind } = useAppSelector(
		state => selectSavedEntries(state, view, fetched ?? []),
		(a, b) =>
			a.isBehind === b.isBehind &&
			shallowEqual(a.kept, b.kept) &&
			JSON.stringify(a.added) === JSON.stringify(b.added)
	)
	useEffect(() => {
		if (isBehind) void dispatch(syncInteractions())
	}, [dispatch, isBehind])

	// In another order a newcomer may belong on a later page, so the server is left to place it.
	const addedGoFirst = view.sort === 'newest' || !query.hasNextPage || !isOnline
	const entries = useMemo(
		() => (addedGoFirst ? [...added, ...kept] : kept),
		[added, kept, addedGoFirst]
	)

	const unfetched = query.hasNextPage ? (pages?.[0]?.total ?? 0) - (fetched?.length ?? 0) : 0
	const hasMore = pages ? query.hasNextPage : copy?.next !== null
	return { query, entries, total: entries.length + Math.max(unfetched, 0), hasMore }
}
