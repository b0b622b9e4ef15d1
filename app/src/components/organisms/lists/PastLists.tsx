import { useNavigation } from '@react-navigation/native'
import { Grid, MoreButton, QueryState, Section } from '@/components/molecules'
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
			<Grid rowGap={8}>
				{lists?.map(list => (
					<ListRow
						key={list.id}
						list={list}
						eyebrow={weekLabel(list.weekStart)}
						onPress={() => navigation.navigate('CuratedList', { id: list.id })}
					/>
				))}
			</Grid>
			<MoreButton label='Earlier weeks' query={query} />
		</Section>
	)
}
