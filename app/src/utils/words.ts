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

/** Joins the facts that are known: "2016 · 1 h 56 min". A line never breaks inside a short one. */
export const dotted = (...facts: (string | number | false | null | undefined)[]) =>
	facts
		.filter(Boolean)
		.map(String)
		.map(fact => (fact.length <= MAX_UNBROKEN_LENGTH ? preventLineBreaks(fact) : fact))
		.join(' · ')

/** The hint under a text field: its minimum length until that is met, then its character count. */
export const formatLengthHint = (text: string, { min, max }: { min: number; max: number }) => {
	const length = countCharacters(text)
	return length < min
		? `At least ${min} characters`
		: `${formatCount(length)} of ${formatCount(max)} characters`
}
