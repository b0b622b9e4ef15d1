import { AVERSIONS } from './examples/aversions.ts'

// The grammar of refusals. All patterns expect lower case and straight apostrophes.

const joinAlternatives = (alternatives: string[]) => `(?:${alternatives.join('|')})`

export const NOT = String.raw`(?:not|never|cannot|(?:do|does|is|are|wo|ca|could|would|should)n'?t)`

/** Rules out everything from here to the end of the clause. */
export const NEGATION = new RegExp(
	String.raw`\b(?:${NOT}|no(?: one|body)?|nothing|none|neither|without|zero|less|except|other than|avoid\w*|skip|hates?|dislikes?|spare (?:me|us)|(?:sick|tired|bored|enough|clear) of|had enough|(?:fed up|done) with|break from|non(?=[- ](?!fiction|stop)))\b`
)

export const isNegative = (text: string) => NEGATION.test(text.replaceAll('’', "'"))

/** What can follow "I'm not" in a refusal. Anything else describes a feeling. */
const PREFERENCE = String.raw`(?:really )?(?:in|up|look|after|a fan|an? [\w-]+ (?:fan|person)|one for|big on|keen|ready|want|feeling (?:like|up))`

/** These contain a negation, but rule nothing out. */
export const NO_REFUSAL = new RegExp(
	joinAlternatives([
		`${NOT} (?:mind|care (?:if|how)|wait|stop|get enough|go wrong|resist|(?:have|be|get) too (?:many|much))`,
		`${NOT} (?:hate|dislike|say no|leave out|skip|avoid|against)`,
		String.raw`nothing (?:but|beats|better|wrong|against|(?:\w+ ){0,3}like a\b)`,
		'no (?:idea|matter|problem with|such thing as too)|why not|not (?:just|only)',
		`(?:i'?m|i am) not (?!${PREFERENCE})`,
		`${NOT} feel(?:ing)? (?!like|up)`
	])
)

const AVERSION_SAYING = `${joinAlternatives(Object.values(AVERSIONS).flatMap(({ sayings }) => sayings))}s?\\b`

const LEADING_REFUSAL = joinAlternatives([
	'(?:anything|everything) (?:but|bar|besides)',
	'exclud(?:e|ing)|omit(?:ting)?|(?:leav(?:e|ing)|rule|cut|filter) out',
	String.raw`(?:stay|keep|steer)(?:ing)? (?:\w+ ){0,2}away from`,
	'(?:apart|aside) from|rather than|instead of|minus|free (?:of|from)',
	'(?:seen|watched|read) (?:way |far )?too (?:many|much)|done (?:watching|reading)',
	'had (?:it with|(?:my|our) fill of)|burn(?:ed|t) out on',
	"refuse to|(?:prefer|rather) it (?:was|were)n'?t",
	'enough with|go easy on|lay off|gone off|allergic to|(?:detest|loathe|despise)s?'
])

/** These have other meanings ("too much coffee"), so they count only before an `AVERSION_SAYING`. */
const AMBIGUOUS_REFUSAL = joinAlternatives([
	`(?<!(?:${NOT}|as) (?:have |be |get )?)(?:too (?:many|much)|enough)`,
	"(?<=(?:i'?m|i am|we're) (?:so )?)over",
	String.raw`too \w+ (?:for|to (?:watch|read|handle|face))`,
	'(?:drop|ditch|hold|cut)(?= the )',
	'forget|(?:light|low|pass|ban) on|ban|(?:nope|nah) to'
])

const TRAILING_REFUSAL = joinAlternatives([
	String.raw`(?:is|are)(?:n'?t| not)(?: really)? (?:for me|my (?:thing|scene|cup of tea)|what i \w+|an option)`,
	String.raw`(?:is|are) (?:the last thing i \w+|out of the question|off the table|off[- ]limits|banned|an? (?:\w+ )?no(?:[- ](?:go|no))?\b)`,
	"(?:does|do)(?:n'?t| not) (?:appeal|interest me|work for me|do it for me)",
	'gives? me nightmares|(?:scare|bore|upset|depresse)s me|(?:freaks?|creeps?) me out|puts? me off',
	String.raw`(?<=\? )no(?:pe| thanks| way)`
])

