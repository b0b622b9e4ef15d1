import type { Medium } from '@tercet/contract'
import type { ServiceFilter } from './person.ts'
import {
	addAll,
	emptyRowSet,
	hasRow,
	keepBetween,
	keepOnly,
	removeRow,
	type RowSet,
	rowsIn
} from './rowSet.ts'
import type { Taste } from './taste.ts'
import type { WorkIndex } from './workIndex.ts'

/** What each of their services offers, less what they found to be gone from it. */
const rowsByService = (index: WorkIndex, { country, serviceIds, droppedOffers }: ServiceFilter) =>
	serviceIds.flatMap(serviceId => {
		const listed = index.flatrate.get(country)?.get(serviceId)
		if (!listed) return []
		const gone = droppedOffers
			.filter(offer => offer.country === country && offer.serviceId === serviceId)
			.flatMap(offer => index.rowOf.get(offer.workId) ?? [])
		const offered = gone.length > 0 ? listed.slice() : listed
		for (const row of gone) removeRow(offered, row)
		return [offered]
	})

const rowsOnServices = (index: WorkIndex, filter: ServiceFilter) => {
	const rows = emptyRowSet(index.ids.length)
	for (const offered of rowsByService(index, filter)) addAll(rows, offered)
	return rows
}

/** Whether the service filter lets a work through. Books always pass. */
export const passesServiceFilter = (index: WorkIndex, filter: ServiceFilter | null) => {
	const offered = filter && rowsByService(index, filter)
	return (workId: string) => {
		const row = index.rowOf.get(workId)
		if (row === undefined) return false
		return !offered || row >= index.spans.book.start || offered.some(rows => hasRow(rows, row))
	}
}

/** What a person may be offered in a medium: pickable, unseen and on their services. */
export const allowedRows = (
	{ index, person, verdicts }: Taste,
	medium: Medium,
	exceptWorkIds: readonly string[] = []
): RowSet => {
	const allowed = index.pickable.slice()
	if (person.serviceFilter && medium !== 'book') {
		keepOnly(allowed, rowsOnServices(index, person.serviceFilter))
	}
	for (const row of verdicts.keys()) removeRow(allowed, row)
	for (const workId of exceptWorkIds) {
		const row = index.rowOf.get(workId)
		if (row !== undefined) removeRow(allowed, row)
	}
	keepBetween(allowed, index.spans[medium].start, index.spans[medium].end)
	return allowed
}

/** The same as a list of rows, best known first, for a caller that narrows it further. */
export const findCandidates = (taste: Taste, medium: Medium, exceptWorkIds?: readonly string[]) =>
	rowsIn(allowedRows(taste, medium, exceptWorkIds))
