import { createDocument } from '@tercet/server/language/semantic/corpus.ts'
import { trainTermVectors } from '@tercet/server/language/semantic/lsa.ts'
import { addRowToSum, computeSimilarity } from '@tercet/server/language/semantic/vectorTable.ts'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const TOPIC_COUNT = 6
const TERMS_PER_TOPIC = 10
const DIMENSION_COUNT = TOPIC_COUNT - 1

// Terms 0 and 1 belong to topic 0 but never occur in the same document, as synonyms often do not.
const termOffsets = fc
	.subarray([...Array(TERMS_PER_TOPIC).keys()], { minLength: 4, maxLength: 6 })
	.filter(offsets => !(offsets.includes(0) && offsets.includes(1)))
const documents = fc.sample(termOffsets, { seed: 6, numRuns: 300 }).map((offsets, index) => {
	const firstTermIndex = (index % TOPIC_COUNT) * TERMS_PER_TOPIC
	return createDocument(offsets.map(offset => firstTermIndex + offset))
})
const idf = new Float32Array(TOPIC_COUNT * TERMS_PER_TOPIC).fill(1)
const termVectors = trainTermVectors(documents, idf, { dimensionCount: DIMENSION_COUNT })

const getTermSimilarity = (termIndexA, termIndexB) => {
	const unitVector = new Float32Array(DIMENSION_COUNT)
	addRowToSum(termVectors, termIndexA, 1, unitVector)
	return computeSimilarity(termVectors, termIndexB, unitVector)
}

test('terms of one topic are similar even if they never co-occur', () => {
	expect(getTermSimilarity(0, 1)).toBeGreaterThan(0.9)
})

test('terms of different topics are not similar', () => {
	expect(getTermSimilarity(0, TERMS_PER_TOPIC)).toBeLessThan(0.1)
})

test('training is deterministic', () => {
	expect(trainTermVectors(documents, idf, { dimensionCount: DIMENSION_COUNT })).toEqual(termVectors)
})
