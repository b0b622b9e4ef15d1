import type { CatalogueWork } from '../../catalogue/work.ts'
import { matchAnyWord, matchFirstWord } from './wordPatterns.ts'

// Whether a sentence from a summary can be quoted alone, and how well it would sell the story.

const SELLING =
	matchAnyWord(`best-?sell\\w+, awards?, prize-winning, pulitzer, booker, nobel, acclaim\\w*, edition, isbn,
	publi(shed|cation), masterpieces?, masterwork, unforgettable, riveting, stunning, exhilarating,
	exquisitely, sensation, page-turn\\w+, fans, new york times, tour de force, dazzling, readable,
	exclusive content, bonus, first appeared, (novels?|stor(y|ies)|works?) of all time, masterstroke, ever (written|made), of our time`)
const CREDITS =
	matchAnyWord(`directed, produced by, created by, written (by|and|for), starring, stars (as|in), (film|series|it|also) stars,
	(portrayed|played|voiced) by, plays, cast (includes|of), supporting (roles?|actors?|cast),
	screenplay, sequel, remake, adapt(ed|ations?), (?<!story )based on the, (first|second|third|final|new) season, seasons? (\\d|one|two), episodes, aired, premiered,
	released (in|on|by), gross(ed|ing), box[- ]office, \\d+ chapters, is an? \\d{4}, is an? [^,]{0,60}(film|series|sitcom|soap opera|show)`)
const ABOUT_THE_BOOK =
	matchAnyWord(`authors?, books?, series(?! of), trilogy, readers?, volumes?, pages?, prose, text, novels,
	introduction, translat\\w+, illustrat\\w+, writing, written, literature, literary, fiction, debut, this title, instal+ments?`)

/** A publisher's opinion. One such word is tolerable, but a sentence with more is only praise. */
const PRAISE = matchAnyWord(
	`remarkable, (deeply|and|a) moving, haunting, gripping, thrilling, compelling, hilarious, delightful(ly)?, lyrical,
	timeless, incredible, richly, astonishing, touching, heart-?(rending|breaking|warming), atmospheric, fearless,
	luminous(ly)?, profound(ly)?, poignant, masterful(ly)?, brilliantly, beautifully, deliciously, spectacular,
	magnificent, captivating, mesmeri[sz]ing, spellbinding, breathtaking, superb(ly)?, revelatory, vivid(ly)?,
	(powerful|beautiful|brilliant|extraordinary|beloved|wonderful)(?=,? (\\w+ )?(novel|story|tale|saga|memoir|classic|account|work))`,
	'gi'
)

const countPraise = (sentence: string) => sentence.match(PRAISE)?.length ?? 0

const CONTINUING =
	matchFirstWord(`And, But, Or, Yet, So, Then, Now, Finally, Soon, However, Instead,
	Meanwhile, Together, Here, There, That, These, Those, He, She, It(?!(['’]s| is) (the )?\\d{4}), They, His, Her, Their, Its, Be,
	Meet, Join, Welcome, Not, Nor, Even, Also, Still, Until, Only, Both, Neither, Another, Later, Thus,
	Along the way, In the process, Eventually, Suddenly, (Unf|F)ortunately, Luckily, Nevertheless, Such, What, Throughout, Subtitle, Sure, Plus,
	Worse, To (make|complicate) (matters|things), In (addition|fact|the meantime), At (least|first|the same time),
	Maybe, Perhaps, Rather, No longer, To (that|this) end, With (that|this),
	Except, Because, Which, After all, [\\w-]+ \\w+ later, The (first|second|other|two|pair|result)`)
