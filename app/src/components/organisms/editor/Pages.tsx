import type { ComponentProps, ReactNode } from 'react'
import { MoreButton, QueryState, StateBlock, type QueryStatus } from '@/components/molecules'

interface Props<Item> {
	query: QueryStatus & ComponentProps<typeof MoreButton>['query']
	pages: { items: Item[] }[] | undefined
	empty: ComponentProps<typeof StateBlock>
	children: (item: Item) => ReactNode
}

/** A paged reply as rows, with its waiting, failed and empty states. */
export const Pages = <Item,>({ query, pages, empty, children }: Props<Item>) => {
	const items = pages?.flatMap(page => page.items)
	if (!items) return <QueryState query={query} />
	if (items.length === 0) return <StateBlock {...empty} />
	return (
		<>
			{items.map(children)}
			<MoreButton label='Show earlier ones' query={query} />
		</>
	)
}
