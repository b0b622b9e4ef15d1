// Latent semantic analysis (Deerwester et al., 1990), by randomized subspace iteration
// (Halko, Martinsson and Tropp, 2011).
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'
import { addAt } from '../../recommend/lists.ts'
import { startsOf } from '../starts.ts'
import type { TermDocument } from './corpus.ts'
import {
	multiplyByGramMatrix,
	orthonormalizeRows,
	transposeMatrix,
	type DenseMatrix,
	type SparseMatrix
} from './matrix.ts'
import { createVectorTable, setVector } from './vectorTable.ts'

interface LsaOptions {
	dimensionCount?: number
	onProgress?: (fraction: number) => void
}

const DIMENSION_COUNT = 160
const POWER_ITERATION_COUNT = 4
/** A fixed seed makes every server process compute the same model from the same catalogue. */
const RANDOM_SEED = 1
/** Rows (documents) and columns (terms) are divided by these powers of their L2 norms. */
const NORM_EXPONENT = { row: 0.5, column: 0.75 }

const buildTfIdfMatrix = (documents: TermDocument[], idf: Float32Array): SparseMatrix => {
	const rowOffsets = startsOf(documents.map(({ termIndexes }) => termIndexes))
	const columns = new Int32Array(rowOffsets[documents.length] ?? 0)
	const values = new Float32Array(columns.length)
	for (const [row, { termIndexes, weights }] of documents.entries()) {
		const tfIdf = weights.map((weight, index) => weight * (idf[termIndexes[index] ?? 0] ?? 0))
		const norm = Math.sqrt(tfIdf.reduce((sum, value) => sum + value ** 2, 0))
		const divisor = norm ** NORM_EXPONENT.row
		const rowValues = tfIdf.map(value => value / divisor)
		columns.set(termIndexes, rowOffsets[row])
		values.set(rowValues, rowOffsets[row])
	}
	return { rowOffsets, columns, values }
}

const normalizeColumns = (matrix: SparseMatrix, columnCount: number): SparseMatrix => {
	const { columns, values } = matrix
	const squaredNorms = new Float64Array(columnCount)
	values.forEach((value, index) => addAt(squaredNorms, columns[index] ?? 0, value ** 2))
	const divisors = squaredNorms.map(squaredNorm => Math.sqrt(squaredNorm) ** NORM_EXPONENT.column)
	return {
		...matrix,
		values: values.map((value, index) => value / (divisors[columns[index] ?? 0] ?? 1))
	}
}

/** Column 0 is all ones, which converges to the first singular vector of a non-negative matrix. */
const createInitialMatrix = (rowCount: number, columnCount: number): DenseMatrix => {
	const generator = xoroshiro128plus(RANDOM_SEED)
	const createValue = (column: number) => (column === 0 ? 1 : uniformFloat32(generator) - 0.5)
	return Array.from({ length: rowCount }, () =>
		new Float32Array(columnCount).map((_, column) => createValue(column))
	)
}

/** Returns a table with one row per entry of `idf`. */
export const trainTermVectors = (
	documents: TermDocument[],
	idf: Float32Array,
	{ dimensionCount = DIMENSION_COUNT, onProgress }: LsaOptions
) => {
	const documentTermMatrix = normalizeColumns(buildTfIdfMatrix(documents, idf), idf.length)
	let termMatrix = createInitialMatrix(idf.length, dimensionCount + 1)
	for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
		termMatrix = multiplyByGramMatrix(documentTermMatrix, termMatrix)
		// Orthonormalization counts as one more step.
		onProgress?.((iteration + 1) / (POWER_ITERATION_COUNT + 1))
	}

	// The first singular vector encodes term frequency, not topic. Cosine similarity is the same in
	// every orthonormal basis of the remaining subspace, so no singular values are computed.
	const topicBasis = orthonormalizeRows(transposeMatrix(termMatrix)).slice(1)
	const table = createVectorTable(idf.length, dimensionCount)
	for (const [row, vector] of transposeMatrix(topicBasis).entries()) setVector(table, row, vector)
	return table
}
