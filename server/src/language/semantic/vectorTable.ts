import { countBits } from '../../recommend/masks.ts'

/** Vectors quantized to one signed byte per dimension. Only their directions are stored. */
export interface VectorTable {
	dimensionCount: number
	values: Int8Array
	/** One bit per dimension, set where the value is positive. */
	signBits: Int32Array
	/** The reciprocal of each row's L2 norm, or 0 for a row that has no vector. */
	inverseNorms: Float32Array
}

const MAX_INT8 = 127

const getSignWordCount = (dimensionCount: number) => Math.ceil(dimensionCount / 32)

export const createVectorTable = (rowCount: number, dimensionCount: number): VectorTable => ({
	dimensionCount,
	values: new Int8Array(rowCount * dimensionCount),
	signBits: new Int32Array(rowCount * getSignWordCount(dimensionCount)),
	inverseNorms: new Float32Array(rowCount)
})

export const hasVector = ({ inverseNorms }: VectorTable, row: number) => Boolean(inverseNorms[row])

const getRowValues = ({ dimensionCount, values }: VectorTable, row: number) =>
	values.subarray(row * dimensionCount, (row + 1) * dimensionCount)

const getRowSignBits = ({ dimensionCount, signBits }: VectorTable, row: number) => {
	const wordCount = getSignWordCount(dimensionCount)
	return signBits.subarray(row * wordCount, (row + 1) * wordCount)
}

/** A zero `vector` leaves the row without a vector. */
export const setVector = (table: VectorTable, row: number, vector: Float32Array) => {
	let maxMagnitude = 0
	for (const value of vector) maxMagnitude = Math.max(maxMagnitude, Math.abs(value))
	if (maxMagnitude === 0) return

	const rowValues = getRowValues(table, row)
	const signBits = getRowSignBits(table, row)
	let squaredNorm = 0
	for (let index = 0; index < vector.length; index++) {
		const value = Math.round((MAX_INT8 * (vector[index] ?? 0)) / maxMagnitude)
		rowValues[index] = value
		if (value > 0) signBits[index >> 5] = (signBits[index >> 5] ?? 0) | (1 << (index % 32))
		squaredNorm += value * value
	}
	table.inverseNorms[row] = 1 / Math.sqrt(squaredNorm)
}

/** Returns a table whose row `i` is row `sourceRows[i]` of `source`, or empty if that is undefined. */
export const selectRows = (source: VectorTable, sourceRows: (number | undefined)[]) => {
	const table = createVectorTable(sourceRows.length, source.dimensionCount)
	for (const [row, sourceRow] of sourceRows.entries()) {
		if (sourceRow === undefined) continue
		getRowValues(table, row).set(getRowValues(source, sourceRow))
		getRowSignBits(table, row).set(getRowSignBits(source, sourceRow))
		table.inverseNorms[row] = source.inverseNorms[sourceRow] ?? 0
	}
	return table
}

/** Adds `weight` times the row's unit vector to `sum`. */
export const addRowToSum = (table: VectorTable, row: number, weight: number, sum: Float32Array) => {
	const { dimensionCount, values, inverseNorms } = table
	const offset = row * dimensionCount
	const scale = weight * (inverseNorms[row] ?? 0)
	for (let index = 0; index < dimensionCount; index++) {
		sum[index] = (sum[index] ?? 0) + scale * (values[offset + index] ?? 0)
	}
}

/** Returns the unit vector, or undefined for a zero `vector`. */
export const normalizeVector = (vector: Float32Array) => {
	const norm = Math.hypot(...vector)
	return norm > 0 ? vector.map(value => value / norm) : undefined
}

/** Returns the cosine similarity of a row and `unitVector`, or 0 if the row has no vector. */
export const computeSimilarity = (table: VectorTable, row: number, unitVector: Float32Array) => {
	const { dimensionCount, values, inverseNorms } = table
	const offset = row * dimensionCount
	let sum = 0
	for (let index = 0; index < dimensionCount; index++) {
		sum += (values[offset + index] ?? 0) * (unitVector[index] ?? 0)
	}
	return sum * (inverseNorms[row] ?? 0)
}

/** Counts the dimensions in which two rows differ in sign: a fast estimate of their angle. */
export const computeHammingDistance = (table: VectorTable, rowA: number, rowB: number) => {
	const { dimensionCount, signBits } = table
	const wordCount = getSignWordCount(dimensionCount)
	let distance = 0
	for (let index = 0; index < wordCount; index++) {
		const wordA = signBits[rowA * wordCount + index] ?? 0
		const wordB = signBits[rowB * wordCount + index] ?? 0
		distance += countBits(wordA ^ wordB)
	}
	return distance
}
