import type { CatalogueWork } from '../../catalogue/work.ts'
import type { WorkIndex } from '../../recommend/workIndex.ts'
import { bestRows } from '../bestRows.ts'
import { fieldsOf } from '../text/fields.ts'
import {
	countDocumentFrequencies,
	createTokenizer,
	reindexDocument,
	type TermDocument
} from './corpus.ts'
import { trainTermVectors } from './lsa.ts'
import { embedDocument, type EmbeddingModel } from './model.ts'
import { readVectorFile, selectTermVectors } from './vectorFile.ts'
import { createVectorTable, hasVector, setVector, type VectorTable } from './vectorTable.ts'
import { readWordNetTexts } from './wordnet.ts'

export interface SemanticIndex {
	model: EmbeddingModel
	/** One row per row of the catalogue snapshot. */
	workVectors: VectorTable
}

/** Bounds training time. Rows are sorted by popularity, and every work is still embedded. */
const MAX_TRAINING_WORKS_PER_MEDIUM = 40_000
const MIN_DOCUMENT_FREQUENCY = 2
const MAX_TERM_COUNT = 50_000
/** Bounds the scan that `findNearestTerms` makes for each query term. */
const MAX_CATALOGUE_TERM_COUNT = 16_000
/** Shorter terms are mostly abbreviations, such as "Dr", which are poor substitutes in a query. */
const MIN_CATALOGUE_TERM_LENGTH = 3
/** A capitalized word inside a sentence is usually a character's name, which has no topic. */
const PROPER_NOUN = /(?<=[\p{L},] )\p{Lu}[\p{L}'’-]*/gu

const getWorkText = (work: CatalogueWork) => {
	const texts = fieldsOf(work).flatMap(({ kind, texts }) => {
		if (kind === 'names') return []
		return kind === 'prose' ? texts.map(text => text.replace(PROPER_NOUN, '')) : texts
	})
	return [work.title, ...texts].join(' ')
}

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

/** Reads term vectors from `vectorFilePath`, or else trains them on WordNet and the `works`. */
export const buildSemanticIndex = async (
	works: AsyncIterable<{ work: CatalogueWork; row: number }>,
	{ ids, spans }: Pick<WorkIndex, 'ids' | 'spans'>,
	vectorFilePath?: string
): Promise<SemanticIndex> => {
	// Read before the catalogue, so that an invalid file fails fast on each retry.
	const vectorFile = vectorFilePath ? await readVectorFile(vectorFilePath) : undefined

	const { vocabulary, tokenizeText } = createTokenizer()
	const trainingDocuments = Array.from(readWordNetTexts(), tokenizeText)
	const documentByRow = new Map<number, TermDocument>()
	for await (const { work, row } of works) {
		const document = tokenizeText(getWorkText(work))
		documentByRow.set(row, document)
		const popularityRank = row - spans[work.medium].start
		if (popularityRank < MAX_TRAINING_WORKS_PER_MEDIUM) trainingDocuments.push(document)
	}

	const { terms, idf, newIndexes } = pruneVocabulary([...vocabulary.keys()], trainingDocuments)
	const pruneDocument = (document: TermDocument) => reindexDocument(document, newIndexes)
	for (const [row, document] of documentByRow) documentByRow.set(row, pruneDocument(document))
	const termVectors = vectorFile
		? selectTermVectors(vectorFile, terms)
		: trainTermVectors(trainingDocuments.map(pruneDocument), idf)
	const model = assembleModel(terms, idf, termVectors, [...documentByRow.values()])

	const workVectors = createVectorTable(ids.length, termVectors.dimensionCount)
	for (const [row, document] of documentByRow) {
		setVector(workVectors, row, embedDocument(model, document))
	}
	return { model, workVectors }
}
