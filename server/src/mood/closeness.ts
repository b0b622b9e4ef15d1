import type { Language } from '../language/language.ts'
import { likeness } from '../language/meaning/vectors.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import { groupBy, unique } from '../platform/lists.ts'
import { EXAMPLES } from './examples/index.ts'

export type Reader = Pick<Language, 'meaningOf' | 'phraseVectors'>

export type Match = (typeof EXAMPLES)[number] & { closeness: number; isQuoted: boolean }

/** How close a text is to an example that it holds word for word. */
export const QUOTED = 0.7

const termsOf = (text: string) => unique(contentWordsOf(text).map(termOf))

const EXAMPLE_TERMS = EXAMPLES.map(({ saying }) => termsOf(saying))
const USES = groupBy(EXAMPLE_TERMS.flat(), term => term)

export const isExampleWord = (word: string) => USES.has(termOf(word))

const weightOf = (terms: string[]) =>
	terms.reduce((sum, term) => sum + (USES.get(term)?.length ?? 1) ** -0.5, 0)

/** How close a text is to each example: in meaning or, without the model, by the words they share. */
export const compareWithExamples = async (reader: Reader, text: string): Promise<Match[]> => {
	const vectors = reader.phraseVectors()
	const meaning = vectors && (await reader.meaningOf(text))
	const said = new Set(termsOf(text))
	return EXAMPLES.map((example, position) => {
		const terms = EXAMPLE_TERMS[position] ?? []
		const share = weightOf(terms.filter(term => said.has(term))) / weightOf(terms)
		const closeness = meaning ? likeness(vectors, position, meaning) : QUOTED * Math.sqrt(share)
		return { ...example, closeness, isQuoted: share === 1 }
	})
}
