import type { CatalogueWork } from '../catalogue/work.ts'
import { subjectsOf } from '../language/text/fields.ts'
import { phraseOf } from '../language/text/words.ts'
import { genreNoun, mostTelling } from '../recommend/notes/genreWords.ts'
import { capitalised, listOf, withArticle } from '../recommend/notes/prose.ts'
import type { NoteSubject } from '../recommend/notes/reason.ts'
import { tellingTone, topicsOf } from '../recommend/notes/themeWords.ts'
import type { Understanding } from './understanding.ts'

const MOST_TONES = 2

const subjectInWords = ({ keywords }: Understanding, work: CatalogueWork) => {
	const isAskedFor = (subject: string) =>
		keywords.some(({ term }) => phraseOf(subject).includes(` ${term} `))
	const topics = topicsOf(work)
	const tags = subjectsOf(work).filter(isAskedFor)
	// Any plural can follow "about", where "about candle" cannot.
	const plural = keywords.find(
		({ term, words }) => words.endsWith('s') && tags.some(tag => phraseOf(tag) === ` ${term} `)
	)
	const [topic, tag] = [topics.find(isAskedFor) ?? plural?.words, tags[0]]
	if (topic ?? tag)
		return { words: topic ? ` about ${topic}` : `, tagged “${tag}”`, isAskedFor: true }
	return { words: topics[0] ? ` about ${topics[0]}` : '', isAskedFor: false }
}

/** "A warm and gentle comedy about friendship". Every word of it is one of the work's own labels. */
export const writeMoodReason = (mood: Understanding, { work, liked: [liked] }: NoteSubject) => {
	const telling = work.tones.filter(tone => tellingTone([tone]))
	const wanted = [...mood.tones.keys()].filter(tone => telling.includes(tone))
	const tones = wanted.length > 0 ? wanted.slice(0, MOST_TONES) : telling.slice(0, 1)
	const genre = [...mood.genres.keys()].find(id => work.genres.includes(id))
	const noun = genreNoun(genre ?? mostTelling(work.genres), work.medium)
	const kind = capitalised(withArticle(`${listOf(tones)} ${noun}`.trim()))

	const subject = subjectInWords(mood, work)
	return liked && !subject.isAskedFor
		? `${kind}, since you liked ${liked.title}`
		: kind + subject.words
}
