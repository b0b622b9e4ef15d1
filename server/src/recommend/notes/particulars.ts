import type { CatalogueWork } from '../../catalogue/work.ts'
import { leadingCast, mainCreators } from '../kinship.ts'
import { genreNoun, mostTelling } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import { fewTopics, topicsOf } from './themeWords.ts'

// What can be said of a work that has no pitch.

const PREMISE_LENGTH = { min: 60, max: 190 }

const SENTENCE_END =
	/(?<!\b(?:\p{Lu}|Mrs?|Ms|Dr|St|Jr|Sr|Lt|Sgt|Capt|Col|Gen|Prof|Rev|Det|Mt|No|vs|Inc|Co))[.!?](?=\s|$)/u

/** Sales talk, credits and leftovers of formatting: none of it tells the story. */
const NOT_A_PREMISE =
	/best-?sell|award|prize|acclaim|edition|million|isbn|new york times|\b(novels?|authors?|books?|series|films?|movies?|readers?|classic|beloved|masterpiece|published|directed|starring|stars|sequel|volume|season|episodes?|you|your|we|our|my|me)\b|\bI\b|["“”*[\]<>|\n]|--|\.\.\.|…/i

const SHOUTING = /\p{Lu}{5}/u

const openingOf = (summary: string) => {
	const end = summary.slice(0, PREMISE_LENGTH.max + 1).search(SENTENCE_END) + 1
	return end >= PREMISE_LENGTH.min && end <= PREMISE_LENGTH.max ? summary.slice(0, end) : ''
}

/** The opening sentence of a summary, if one sets up the story. Later sentences may spoil it. */
export const premiseOf = (work: CatalogueWork) =>
	[work.summary, ...work.otherSummaries]
		.map(openingOf)
		.find(text => /^\p{Lu}.*\.$/u.test(text) && !NOT_A_PREMISE.test(text) && !SHOUTING.test(text))

const BY = { film: 'directed by', series: 'from', book: 'by' }

const lengthOf = ({ runtimeMin, seasons, pages }: CatalogueWork) => {
	if (pages) return `in ${pages} pages`
	if (seasons) return seasons === 1 ? 'in a single season' : `over ${seasons} seasons`
	return runtimeMin ? `in ${runtimeMin} minutes` : null
}

/** "a 1995 thriller about obsession, directed by…". It leaves out what `said` already holds. */
export const describeFromFacts = (work: CatalogueWork, said: string) => {
	const unsaid = (words: string[]) => words.filter(word => !said.includes(word))
	const noun = genreNoun(mostTelling(work.genres), work.medium)
	// A book's year may be that of an edition.
	const kind = withArticle(work.year && work.medium !== 'book' ? `${work.year} ${noun}` : noun)
	const topics = listOf(fewTopics(unsaid(topicsOf(work))))
	const creators = listOf(unsaid(mainCreators(work)))
	const stars = listOf(unsaid(leadingCast(work)).slice(0, 2))
	const length = lengthOf(work)
	const details = [
		stars && `with ${stars}`,
		topics && `touching on ${topics}`,
		length && `told ${length}`
	]
	return [creators ? `${kind} ${BY[work.medium]} ${creators}` : kind, ...details]
		.filter(Boolean)
		.slice(0, 3)
		.join(', ')
}
