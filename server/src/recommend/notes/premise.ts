import { sentencesOf } from '../../catalogue/import/clean/text.ts'
import { mayContinue } from '../../catalogue/merge/summaries.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { oncePerWork } from './oncePerWork.ts'
import { capitalised } from './prose.ts'
import { appealOf, standsAlone } from './quotable.ts'

const LENGTH = { min: 50, usual: 190, max: 245 }
/** Only the start of a summary is read, since the rest may spoil the story. */
const SENTENCES_READ = { film: 2, series: 2, book: 4 }
const CHARACTERS_READ = 700

const ASIDE = / \([^()]*\)/g
const PREFACE =
	/^(?:In the film|In this [^,]+|Based on [^,]+), (?=an? |the |\p{Lu})|^It (?=follows|tells)/u
const TURN = /^(?:But|Yet),? /
const VERB_WITH_NO_SUBJECT =
	/^(Follow|Explore|(?:Tell|Chronicle|Present|Portray|Depict|Recount|Relate|Retell|Describe|Examine|Trace|Offer|Center|Focuse|Revolve)(?=s))s?\b/
const DASH = / ?(?:[—―]|--) ?| [–-] /g
/** Where a long sentence can stop and still be one. A dash that closes an aside is no such place. */
const AFTERTHOUGHT =
	/(?<!—.*) — (?!.*—)|; | ?(?:\.\.\.|…) ?(?=\p{L})|(?<!not only.*), but (?=(?:s?he|they|it|his|her|an?|the|when|after|as|then|soon|now|just)\b|\p{Lu})|, (?:only to|all while) /gu
const SHORTEST_CUT = 70

const shortened = (sentence: string) => {
	if (sentence.length <= LENGTH.usual) return sentence
	const cut = Array.from(sentence.matchAll(AFTERTHOUGHT), ({ index }) => index).findLast(
		index => index >= SHORTEST_CUT && index < LENGTH.max
	)
	return cut ? `${sentence.slice(0, cut).replace(/,$/, '')}.` : sentence
}

/** The turn that a set-up leads to is often a sentence of its own. */
const withTurn = (sentences: string[]) => {
	const [first = '', second = '', ...rest] = sentences
	if (!first.endsWith('.') || !TURN.test(second) || first.length + second.length >= LENGTH.usual)
		return sentences
	return [first.slice(0, -1) + second.replace(TURN, ', but '), ...rest]
}

const openingsOf = (summary: string, work: CatalogueWork) => {
	const text = summary.slice(0, CHARACTERS_READ).replace(ASIDE, '').replace(DASH, ' — ')
	const sentences = withTurn(sentencesOf(text))
	// A summary of one sentence was written to stand alone.
	const bonus = sentences.length === 1 ? 2 : 0
	return sentences.slice(0, SENTENCES_READ[work.medium]).flatMap((whole, place) => {
		const sentence = capitalised(shortened(whole.replace(PREFACE, '')))
		const fits = sentence.length >= LENGTH.min && sentence.length <= LENGTH.max
		if (!fits || !standsAlone(sentence, place, work)) return []
		const isLong = sentence.length > LENGTH.usual
		return { sentence, appeal: appealOf(sentence) + bonus - place - Number(isLong) }
	})
}

/** The sentence, from the start of one of its summaries, that best sets up the story. */
export const premiseOf = oncePerWork(work => {
	const { summary, otherSummaries, medium } = work
	const [best] = [summary, ...otherSummaries.slice(mayContinue(work) ? 1 : 0)]
		.flatMap(text => openingsOf(text, work))
		.sort((a, b) => b.appeal - a.appeal)
	if (!best || best.appeal < 0) return undefined
	return best.sentence.replace(
		VERB_WITH_NO_SUBJECT,
		(_, verb: string) => `This ${medium} ${verb.toLowerCase()}s`
	)
})

/** What a note says of the work itself, unless it falls back on plain facts. */
export const particularOf = (work: CatalogueWork) => work.pitch ?? premiseOf(work) ?? ''

const plain = (words: string) => words.replace(/^tale of |( story|s)$/g, '').replaceAll('-', ' ')

export const isUnsaid = (words: string, work: CatalogueWork) =>
	!plain(particularOf(work)).includes(plain(words))
