import type { RootState } from '../reducer'
import { listsApi } from './lists.api'

const selectWeekly = listsApi.endpoints.getWeeklyLists.select()
const selectPast = listsApi.endpoints.getPastLists.select({ query: {} })

/** A list that Home or Explore already holds, so that it opens at once, offline too. */
export const selectHeldList = (state: RootState, id: string) =>
	[
		...(selectWeekly(state).data?.lists ?? []),
		...(selectPast(state).data?.pages.flatMap(({ items }) => items) ?? [])
	].find(list => list.id === id)
