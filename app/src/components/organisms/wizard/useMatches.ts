import { WIZARD_RESULTS, type WizardAnswers } from '@tercet/contract'
import { useEffect, useState } from 'react'
import { wizardApi } from '@/store'
import { fillRows, type Row } from './rows'
import { useRefusals } from './useRefusals'

const { useInfiniteQuery, useInfiniteQueryState } = wizardApi.endpoints.runWizard

const NEW_ROWS = Array.from({ length: WIZARD_RESULTS }, (): Row => [])

/** The matches on show for one request. It keeps one in hand, so that the next best comes at once. */
export const useMatches = (request: WizardAnswers) => {
	const pages = useInfiniteQueryState(request).data?.pages ?? []
	const query = useInfiniteQuery(request, { refetchOnReconnect: pages.length === 0 })
	const matches = pages.flatMap(({ results }) => results)
	const last = pages.at(-1)
	const unfetched = last && query.hasNextPage ? last.total - last.results.length : 0
	const total = matches.length + unfetched
	const refused = useRefusals(matches)

	const [earlier, setRows] = useState<Row[]>([])
	const atLeastFive = [...earlier, ...NEW_ROWS.slice(earlier.length)]
	const rows = fillRows(atLeastFive, total, rank => refused.includes(rank))
	if (JSON.stringify(rows) !== JSON.stringify(earlier)) setRows(rows)
	const spare = total - new Set([...rows.flat(), ...refused]).size

	const { hasNextPage, isFetching, isError, fetchNextPage } = query
	const needsMore = spare <= unfetched && hasNextPage && !isFetching && !isError
	useEffect(() => {
		if (needsMore) void fetchNextPage()
	}, [needsMore, fetchNextPage, pages.length])

	const shown = rows.map(row => matches[row.at(-1) ?? 0])
	return {
		/** By row. A match that is still on its way is undefined. */
		shown,
		total,
		spare,
		relaxations: last?.relaxations ?? [],
		/** Set for as long as there is something to wait for, or to try again. */
		pending:
			!last || shown.includes(undefined)
				? { ...query, refetch: last ? fetchNextPage : query.refetch }
				: undefined,
		showMore: () => setRows([...rows, ...NEW_ROWS])
	}
}
