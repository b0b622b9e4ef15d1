import SearchOff from '@material-symbols/svg-400/outlined/search_off.svg'
import { useScrollToTop } from '@react-navigation/native'
import { MEDIUM_NAMES, type SearchRequest, type SearchResult } from '@tercet/contract'
import { useRef } from 'react'
import {
	LongGrid,
	QueryState,
	StateBlock,
	Unavailable,
	WorkRow,
	type LongListRef
} from '@/components/molecules'
import { useAnnouncement } from '@/hooks'
import { useSearchInfiniteQuery } from '@/store'
import { Snippet } from './Snippet'

interface Props {
	request: SearchRequest
	onWiden: () => void
}

export const SearchResults = ({ request, onWiden }: Props) => {
	const query = useSearchInfiniteQuery({ body: request })
	const list = useRef<LongListRef<SearchResult>>(null)
	useScrollToTop(list)
	// A catalogue that changes between two pages can put one work on both.
	const byId = new Map(
		query.data?.pages.flatMap(page => page.results.map(result => [result.work.id, result]))
	)
	const results = [...byId.values()]
	useAnnouncement(results[0] && `Best match: ${results[0].work.title}`)

	if (!query.data) return <Unavailable feature='Search' query={query} />
	if (results.length === 0) {
		const { medium } = request
		return (
			<StateBlock
				icon={SearchOff}
				title={medium ? `Nothing found in ${MEDIUM_NAMES[medium].many}` : 'Nothing found'}
				hint='Try other words: what happens, where it is set, or who is in it.'
				action={medium && { label: 'Search everything', onPress: onWiden }}
			/>
		)
	}
	return (
		<LongGrid
			ref={list}
			data={results}
			keyboardDismissMode='on-drag'
			keyboardShouldPersistTaps='handled'
			keyExtractor={({ work }) => work.id}
			renderItem={({ item: { work, ...match } }) => (
				<WorkRow work={work}>{match.snippet !== work.title && <Snippet {...match} />}</WorkRow>
			)}
			onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
			ListFooterComponent={
				query.hasNextPage ? <QueryState query={{ ...query, refetch: query.fetchNextPage }} /> : null
			}
		/>
	)
}
