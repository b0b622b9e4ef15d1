import { lowestBit } from './masks.ts'

/** A set of index rows, a bit each: 65,000 works take 8 kB. */
export type RowSet = Int32Array

export const emptyRowSet = (size: number): RowSet => new Int32Array(Math.ceil(size / 32))

export const hasRow = (set: RowSet, row: number) => ((set[row >> 5] ?? 0) & (1 << row)) !== 0

export const addRow = (set: RowSet, row: number) => {
	set[row >> 5] = (set[row >> 5] ?? 0) | (1 << row)
}

export const removeRow = (set: RowSet, row: number) => {
	set[row >> 5] = (set[row >> 5] ?? 0) & ~(1 << row)
}

export const addAll = (set: RowSet, others: RowSet) => {
	for (let word = 0; word < set.length; word++) set[word] = (set[word] ?? 0) | (others[word] ?? 0)
}

export const keepOnly = (set: RowSet, others: RowSet) => {
	for (let word = 0; word < set.length; word++) set[word] = (set[word] ?? 0) & (others[word] ?? 0)
}

export const rowsBetween = (set: RowSet, start: number, end: number) => {
	const rows = new Int32Array(end - start)
	let count = 0
	for (let word = start >> 5; word << 5 < end; word++) {
		for (let rest = set[word] ?? 0; rest !== 0; rest &= rest - 1) {
			const row = (word << 5) + lowestBit(rest)
			if (row >= start && row < end) rows[count++] = row
		}
	}
	return rows.subarray(0, count)
}
