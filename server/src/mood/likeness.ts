import type { Catalogue } from '../catalogue/catalogue.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import type { Library } from '../language/language.ts'
import { findNamedWork } from '../language/namedWork.ts'
import type { Reading } from './reading.ts'
import { isNegative } from './refusals.ts'

/** Less than a wish in words, so that "like Fargo but gentler" is gentle first. */
const LIKENESS_WEIGHT = 0.8

const toReading = ({ genres, tones, summary }: CatalogueWork): Reading => ({
	kind: 'wish',
	text: summary,
	senses: [{ sense: { genres, tones, sayings: [] }, quoted: [], weight: LIKENESS_WEIGHT }],
	keywords: []
})

/** Reads "something like Amélie" as a wish for that work's genres and tones, unless it is negated. */
export const readLikeness = async (library: Library, catalogue: Catalogue, text: string) => {
	const named = findNamedWork(library, text)
	if (!named) return { readings: [], namedIds: [], remainder: text }

	const namedIds = named.rows.flatMap(row => library.index.ids[row] ?? [])
	const lastClause = named.prefix.replace(/.*[,.;!?]/s, '').toLowerCase()
	const works = await catalogue.read(isNegative(lastClause) ? [] : namedIds.slice(0, 1))
	return { readings: Array.from(works.values(), toReading), namedIds, remainder: named.remainder }
}
