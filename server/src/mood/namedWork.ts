import { normaliseTitle } from '../catalogue/names.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import { bestRows } from '../language/bestRows.ts'
import type { Library } from '../language/language.ts'
import { entryAt, startingWith } from '../language/text/dictionary.ts'
import type { Reading } from './reading.ts'
import { isNegative } from './refusals.ts'

const LIKENED =
	/\b(?:(?:\w+thing|more|one|(?:film|movie|show|book|novel)s?|series) (\w+ )?like|similar to|i (?:loved|liked|enjoyed)) /i
const TITLE_MAY_END = /[,.;!?]| (?:but|and|or|only|with|without|please|so)\b|$/gi
/** Almost any phrase is the title of some obscure work. */
const LEAST_POPULARITY = 0.3
/** Less than a wish in words, so that "like Fargo but gentler" is gentle first. */
const LIKENESS_WEIGHT = 0.8

/** The ids of the well-known works of that title, best known first. */
const worksCalled = ({ text, index }: Library, written: string) => {
	const title = normaliseTitle(written)
	const rows = (title ? startingWith(text.titles, title) : new Int32Array())
		.filter(position => entryAt(text.titles, position) === title)
		.map(position => text.titleRows[position] ?? 0)
	const popularityOf = (row: number) => index.popularity[row] ?? 0
	return bestRows(rows, popularityOf, rows.length)
		.filter(row => popularityOf(row) >= LEAST_POPULARITY)
		.flatMap(row => index.ids[row] ?? [])
}

/** Takes the title out of "something like Amélie". `rest` is what is left to read. */
export const takeNamedWork = (library: Library, typed: string) => {
	const lead = LIKENED.exec(typed)
	if (!lead) return { ids: [], rest: typed }
	const [leadWords, quality = ''] = lead
	const before = typed.slice(0, lead.index)
	const after = typed.slice(lead.index + leadWords.length)
	const isRefused = isNegative((before.replace(/.*[,.;!?]/s, '') + leadWords).toLowerCase())
	for (const { index: end } of [...after.matchAll(TITLE_MAY_END)].reverse()) {
		const ids = worksCalled(library, after.slice(0, end))
		if (ids.length > 0) return { ids, isRefused, rest: before + quality + after.slice(end) }
	}
	return { ids: [], rest: typed }
}

export const wishToRepeat = ({ genres, tones, summary }: CatalogueWork): Reading => ({
	kind: 'wish',
	text: summary,
	senses: [{ sense: { genres, tones, sayings: [] }, quoted: [], weight: LIKENESS_WEIGHT }],
	keywords: []
})
