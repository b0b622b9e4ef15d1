import type { CatalogueWork } from '../../catalogue/work.ts'

const LENGTH = { min: 65, max: 210 }

const SENTENCE_END =
	/(?<!\b(?:\p{L}|Mrs?|Ms|Dr|St|Jr|Sr|Lt|Sgt|Capt|Col|Gen|Prof|Rev|Det|Mt|No|vs|Inc|Co))[.!?](?=\s|$)/u

const anyWord = (words: string) => new RegExp(`\\b(${words.trim().split(/\s+/).join('|')})\\b`, 'i')

/** A sentence with any of these is selling, crediting or continuing something, not setting it up. */
const FLAWS = [
	anyWord(`best-?sell\\w+ awards? prize acclaimed edition isbn published masterpiece masterwork
		unforgettable remarkable incredible gripping riveting stunning directed starring stars sequel
		season episodes? you your we our my`),
	/^(And|But|Yet|So|Then|Now|Finally|Soon|However|Instead|Meanwhile|Here|There|That|These|He|She|It|They|His|Their|Be|Meet|Join|Welcome)\b/,
	/\bis an? \d{4}\b|(?<!War )\bI\b|\p{Lu}{5}|["“”*[\]<>|\n]|--| - |\.\.\.|…/u
]

/** A blurb is often quoted from its middle, or talks about the book and not the story. */
const BLURB_FLAW = anyWord('they novels? authors? books? series readers? classic beloved volume')
const INTRODUCES_SOMEONE = /\b[Aa]n? |\p{Lu}\p{Ll}+ \p{Lu}\p{Ll}+ (is|has|was)\b/u

const ACTOR_IN_BRACKETS = / \(\p{Lu}[^()]*\)/gu
const VERB_WITH_NO_SUBJECT =
	/^(Follows|Tells|Chronicles|Presents|Explores|Depicts|Recounts|Describes|Examines|Traces|Offers|Centers|Focuses|Revolves)\b/

const openingOf = (summary: string) => {
	const text = summary.slice(0, 2 * LENGTH.max).replace(ACTOR_IN_BRACKETS, '')
	const sentence = text.slice(0, text.search(SENTENCE_END) + 1)
	return { sentence, isWhole: sentence === text }
}

const setsUpStory = (sentence: string, { medium }: CatalogueWork) =>
	sentence.length >= LENGTH.min &&
	sentence.length <= LENGTH.max &&
	/^\p{Lu}.*\.$/u.test(sentence) &&
	!FLAWS.some(flaw => flaw.test(sentence)) &&
	(medium !== 'book' || (INTRODUCES_SOMEONE.test(sentence) && !BLURB_FLAW.test(sentence)))

/**
 * The opening sentence of one of a work's summaries, since later ones may spoil it. A summary of one
 * sentence is best: it was written to stand alone.
 */
export const premiseOf = (work: CatalogueWork) => {
	const openings = [work.summary, ...work.otherSummaries]
		.map(openingOf)
		.filter(({ sentence }) => setsUpStory(sentence, work))
	const best = openings.find(opening => opening.isWhole) ?? openings[0]
	return best?.sentence.replace(
		VERB_WITH_NO_SUBJECT,
		verb => `This ${work.medium} ${verb.toLowerCase()}`
	)
}
