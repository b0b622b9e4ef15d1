import type { Genre } from '@tercet/contract'
import { stemmer } from 'stemmer'
import { normalisePerson, normaliseTitle } from '../catalogue/names.ts'
import type { CatalogueWork } from '../catalogue/work.ts'

// The index and the notes both compare works by these keys, so a note names what really counted.

const PRODUCTION_TAG =
	/credits ?stinger|^(woman director|independent film|3d|imax|sequel|prequel|remake|reboot|novella)$|^based on (?!true)/i

export const themeKey = (keyword: string) => stemmer(keyword.toLowerCase().replaceAll('-', ' '))

/** No film has these genres, so as themes they can reach the books' adaptations. */
export const BOOKISH: readonly Genre[] = ['classics', 'young-adult']

export const themesOf = ({ genres, subcategories, keywords }: CatalogueWork) => [
	...genres.slice(0, 1).filter(genre => BOOKISH.includes(genre)),
	...subcategories,
	...keywords.filter(keyword => !PRODUCTION_TAG.test(keyword))
]

export const FACTUAL: readonly Genre[] = ['nonfiction', 'documentary', 'reality']

export const nameKey = normaliseTitle

/** Past the first, a book's authors are mostly its translators and illustrators. */
export const mainCreators = ({ medium, creators }: CatalogueWork) =>
	creators.slice(0, medium === 'book' ? 1 : 2)

/** A voice or an interview is seldom why someone watches. */
export const leadingCast = ({ genres, cast }: CatalogueWork) =>
	genres.includes('animation') || genres.includes('documentary') ? [] : cast.slice(0, 3)

const storyKey = (story: CatalogueWork['adapts']) =>
	story?.creator
		? `${story.medium} ${normaliseTitle(story.title)} ${normalisePerson(story.creator)}`
		: null

export const ownStory = ({ medium, title, creators }: CatalogueWork) =>
	storyKey({ medium, title, creator: creators[0] ?? null })

export const adaptedStory = (work: CatalogueWork) => storyKey(work.adapts)
