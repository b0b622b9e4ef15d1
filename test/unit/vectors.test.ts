import {
	emptyVectors,
	likeness,
	likenessToMean,
	roughLikeness,
	sameSigns,
	setVector
} from '@tercet/server/language/meaning/vectors.ts'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0)

test('each way to compare vectors agrees with its plain definition, at any size', () => {
	const byte = fc.integer({ min: -127, max: 127 }).filter(Boolean)
	fc.assert(
		fc.property(fc.array(fc.tuple(byte, byte), { minLength: 1, size: 'medium' }), pairs => {
			const [stored, asked] = [pairs.map(([a]) => a), pairs.map(([, b]) => b)]
			const meaning = Float32Array.from(asked, value => value / Math.hypot(...asked))
			const vectors = emptyVectors(3, pairs.length)
			setVector(vectors, 1, Uint8Array.from(stored))

			const cosine = sum(stored.map((value, at) => value * meaning[at])) / Math.hypot(...stored)
			expect(likeness(vectors, 1, meaning)).toBeCloseTo(cosine, 4)
			expect(likenessToMean(vectors, [1, 1], meaning)).toBeCloseTo(cosine, 4)

			const bySigns = sum(stored.map((value, at) => Math.sign(value) * meaning[at]))
			const scale = Math.sqrt(Math.PI / 2 / pairs.length)
			expect(roughLikeness(vectors, meaning)(1)).toBeCloseTo(scale * bySigns, 4)

			const differing = pairs.filter(([a, b]) => a * b < 0).length
			expect(sameSigns(vectors, meaning)(1)).toBe(32 * Math.ceil(pairs.length / 32) - differing)
		}),
		{ seed: 6 }
	)
})