const ENDING = matchAnyWord('eventually, ultimately, in the end, culminat\\w+')
const NARRATING = matchAnyWord('you, your, we, my, me')
const QUESTION_OR_FIRST_PERSON = /\?$|^I\b/
const OFFENSIVE = matchAnyWord('retarded, hermaphrodite, midgets?, negro(es)?, cripples?')
const UNTIDY = /(?<!War |\.)\bI\b|\p{Lu}{5}|\p{Ll}[.,]\p{Lu}|["“”*#?[\]<>|\n]| [-.,]|\.\.|…/u
/** "When a boy vanishes." has lost its main clause. */
const UNFINISHED =
	/^(When|After|As|While|In an? [^,]* where)\b[^,—]*(, an? [^,]*, (is|was) [^,]*)?$/
/** "Three women meet: Ada is a pilot." has lost the other two. */
const TRUNCATED_LIST = /\b(?:[Tt]hree|[Ff]our|[Ff]ive)\b[^:]*: \p{Lu}/u

const QUOTED_NAME = /["“][^"“”]{1,45}["”]/g

export const tellsStory = (sentence: string, { medium, creators, genres }: CatalogueWork) => {
	if (SELLING.test(sentence) || CREDITS.test(sentence) || countPraise(sentence) > 1) return false
	if (medium !== 'book') return true
	const surname = creators[0]?.split(' ').at(-1)
	const isAboutAuthor = surname && sentence.includes(surname) && !genres.includes('nonfiction')
	return !isAboutAuthor && !ABOUT_THE_BOOK.test(sentence)
}

const SLOGAN_MAX_LENGTH = 50

/** A line that only draws the reader in, and so gives later sentences little to depend on. */
export const isSlogan = (sentence: string) =>
	sentence.length < SLOGAN_MAX_LENGTH ||
	NARRATING.test(sentence) ||
	QUESTION_OR_FIRST_PERSON.test(sentence)

const PRONOUN = matchAnyWord('he, she, they, him, them, his, her, their')
const REFERS_BACK = matchAnyWord(
	'this, these, the two, however, too, also, instead, there, that of, says, (?<!until )now, though(?=,)'
)
/** "Born in a barn, he longs for the sea." never says who he is. */
const UNNAMED_SUBJECT =
	/^(?!(?:When|After|As|While|If|Since|(?:Alt|T)hough) )[^,]*, (?:s?he|they)\b/
const INDEFINITE = matchAnyWord('an?, two, three, four, five')
const PERSON =
	matchAnyWord(`who, (wo)?m[ae]n, (girl|boy|friend|sister|brother|teen(ager)?|student|classmate)s?,
	child(ren)?, family, couple, (mo|fa)ther, daughters?, sons?, wife, husband, widow(er)?, \\w+(ist|ian)s?,
	agent, cop, detective, doctor, lawyer, soldier, teacher, writer`)
const FULL_NAME_OR_AGE = /year[- ]old|(?!^(?:The|When|After|For|In|As) )\b\p{Lu}\p{Ll}+ \p{Lu}/u
const NAME_IN_MID_SENTENCE = / \p{Lu}\p{Ll}/u

/** The first word is a name if `summary` also capitalises it in mid-sentence. */
const hasName = (text: string, summary: string) => {
	const firstWord = /^(?!The\b)\p{Lu}[\p{L}-]{2,}/u.exec(text)?.[0]
	return (
		NAME_IN_MID_SENTENCE.test(text) ||
		(firstWord !== undefined && new RegExp(`\\p{Ll},? ${firstWord}\\b`, 'u').test(summary))
	)
}

interface Excerpt {
	sentence: string
	summary: string
	/** Whether no part of the story comes before it in `summary`. */
	isOpening: boolean
}

/** Blurbs open in mid-scene and later sentences depend on earlier ones, so both must introduce someone. */
const needsNoContext = ({ sentence, summary, isOpening }: Excerpt, { medium }: CatalogueWork) => {
	if (isOpening && medium !== 'book') return true
	if (UNNAMED_SUBJECT.test(sentence) || (!isOpening && REFERS_BACK.test(sentence))) return false
	const [lead = ''] = sentence.split(isOpening ? /\b(?:s?he|they)\b/ : PRONOUN, 1)
	if (FULL_NAME_OR_AGE.test(lead)) return true
	if (isOpening) return INDEFINITE.test(lead) || hasName(lead, summary)
	if (lead.startsWith('When ') && hasName(lead, summary)) return true
	return INDEFINITE.test(lead) && (lead === sentence || PERSON.test(lead))
}

export const standsAlone = (excerpt: Excerpt, work: CatalogueWork) => {
	const { sentence } = excerpt
	return (
		/^[\p{Lu}\d].*\.$/u.test(sentence) &&
		![CONTINUING, ENDING, NARRATING, OFFENSIVE, UNFINISHED, TRUNCATED_LIST].some(flaw =>
			flaw.test(sentence)
		) &&
		!UNTIDY.test(sentence.replace(QUOTED_NAME, 'name')) &&
		tellsStory(sentence, work) &&
		needsNoContext(excerpt, work)
	)
}

const SETS_THE_SCENE = matchFirstWord('An?, When, After, In, Set, During, Two, Three, Four, Five')
const SOMETHING_HAPPENS = matchAnyWord(`must, when, after, until, but, discovers?, finds?, learns?,
	sets? out, tr(y|ies), attempts?, struggles?, decides?, becomes?, embarks?, meets?, returns?, falls?,
	forced, sent, disappears?, vanish\\w+, investigates?, survives?, arrives?, travels?`)
const REVIEWING = matchAnyWord('novel, classic, the (film|plot|series|story|show)')
const FULL_LENGTH = 90

export const rateAppeal = (sentence: string) =>
	Number(SETS_THE_SCENE.test(sentence)) +
	1.5 * Number(SOMETHING_HAPPENS.test(sentence)) +
	1.5 * Number(sentence.length >= FULL_LENGTH) -
	Number(REVIEWING.test(sentence) || countPraise(sentence) > 0)
