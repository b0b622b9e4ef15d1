import { contentWordsOf, isStopWord, wordsOf } from '../language/text/words.ts'

export interface Clause {
	text: string
	/** What its grammar suggests: "I want…" or "I feel…". */
	form?: 'wish' | 'feeling'
	/** The things named after a "no", "not" or "nothing too". */
	negated: string[]
}

const NOT = String.raw`(?:not|never|cannot|(?:do|does|is|are|wo|ca|could|would|should)n'?t)`
const NEGATION = new RegExp(
	String.raw`\b(?:${NOT}|no(?: one|body)?|nothing|none|neither|without|zero|less|except|other than|avoid\w*|skip|hate|dislike|spare me|(?:sick|tired|bored|enough|clear) of|had enough|(?:fed up|done) with|break from|non(?=[- ](?!fiction|stop)))\b`
)
/** These hold a negative word, and yet rule nothing out. */
const NO_REFUSAL = new RegExp(
	String.raw`${NOT} (?:mind|wait|stop|get enough|go wrong)|nothing (?:but|beats|like a|better)|no idea|why not|not (?:just|only)|(?:i'?m|i am) not (?!in|up|look|after|a fan|keen|ready|want|feeling (?:like|up))|${NOT} feel(?:ing)? (?!like|up)`
)
const UNWANTED = String.raw`(?:is|are)(?:n'?t| not)(?: really)? (?:for me|my (?:thing|cup of tea)|what i \w+)|(?:is|are) (?:the last thing i \w+|out of the question)|gives me nightmares|(?:scares|bores|upsets|depresses) me|freaks me out|(?<=\? )no(?:pe| thanks| way)`
/** A refusal that comes after the thing refused: "horror is not for me". */
const REFUSED_AFTERWARDS = new RegExp(
	String.raw`(?<=^|[.!?;:,] ?|\b(?:but|though|so) )((?:(?!(?:but|though|so|that|which|to|will|something) )[\w-]+\?? ){1,4}?)(?:${UNWANTED})`,
	'g'
)
/** "Take my mind off the trial" states a worry, and a subject to avoid. */
const DISTRACTION =
	/\b(?:stop thinking about|forget about|(?:take|get|keep) my mind off|distract(?:ion| me) from)\b/g
/** Examples say "child" for every age up to eleven. The lookbehinds exclude "twenty-five". */
const YOUNG_CHILD =
	/(?<![\w-])(?<!ty )(?:(?:\d|1[01]|two|three|four|five|six|seven|eight|nine|ten|eleven)[- ]years?[- ]old|toddler)s?\b/g
const FILLER =
	/\b(?:want\w*|need|fancy|feel(?:ing)? like|like|in the mood|looking|a fan|keen|handle|face|stand|take|deal|cope|stomach|watch\w*|read\w*|see|makes?|going|give|keeps?|leave|overly|super|remotely|anything|anymore|please|thanks|tonight|today|right now|stuff|things?|films?|movies?|shows?|books?|series)\b/g

const ASKS = String.raw`(?:i(?:'d| would)? )?(?:just |really )?(?:want|wanna|need|fancy|crave|craving)|i(?:'d| would) (?:like|love)|(?:give|show|make|take|tell) me|(?:i'?m )?(?:looking|in the mood|up) for|i'?m (?:after|into)|something`
const WISH = new RegExp(
	String.raw`\b(?:${ASKS}|feel(?:ing)? like|mood|(?:film|movie|series|show|book|novel|story)s?)\b`
)
const FEELING =
	/\b(?:i'?m|i am|i'?ve|we'[rv]e|i was|i feel|feeling|(?:i|we) (?:had|got|just|keep|miss)|had an?|been|my|our|day|week|today|yesterday|tomorrow)\b/

const BREAK =
	/[.!?;:,()\n…—–]+|\s-\s|\b(?:but|though|although|because|instead|so(?= i\b| no| some))\b/
const FRESH_START = new RegExp(
	String.raw`(?<!\b(?:i|i'm|we|not) )\bjust\b(?! (?:${ASKS}))|(?<=\bless [\w -]+) more |\band\b(?= (?:i|${ASKS}|an?|lots|plenty|has|is|with)\b)|(?<!(?:${NOT}|\bi|'d|would|just|really|want|need|fancy|like|love|for|with|me|watch|read)) (?=(?:${ASKS})\b)`
)
/** In "no gore, ghosts or war" the commas do not end the refusal. */
const LIST_COMMA = /,(?=(?: [\w-]+){1,2}(?:,(?: [\w-]+){1,2})*,? n?or )|,(?= n?or )/g
const BARE_LIST = /\b(?:no|without) [\w-]+(?:, [\w-]+){2,}(?! ?\w)/g

const hasWords = (text: string) => contentWordsOf(text).length > 0

const plain = (text: string): Clause => {
	const clause = { text: text.trim(), negated: [] }
	if (WISH.test(text)) return { ...clause, form: 'wish' }
	return FEELING.test(text) ? { ...clause, form: 'feeling' } : clause
}

const splitAtNegation = (text: string): Clause[] => {
	const found = NO_REFUSAL.test(text) ? null : NEGATION.exec(text)
	if (!found) return [plain(text)]
	const negated = text
		.slice(found.index)
		.split(new RegExp(String.raw`${NEGATION.source}|\b(?:n?or|and)\b|/`))
		.map(thing => contentWordsOf(thing.replace(FILLER, '')).join(' '))
		.filter(Boolean)
	return [plain(text.slice(0, found.index)), { text: text.slice(found.index).trim(), negated }]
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

export const isNegative = (text: string) => NEGATION.test(text.replaceAll('’', "'"))

const partsOf = (mood: string) =>
	mood
		.toLowerCase()
		.replaceAll('’', "'")
		.replace(/\b(?:anything|everything) but\b/g, 'no')
		.replace(DISTRACTION, ", i'm worried, no")
		.replace(YOUNG_CHILD, 'child')
		.replace(REFUSED_AFTERWARDS, 'no $1')
		.replace(
			/\bi(?:'m| am| get)? (?:(?:scared?|frightened) easily|easily (?:scared|frightened))/g,
			'nothing scary'
		)
		.replace(LIST_COMMA, ' or')
		.replace(BARE_LIST, list => list.replaceAll(',', ' or'))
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
