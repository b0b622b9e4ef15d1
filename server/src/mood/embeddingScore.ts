import { embedTerms, embedText, type EmbeddingModel } from '../language/semantic/model.ts'
import {
	computeSimilarity,
	createVectorTable,
	setVector,
	type VectorTable
} from '../language/semantic/vectorTable.ts'
import { SENSES, type Sense } from './examples/index.ts'

/** Unrelated texts reach about this cosine similarity. */
const BASELINE_SIMILARITY = 0.2

const senseVectorCache = new WeakMap<EmbeddingModel, VectorTable>()

const embedSenses = (model: EmbeddingModel) => {
	const table = createVectorTable(SENSES.length, model.termVectors.dimensionCount)
	for (const [row, { sayings, cueWords = [] }] of SENSES.entries()) {
		const vector = embedText(model, [...sayings, ...cueWords].join(' '))
		if (vector) setVector(table, row, vector)
	}
	return table
}

/** The scorer compares `terms` with one vector for all of a sense's examples and cue words. */
export const createEmbeddingScorer = (model: EmbeddingModel, terms: string[]) => {
	const senseVectors = senseVectorCache.get(model) ?? embedSenses(model)
	senseVectorCache.set(model, senseVectors)
	const textVector = embedTerms(model, terms)
	return (sense: Sense) => {
		if (!textVector) return 0
		const similarity = computeSimilarity(senseVectors, SENSES.indexOf(sense), textVector)
		return Math.max(similarity - BASELINE_SIMILARITY, 0)
	}
}
