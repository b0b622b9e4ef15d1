import Unlisted from '@material-symbols/svg-400/outlined/playlist_remove.svg'
import type { StaticScreenProps } from '@react-navigation/native'
import { QueryState, StateBlock, WorkRowSkeletons } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { ListPage } from '@/components/organisms/lists'
import { useAppSelector } from '@/hooks'
import { failureOf, selectHeldList, useGetListQuery } from '@/store'

const Content = ({ id }: { id: string }) => {
	const query = useGetListQuery({ params: { id } })
	const list = useAppSelector(state => query.currentData ?? selectHeldList(state, id))

	if (failureOf(query.error).code === 'unknown-list') {
		return (
			<StateBlock
				icon={Unlisted}
				title='This list is not available'
				hint='This week’s lists are on Home, and earlier ones are under Explore.'
			/>
		)
	}
	return list ? (
		<ListPage list={list} />
	) : (
		<QueryState query={query} skeleton={<WorkRowSkeletons />} />
	)
}

export const CuratedList = ({ route }: StaticScreenProps<{ id: string }>) => (
	<Screen title='Weekly list'>
		<Content id={route.params.id} />
	</Screen>
)
