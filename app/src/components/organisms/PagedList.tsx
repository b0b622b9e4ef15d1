import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { usePullToRefresh } from '@/hooks'
import { QueryState, WorkRowSkeletons, type QueryStatus } from '../molecules'

interface PagedQuery<Item> extends QueryStatus {
	data?: { pages: { items: Item[] }[] }
	hasNextPage: boolean
	fetchNextPage: () => unknown
	refetch: () => PromiseLike<unknown>
}

interface Props<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'renderItem'> {
	query: PagedQuery<Item>
	empty: ReactNode
}

/** A paged query's items, which load as the list is scrolled and refresh when it is pulled. */
export const PagedList = <Item,>({ query, empty, ...rows }: Props<Item>) => {
	const refresh = usePullToRefresh(query.refetch)
	const items = query.data?.pages.flatMap(page => page.items)

	if (!items) return <QueryState query={query} skeleton={<WorkRowSkeletons />} />
	if (items.length === 0) return empty
	return (
		<FlashList
			{...refresh}
			{...rows}
			data={items}
			onEndReached={() => query.hasNextPage && query.fetchNextPage()}
			ListFooterComponent={
				query.hasNextPage ? <QueryState query={{ ...query, refetch: query.fetchNextPage }} /> : null
			}
		/>
	)
}
