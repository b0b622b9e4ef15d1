import { countCharacters } from '@tercet/contract'

// `toLocaleString` builds a formatter on every call.
const COUNT_FORMAT = new Intl.NumberFormat('en-GB')

export const formatCount = (count: number) => COUNT_FORMAT.format(count)

export const counted = (count: number, one: string, many = `${one}s`) =>
	`${formatCount(count)} ${count === 1 ? one : many}`

const NO_BREAK_SPACE = '\u00a0'
/** A longer fact may not fit on one line at the largest text size. */
const MAX_UNBROKEN_LENGTH = 12

export const preventLineBreaks = (text: string) => text.replaceAll(' ', NO_BREAK_SPACE)

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/
/** The left-to-right mark keeps the line's direction when the isolate is at its start. */
const ISOLATE_START = '\u200e\u2068'
const ISOLATE_END = '\u2069'

/** Stops right-to-left `text` from reordering the words and numbers around it. */
export const isolateDirection = (text: string) =>
	RIGHT_TO_LEFT_CHARACTER.test(text) ? ISOLATE_START + text + ISOLATE_END : text

/** Joins the facts that are known: "2016 · 1 h 56 min". A line never breaks inside a short one. */
export const dotted = (...facts: (string | number | false | null | undefined)[]) =>
	facts
		.filter(Boolean)
		.map(String)
		.map(fact => (fact.length <= MAX_UNBROKEN_LENGTH ? preventLineBreaks(fact) : fact))
		.map(isolateDirection)
		.join(' · ')

/** The hint under a text field: its minimum length until that is met, then its character count. */
export const formatLengthHint = (text: string, { min, max }: { min: number; max: number }) => {
	const length = countCharacters(text)
	return length < min
		? `At least ${min} characters`
		: `${formatCount(length)} of ${formatCount(max)} characters`
}
