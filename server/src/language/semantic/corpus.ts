import { addAt, numberIn } from '../../recommend/lists.ts'
import { contentWordsOf, termOf } from '../text/words.ts'

/** A bag of words. `weights[i]` is the square root of the count of term `termIndexes[i]`. */
export interface TermDocument {
	termIndexes: Int32Array
	weights: Float32Array
}

/** `occurrences` has one term index per word of a text. */
export const createDocument = (occurrences: number[]): TermDocument => {
	const counts = new Map<number, number>()
	for (const termIndex of occurrences) counts.set(termIndex, (counts.get(termIndex) ?? 0) + 1)
	return {
		termIndexes: new Int32Array([...counts.keys()]),
		weights: new Float32Array([...counts.values()].map(Math.sqrt))
	}
}

/** Converts texts to documents, and adds each new term to `vocabulary`. */
export const createTokenizer = () => {
	const vocabulary = new Map<string, number>()
	// Stemming is the main cost of tokenizing, so each distinct word is stemmed once.
	const termIndexByWord = new Map<string, number>()

	const getTermIndex = (word: string) => {
		const cachedIndex = termIndexByWord.get(word)
		if (cachedIndex !== undefined) return cachedIndex
		const termIndex = numberIn(vocabulary, termOf(word))
		termIndexByWord.set(word, termIndex)
		return termIndex
	}

	return {
		vocabulary,
		tokenizeText: (text: string) => createDocument(contentWordsOf(text).map(getTermIndex))
	}
}

export type Tokenizer = ReturnType<typeof createTokenizer>

export const countDocumentFrequencies = (documents: TermDocument[], termCount: number) => {
	const frequencies = new Int32Array(termCount)
	for (const { termIndexes } of documents) {
		for (const termIndex of termIndexes) addAt(frequencies, termIndex, 1)
	}
	return frequencies
}

/** Replaces each term index by `newIndexes[termIndex]`, and drops terms whose new index is -1. */
export const reindexDocument = (document: TermDocument, newIndexes: Int32Array): TermDocument => {
	const termIndexes = document.termIndexes.map(termIndex => newIndexes[termIndex] ?? -1)
	return {
		termIndexes: termIndexes.filter(termIndex => termIndex !== -1),
		weights: document.weights.filter((_, index) => termIndexes[index] !== -1)
	}
}
