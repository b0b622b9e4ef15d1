import { groupBy } from '../../../platform/lists.ts'
import { normalisePerson, normaliseTitle, withoutSubtitle } from '../../names.ts'
import type { CatalogueWork } from '../../work.ts'

const NUMBERED =
	/^(.+?)[,:]? (?:[-–] )?(?:(?:Part|Chapter|Vol\.|Volume) (One|Two|Three|Four|[1-9]|[IVX]+)|(?<!: )([2-9]|II|III|IV|V|VI|VII|VIII))(?:$|: | [-–] )/

const NUMERALS = [
	['One', 'Two', 'Three', 'Four'],
	['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X']
]

const SEQUEL_TO =
	/\bsequel to (?:(?:the|his|her|their) )?(?:\d{4}(?:'s)? )?(?:[a-z-]+ ){0,4}?(?:film,? )?([A-Z\d].{0,80}?)(?= \(|[,;]|\.(?: [A-Z]|$)| and (?:the \w+ (?:and final )?(?:install?ment|film)|is|was|stars)\b)/

const readNumber = (title: string) => {
	const [, stem, part, bare] = NUMBERED.exec(title) ?? []
	const numeral = part ?? bare
	if (!stem || !numeral) return undefined
	const position = Number(numeral) || Math.max(...NUMERALS.map(each => each.indexOf(numeral))) + 1
	return position > 0 ? { stem, position } : undefined
}

/** The little that finding sequels needs, so that every film fits in memory at once. */
export const toFilmPart = (work: CatalogueWork) => ({
	id: work.id,
	title: work.title,
	year: work.year ?? 0,
	franchise: work.franchise,
	people: [...work.creators, ...work.cast],
	leadingGenre: work.genres[0],
	numbered: readNumber(work.title),
	follows: SEQUEL_TO.exec([work.summary, ...work.otherSummaries].join(' '))?.[1]
})

export type FilmPart = ReturnType<typeof toFilmPart>

const sharePeople = (a: FilmPart, b: FilmPart) => {
	const people = new Set(a.people.map(normalisePerson))
	return b.people.some(person => people.has(normalisePerson(person)))
}

/**
 * Franchises for films that have none. A number in a title is no proof ("Henry V", "District 9"),
 * so an earlier film must be there: named as the one it follows, or alike in title and more.
 */
export const findFranchises = (films: FilmPart[]) => {
	const byTitle = groupBy(films, ({ title }) => normaliseTitle(title))
	const byStem = groupBy(films, ({ title, numbered }) =>
		normaliseTitle(numbered?.stem ?? withoutSubtitle(title))
	)

	const findEarlier = (film: FilmPart) => {
		const { follows, numbered, year } = film
		const before = (others: FilmPart[] = []) =>
			others.filter(other => other.year > 0 && other.year < year).sort((a, b) => b.year - a.year)
		const named = follows ? before(byTitle.get(normaliseTitle(follows))) : []
		// A title with a comma in it is cut short in `follows`, but its stem is whole.
		const stem = numbered?.stem ?? (follows?.includes(': ') && withoutSubtitle(follows))
		const alike = stem ? before(byStem.get(normaliseTitle(stem))) : []
		return (
			[...named, ...alike].find(other => sharePeople(film, other)) ??
			named[0] ??
			alike.find(other => other.leadingGenre === film.leadingGenre && year - other.year <= 10)
		)
	}

	const found = new Map<string, NonNullable<CatalogueWork['franchise']>>()
	const latest = new Map<string, number>()
	for (const film of films.filter(({ franchise }) => !franchise).sort((a, b) => a.year - b.year)) {
		const earlier = findEarlier(film)
		if (!earlier) continue
		const held = earlier.franchise ?? found.get(earlier.id)
		const { name, position } = held ?? {
			name: earlier.numbered?.stem ?? withoutSubtitle(earlier.title),
			position: earlier.numbered?.position ?? 1
		}
		if (!held) {
			found.set(earlier.id, { name, position })
			latest.delete(name)
		}
		// "The sequel to A and B" names the first part, so the count goes on from the latest.
		const next = position === null ? null : Math.max(position, latest.get(name) ?? 0) + 1
		const own =
			film.numbered && next !== null && film.numbered.position > (position ?? 0)
				? film.numbered.position
				: next
		found.set(film.id, { name, position: own })
		latest.set(name, own ?? 0)
	}
	return found
}
