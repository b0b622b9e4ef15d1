import AllDone from '@material-symbols/svg-400/outlined/task_alt.svg'
import type { ReportState } from '@tercet/contract'
import { useState } from 'react'
import { Segments, StateBlock } from '@/components/molecules'
import { PagedList, Screen } from '@/components/organisms'
import { ReportCard } from '@/components/organisms/editor'
import { editorialApi } from '@/store'

const STATES = [
	{ value: 'new', label: 'New' },
	{ value: 'in_progress', label: 'In progress' },
	{ value: 'closed', label: 'Closed' }
] as const

const EMPTY: Record<ReportState, { title: string; hint: string }> = {
	new: {
		title: 'Nothing is waiting',
		hint: 'What people send from Report a Problem arrives here.'
	},
	in_progress: {
		title: 'Nothing in progress',
		hint: 'Start a report to show others that it is in hand.'
	},
	closed: { title: 'Nothing closed yet', hint: 'Reports that you close are kept here.' }
}

const InState = ({ state }: { state: ReportState }) => {
	const query = editorialApi.useGetReportsInfiniteQuery({ query: { state } })
	return (
		<PagedList
			query={query}
			keyExtractor={({ id }) => id}
			// The key stops a recycled card from showing another report's pending request.
			renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
			empty={<StateBlock icon={AllDone} {...EMPTY[state]} />}
		/>
	)
}

export const Reports = () => {
	const [state, setState] = useState<ReportState>('new')
	return (
		<Screen title='Reports' scroll={false}>
			<Segments label='State' options={STATES} value={state} onChange={setState} />
			<InState key={state} state={state} />
		</Screen>
	)
}
