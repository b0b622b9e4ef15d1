import { hash } from 'node:crypto'
import type { CatalogueWork } from '../../catalogue/work.ts'
import type { ProgressListener } from '../../platform/progress.ts'
import type { WorkIndex } from '../../recommend/workIndex.ts'
import { createTokenizer, reindexDocument } from './corpus.ts'
import { embedDocument, type EmbeddingModel } from './model.ts'
import { trainModel } from './trainModel.ts'
import type { VectorFile } from './vectorFile.ts'
import { createVectorTable, selectRows, setVector, type VectorTable } from './vectorTable.ts'
import { getWorkText } from './workText.ts'

export interface SemanticIndex {
	model: EmbeddingModel
	/** One row per row of the catalogue snapshot. */
	workVectors: VectorTable
}

/** An index with what the next build needs in order to reuse it. */
export interface SemanticBuild extends SemanticIndex {
	/** The hash of the text that each row's vector was computed from. */
	textHashes: BigUint64Array
	/** How many texts have been embedded since `model` was trained. */
	changedTextCount: number
}

interface BuildOptions extends Pick<WorkIndex, 'ids' | 'spans'> {
	previousBuild?: SemanticBuild
	vectorFile?: VectorFile
	onProgress: ProgressListener
}

/** The model is retrained once this fraction of the works has a text that it was not trained on. */
const MAX_CHANGED_FRACTION = 0.1
/** Bounds training time. Every work is still embedded. */
const MAX_TRAINING_WORKS_PER_MEDIUM = 40_000
/** The fraction of a full build that has passed when training ends. */
const TRAINING_END = 0.9
const WORKS_PER_PROGRESS_REPORT = 20_000

const hashText = (text: string) => hash('sha256', text, 'buffer').readBigUInt64LE()

/** Returns the works' texts, best known first. */
const readTexts = async (
	works: AsyncIterable<{ work: CatalogueWork; row: number }>,
	spans: WorkIndex['spans']
) => {
	const texts = []
	for await (const { work, row } of works) {
		texts.push({ row, popularityRank: row - spans[work.medium].start, text: getWorkText(work) })
	}
	return texts.sort((a, b) => a.popularityRank - b.popularityRank)
}

/** For each of `textHashes`, returns the row of `previousBuild` that has the same text, if any. */
const findPreviousRows = (textHashes: BigUint64Array, previousBuild?: SemanticBuild) => {
	const rowByHash = new Map<bigint, number>()
	previousBuild?.textHashes.forEach((textHash, row) => rowByHash.set(textHash, row))
	return Array.from(textHashes, textHash => rowByHash.get(textHash))
}

/** Embeds only the texts that `previousBuild` lacks, unless they are enough to retrain the model. */
export const buildSemanticIndex = async (
	works: AsyncIterable<{ work: CatalogueWork; row: number }>,
	{ ids, spans, previousBuild, vectorFile, onProgress }: BuildOptions
): Promise<SemanticBuild> => {
	onProgress(0, 'reading')
	const texts = await readTexts(works, spans)
	const textHashes = new BigUint64Array(ids.length)
	for (const { row, text } of texts) textHashes[row] = hashText(text)

	const previousRows = findPreviousRows(textHashes, previousBuild)
	const changedTexts = texts.filter(({ row }) => previousRows[row] === undefined)
	const changedTextCount = (previousBuild?.changedTextCount ?? 0) + changedTexts.length
	const reusedBuild =
		changedTextCount <= MAX_CHANGED_FRACTION * texts.length ? previousBuild : undefined

	const tokenizer = createTokenizer()
	const documents = (reusedBuild ? changedTexts : texts).map(({ row, popularityRank, text }) => ({
		row,
		popularityRank,
		...tokenizer.tokenizeText(text)
	}))
	const model =
		reusedBuild?.model ??
		trainModel(
			tokenizer,
			documents.filter(({ popularityRank }) => popularityRank < MAX_TRAINING_WORKS_PER_MEDIUM),
			{ vectorFile, onProgress: fraction => onProgress(fraction * TRAINING_END, 'training') }
		)

	const workVectors = reusedBuild
		? selectRows(reusedBuild.workVectors, previousRows)
		: createVectorTable(ids.length, model.termVectors.dimensionCount)
	const modelTermIndexes = Int32Array.from(
		tokenizer.vocabulary.keys(),
		term => model.termIndexByTerm.get(term) ?? -1
	)
	for (const [index, document] of documents.entries()) {
		if (index % WORKS_PER_PROGRESS_REPORT === 0) {
			onProgress(TRAINING_END + ((1 - TRAINING_END) * index) / documents.length, 'embedding')
		}
		const vector = embedDocument(model, reindexDocument(document, modelTermIndexes))
		setVector(workVectors, document.row, vector)
	}
	return { model, workVectors, textHashes, changedTextCount: reusedBuild ? changedTextCount : 0 }
}
