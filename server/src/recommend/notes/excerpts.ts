import { sentencesOf } from '../../catalogue/import/clean/text.ts'
import { capitalised } from './prose.ts'

// Cuts and joins the opening sentences of a summary into single sentences that fit a note.

export const EXCERPT_LENGTH = { min: 50, short: 80, usual: 190, max: 245 }
const CHARACTERS_READ = 700

const EPIGRAPH = /^['"“‘].{20,300}?[.!?…]['"”’] (?=\p{Lu})/u
const UPPER_CASE_HEADING = /(?<=^|[.!?] )(?:\p{Lu}+ ){3,}(?=\p{Lu}\p{Ll})/gu
const ASIDE = / \([^()]*\)/g
const DASH = / ?(?:[—―]|--) ?| [–-] /g
const PREFACE =
	/^(?:In the film|In this [^,]+|(?:Based on|In the tradition of) [^,]+), (?=an? |the |\p{Lu})|^It is (?=the story of)/u
const PLOT_SUBJECT =
	/^(?:It|(?:Starring|Directed by|Written by|Based on) .+?, (?:it|the film)) (?=follows|tells|narrates|depicts|is about)/

/** Where a long sentence can stop and still be one. A dash that closes an aside is excluded. */
const AFTERTHOUGHT =
	/(?<!—.*) — (?!.*—)|; | ?(?:\.\.\.|…) ?(?=\p{L})|(?<!not only.*), but (?=(?:s?he|they|it|his|her|an?|the|when|after|as|then|soon|now|just)\b|\p{Lu})|, (?:only to|all while) /gu
/** Cutting here loses part of the premise, so it is only for a sentence that cannot fit otherwise. */
const FINAL_CLAUSE =
	/, (?:though|and (?:s?he|they|soon)) |, (?:where|which|while|including) (?=[^,]*$)/g
const SHORTEST_CUT = 70

const cutSentence = (sentence: string, boundary: RegExp, maxLength: number) => {
	if (sentence.length <= maxLength) return sentence
	const cut = Array.from(sentence.matchAll(boundary), ({ index }) => index).findLast(
		index => index >= SHORTEST_CUT && index < EXCERPT_LENGTH.max
	)
	return cut ? `${sentence.slice(0, cut).replace(/,$/, '')}.` : sentence
}

const shortenSentence = (sentence: string) =>
	cutSentence(
		cutSentence(sentence, AFTERTHOUGHT, EXCERPT_LENGTH.usual),
		FINAL_CLAUSE,
		EXCERPT_LENGTH.max
	)

const CONTRAST = /^(?:But|Yet),? /
const CONTINUATION =
	/^(?=.{35})(?:He|She|His|Her|(?:An?|One|Then|Now)(?=.*\b(?:s?he|they|him|his|her|their)\b))\b/

/** A set-up is joined to the contrast that follows it, and a short one to more about its subject. */
const joinSentences = (first: string, second: string) => {
	if (!/ .* .*[^.]\.$/.test(first) || first.length + second.length >= EXCERPT_LENGTH.usual)
		return ''
	const clause = first.slice(0, -1)
	if (CONTRAST.test(second) && !first.includes(' but '))
		return clause + second.replace(CONTRAST, ', but ')
	if (first.length >= EXCERPT_LENGTH.short || /[;:]/.test(first + second)) return ''
	return CONTINUATION.test(second)
		? `${clause}; ${second.replace(CONTINUATION, word => word.toLowerCase())}`
		: ''
}

/** The first `sentenceCount` sentences. `joined` is empty unless the next sentence continues it. */
export const listExcerpts = (summary: string, sentenceCount: number) => {
	const text = summary
		.slice(0, CHARACTERS_READ)
		.replace(EPIGRAPH, '')
		.replace(UPPER_CASE_HEADING, '')
		.replaceAll(' . . . ', '… ')
		.replace(ASIDE, '')
		.replace(DASH, ' — ')
	const sentences = sentencesOf(text)
	return sentences.slice(0, sentenceCount).map((whole, index) => {
		const sentence = capitalised(whole.replace(PLOT_SUBJECT, '').replace(PREFACE, ''))
		return {
			alone: shortenSentence(sentence),
			joined: joinSentences(sentence, sentences[index + 1] ?? '')
		}
	})
}