/** Refuses the `AVERSION_SAYING` before it, if it ends the clause: "horror? absolutely not". */
const VERDICT = joinAlternatives([
	String.raw`(?:\w+ly |hell |please |rather |is |are )?(?:no|nope|nah|not|never)`,
	String.raw`(?:is|are|would be|will be) (?:\w+ly |just |so |a bit )?(?:out|too much|boring|overrated|awful|terrible|unbearable|rubbish|the worst)`,
	'sucks?|to a minimum'
])
const CLAUSE_END = String.raw`(?: (?:allowed|thanks|thank you|way|please|again|for (?:me|us)|at all|right now|now|today|tonight))* ?(?=$|[.,;!]| but | so )`

/** These state a worry as well as a subject to avoid. */
const LEADING_WORRY = joinAlternatives([
	'stop thinking about|forget about|(?:take|get|keep) my mind off|distract(?:ion| me) from',
	String.raw`(?:i'?m|i am|we're|s?he's|my \w+ (?:is|gets)) (?:\w+ly |so |very )?(?:scared|afraid|frightened|terrified) (?:of|by)`
])
const TRAILING_WORRY = joinAlternatives([
	'makes? me (?:feel )?(?:anxious|nervous|uneasy|uncomfortable|queasy|sick)',
	'stress(?:es)? me out'
])

/** Captures the one to four words that open a clause. */
const SUBJECT = String.raw`(?<=^|[.!?;:,] ?|\b(?:but|though|so) )((?:(?!(?:but|though|so|that|which|to|will|something) )[\w-]+\?? ){1,4}?)`

const defineRewrite = (pattern: string, replacement: string) => ({
	pattern: new RegExp(pattern, 'g'),
	replacement
})

/** These apply in order. */
const REWRITES = [
	defineRewrite(
		'(?:scary|frightening),? (?:but )?not too (?:scary|frightening)',
		'spooky, no horror'
	),
	defineRewrite(
		String.raw`\bi(?:'m| am| get)? (?:(?:scared?|frightened) easily|easily (?:scared|frightened))`,
		'nothing scary'
	),
	defineRewrite(String.raw`\b${LEADING_WORRY}\b`, ", i'm worried, no"),
	defineRewrite(String.raw`(?<!${NOT} )\b${LEADING_REFUSAL}\b`, ', no'),
	defineRewrite(
		String.raw`\b${AMBIGUOUS_REFUSAL}(?= (?:(?:all )?the |any |anything |something |an? )?${AVERSION_SAYING})`,
		'no'
	),
	defineRewrite(SUBJECT + TRAILING_WORRY, "i'm worried, no $1"),
	defineRewrite(SUBJECT + TRAILING_REFUSAL, 'no $1'),
	defineRewrite(
		String.raw`\b(${AVERSION_SAYING})(?: (?:film|movie|show|book)s| stuff)?[?,:]? (?:[-–—] )?${VERDICT}${CLAUSE_END}`,
		', no $1'
	),
	defineRewrite(String.raw`\b(\w+)-free\b`, ', no $1,')
]

/** In "no gore, ghosts or war" the commas do not end the refusal. */
const LIST_COMMA = /,(?=(?: [\w-]+){1,2}(?:,(?: [\w-]+){1,2})*,? n?or )|,(?= n?or )/g
const BARE_LIST = /\b(?:no|without) [\w-]+(?:, [\w-]+){2,}(?! ?\w)/g

/** Rewrites each form of refusal that `NEGATION` does not match as "no", followed by its object. */
export const normalizeRefusals = (text: string) =>
	REWRITES.reduce((result, { pattern, replacement }) => result.replace(pattern, replacement), text)
		.replace(LIST_COMMA, ' or')
		.replace(BARE_LIST, list => list.replaceAll(',', ' or'))
