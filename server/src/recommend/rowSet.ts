import { countBits, lowestBit } from './masks.ts'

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

export const keepBetween = (set: RowSet, start: number, end: number) => {
	set.fill(0, 0, start >> 5).fill(0, (end + 31) >> 5)
	for (let row = start & ~31; row < start; row++) removeRow(set, row)
	for (let row = end; row & 31; row++) removeRow(set, row)
}

export const countShared = (set: RowSet, others: RowSet) => {
	let count = 0
	for (let word = 0; word < set.length; word++)
		count += countBits((set[word] ?? 0) & (others[word] ?? 0))
	return count
}

export const countRows = (set: RowSet) => countShared(set, set)

export const rowsIn = (set: RowSet, most = Infinity) => {
	const rows = new Int32Array(Math.min(countRows(set), most))
	let count = 0
	for (let word = 0; count < rows.length; word++) {
		for (let rest = set[word] ?? 0; rest !== 0 && count < rows.length; rest &= rest - 1) {
			rows[count++] = (word << 5) + lowestBit(rest)
		}
	}
	return rows
}

/** The largest value in each block of 32 rows, which is a word of a `RowSet`. */
export const peaksOf = (values: Float32Array) =>
	Float32Array.from({ length: Math.ceil(values.length / 32) }, (_, block) =>
		Math.max(...values.subarray(32 * block, 32 * block + 32))
	)
