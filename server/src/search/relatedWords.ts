import type { Language, Library } from '../language/language.ts'
import { meaningIn, termsLike } from '../language/meaning/vocabulary.ts'
import { lookUp, type IndexedTerm } from '../language/text/textIndex.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import type { Query } from './query.ts'

/** For a term of the query, those that a summary might use in its place: "manor" for "mansion". */
export type Related = Map<string, (IndexedTerm & { closeness: number })[]>

/** Each word takes a pass over the vocabulary, and one that is not in it a call to the model. */
const MOST = { words: 10, embedded: 3 }

export const findRelated = async (
	language: Pick<Language, 'meaningOf'>,
	{ text, vocabulary }: Library,
	{ terms, description, isGarbled }: Query
) => {
	const related: Related = new Map()
	if (!vocabulary || isGarbled) return related

	const spellings = new Map(contentWordsOf(description).map(word => [termOf(word), word]))
	let embedded = 0
	for (const { term } of terms.toSorted((a, b) => b.rarity - a.rarity).slice(0, MOST.words)) {
		let meaning = meaningIn(vocabulary, term)
		if (!meaning && embedded++ < MOST.embedded) {
			meaning = await language.meaningOf(spellings.get(term) ?? term)
		}
		const others = meaning ? termsLike(vocabulary, meaning) : []
		related.set(
			term,
			others.map(other => ({ ...other, ...lookUp(text, other.term) }))
		)
	}
	return related
}
