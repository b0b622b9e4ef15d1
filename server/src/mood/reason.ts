import type { Tone } from '@tercet/contract'
import type { CatalogueWork } from '../catalogue/work.ts'
import { subjectsOf } from '../language/text/fields.ts'
import { nationalityOf } from '../language/text/nationalities.ts'
import { phraseOf } from '../language/text/words.ts'
import { genreNoun, mostTelling } from '../recommend/notes/genreWords.ts'
import { capitalised, listOf, withArticle } from '../recommend/notes/prose.ts'
import type { NoteSubject } from '../recommend/notes/reason.ts'
import { tellingTone, topicsOf } from '../recommend/notes/themeWords.ts'
import type { Understanding } from './understanding.ts'

const MOST_TONES = 2
/** "A funny comedy" says nothing. */
const SAID_BY_THE_GENRE: Tone[] = ['funny', 'romantic', 'scary']

const creditOf = ({ medium, creators: [creator], cast: [star] }: CatalogueWork) => {
	if (creator) return ` ${medium === 'book' ? 'by' : 'from'} ${creator}`
	return star ? ` with ${star}` : ''
}

const subjectInWords = ({ keywords }: Understanding, work: CatalogueWork) => {
	const isAskedFor = (subject: string) =>
		keywords.some(({ term }) => phraseOf(subject).includes(` ${term} `))
	const topics = topicsOf(work)
	const tags = subjectsOf({ ...work, countries: [] }).filter(isAskedFor)
	// Any plural can follow "about", where "about candle" cannot.
	const plural = keywords.find(
		({ term, words }) => words.endsWith('s') && tags.some(tag => phraseOf(tag) === ` ${term} `)
	)
	const [topic, tag] = [topics.find(isAskedFor) ?? plural?.words, tags[0]]
	if (topic ?? tag)
		return { words: topic ? ` about ${topic}` : `, tagged “${tag}”`, isAskedFor: true }
	return { words: topics[0] ? ` about ${topics[0]}` : creditOf(work), isAskedFor: false }
}

/** "A warm and gentle comedy about friendship". Every word of it is in the work's own record. */
export const writeMoodReason = (mood: Understanding, { work, liked: [liked] }: NoteSubject) => {
	const telling = work.tones.filter(tone => tellingTone([tone]))
	const wanted = [...mood.tones.keys()].filter(
		tone => work.tones.includes(tone) && !SAID_BY_THE_GENRE.includes(tone)
	)
	const tones = wanted.length > 0 ? wanted.slice(0, MOST_TONES) : telling.slice(0, 1)
	const genre = [...mood.genres.keys()].find(id => work.genres.includes(id))
	const noun = genreNoun(genre ?? mostTelling(work.genres), work.medium)
	const origin = nationalityOf(work).filter(name =>
		mood.keywords.some(({ words }) => words === name.toLowerCase())
	)
	const kind = capitalised(withArticle([listOf(tones), ...origin, noun].join(' ').trim()))

	const subject = subjectInWords(mood, work)
	return liked && !subject.isAskedFor
		? `${kind}, since you liked ${liked.title}`
		: kind + subject.words
}
