import { respell } from '../language/text/spelling.ts'
import { lookUp, type TextIndex } from '../language/text/textIndex.ts'
import { contentWordsOf, pairsOf, termOf, WORD, wordsOf } from '../language/text/words.ts'
import { unique } from '../platform/lists.ts'
import { readHints } from './hints.ts'
import { matchTitles } from './titles.ts'

export type Query = ReturnType<typeof readQuery>

/** How people ask, which says nothing of what they are asking for. */
const ASKING =
	/\b(?:(?:i(?:['’]?m| am)? )?(?:looking for|trying to (?:find|remember))|help me(?: find)?|please|i (?:think|believe|saw|read|watched|remember)|(?:i )?can['’]?t remember|maybe|possibly|probably|perhaps|(?:sort|kind) of|main character|a scene|starring|directed by|written by)\b/gi

export const readQuery = (text: TextIndex, typed: string) => {
	const { rest, ...hints } = readHints(typed)
	const described = rest.replace(ASKING, '')
	const subject = (contentWordsOf(described).length > 0 ? described : typed).trim()

	const spelt = subject.replace(WORD, (written, at: number) => {
		const word = wordsOf(written).join('')
		const meant = word && respell(text, word, at + written.length === subject.length)
		return meant === word ? written : meant
	})
	const terms = contentWordsOf(spelt).map(termOf)
	const indexed = (list: string[]) => unique(list).map(term => lookUp(text, term))
	const asTyped = indexed(contentWordsOf(subject).map(termOf))

	return {
		...hints,
		/** What the model is given to read. */
		description: spelt,
		terms: indexed(terms),
		pairs: indexed(pairsOf(terms)),
		titles: matchTitles(text, [typed, subject, subject.replace(/\W*\b\d{4}\W*$/, '')], asTyped)
	}
}
