import {
	computeHammingDistance,
	computeSimilarity,
	createVectorTable,
	hasVector,
	normalizeVector,
	selectRows,
	setVector
} from '@tercet/server/language/semantic/vectorTable.ts'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const nonZeroValue = fc.integer({ min: -100, max: 100 }).filter(value => value !== 0)
const coordinatePairs = fc.array(fc.tuple(nonZeroValue, nonZeroValue), {
	minLength: 1,
	size: 'medium'
})

const createTableFrom = (vectors: number[][]) => {
	const table = createVectorTable(vectors.length, vectors[0].length)
	vectors.forEach((vector, row) => setVector(table, row, new Float32Array(vector)))
	return table
}

const splitPairs = pairs => [pairs.map(([left]) => left), pairs.map(([, right]) => right)]

test('computeSimilarity equals the cosine, within the quantization error', () => {
	fc.assert(
		fc.property(coordinatePairs, pairs => {
			const [left, right] = splitPairs(pairs)
			const dotProduct = pairs.reduce((sum, [a, b]) => sum + a * b, 0)
			const expected = dotProduct / Math.hypot(...left) / Math.hypot(...right)

			const unitVector = normalizeVector(new Float32Array(right))
			expect(computeSimilarity(createTableFrom([left]), 0, unitVector)).toBeCloseTo(expected, 1)
		}),
		{ seed: 6 }
	)
})

test('computeHammingDistance counts the dimensions with opposite signs', () => {
	fc.assert(
		fc.property(coordinatePairs, pairs => {
			const expected = pairs.filter(([a, b]) => a * b < 0).length
			expect(computeHammingDistance(createTableFrom(splitPairs(pairs)), 0, 1)).toBe(expected)
		}),
		{ seed: 6 }
	)
})

test('setVector stores nothing for a zero vector', () => {
	expect(hasVector(createTableFrom([[0, 0]]), 0)).toBe(false)
})

test('selectRows reorders rows and leaves an undefined row empty', () => {
	const [first, second, empty] = [
		[1, -2],
		[-3, 4],
		[0, 0]
	]
	const selected = selectRows(createTableFrom([first, second]), [1, undefined, 0])
	expect(selected).toEqual(createTableFrom([second, empty, first]))
})
