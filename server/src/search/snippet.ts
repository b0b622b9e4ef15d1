import type { SearchResult } from '@tercet/contract'
import { sentencesOf } from '../catalogue/import/clean/text.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import { subjectsOf } from '../language/text/fields.ts'
import { contentWordsOf, termOf, WORD } from '../language/text/words.ts'
import { uniqueBy } from '../platform/lists.ts'
import { asSentence } from '../recommend/notes/prose.ts'
import type { Query } from './query.ts'
import { SYNONYM_WEIGHT, type QueryExpansion } from './queryExpansion.ts'

const LONGEST = 150
/** Characters kept before the first match, when a passage has to lose its beginning. */
const RUN_UP = 30
const MOST_LISTED = 5
/** A sentence says more than a list of the same words does. */
const LIST_WORTH = 0.6

type Snippet = Omit<SearchResult, 'work'>

/** Writes, for each result of a query, the passage that matched it best. */
export const createSnippets = (query: Query, expansion: QueryExpansion) => {
	const terms = query.isOnlyHints ? [] : query.terms
	const synonyms = terms.flatMap(({ term, rarity }) =>
		(expansion.get(term) ?? [])
			.filter(({ weight }) => weight >= SYNONYM_WEIGHT)
			.map(other => ({ term: other.term, rarity: (rarity * other.weight) / 2 }))
	)
	const rarities = new Map([...synonyms, ...terms].map(({ term, rarity }) => [term, rarity]))
	const initials = new Set(Array.from(rarities.keys(), term => term.slice(0, 2)))
	const termsIn = (text: string) =>
		contentWordsOf(text)
			.filter(word => initials.has(word.slice(0, 2)))
			.map(termOf)
			.filter(term => rarities.has(term))

	const worthOf = (text: string) =>
		[...new Set(termsIn(text))].reduce((sum, term) => sum + (rarities.get(term) ?? 0), 0)

	const highlightsIn = (text: string) =>
		[...text.matchAll(WORD)]
			.filter(([word]) => termsIn(word).length > 0)
			.map(({ 0: word, index }) => ({ start: index, end: index + word.length }))

	const shorten = (text: string) => {
		if (text.length <= LONGEST) return text
		const from = (at: number) => (at <= 0 ? text : `…${text.slice(text.indexOf(' ', at) + 1)}`)
		const cut = (rest: string) =>
			rest.length <= LONGEST ? rest : `${rest.slice(0, LONGEST).replace(/[\s,;:]+\S*$/, '')}…`
		const latest = text.length - LONGEST + 1
		const starts = [0, ...highlightsIn(text).map(({ start }) => Math.min(start - RUN_UP, latest))]
		return starts
			.map(at => cut(from(at)))
			.reduce((best, part) => (worthOf(part) > worthOf(best) ? part : best))
	}

	const listed = (lead: string, names: string[]) => {
		const matching = uniqueBy(names, name => termsIn(name).join()).filter(name => worthOf(name) > 0)
		const list = matching.slice(0, MOST_LISTED).join(', ')
		return { text: `${lead} ${list}`, worth: LIST_WORTH * worthOf(list) }
	}

	const bestPassage = (work: CatalogueWork) =>
		[
			...[work.summary, ...work.otherSummaries, asSentence(work.pitch ?? '')]
				.flatMap(sentencesOf)
				.map(text => ({ text, worth: worthOf(text) })),
			listed('Themes:', subjectsOf(work)),
			listed('By', work.creators),
			listed('With', work.cast),
			listed('Also called', work.alternativeTitles)
		].reduce((best, passage) => (passage.worth > best.worth ? passage : best), {
			text: work.summary,
			worth: 0
		}).text

	return (work: CatalogueWork): Snippet => {
		// When the title says it all, the opening of the summary tells most about the work.
		const named = termsIn(`${work.title} ${work.year}`)
		const isNamed = terms.every(({ term }) => named.includes(term))
		const snippet = shorten((isNamed ? work.summary : bestPassage(work)) || work.title)
		return { snippet, highlights: highlightsIn(snippet) }
	}
}
