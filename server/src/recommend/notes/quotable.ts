import type { CatalogueWork } from '../../catalogue/work.ts'

// Whether a sentence from a summary can be quoted alone, and how well it would sell the story.

const anyOf = (words: string) => `(?:${words.trim().split(/,\s+/).join('|')})`
const anyWord = (words: string) => new RegExp(`\\b${anyOf(words)}\\b`, 'i')
const firstWord = (words: string) => new RegExp(`^${anyOf(words)}\\b`)

const SELLING =
	anyWord(`best-?sell\\w+, awards?, prize-winning, pulitzer, booker, nobel, acclaim\\w*, edition, isbn,
	publi(shed|cation), masterpieces?, masterwork, unforgettable, riveting, stunning, exhilarating,
	exquisitely, sensation, page-turn\\w+, fans, new york times, tour de force, dazzling`)
const CREDITS =
	anyWord(`directed, produced by, created by, written (by|and|for), starring, stars (as|in), (film|series|it|also) stars,
	(portrayed|played|voiced) by, plays, cast (includes|of), supporting (roles?|actors?|cast),
	screenplay, sequel, remake, adapt\\w+, based on the, (first|second|third|final|new) season, season (\\d|one|two), episodes, aired, premiered,
	released (in|on|by), grossed, is an? \\d{4}, is an? [^,]{0,60}(film|series|sitcom|soap opera|show)`)
const ABOUT_THE_BOOK = anyWord(`authors?, books?, series, trilogy, readers?, volumes?, pages, prose,
	introduction, translat\\w+, illustrat\\w+, writing, literature, fiction, debut, this title`)

const CONTINUING = firstWord(`And, But, Or, Yet, So, Then, Now, Finally, Soon, However, Instead,
	Meanwhile, Together, Here, There, That, These, Those, He, She, It, They, His, Her, Their, Its, Be,
	Meet, Join, Welcome, Not, Nor, Even, Also, Still, Until, Only, Both, Neither, Another, Later, Thus,
	Along the way, In the process, Eventually, Suddenly, (Unf|F)ortunately, Luckily, Nevertheless,
	Except, Because, Which, After all, \\w+ \\w+ later, The (first|second|other|two|pair)`)
const ENDING = anyWord('eventually, ultimately, in the end, culminat\\w+')
const NARRATING = anyWord('you, your, we, my, me')
const UNTIDY = /(?<!War |\.)\bI\b|\p{Lu}{5}|\p{Ll}[.,]\p{Lu}|["“”*#?[\]<>|\n]| [-.,]|\.\.|…/u

const NICKNAME = /["“]([^"“”]{1,30})["”]/g

const PRONOUN = anyWord('he, she, they, him, them, his, her, their')
const REFERS_BACK = anyWord('this, these, the two, however, too, also, instead, now')
const SOMEONE_NEW = /^An? |year[- ]old|(?!^(?:The|When|After|For|In|As) )\b\p{Lu}\p{Ll}+ \p{Lu}/u
const SOMETHING_NEW = anyWord('an?, two, three, four, five')
/** "When a boy vanishes." has lost its main clause. */
const UNFINISHED =
	/^(When|After|As|While|In an? [^,]* where)\b[^,—]*(, an? [^,]*, (is|was) [^,]*)?$/

const tellsStory = (sentence: string, { medium, creators, genres }: CatalogueWork) => {
	if (SELLING.test(sentence) || CREDITS.test(sentence)) return false
	if (medium !== 'book') return true
	const surname = creators[0]?.split(' ').at(-1)
	const isAboutAuthor = surname && sentence.includes(surname) && !genres.includes('nonfiction')
	return !isAboutAuthor && !ABOUT_THE_BOOK.test(sentence)
}

/** Blurbs open in mid-scene and later sentences lean on earlier, so both must bring someone in. */
const needsNoContext = (sentence: string, place: number, { medium }: CatalogueWork) => {
	if (place === 0 && medium !== 'book') return true
	if (place > 0 && REFERS_BACK.test(sentence)) return false
	const [lead = ''] = sentence.split(place === 0 ? /\b(?:s?he|they)\b/ : PRONOUN, 1)
	return SOMEONE_NEW.test(lead) || (SOMETHING_NEW.test(lead) && (place === 0 || lead === sentence))
}

export const standsAlone = (sentence: string, place: number, work: CatalogueWork) =>
	/^[\p{Lu}\d].*\.$/u.test(sentence) &&
	![CONTINUING, ENDING, NARRATING, UNFINISHED].some(flaw => flaw.test(sentence)) &&
	!UNTIDY.test(sentence.replace(NICKNAME, '$1')) &&
	tellsStory(sentence, work) &&
	needsNoContext(sentence, place, work)

const SETS_THE_SCENE = firstWord('An?, When, After, In, Set, During, Two, Three, Four, Five')
const SOMETHING_HAPPENS = anyWord(`must, when, after, until, but, discovers?, finds?, learns?,
	sets? out, tr(y|ies), attempts?, struggles?, decides?, becomes?, embarks?, meets?, returns?, falls?,
	forced, sent, disappears?, vanish\\w+, investigates?, survives?, arrives?, travels?`)
const REVIEWING =
	anyWord(`novel, classic, beloved, remarkable, moving, haunting, gripping, thrilling,
	compelling, hilarious, delightful, lyrical, timeless, the (film|plot|series|story|show)`)
const FULL_LENGTH = 90

export const appealOf = (sentence: string) =>
	Number(SETS_THE_SCENE.test(sentence)) +
	1.5 * Number(SOMETHING_HAPPENS.test(sentence)) +
	1.5 * Number(sentence.length >= FULL_LENGTH) -
	Number(REVIEWING.test(sentence))
