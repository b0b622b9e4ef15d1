import type { Medium } from '@tercet/contract'
import type { Library } from '../language/language.ts'
import { findNamedWork } from '../language/namedWork.ts'
import { mediumOf } from '../recommend/workIndex.ts'
import { isAllFraming, isTitleStart } from './framing.ts'
import { readHints } from './hints.ts'

export interface Comparison {
	workId: string
	/** The medium of the works to find. */
	medium: Medium
}

/**
 * Reads a `text` that asks only for works like a named one, such as "films like Inception". Returns
 * undefined if `text` has more detail, which makes it a description, or is itself a title.
 */
export const readComparison = (
	library: Library,
	text: string,
	mediumFilter?: Medium
): Comparison | undefined => {
	if (isTitleStart(library.text, text)) return undefined
	const named = findNamedWork(library, text)
	if (!named || !isAllFraming(readHints(named.remainder).rest)) return undefined

	const { index } = library
	const medium = mediumFilter ?? readHints(named.prefix).medium
	const [bestKnownRow = 0] = named.rows
	const row = named.rows.find(each => mediumOf(index, each) === medium) ?? bestKnownRow
	return { workId: index.ids[row] ?? '', medium: medium ?? mediumOf(index, row) }
}
