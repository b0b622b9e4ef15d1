import { bestRows } from '../bestRows.ts'
import {
	countDocumentFrequencies,
	reindexDocument,
	type TermDocument,
	type Tokenizer
} from './corpus.ts'
import { trainTermVectors } from './lsa.ts'
import type { EmbeddingModel } from './model.ts'
import { selectTermVectors, type VectorFile } from './vectorFile.ts'
import { hasVector, type VectorTable } from './vectorTable.ts'
import { readWordNetTexts } from './wordnet.ts'

interface TrainingOptions {
	/** Supplies the term vectors, so that only the vocabulary and its weights are computed. */
	vectorFile?: VectorFile
	onProgress: (fraction: number) => void
}

const MIN_DOCUMENT_FREQUENCY = 2
const MAX_TERM_COUNT = 50_000
/** Bounds the scan that `findNearestTerms` makes for each query term. */
const MAX_CATALOGUE_TERM_COUNT = 16_000
/** Shorter terms are mostly abbreviations, such as "Dr", which are poor substitutes in a query. */
const MIN_CATALOGUE_TERM_LENGTH = 3

/** Keeps the most frequent terms. `newIndexes` maps their old indexes to indexes in `terms`. */
const pruneVocabulary = (allTerms: string[], documents: TermDocument[]) => {
	const frequencies = countDocumentFrequencies(documents, allTerms.length)
	const getFrequency = (termIndex: number) => frequencies[termIndex] ?? 0
	const candidates = [...allTerms.keys()].filter(
		index => getFrequency(index) >= MIN_DOCUMENT_FREQUENCY
	)
	const keptIndexes = bestRows(candidates, getFrequency, MAX_TERM_COUNT)
	const newIndexes = new Int32Array(allTerms.length).fill(-1)
	for (const [newIndex, oldIndex] of keptIndexes.entries()) newIndexes[oldIndex] = newIndex
	return {
		terms: keptIndexes.map(index => allTerms[index] ?? ''),
		idf: Float32Array.from(keptIndexes, index => Math.log(documents.length / getFrequency(index))),
		newIndexes
	}
}

const assembleModel = (
	terms: string[],
	idf: Float32Array,
	termVectors: VectorTable,
	workDocuments: TermDocument[]
): EmbeddingModel => {
	const termIndexes = [...terms.keys()].filter(index => hasVector(termVectors, index))
	const workCounts = countDocumentFrequencies(workDocuments, terms.length)
	const getWorkCount = (termIndex: number) => workCounts[termIndex] ?? 0
	const catalogueTermIndexes = termIndexes.filter(
		index => getWorkCount(index) > 0 && (terms[index] ?? '').length >= MIN_CATALOGUE_TERM_LENGTH
	)
	return {
		terms,
		termIndexByTerm: new Map(termIndexes.map(index => [terms[index] ?? '', index])),
		idf,
		termVectors,
		catalogueTermIndexes: new Int32Array(
			bestRows(catalogueTermIndexes, getWorkCount, MAX_CATALOGUE_TERM_COUNT)
		).sort()
	}
}

/** Trains on WordNet and on `workDocuments`, which must come from `tokenizer`. */
export const trainModel = (
	{ vocabulary, tokenizeText }: Tokenizer,
	workDocuments: TermDocument[],
	{ vectorFile, onProgress }: TrainingOptions
) => {
	const wordNetDocuments = Array.from(readWordNetTexts(), tokenizeText)
	const allDocuments = [...wordNetDocuments, ...workDocuments]
	const { terms, idf, newIndexes } = pruneVocabulary([...vocabulary.keys()], allDocuments)
	const documents = allDocuments.map(document => reindexDocument(document, newIndexes))
	const termVectors = vectorFile
		? selectTermVectors(vectorFile, terms)
		: trainTermVectors(documents, idf, { onProgress })
	return assembleModel(terms, idf, termVectors, documents.slice(wordNetDocuments.length))
}
