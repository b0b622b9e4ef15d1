import { lookUp, type IndexedTerm, type TextIndex } from '../language/text/textIndex.ts'
import { contentWordsOf, termOf } from '../language/text/words.ts'
import { EXAMPLES } from './examples/index.ts'

export type Keyword = IndexedTerm & { words: string }

const isUsualSubject = ({ timesSubject, subjectness }: IndexedTerm) =>
	timesSubject >= 2 && subjectness >= 1.5
const isEverSubject = ({ timesSubject }: IndexedTerm) => timesSubject >= 1

const termFor = (words: string[]) => words.map(termOf).join(' ')

/** These are read as a tone, a genre, a feeling or a medium, and so name no subject. */
const TAKEN = new Set(
	[
		...EXAMPLES.filter(({ kind }) => kind !== 'aversion').map(({ saying }) => saying),
		...'film movie series show television tv book novel story read watch ending'.split(' ')
	].map(saying => termFor(contentWordsOf(saying)))
)

/**
 * The words and pairs of words in `text` that the catalogue knows as subjects. If `isKnownSubject`,
 * the grammar already says that `text` names one, so less evidence is needed.
 */
export const keywordsIn = (index: TextIndex, text: string, { isKnownSubject = false } = {}) => {
	const isSubject = isKnownSubject ? isEverSubject : isUsualSubject
	const keywords: Keyword[] = []
	const left = contentWordsOf(text)
	const take = (count: number) => {
		const words = left.slice(0, count)
		const found = lookUp(index, termFor(words))
		if (TAKEN.has(found.term)) return true
		if (isSubject(found)) keywords.push({ ...found, words: words.join(' ') })
		return isSubject(found)
	}
	while (left.length > 0) left.splice(0, [2, 1].find(take) ?? 1)
	return keywords
}
