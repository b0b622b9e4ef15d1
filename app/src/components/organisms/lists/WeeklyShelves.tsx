import { useNavigation } from '@react-navigation/native'
import { useGetWeeklyListsQuery } from '@/store'
import { weekLabel } from '@/utils'
import { Shelf } from '../Shelf'

export const WeeklyShelves = () => {
	const navigation = useNavigation()
	const query = useGetWeeklyListsQuery()

	if (!query.data) {
		return <Shelf eyebrow='This week' title='From the editors' works={undefined} query={query} />
	}
	return query.data.lists.map(({ id, title, weekStart, works }) => (
		<Shelf
			key={id}
			eyebrow={weekLabel(weekStart)}
			title={title}
			works={works}
			onOpenAll={() => navigation.navigate('CuratedList', { id })}
		/>
	))
}
