import AllDone from '@material-symbols/svg-400/outlined/task_alt.svg'
import type { ReportState } from '@tercet/contract'
import { useState } from 'react'
import { Segments } from '@/components/molecules'
import { Screen } from '@/components/organisms'
import { Pages, ReportCard } from '@/components/organisms/editor'
import { usePullToRefresh } from '@/hooks'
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

export const Reports = () => {
	const [state, setState] = useState<ReportState>('new')
	const query = editorialApi.useGetReportsInfiniteQuery({ query: { state } })
	const refresh = usePullToRefresh(query.refetch)
	return (
		<Screen title='Reports' refresh={refresh}>
			<Segments label='State' options={STATES} value={state} onChange={setState} />
			<Pages
				query={query}
				pages={query.currentData?.pages}
				empty={{ icon: AllDone, ...EMPTY[state] }}>
				{report => <ReportCard key={report.id} report={report} />}
			</Pages>
		</Screen>
	)
}
