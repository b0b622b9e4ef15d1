import { stemmer } from 'stemmer'
import { normalisePerson, normaliseTitle } from '../catalogue/names.ts'
import type { CatalogueWork } from '../catalogue/work.ts'

// The index and the notes both compare works by these keys, so a note names what really counted.

const PRODUCTION_TAG =
	/credits ?stinger|^(woman director|independent film|3d|imax|sequel|prequel|remake|reboot|novella)$|^based on (?!true)/i

export const themeKey = (keyword: string) => stemmer(keyword.toLowerCase().replaceAll('-', ' '))

export const themesOf = (work: CatalogueWork) =>
	[...work.subcategories, ...work.keywords].filter(theme => !PRODUCTION_TAG.test(theme))

export const nameKey = normaliseTitle

/** Past the first, a book's authors are mostly its translators and illustrators. */
export const mainCreators = ({ medium, creators }: CatalogueWork) =>
	creators.slice(0, medium === 'book' ? 1 : 2)

/** A voice or an interview is seldom why someone watches. */
export const leadingCast = ({ genres, cast }: CatalogueWork) =>
	genres.includes('animation') || genres.includes('documentary') ? [] : cast.slice(0, 3)

const NAME = String.raw`\p{Lu}[\p{L}.-]*(?:(?<!\p{Ll}\.) (?:(?:le|du|de|van) )?\p{Lu}[\p{L}.-]*)+`
const BOOK = '(?:novel|novella|book|memoir)'
const CREDITED_AUTHOR = new RegExp(
	`${BOOK}[^.]{0,60}? by (${NAME})|(${NAME})['’]s? [^.]{0,30}${BOOK}`,
	'u'
)

/** Imports name no source, but a summary may credit the author of a book of the same title. */
const creditedSource = (work: CatalogueWork): CatalogueWork['adapts'] => {
	if (work.medium === 'book') return null
	const credit = /(based on|adapt).{0,160}/i.exec([work.summary, ...work.otherSummaries].join(' '))
	const [, after, before] = CREDITED_AUTHOR.exec(credit?.[0] ?? '') ?? []
	return { medium: 'book', title: work.title, creator: after ?? before ?? null }
}

const storyKey = (story: CatalogueWork['adapts']) =>
	story?.creator
		? `${story.medium} ${normaliseTitle(story.title)} ${normalisePerson(story.creator)}`
		: null

export const ownStory = ({ medium, title, creators }: CatalogueWork) =>
	storyKey({ medium, title, creator: creators[0] ?? null })

export const adaptedStory = (work: CatalogueWork) => storyKey(work.adapts ?? creditedSource(work))
