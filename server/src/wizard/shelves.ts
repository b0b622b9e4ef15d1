import {
	GENRE_IDS,
	SUBCATEGORY_IDS,
	type Genre,
	type LengthLimits,
	type Medium,
	type Subcategory
} from '@tercet/contract'
import { LRUCache } from 'lru-cache'
import { lowestBit } from '../recommend/masks.ts'
import { addRow, emptyRowSet, type RowSet } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { boundsOf, rowsWithin } from './lengths.ts'

const NOWHERE = emptyRowSet(0)
/** Room for every preset, and for some lengths that people set themselves. */
const LENGTHS_KEPT = 64

const shelve = (index: WorkIndex) => {
	const { ids, genres } = index
	const { starts, values } = index.subcategories
	const byGenre = GENRE_IDS.map(() => emptyRowSet(ids.length))
	const bySubcategory = SUBCATEGORY_IDS.map(() => emptyRowSet(ids.length))
	for (let row = 0; row < ids.length; row++) {
		for (let rest = genres[row] ?? 0; rest !== 0; rest &= rest - 1) {
			addRow(byGenre[lowestBit(rest)] ?? NOWHERE, row)
		}
		for (let at = starts[row] ?? 0; at < (starts[row + 1] ?? 0); at++) {
			addRow(bySubcategory[values[at] ?? 0] ?? NOWHERE, row)
		}
	}
	const byLength = new LRUCache<string, RowSet>({ max: LENGTHS_KEPT })

	return {
		inGenre: (id: Genre): RowSet => byGenre[GENRE_IDS.indexOf(id)] ?? NOWHERE,
		inSubcategory: (id: Subcategory): RowSet =>
			bySubcategory[SUBCATEGORY_IDS.indexOf(id)] ?? NOWHERE,
		ofLength: (medium: Medium, limits: LengthLimits) => {
			const bounds = boundsOf(index, medium, limits)
			const key = [medium, ...bounds.flatMap(({ most, min, max }) => [most, min, max])].join()
			const rows = byLength.get(key) ?? rowsWithin(index, medium, bounds)
			byLength.set(key, rows)
			return rows
		}
	}
}

const byIndex = new WeakMap<WorkIndex, ReturnType<typeof shelve>>()

/** The rows of each genre, subcategory and length, so that the wizard counts 32 works at a time. */
export const shelvesOf = (index: WorkIndex) => {
	const shelves = byIndex.get(index) ?? shelve(index)
	byIndex.set(index, shelves)
	return shelves
}
