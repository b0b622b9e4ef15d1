import { bestRows } from '../bestRows.ts'
import { termOf } from '../text/words.ts'
import { likeness, sameSigns, vectorAt, type Vectors } from './vectors.ts'

/** The catalogue's usual terms, each with the meaning of one of its words. */
export interface Vocabulary {
	terms: string[]
	positions: Int32Array
	vectors: Vectors
}

const LEAST_LIKENESS = 0.5
const MOST = { compared: 100, related: 20 }

export const vocabularyOf = (words: string[], vectors: Vectors): Vocabulary => ({
	terms: words.map(termOf),
	positions: Int32Array.from(words.keys()),
	vectors
})

export const meaningIn = ({ terms, vectors }: Vocabulary, term: string) =>
	vectorAt(vectors, terms.indexOf(term))

/** The terms closest to a meaning, each with a closeness from 0 to 1. */
export const termsLike = ({ terms, positions, vectors }: Vocabulary, meaning: Float32Array) =>
	bestRows(positions, sameSigns(vectors, meaning), MOST.compared)
		.map(position => ({
			term: terms[position] ?? '',
			closeness: (likeness(vectors, position, meaning) - LEAST_LIKENESS) / (1 - LEAST_LIKENESS)
		}))
		.filter(({ closeness }) => closeness > 0)
		.sort((a, b) => b.closeness - a.closeness)
		.slice(0, MOST.related)
