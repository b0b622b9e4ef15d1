import { mayContinue } from '../../catalogue/merge/summaries.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { EXCERPT_LENGTH, listExcerpts } from './excerpts.ts'
import { oncePerWork } from './oncePerWork.ts'
import { capitalised, withArticle } from './prose.ts'
import { isSlogan, rateAppeal, standsAlone, tellsStory } from './quotable.ts'

/** Only the start of a summary is read, since the rest may spoil the story. */
const SENTENCES_READ = { film: 2, series: 2, book: 6 }
/** A summary of one sentence was written to stand alone. */
const SOLE_SENTENCE_BONUS = 2
/** The appeal that an excerpt loses for each sentence of the story, or slogan, before it. */
const PENALTIES = { sentence: 1.25, slogan: 0.5 }

const PLOT_VERB = /\b(?:follows|tells|narrates|depicts|about|cent(?:er|re)s|revolves|set in)\b/i

const rateExcerpts = (summary: string, work: CatalogueWork) => {
	const excerpts = listExcerpts(summary, SENTENCES_READ[work.medium])
	const bonus = excerpts.length === 1 ? SOLE_SENTENCE_BONUS : 0
	const rated: { sentence: string; appeal: number }[] = []
	let penalty = 0
	for (const [index, { alone, joined }] of excerpts.entries()) {
		const isOpening = penalty === 0
		const sentence = [joined, alone].find(
			choice =>
				choice.length >= EXCERPT_LENGTH.min &&
				choice.length <= EXCERPT_LENGTH.max &&
				standsAlone({ sentence: choice, summary, isOpening }, work)
		)
		// What follows a film's credits is mostly its making and reception.
		const followsCredits = work.medium === 'film' && index > 0 && isOpening
		if (sentence && (!followsCredits || PLOT_VERB.test(sentence))) {
			const isLong = sentence.length > EXCERPT_LENGTH.usual
			rated.push({ sentence, appeal: rateAppeal(sentence) + bonus - penalty - Number(isLong) })
			// A synopsis, unlike a blurb, puts the premise first.
			if (work.medium !== 'book' && sentence.length >= EXCERPT_LENGTH.short) break
		}
		if (tellsStory(alone, work)) penalty += isSlogan(alone) ? PENALTIES.slogan : PENALTIES.sentence
	}
	return rated
}

const listNames = (text: string) => text.match(/(?<=\p{Ll},? )\p{Lu}\p{Ll}{3,}/gu) ?? []

/** A shop can attach another book's blurb to an edition. Such a blurb shares no name with the rest. */
const describesOtherBook = (blurb: string, { medium, title, summary, creators }: CatalogueWork) => {
	const names = listNames(blurb)
	const known = [title, summary, ...creators].join(' ')
	return medium === 'book' && names.length > 1 && !names.some(name => known.includes(name))
}

const listQuotableSummaries = (work: CatalogueWork) => [
	work.summary,
	...work.otherSummaries
		.slice(mayContinue(work) ? 1 : 0)
		.filter(summary => !describesOtherBook(summary, work))
]

const VERB_WITH_NO_SUBJECT =
	/^(Follow|Explore|Track(?=s? the)|(?:I(?=s about)|Tell|Chronicle|Present|Portray|Depict|Narrate|Recount|Relate|Retell|Describe|Discusse|Examine|Trace|Offer|Center|Focuse|Revolve)(?=s))s?\b/
const NOUN_WITH_NO_ARTICLE =
	/^(?:(?!An? |The |This )\p{Lu}\p{Ll}+ (?:drama|comedy|series|sitcom)|Drama|Comedy|Documentary|Series|Sitcom|Story|Tale)(?= (?:about|of|set|following) )/u

/** Listings drop the subject ("Follows a widow") or the article ("Drama about a widow"). */
const completeSentence = (sentence: string, { medium }: CatalogueWork) =>
	sentence
		.replace(VERB_WITH_NO_SUBJECT, (_, verb: string) => `This ${medium} ${verb.toLowerCase()}s`)
		.replace(NOUN_WITH_NO_ARTICLE, noun => capitalised(withArticle(noun.toLowerCase())))

/** The sentence, from the start of one of its summaries, that best sets up the story. */
export const premiseOf = oncePerWork(work => {
	const [best] = listQuotableSummaries(work)
		.flatMap(summary => rateExcerpts(summary, work))
		.sort((a, b) => b.appeal - a.appeal)
	return best && best.appeal >= 0 ? completeSentence(best.sentence, work) : undefined
})

/** What a note says of the work itself, unless it falls back on plain facts. */
export const particularOf = (work: CatalogueWork) => work.pitch ?? premiseOf(work) ?? ''

const normalisePhrase = (words: string) =>
	words
		.replace(/^tale of |( story|s)$/g, '')
		.replaceAll('-', ' ')
		.toLowerCase()

export const isUnsaid = (words: string, work: CatalogueWork) =>
	!normalisePhrase(particularOf(work)).includes(normalisePhrase(words))
