import { useNavigation } from '@react-navigation/native'
import { MoreButton, QueryState, Section } from '@/components/molecules'
import { useGetPastListsInfiniteQuery } from '@/store'
import { weekLabel } from '@/utils'
import { ListRow } from './ListRow'

export const PastLists = () => {
	const navigation = useNavigation()
	const query = useGetPastListsInfiniteQuery({ query: {} })
	const lists = query.data?.pages.flatMap(({ items }) => items)
	if (lists?.length === 0 && !query.hasNextPage) return null

	return (
		<Section title='Lists from past weeks'>
			{!lists && <QueryState query={query} />}
			{lists?.map(list => (
				<ListRow
					key={list.id}
					list={list}
					eyebrow={weekLabel(list.weekStart)}
					onPress={() => navigation.navigate('CuratedList', { id: list.id })}
				/>
			))}
			<MoreButton label='Earlier weeks' query={query} />
		</Section>
	)
}
