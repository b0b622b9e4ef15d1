import { stripVTControlCharacters } from 'node:util'
import he from 'he'

const withoutTags = (html: string) =>
	html.replace(/<\/?(br|p|div|li|blockquote)\b[^<>]*>/gi, ' ').replace(/<\/?[a-z][^<>]*>/gi, '')

const ODD_SPACE = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu

/** Plain text on one line. Entities are decoded last and once, so an escaped tag stays text. */
export const plainText = (text: string) =>
	stripVTControlCharacters(/[<&]/.test(text) ? he.decode(withoutTags(text)) : text)
		.replace(ODD_SPACE, ' ')
		.trim()

const SENTENCE_BREAK =
	/ (?<=[.!?]["”’]? )(?<!\b(?:[A-Z]|Mrs?|Ms|Dr|St|Jr|Sr|Bros|Inc|Co|Lt|Col|Gen|Sgt|Capt|Rev|Prof|Det|Maj|Gov|Sen|Mt|Ft|Vol|No|vs?)\. )(?=["“]?[\p{Lu}\d])/u

// Intl.Segmenter would end a sentence at each initial of a name.
export const sentencesOf = (text: string) => text.split(SENTENCE_BREAK)

const NO_SUMMARY =
	/^(none|n\/a|no (marketing blurb|(overview|description|summary|synopsis)\b.{0,20})|add a plot|coming soon)\W*$/i

const CATALOGUER_NOTE =
	/(^|<br ?\/?>)(?:(?!<br).){0,160}(librarian['’]?s? note|alternat(iv)?e cover|\bISBN)(?:(?!<br).){0,600}(?=<br|$)/gi

const SALES_TALK =
	/best-?sell|\b(winner of|award-winning|prize-winning|copies (sold|in print)|million copies|major motion picture|this (\w+ ){0,3}edition|(new|an) introduction (and notes )?by|first printing|paperback|hardcover|all rights reserved)\b|^(reprint|reissue|original|from the \w+( \w+)? edition)\b/i

/** Where a source dropped a line break. Each case matches only what cannot be one English word. */
const MISSING_SPACE = new RegExp(
	[
		'[a-z]{2}[.!?](?=[A-Z][a-z])',
		'\\b(?:whose|their|they)(?=[a-z]{3})',
		'\\b(?:and|by|for|in|of|on|that|to|was|with)(?=the\\b)',
		'[a-z]{3}(?=(?:that|their|whose)\\b)'
	].join('|'),
	'g'
)

/** A description without its markup or placeholder, and with missing spaces restored. */
export const cleanSummary = (description: string) => {
	const text = plainText(description.replace(CATALOGUER_NOTE, ''))
		.replace(/\s?\.{0,3}\s?See full (summary|synopsis).*$/, '…')
		.replace(MISSING_SPACE, '$& ')
	return NO_SUMMARY.test(text) ? '' : text
}

/** A publisher's blurb without the sentences that only sell it. Search still gets those. */
export const readBlurb = (blurb = '') => {
	const sentences = sentencesOf(blurb)
	const isSelling = (sentence: string) => sentence.length < 240 && SALES_TALK.test(sentence)
	const story = sentences.filter(sentence => !isSelling(sentence)).join(' ')
	return story.length < 100 || story === blurb
		? { summary: blurb }
		: { summary: story, otherSummaries: [sentences.filter(isSelling).join(' ')] }
}
