import type { Lists } from '../../recommend/lists.ts'
import { type Dictionary, positionOf } from './dictionary.ts'

export const FULL_IMPACT = 255

/** A BM25 index over the rows of one catalogue snapshot. */
export interface TextIndex {
	workCount: number
	terms: Dictionary
	/** For each term, the rows that have it and, beside each, how much it counts there. */
	postings: Lists
	impacts: Uint8Array
	/** For each term, how many works have just that as a keyword or a subcategory. */
	timesSubject: Uint16Array
	/** The share of all mentions that are such subjects. */
	subjectShare: number
	/** Every word as the catalogue spells it. */
	spellings: Dictionary
	/** For each row, the logarithm of its length over a short record's. */
	logLengths: Float32Array
	/** For each row, as `nationalityIn` numbers them. */
	nationalities: Uint8Array
	titles: Dictionary
	titleRows: Int32Array
}

export const lookUp = (text: TextIndex, term: string) => {
	const { starts, values } = text.postings
	const position = positionOf(text.terms, term)
	const [start, end] = position === undefined ? [0, 0] : starts.subarray(position)
	const rows = values.subarray(start, end)
	const timesSubject = position === undefined ? 0 : (text.timesSubject[position] ?? 0)
	return {
		term,
		rows,
		impacts: text.impacts.subarray(start, end),
		rarity: Math.log1p((text.workCount - rows.length + 0.5) / (rows.length + 0.5)),
		timesSubject,
		/** 1 is usual. "Submarine" is often a keyword where it is mentioned; "evening" hardly ever. */
		subjectness: timesSubject && timesSubject / rows.length / text.subjectShare
	}
}

export type IndexedTerm = ReturnType<typeof lookUp>
