import { weakMapMemoize } from '@reduxjs/toolkit'
import type { Work } from '@tercet/contract'
import type { RootState } from '../reducer'

const isWork = (value: object): value is Work => 'externalId' in value && 'availability' in value

const findWorks = (value: unknown): Work[] => {
	if (typeof value !== 'object' || value === null) return []
	return isWork(value) ? [value] : Object.values(value).flatMap(findWorks)
}

const worksIn = weakMapMemoize(
	(reply: unknown) => new Map(findWorks(reply).map(work => [work.id, work]))
)

/** A work from any reply that is held, so that whatever is on show opens at once, offline too. */
export const selectHeldWork = (state: RootState, id: string) =>
	Object.values(state.api.queries)
		.map(entry => worksIn(entry?.data).get(id))
		.find(Boolean)
