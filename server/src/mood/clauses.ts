import { contentWordsOf, isStopWord, wordsOf } from '../language/text/words.ts'
import { isNegative, NEGATION, NO_REFUSAL, normalizeRefusals, NOT } from './refusals.ts'

export interface Clause {
	text: string
	/** What its grammar suggests: "I want…", "I feel…" or "…about dogs". */
	form?: 'wish' | 'feeling' | 'subject'
	/** The things named after a "no", "not" or "nothing too". */
	negated: string[]
}

/** Examples say "child" for every age up to eleven. The lookbehinds exclude "twenty-five". */
const YOUNG_CHILD =
	/(?<![\w-])(?<!ty )(?:(?:\d|1[01]|two|three|four|five|six|seven|eight|nine|ten|eleven)[- ]years?[- ]old|toddler)s?\b/g
const FILLER =
	/\b(?:want\w*|need|fancy|feel(?:ing)? like|like|in the mood|looking|a fan|keen|handle|face|stand|take|deal|cope|stomach|watch\w*|read\w*|see|makes?|going|give|keeps?|leave|overly|super|remotely|anything|anymore|please|thanks|tonight|today|right now|stuff|things?|films?|movies?|shows?|books?|series)\b/g

const ASKS = String.raw`(?:i(?:'d| would)? )?(?:just |really )?(?:want|wanna|need|fancy|crave|craving)|i(?:'d| would) (?:like|love)|(?:give|show|make|take|tell) me|bring on|(?:i'?m )?(?:looking|in the mood|up) for|i'?m (?:after|into)|something`
const MEDIUM_NOUN = '(?:film|movie|series|show|book|novel|story)s?'
const WISH = new RegExp(String.raw`\b(?:${ASKS}|feel(?:ing)? like|mood|${MEDIUM_NOUN})\b`)
const FEELING =
	/\b(?:i'?m|i am|i'?ve|we'[rv]e|i was|i feel|feeling|(?:i|we) (?:had|got|just|keep|miss)|had an?|been|my|our|day|week|today|yesterday|tomorrow)\b/

/** Matches the "about" of "a film about dogs", but not that of "worried about work". */
const SUBJECT_START = new RegExp(
	String.raw`(?<=^\s*|\b(?:\w+thing|${MEDIUM_NOUN}|learn|to read) (?:\w+ )?)about (?!to )`
)

const BREAK =
	/[.!?;:,()\n…—–]+|\s-\s|\b(?:but|though|although|because|instead|so(?= i\b| no| some))\b/
const FRESH_START = new RegExp(
	String.raw`(?<!\b(?:i|i'm|we|not) )\bjust\b(?! (?:${ASKS}))|(?<=\bless [\w -]+) more |\band\b(?= (?:i|${ASKS}|an?|lots|plenty|has|is|with)\b)|(?<!(?:${NOT}|\bi|'d|would|just|really|want|need|fancy|like|love|for|with|me|watch|read)) (?=(?:${ASKS})\b)`
)

const hasWords = (text: string) => contentWordsOf(text).length > 0

const plain = (text: string): Clause => {
	const clause = { text: text.trim(), negated: [] }
	if (WISH.test(text)) return { ...clause, form: 'wish' }
	return FEELING.test(text) ? { ...clause, form: 'feeling' } : clause
}

const splitAtSubject = (text: string): Clause[] => {
	const start = text.search(SUBJECT_START)
	if (start === -1) return [plain(text)]
	return [
		plain(text.slice(0, start)),
		{ text: text.slice(start).trim(), form: 'subject', negated: [] }
	]
}

const splitAtNegation = (text: string): Clause[] => {
	const found = NO_REFUSAL.test(text) ? null : NEGATION.exec(text)
	if (!found) return splitAtSubject(text)
	const negated = text
		.slice(found.index)
		.split(new RegExp(String.raw`${NEGATION.source}|\b(?:n?or|and)\b|/`))
		.map(thing => contentWordsOf(thing.replace(FILLER, '')).join(' '))
		.filter(Boolean)
	return [
		...splitAtSubject(text.slice(0, found.index)),
		{ text: text.slice(found.index).trim(), negated }
	]
}

/** Somebody's news, unlike a string of nouns or a question, deserves the closest guess. */
export const isStatement = (text: string) =>
	/^(?!wh|how ).*\b(?:i|me|we|he|she|they|is|are|was|were|has|have)\b/.test(text)

const MIN_WORD_LIST_LENGTH = 4

/** True for several words with no article, preposition or conjunction to join them. */
export const isWordList = (text: string) => {
	const words = wordsOf(text)
	return words.length >= MIN_WORD_LIST_LENGTH && !words.some(isStopWord)
}

const partsOf = (mood: string) =>
	normalizeRefusals(mood.toLowerCase().replaceAll('’', "'").replace(YOUNG_CHILD, 'child'))
		.split(BREAK)
		.flatMap(part => part.split(FRESH_START))
		.flatMap(splitAtNegation)
		.filter(({ text }) => hasWords(text))

const FRAMING = new RegExp(
	String.raw`\b(?:(?!make|take)(?:${ASKS})|(?:i )?feel like(?= an? | some| watch| read)|please|tonight)\b`,
	'g'
)

/** Cuts a mood into the separate things that it says. A list of images stays together as one. */
export const clausesOf = (mood: string) => {
	const clauses: Clause[] = []
	for (const part of partsOf(mood)) {
		const text = part.text.replace(FRAMING, '').replace(/\s+/g, ' ').trim()
		const last = clauses.at(-1)
		const goesOn =
			last && [last, part].every(each => !isNegative(each.text)) && last.form === part.form
		if (goesOn) last.text += `, ${text}`
		else if (hasWords(text)) clauses.push({ ...part, text })
	}
	return clauses
}
