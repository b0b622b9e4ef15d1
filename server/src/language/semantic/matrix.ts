/** Compressed sparse rows: row `r` has the entries from `rowOffsets[r]` to `rowOffsets[r + 1]`. */
export interface SparseMatrix {
	rowOffsets: Int32Array
	columns: Int32Array
	values: Float32Array
}

/** One array per row. */
export type DenseMatrix = Float32Array[]

const addScaledVector = (target: Float32Array, source: Float32Array, scale: number) => {
	for (let index = 0; index < target.length; index++) {
		target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0)
	}
}

const computeDotProduct = (left: Float32Array, right: Float32Array) => {
	let sum = 0
	for (let index = 0; index < left.length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0)
	return sum
}

const getRow = (matrix: DenseMatrix, row: number | undefined) => matrix[row ?? 0] as Float32Array

/** Returns transpose(sparse) × sparse × dense. */
export const multiplyByGramMatrix = (sparse: SparseMatrix, dense: DenseMatrix): DenseMatrix => {
	const { rowOffsets, columns, values } = sparse
	const product = dense.map(({ length }) => new Float32Array(length))
	const rowProduct = new Float32Array(getRow(dense, 0).length)
	for (let row = 0; row < rowOffsets.length - 1; row++) {
		const start = rowOffsets[row] ?? 0
		const end = rowOffsets[row + 1] ?? 0
		rowProduct.fill(0)
		for (let index = start; index < end; index++) {
			addScaledVector(rowProduct, getRow(dense, columns[index]), values[index] ?? 0)
		}
		for (let index = start; index < end; index++) {
			addScaledVector(getRow(product, columns[index]), rowProduct, values[index] ?? 0)
		}
	}
	return product
}

export const transposeMatrix = (matrix: DenseMatrix): DenseMatrix => {
	const transposed = Array.from(getRow(matrix, 0), () => new Float32Array(matrix.length))
	for (const [row, values] of matrix.entries()) {
		for (let column = 0; column < values.length; column++) {
			getRow(transposed, column)[row] = values[column] ?? 0
		}
	}
	return transposed
}

/** Modified Gram–Schmidt. The rows must be linearly independent. */
export const orthonormalizeRows = (matrix: DenseMatrix) => {
	const basis: DenseMatrix = []
	for (const row of matrix) {
		const residual = row.slice()
		for (const basisVector of basis) {
			addScaledVector(residual, basisVector, -computeDotProduct(residual, basisVector))
		}
		const norm = Math.sqrt(computeDotProduct(residual, residual))
		basis.push(residual.map(value => value / norm))
	}
	return basis
}
