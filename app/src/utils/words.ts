export const counted = (count: number, one: string, many = `${one}s`) =>
	`${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`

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
		.join(`${NO_BREAK_SPACE}· `)
