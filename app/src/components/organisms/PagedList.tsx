import type { FlashListProps } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { usePullToRefresh } from '@/hooks'
import { LongGrid, QueryState, WorkRowSkeletons, type QueryStatus } from '../molecules'

interface PagedQuery extends QueryStatus {
	data?: { pages: { items: unknown[] }[] }
	hasNextPage: boolean
	fetchNextPage: () => unknown
	refetch: () => PromiseLike<unknown>
}

type ItemOf<Query extends PagedQuery> = NonNullable<Query['data']>['pages'][number]['items'][number]

interface Props<Query extends PagedQuery> extends Pick<
	FlashListProps<ItemOf<Query>>,
	'keyExtractor' | 'renderItem'
> {
	query: Query
	empty: ReactNode
}

/** A paged query's items, which load as the list is scrolled and refresh when it is pulled. */
export const PagedList = <Query extends PagedQuery>({ query, empty, ...rows }: Props<Query>) => {
	const refresh = usePullToRefresh(query.refetch)
	const items = query.data?.pages.flatMap(page => page.items)

	if (!items) return <QueryState query={query} skeleton={<WorkRowSkeletons />} />
	if (items.length === 0) return empty
	return (
		<LongGrid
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
