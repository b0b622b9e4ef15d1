import { groupBy, unique } from '../../../platform/lists.ts'
import { fold, normalisePerson, normaliseTitle, withoutSubtitle } from '../../names.ts'
import type { CatalogueWork } from '../../work.ts'

const CHARACTERS_READ = 3000
const NAME_IN_MID_SENTENCE = / (?<!\p{Ll}{3}[.!?] )\p{Lu}\p{Ll}\p{L}+/gu

/** Any two stories can share these. */
const COMMON_NAMES = new Set(
	`america american angeles british california christmas city earth england english europe first
	france french german germany god great house john king london los mrs new paris queen second states
	the times united war world york`.split(/\s+/)
)

const NAMES_TO_SHARE = 2
/** A book that is closer than this to its film is usually the novelisation. */
const YEARS_AHEAD = 2

/** The little that finding adaptations needs, so that every work fits in memory at once. */
export const toTelling = (work: CatalogueWork) => {
	const text = [work.summary, ...work.otherSummaries].join('\n').slice(0, CHARACTERS_READ)
	return {
		id: work.id,
		medium: work.medium,
		title: work.title,
		year: work.year ?? NaN,
		creator: work.creators[0] ?? '',
		ratingCount: work.ratingCount ?? 0,
		isLinked: work.adapts !== null,
		names: fold(unique(text.match(NAME_IN_MID_SENTENCE) ?? []).join(''))
	}
}

export type Telling = ReturnType<typeof toTelling>

const mentions = ({ names }: Telling, name = '') => `${names} `.includes(` ${name} `)

const creditsAuthor = (screen: Telling, { creator, year }: Telling) => {
	const surname = normalisePerson(creator).split(' ').at(-1) ?? ''
	const isUnmistakable = !COMMON_NAMES.has(surname) || mentions(screen, fold(creator).split(' ')[0])
	return year < screen.year && mentions(screen, surname) && isUnmistakable
}

const sharesNames = (screen: Telling, book: Telling) =>
	book.names
		.split(' ')
		.filter(name => !COMMON_NAMES.has(name) && !fold(book.title).includes(name))
		.filter(name => mentions(screen, name)).length >= NAMES_TO_SHARE

/**
 * The books that films and series adapt. A shared title is no proof ("Crash", "Room"), so the
 * summaries must also name the book's author, or two of the same people or places.
 */
export const findAdaptations = (works: Telling[]) => {
	const books = groupBy(
		works.filter(({ medium, creator }) => medium === 'book' && creator),
		({ title }) => normaliseTitle(withoutSubtitle(title))
	)
	const screens = groupBy(
		works.filter(({ medium }) => medium !== 'book'),
		({ title }) => normaliseTitle(title)
	)
	return [...books].flatMap(([title, namesakes]) => {
		const versions = screens.get(title) ?? []
		const cameFirst = (book: Telling) =>
			normaliseTitle(book.title) === title &&
			versions.every(screen => book.year + YEARS_AHEAD <= screen.year || !sharesNames(screen, book))
		namesakes.sort((a, b) => b.ratingCount - a.ratingCount)
		return versions.flatMap(screen => {
			const book = namesakes.find(
				each => creditsAuthor(screen, each) || (sharesNames(screen, each) && cameFirst(each))
			)
			return book && !screen.isLinked ? { screen, book } : []
		})
	})
}
