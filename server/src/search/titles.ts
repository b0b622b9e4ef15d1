import { TONE_IDS } from '@tercet/contract'
import { normaliseTitle } from '../catalogue/names.ts'
import { entryAt, mistypedAs, startingWith } from '../language/text/dictionary.ts'
import { lookUp, type IndexedTerm, type TextIndex } from '../language/text/textIndex.ts'
import { termOf } from '../language/text/words.ts'
import { unique } from '../platform/lists.ts'
import { genresCalled } from './genreHints.ts'

const STRENGTH = { exact: 1, withoutHints: 0.6, mistyped: 0.45, begun: 0.15, beginsTheme: 0.02 }

/** A word in more works than this was spelt as it was meant. */
const MOST_USES_OF_A_SLIP = 3
const FEWEST_WORKS_OF_A_THEME = 3
const TONE_TERMS = TONE_IDS.map(termOf)

/** How surely the text names each work, from 0 to 1. The first form is the text as it was typed. */
export const matchTitles = (text: TextIndex, forms: string[], terms: IndexedTerm[]) => {
	const strengths = new Map<number, number>()
	const credit = (position: number, strength: number) => {
		const row = text.titleRows[position] ?? 0
		strengths.set(row, Math.max(strengths.get(row) ?? 0, strength))
	}
	const phrase = terms.map(({ term }) => term).join(' ')
	const isTheme =
		lookUp(text, phrase).timesSubject >= FEWEST_WORKS_OF_A_THEME ||
		TONE_TERMS.includes(phrase) ||
		genresCalled(` ${phrase} `) !== 0
	const maySlip = terms.some(({ rows }) => rows.length <= MOST_USES_OF_A_SLIP)

	for (const [order, title] of unique(forms.map(normaliseTitle)).filter(Boolean).entries()) {
		// "A heist film" asks for a theme, though a film is called Heist.
		if (order > 0 && isTheme) break
		for (const position of startingWith(text.titles, title)) {
			const share = title.length / entryAt(text.titles, position).length
			const begun = isTheme ? STRENGTH.beginsTheme : (STRENGTH.begun * (2 + share)) / 3
			const whole = order === 0 ? STRENGTH.exact : STRENGTH.withoutHints
			credit(position, share === 1 ? whole : begun)
		}
		for (const position of maySlip ? mistypedAs(text.titles, title) : []) {
			credit(position, STRENGTH.mistyped)
		}
	}
	return strengths
}
