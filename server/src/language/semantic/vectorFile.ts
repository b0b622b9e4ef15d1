import { open } from 'node:fs/promises'
import { resolve } from 'node:path'
import { addAt } from '../../recommend/lists.ts'
import { termOf } from '../text/words.ts'
import { createVectorTable, setVector } from './vectorTable.ts'

export interface VectorFile {
	vectorByTerm: Map<string, Float32Array>
	dimensionCount: number
}

/** Published files list words by descending frequency, so the limit drops only rare words. */
const MAX_TERM_COUNT = 100_000
const WORD2VEC_HEADER = /^\d+ \d+$/

/** Returns undefined if `modelSetting` selects the built-in model instead of a directory. */
export const getVectorFilePath = (modelSetting: string) =>
	modelSetting === 'builtin' ? undefined : resolve(modelSetting, 'vectors.txt')

/** Reads word vectors in the text format of GloVe, word2vec and fastText, keyed by term. */
export const readVectorFile = async (filePath: string): Promise<VectorFile> => {
	const vectorByTerm = new Map<string, Float32Array>()
	let dimensionCount = 0
	let lineNumber = 0
	const file = await open(filePath)
	try {
		for await (const rawLine of file.readLines()) {
			lineNumber++
			// Not `trim`: a no-break space is a word in fastText's files.
			const line = rawLine.replace(/^[\ufeff \t]+/, '').trimEnd()
			if (!line || WORD2VEC_HEADER.test(line)) continue
			const [word = '', ...fields] = line.split(/[ \t]+/)
			const vector = new Float32Array(fields.map(Number))
			dimensionCount ||= vector.length
			if (vector.length !== dimensionCount || !vector.every(Number.isFinite)) {
				throw new Error(
					`Line ${lineNumber} of ${filePath} is not a word followed by ${dimensionCount} numbers.`
				)
			}
			const term = termOf(word.toLowerCase())
			if (!vectorByTerm.has(term)) vectorByTerm.set(term, vector)
			if (vectorByTerm.size === MAX_TERM_COUNT) break
		}
	} finally {
		await file.close()
	}
	if (dimensionCount === 0) throw new Error(`${filePath} contains no word vectors.`)
	return { vectorByTerm, dimensionCount }
}

/** Returns one row per term. Subtracting the mean vector centers unrelated terms on similarity 0. */
export const selectTermVectors = (
	{ vectorByTerm, dimensionCount }: VectorFile,
	terms: string[]
) => {
	const mean = new Float32Array(dimensionCount)
	for (const vector of vectorByTerm.values()) {
		vector.forEach((value, index) => addAt(mean, index, value / vectorByTerm.size))
	}

	const table = createVectorTable(terms.length, dimensionCount)
	for (const [row, term] of terms.entries()) {
		const centered = vectorByTerm.get(term)?.map((value, index) => value - (mean[index] ?? 0))
		if (centered) setVector(table, row, centered)
	}
	return table
}
