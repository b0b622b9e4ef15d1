import type { ReactNode } from 'react'
import { Deferred } from '@/components/atoms'
import { BackButton, QueryState } from '@/components/molecules'
import { useAppSelector, useIsOnline } from '@/hooks'
import { selectHeldWork, useGetWorkQuery, useListSimilarWorksQuery } from '@/store'
import { Screen } from '../Screen'
import { Shelf } from '../Shelf'
import { WorkActions } from '../WorkActions'
import { CorrectButton } from './CorrectButton'
import { NotRight } from './NotRight'
import { ShareButton } from './ShareButton'
import { Summary } from './Summary'
import { WhereToWatch } from './WhereToWatch'
import { WorkFacts } from './WorkFacts'
import { WorkPanel } from './WorkPanel'
import { WorkSkeleton } from './WorkSkeleton'

/** Everything about one work. `lead` goes above its buttons. */
export const WorkPage = ({ id, lead }: { id: string; lead?: ReactNode }) => {
	const isOnline = useIsOnline()
	const query = useGetWorkQuery({ params: { id } })
	const similar = useListSimilarWorksQuery({ params: { id } })
	const work = useAppSelector(state => query.currentData ?? selectHeldWork(state, id))
	const refetch = () => Promise.all([query.refetch(), similar.refetch()])

	if (!work)
		return (
			<Screen title='Details'>
				<QueryState query={{ ...query, refetch }} skeleton={<WorkSkeleton />} />
			</Screen>
		)

	return (
		<Screen
			key={id}
			bleed
			corners={{
				title: work.title,
				left: <BackButton look='artShade' />,
				right: <ShareButton work={work} />
			}}>
			<WorkPanel work={work}>
				{lead}
				<WorkActions work={work} />
				{work.availability && (
					<WhereToWatch availability={work.availability} link={<NotRight work={work} />} />
				)}
				{work.summary ? <Summary text={work.summary} /> : null}
				<Deferred>
					<WorkFacts work={work} />
					{!work.availability && <NotRight work={work} />}
					<CorrectButton id={work.id} />
				</Deferred>
			</WorkPanel>
			{(isOnline || similar.currentData) && (
				<Deferred>
					<Shelf title='If you like this' works={similar.currentData?.works} query={similar} />
				</Deferred>
			)}
		</Screen>
	)
}
