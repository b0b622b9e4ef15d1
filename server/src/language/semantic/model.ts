import { bestRows } from '../bestRows.ts'
import { contentWordsOf, termOf } from '../text/words.ts'
import { createDocument, type TermDocument } from './corpus.ts'
import {
	addRowToSum,
	computeHammingDistance,
	computeSimilarity,
	normalizeVector,
	type VectorTable
} from './vectorTable.ts'

/** A static embedding model: a text's vector is the TF-IDF weighted sum of its terms' vectors. */
export interface EmbeddingModel {
	/** A term's index here is its index in `idf` and its row in `termVectors`. */
	terms: string[]
	termIndexByTerm: Map<string, number>
	idf: Float32Array
	termVectors: VectorTable
	/** The terms that occur in the catalogue, and so can expand a query. */
	catalogueTermIndexes: Int32Array
}

/** This many terms with the lowest Hamming distance are compared by cosine similarity. */
const NEIGHBOR_SHORTLIST_SIZE = 100

export const embedDocument = (
	{ idf, termVectors }: EmbeddingModel,
	{ termIndexes, weights }: TermDocument
) => {
	const sum = new Float32Array(termVectors.dimensionCount)
	termIndexes.forEach((termIndex, index) =>
		addRowToSum(termVectors, termIndex, (weights[index] ?? 0) * (idf[termIndex] ?? 0), sum)
	)
	return sum
}

/** Returns a unit vector, or undefined if the model has none of the `terms`. */
export const embedTerms = (model: EmbeddingModel, terms: string[]) => {
	const termIndexes = terms.flatMap(term => model.termIndexByTerm.get(term) ?? [])
	return normalizeVector(embedDocument(model, createDocument(termIndexes)))
}

export const embedText = (model: EmbeddingModel, text: string) =>
	embedTerms(model, contentWordsOf(text).map(termOf))

export const isModelWord = (model: EmbeddingModel | undefined, word: string) =>
	model?.termIndexByTerm.has(termOf(word)) ?? false

/** Returns the `count` catalogue terms that are most similar to `term`, best first. */
export const findNearestTerms = (model: EmbeddingModel, term: string, count: number) => {
	const { terms, termIndexByTerm, termVectors, catalogueTermIndexes } = model
	const termIndex = termIndexByTerm.get(term)
	const vector = embedTerms(model, [term])
	if (termIndex === undefined || !vector) return []

	const getProximity = (index: number) => -computeHammingDistance(termVectors, termIndex, index)
	const getSimilarity = (index: number) => computeSimilarity(termVectors, index, vector)
	const shortlist = bestRows(catalogueTermIndexes, getProximity, NEIGHBOR_SHORTLIST_SIZE)
	return bestRows(shortlist, getSimilarity, count).map(index => ({
		term: terms[index] ?? '',
		similarity: getSimilarity(index)
	}))
}
