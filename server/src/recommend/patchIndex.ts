import { addRow, emptyRowSet, hasRow, removeRow, type RowSet } from './rowSet.ts'
import type { WorkIndex } from './workIndex.ts'

const FILTER_COLUMNS = [
	'genres',
	'tones',
	'year',
	'runtimeMin',
	'seasons',
	'episodeMin',
	'pages'
] as const

const addMissingServices = (index: WorkIndex, patch: WorkIndex) => {
	for (const [country, patchServices] of patch.flatrate) {
		const services = index.flatrate.get(country) ?? new Map<string, RowSet>()
		index.flatrate.set(country, services)
		for (const serviceId of patchServices.keys()) {
			if (!services.has(serviceId)) services.set(serviceId, emptyRowSet(index.ids.length))
		}
	}
}

const copyRow = (index: WorkIndex, row: number, patch: WorkIndex, patchRow: number) => {
	const copyBit = (target: RowSet, source?: RowSet) => {
		if (source && hasRow(source, patchRow)) addRow(target, row)
		else removeRow(target, row)
	}

	for (const column of FILTER_COLUMNS) index[column][row] = patch[column][patchRow] ?? 0
	copyBit(index.pickable, patch.pickable)
	for (const [country, services] of index.flatrate) {
		for (const [serviceId, rows] of services) {
			copyBit(rows, patch.flatrate.get(country)?.get(serviceId))
		}
	}
}

/**
 * Overwrites, in place, the columns that filter works with those of `patch`, an index of changed
 * works. New rows and the columns that depend on other works need a full rebuild.
 */
export const patchIndex = (index: WorkIndex, patch: WorkIndex) => {
	addMissingServices(index, patch)
	for (const [patchRow, id] of patch.ids.entries()) {
		const row = index.rowOf.get(id)
		if (row !== undefined) copyRow(index, row, patch, patchRow)
	}
}
