import { normaliseTitle } from '../catalogue/names.ts'
import { bestRows } from './bestRows.ts'
import type { Library } from './language.ts'
import { entryAt, startingWith } from './text/dictionary.ts'

const COMPARISON =
	/\b(?:(?:\w+thing|more|one|(?:film|movie|show|book|novel)s?|series) (\w+ )?like|similar to|i (?:loved|liked|enjoyed)) /i
const TITLE_MAY_END = /[,.;!?]| (?:but|and|or|only|with|without|please|so)\b|$/gi
/** Almost any phrase is the title of some obscure work. */
const MIN_POPULARITY = 0.3

/** Returns the rows of the well-known works that have the title `text`, best known first. */
const findRowsByTitle = ({ text: textIndex, index }: Library, text: string) => {
	const title = normaliseTitle(text)
	const rows = (title ? startingWith(textIndex.titles, title) : new Int32Array())
		.filter(position => entryAt(textIndex.titles, position) === title)
		.map(position => textIndex.titleRows[position] ?? 0)
	const getPopularity = (row: number) => index.popularity[row] ?? 0
	return bestRows(rows, getPopularity, rows.length).filter(
		row => getPopularity(row) >= MIN_POPULARITY
	)
}

/** Finds the title in "something like Amélie". Returns undefined if `text` compares with no known work. */
export const findNamedWork = (library: Library, text: string) => {
	const comparison = COMPARISON.exec(text)
	if (!comparison) return undefined
	const [comparisonWords, adjective = ''] = comparison
	const titleStart = comparison.index + comparisonWords.length
	const suffix = text.slice(titleStart)
	for (const { index: end } of [...suffix.matchAll(TITLE_MAY_END)].reverse()) {
		const rows = findRowsByTitle(library, suffix.slice(0, end))
		if (rows.length === 0) continue
		return {
			rows,
			/** Everything before the title. */
			prefix: text.slice(0, titleStart),
			/** `text` without the comparison and the title. */
			remainder: text.slice(0, comparison.index) + adjective + suffix.slice(end)
		}
	}
	return undefined
}
