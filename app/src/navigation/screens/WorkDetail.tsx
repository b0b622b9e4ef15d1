import type { StaticScreenProps } from '@react-navigation/native'
import { BackButton, QueryState } from '@/components/molecules'
import { Screen, Shelf, WorkActions } from '@/components/organisms'
import { Summary, WhereToWatch, WorkFacts, WorkPanel } from '@/components/organisms/work'
import { useAppSelector, useIsOnline } from '@/hooks'
import { selectHeldWork, useGetWorkQuery, useListSimilarWorksQuery } from '@/store'

export const WorkDetail = ({ route }: StaticScreenProps<{ id: string }>) => {
	const { id } = route.params
	const isOnline = useIsOnline()
	const query = useGetWorkQuery({ params: { id } })
	const similar = useListSimilarWorksQuery({ params: { id } })
	const work = useAppSelector(state => query.currentData ?? selectHeldWork(state, id))

	if (!work)
		return (
			<Screen title='Details'>
				<QueryState query={query} />
			</Screen>
		)

	return (
		<Screen key={id} bleed corners={{ title: work.title, left: <BackButton look='artShade' /> }}>
			<WorkPanel work={work}>
				<WorkActions work={work} />
				{work.availability && <WhereToWatch availability={work.availability} />}
				{work.summary ? <Summary text={work.summary} /> : null}
				<WorkFacts work={work} />
			</WorkPanel>
			{(isOnline || similar.currentData) && (
				<Shelf title='If you like this' works={similar.currentData?.works} query={similar} />
			)}
		</Screen>
	)
}
