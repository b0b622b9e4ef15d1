import { normaliseTitle } from '../catalogue/names.ts'
import { startingWith } from '../language/text/dictionary.ts'
import type { TextIndex } from '../language/text/textIndex.ts'
import { isStopWord, WORD, wordsOf } from '../language/text/words.ts'

// Framing is how people ask, which says nothing of what they are asking for.

const FRAMING_PHRASE = new RegExp(
	String.raw`\b(?:${[
		"(?:i(?:['’]?m| am)? )?(?:looking for|trying to (?:find|remember))",
		'help me(?: find)?|(?:show|find|give) me|please|recommendations|suggestions',
		"i (?:think|believe|saw|read|watched|remember)|(?:i )?(?:can['’]?t|don['’]?t) remember",
		'(?:a few |some )?years ago|(?:early|mid|late)(?=[- ]+(?:to|or|$)|[- ]{2})',
		"(?<=['’]s )(?:best|greatest)(?= *$)",
		'maybe|possibly|probably|perhaps|(?:sort|kind) of',
		'plot|main character|protagonist|scenes?|at the end',
		'involving|featuring|starring|directed by|written by',
		'set (?:in|on|at|during)|t(?:akes?|aking|ook) place',
		'(?:revolv|cent(?:er|r))(?:es?|ed|ing|s)? (?:around|on)|(?:theme|subject|topic) of'
	].join('|')})\b`,
	'gi'
)

const REQUEST_WORDS = 'I’d want need like recommend suggest search find list know watch read'
const PRAISE_WORDS =
	'best good great greatest top rated classic popular famous decent nice favourite favorite'
const GENERIC_NOUNS = 'stories story works titles tales ones stuff things everything'
const CONNECTING_WORDS = `deal deals dealing explore explores exploring related relating concerning
	regarding discussing covering similar`

/** These are framing only before the first word that is not: "best heist films", but "his best friend". */
const LEADING_WORDS = new Set(
	[REQUEST_WORDS, PRAISE_WORDS, GENERIC_NOUNS, CONNECTING_WORDS].flatMap(wordsOf)
)

const isLeadingWord = (word: string) => isStopWord(word) || LEADING_WORDS.has(word)

export const removeFramingPhrases = (text: string) => text.replace(FRAMING_PHRASE, '')

export const isTitleStart = ({ titles }: TextIndex, text: string) =>
	startingWith(titles, normaliseTitle(text)).length > 0

/** Returns `text` unchanged if it is all framing, or if it starts a title, as "top gun" does. */
export const removeLeadingFraming = (textIndex: TextIndex, text: string) => {
	if (isTitleStart(textIndex, text)) return text
	const subject = [...text.matchAll(WORD)].find(([word]) => !wordsOf(word).every(isLeadingWord))
	return text.slice(subject?.index)
}

export const isAllFraming = (text: string) =>
	wordsOf(removeFramingPhrases(text)).every(isLeadingWord)
