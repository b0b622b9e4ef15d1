import type { CatalogueWork } from '../../catalogue/work.ts'
import { capitalised } from './prose.ts'

const LENGTH = { min: 55, max: 220 }
const CHARACTERS_READ = 900

const BETWEEN_SENTENCES =
	/ (?<=[.!?] )(?<!\b(?:\p{L}|Mrs?|Ms|Dr|St|Jr|Sr|Lt|Sgt|Capt|Col|Gen|Prof|Rev|Det|Mt|No|vs|Inc|Co)\. )/u

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|')})`
const anyWord = (words: string) => new RegExp(`\\b${anyOf(words)}\\b`, 'i')

const SELLING = anyWord(`best-?sell\\w+ awards? prize winning acclaimed edition isbn published
	masterpiece masterwork unforgettable riveting stunning directed starring sequel season episodes?`)
const CREDITS =
	/\bis an? \d{4}\b|\bstars \p{Lu}|\b(supporting (roles|actors)|cast includes|based on the)\b/u
const ABOUT_THE_BOOK = anyWord('novels? authors? books? series readers? classic beloved volume')

const CONTINUING = new RegExp(
	`^${anyOf(`And But Yet So Then Now Finally Soon However Instead Meanwhile Together Here There That
		These He She It They His Her Their Be Meet Join Welcome`)}\\b`
)
const STARTS_AFRESH =
	/^(In \d{4}|Set in|When \p{Lu}|The film (follows|tells)|\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+ is an? )/u
const NARRATING = anyWord('you your we our my')
const UNTIDY = /(?<!War )\bI\b|\p{Lu}{5}|["“”*[\]<>|\n]|--| [-.]|\.\.|…/u

/** Blurbs often open in mid-scene, so a book's premise must bring someone in before any pronoun. */
const INTRODUCES_SOMEONE = /\b[Aa]n? |\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+ (is|has|was)\b/u
const PRONOUN = anyWord('he she they his her')

const ACTOR_IN_BRACKETS = / \(\p{Lu}[^()]*\)/gu
const VERB_WITH_NO_SUBJECT = new RegExp(
	`^${anyOf(`Follows Tells Chronicles Presents Explores Depicts Recounts Describes Examines Traces
		Offers Centers Focuses Revolves`)}\\b`
)

/** The first sentence that tells the story, and none after it, since those may spoil it. */
const openingOf = (summary: string, isBook: boolean) => {
	const text = summary.slice(0, CHARACTERS_READ).replace(ACTOR_IN_BRACKETS, '')
	const isPreamble = (sentence: string) =>
		SELLING.test(sentence) || CREDITS.test(sentence) || (isBook && ABOUT_THE_BOOK.test(sentence))
	const opens = (sentence: string, place: number) =>
		!isPreamble(sentence) && (place === 0 || STARTS_AFRESH.test(sentence))
	const sentence = text.split(BETWEEN_SENTENCES, 3).find(opens) ?? ''
	return {
		sentence: capitalised(sentence.replace(/^In the film, /, '')),
		isWhole: sentence === text
	}
}

const standsAlone = (sentence: string, isBook: boolean) =>
	sentence.length >= LENGTH.min &&
	sentence.length <= LENGTH.max &&
	/^\p{Lu}.*\.$/u.test(sentence) &&
	![CONTINUING, NARRATING, UNTIDY].some(flaw => flaw.test(sentence)) &&
	(!isBook || INTRODUCES_SOMEONE.test(sentence.split(PRONOUN, 1).join()))

/** A sentence that sets up the story. A summary of one sentence is best: it was written for that. */
export const premiseOf = ({ summary, otherSummaries, medium }: CatalogueWork) => {
	const openings = [summary, ...otherSummaries]
		.map(text => openingOf(text, medium === 'book'))
		.filter(({ sentence }) => standsAlone(sentence, medium === 'book'))
	const best = openings.find(opening => opening.isWhole) ?? openings[0]
	return best?.sentence.replace(
		VERB_WITH_NO_SUBJECT,
		verb => `This ${medium} ${verb.toLowerCase()}`
	)
}
