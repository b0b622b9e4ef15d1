export const counted = (count: number, one: string, many = `${one}s`) =>
	`${count.toLocaleString('en-GB')} ${count === 1 ? one : many}`

/** Joins the facts that are known: "2016 · 1 h 56 min". */
export const dotted = (...facts: (string | number | false | null | undefined)[]) =>
	facts.filter(Boolean).join(' · ')
