import { useScrollToTop } from '@react-navigation/native'
import type { SavedEntry } from '@tercet/contract'
import { useEffect, useRef, useState } from 'react'
import { LongGrid, QueryState, WorkRowSkeletons, type LongListRef } from '@/components/molecules'
import { useAppDispatch, usePullToRefresh } from '@/hooks'
import { syncInteractions } from '@/store'
import { NothingMatches, NothingSaved } from './EmptyStates'
import { SavedFilters, type SavedViewProps } from './SavedFilters'
import { SavedRow } from './SavedRow'
import type { useSavedEntries } from './useSavedEntries'

/** In screens, so that the next page is there before a fast scroll reaches it. */
const LOAD_AHEAD = 3

// Holding the top row in place would follow it down the list when the order changes.
const UNPINNED = { disabled: true }

const keyOf = ({ work }: SavedEntry) => work.id

interface Props extends SavedViewProps {
	saved: ReturnType<typeof useSavedEntries>
}

export const SavedWorks = ({ saved: { query, entries, hasMore }, ...props }: Props) => {
	const dispatch = useAppDispatch()
	const refresh = usePullToRefresh(() => dispatch(syncInteractions()).then(() => query.refetch()))
	const scroller = useRef<LongListRef<SavedEntry>>(null)
	useScrollToTop(scroller)

	// A page that is asked for during a refetch would be dropped, so the wish waits its turn.
	const [pagesWanted, setPagesWanted] = useState(1)
	const pageCount = query.currentData?.pages.length ?? 0
	const isDue =
		query.hasNextPage && pagesWanted === pageCount + 1 && !query.isFetching && !query.isError
	const { fetchNextPage } = query
	useEffect(() => {
		if (isDue) void fetchNextPage()
	}, [isDue, fetchNextPage])

	const { list, medium, kind, onMyServices } = props.view
	const isFiltered = Boolean(medium ?? kind ?? onMyServices)
	if (entries.length === 0 && !hasMore && !isFiltered) return <NothingSaved list={list} />

	const rest = query.hasNextPage ? { ...query, refetch: fetchNextPage } : query
	return (
		<LongGrid
			{...refresh}
			ref={scroller}
			data={entries}
			keyExtractor={keyOf}
			renderItem={({ item }) => <SavedRow {...item} list={list} />}
			maintainVisibleContentPosition={UNPINNED}
			onEndReachedThreshold={LOAD_AHEAD}
			onEndReached={() => setPagesWanted(pageCount + 1)}
			ListHeaderComponent={<SavedFilters {...props} />}
			ListEmptyComponent={hasMore ? null : <NothingMatches {...props} />}
			ListFooterComponent={
				hasMore ? <QueryState query={rest} skeleton={<WorkRowSkeletons />} /> : null
			}
		/>
	)
}
