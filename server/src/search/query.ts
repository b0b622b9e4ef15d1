import type { Library } from '../language/language.ts'
import { isModelWord } from '../language/semantic/model.ts'
import { nationalityIn } from '../language/text/nationalities.ts'
import { respell } from '../language/text/spelling.ts'
import { lookUp } from '../language/text/textIndex.ts'
import {
	contentWordsOf,
	pairOf,
	termOf,
	withDigits,
	WORD,
	wordsOf
} from '../language/text/words.ts'
import { unique } from '../platform/lists.ts'
import { removeFramingPhrases, removeLeadingFraming } from './framing.ts'
import { readGenres } from './genreHints.ts'
import { readHints } from './hints.ts'
import { matchTitles } from './titles.ts'

export type Query = ReturnType<typeof readQuery>

export const readQuery = ({ text, semantic }: Library, typed: string) => {
	const { rest, ...hints } = readHints(typed)
	const { rest: described, ...genreHints } = readGenres(removeFramingPhrases(rest))
	const isDescribed = contentWordsOf(described).length > 0
	const subject = isDescribed ? removeLeadingFraming(text, described.trim()) : typed.trim()

	const spelt = subject.replace(WORD, (written, at: number) => {
		const word = wordsOf(written).join('')
		if (isModelWord(semantic?.model, word)) return written
		const meant = word && respell(text, word, at + written.length === subject.length)
		return meant === word ? written : meant
	})
	const terms = contentWordsOf(spelt).map(termOf)
	const indexed = (list: string[]) => unique(list).map(term => lookUp(text, term))
	const asTyped = indexed(contentWordsOf(subject).map(termOf))

	const unknownTerms = asTyped.filter(
		({ term, rows }) => rows.length === 0 && !semantic?.model.termIndexByTerm.has(term)
	)

	return {
		...hints,
		...genreHints,
		nationality: nationalityIn(spelt),
		/** As "a 90s film" is. */
		isOnlyHints: !isDescribed && hints.years !== undefined,
		/** Spelling correction can turn random letters into terms that have an embedding. */
		isGarbled: unknownTerms.length > asTyped.length / 2,
		terms: indexed(terms),
		pairs: indexed(terms.slice(1).map((term, at) => pairOf(terms[at], term))),
		titles: matchTitles(
			text,
			[typed, subject, withDigits(subject), subject.replace(/\W*\b\d{4}\W*$/, '')],
			asTyped
		)
	}
}
