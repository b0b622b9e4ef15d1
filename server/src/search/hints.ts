import type { Medium } from '@tercet/contract'
import { isAllFraming } from './framing.ts'

export interface Hints {
	medium?: Medium
	years?: { from: number; to: number }
}

const MEDIUM_WORDS: Record<Medium, string> = {
	book: '(?:book|novel)s?(?: series)?',
	film: '(?:tv )?(?:film|movie|flick)s?',
	series: '(?:tv |television |mini-?)?(?:series(?! of)|shows?(?! me\\b)|programmes?)'
}
const ANY_MEDIUM = new RegExp(`\\b(?:${Object.values(MEDIUM_WORDS).join('|')})\\b`, 'i')

/** Past one of these, the text tells the story: "a man who writes a book" asks for no book. */
const STORY_BEGINS = /\b(?:about|where|who|whose|with|when|in which)\b/i
const ARTICLE_BEFORE = /\w.* (?:an?|the|his|her|their) $/i
const REQUEST_BEFORE = /\b(?:for|of|was|is|it['’]?s|find|saw|read|remember) \w+ $/i

const DECADE_NAMES = [
	'thirties',
	'forties',
	'fifties',
	'sixties',
	'seventies',
	'eighties',
	'nineties'
]
const DATE = new RegExp(
	`['’]?\\b(?:(19|20)?(\\d0)['’]?s|(${DECADE_NAMES.join('|')})|(19\\d\\d|20[0-3]\\d))\\b`,
	'gi'
)
const SETTING_BEFORE = /\b(?:set|takes? place|during|back to)\b[\w\s]{0,16}$/i
const FIRST_DECADE_OF_1900S = 30

const yearsOf = ([, century, decade, name, year]: RegExpExecArray) => {
	if (year) return [Number(year)]
	const tens = name
		? FIRST_DECADE_OF_1900S + 10 * DECADE_NAMES.indexOf(name.toLowerCase())
		: Number(decade)
	const first = 100 * Number(century ?? (tens < FIRST_DECADE_OF_1900S ? 20 : 19)) + tens
	return [first, first + 9]
}

const findMedium = (text: string) => {
	const found = ANY_MEDIUM.exec(text)
	const before = text.slice(0, found?.index)
	if (!found || STORY_BEGINS.test(before)) return undefined
	const isRequested = isAllFraming(before) || REQUEST_BEFORE.test(before)
	if (ARTICLE_BEFORE.test(before) && !isRequested) return undefined
	const [word] = found
	const media = Object.keys(MEDIUM_WORDS) as Medium[]
	return { word, medium: media.find(each => new RegExp(`^${MEDIUM_WORDS[each]}$`, 'i').test(word)) }
}

const isDecade = (date: RegExpExecArray) => yearsOf(date).length > 1

/** Takes "a 90s film" out of a description, as things to prefer. `rest` is what is left. */
export const readHints = (text: string): Hints & { rest: string } => {
	const named = findMedium(text)
	const dates = [...text.matchAll(DATE)]
	const isSetting = ({ index }: RegExpExecArray) => SETTING_BEFORE.test(text.slice(0, index))
	const years = dates.filter(date => !isSetting(date)).flatMap(yearsOf)

	// A single year stays in the text, since it can be a title or a setting.
	let rest = text.replace(named?.word ?? '', '')
	for (const decade of dates.filter(isDecade)) {
		// Summaries mostly write a setting as "1980s", not as "80s" or "eighties".
		rest = rest.replace(decade[0], isSetting(decade) ? `${yearsOf(decade)[0]}s` : '')
	}
	return {
		medium: named?.medium,
		years: years.length > 0 ? { from: Math.min(...years), to: Math.max(...years) } : undefined,
		rest
	}
}
