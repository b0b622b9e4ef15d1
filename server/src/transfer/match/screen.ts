import type { Clue } from '@tercet/contract'
import { present } from '../../catalogue/import/cells.ts'
import { fold, normalisePerson, schemeOf } from '../../catalogue/names.ts'
import { hasNamesake, isCalled } from '../../catalogue/namesakes.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'
import { ask, soleOf, yearsApart, type Rules } from './verdict.ts'

/** The initial, a space and four letters of the surname: equal for Dostoevsky and Dostoyevsky. */
const NAME_PREFIX_LENGTH = 6

const splitName = (name: string) => fold(name).match(/[\p{L}\p{N}]+/gu) ?? []

/** Sources differ on word order and spacing: "Liu Cixin", "Cixin Liu"; "Le Guin", "LeGuin". */
const listNameKeys = (name: string) => [
	normalisePerson(name),
	splitName(name).join(''),
	splitName(name).toSorted().join('')
]

const listPrefixKeys = (name: string) => [normalisePerson(name).slice(0, NAME_PREFIX_LENGTH)]

/** `unknown` if either side names nobody, or two names may be transliterations of one. */
export const compareCreators = ({ creators = [] }: Clue, work: CatalogueWork) => {
	if (creators.length === 0 || work.creators.length === 0) return 'unknown'
	const sharesKey = (listKeys: (name: string) => string[]) => {
		const workKeys = work.creators.flatMap(listKeys)
		return creators.flatMap(listKeys).some(key => workKeys.includes(key))
	}
	if (sharesKey(listNameKeys)) return 'shared'
	return sharesKey(listPrefixKeys) ? 'unknown' : 'different'
}

const titlesOf = ({ title, originalTitle }: Clue) => present(title, originalTitle)

/** Asked only of works that share no id with the clue. Sources get ids wrong, so it is no proof. */
const hasOtherId = ({ externalIds = [] }: Clue, work: CatalogueWork) =>
	externalIds
		.map(schemeOf)
		.some(scheme => scheme !== 'tercet' && work.externalIds.map(schemeOf).includes(scheme))

/** Letterboxd lists mini-series among its films. IMDb's rarer types could be anything. */
const isOfLikelyMedium = ({ medium, naming, year }: Clue, work: CatalogueWork) => {
	if (naming !== 'letterboxd') return work.medium === medium
	const isMiniSeries = (work.seasons ?? 1) === 1 && work.year === year && !hasNamesake(work, 'film')
	return work.medium === 'film' || isMiniSeries
}

/** Films and series named by an id, or by title and year. */
export const createScreenRules = (clues: Clue[]): Rules => {
	// Beside a row for "Saw, 2004", one for "Saw, 2003" is the short film.
	const named = new Set(clues.map(({ title, year }) => `${year} ${title}`))
	const hasOwnRow = ({ title }: Clue, { year }: CatalogueWork) => named.has(`${year} ${title}`)

	const judge: Rules['judge'] = (clue, { withId, titled }) => {
		const onScreen = (works: CatalogueWork[]) => works.filter(({ medium }) => medium !== 'book')
		const identified = (clue.externalIds ?? []).flatMap(id => {
			const works = onScreen(withId(id))
			// Other catalogues number their films and their series apart.
			return [
				works.filter(({ medium }) => medium === clue.medium),
				schemeOf(id) === 'imdb' ? works : []
			]
		})
		const byId = soleOf(...identified)
		if (byId) return byId

		const possible = onScreen(unique(titlesOf(clue).flatMap(titled))).filter(
			work => work.medium === (clue.medium ?? work.medium) && (yearsApart(clue, work) ?? 0) <= 1
		)
		const likely = possible.filter(
			work =>
				isOfLikelyMedium(clue, work) &&
				!hasOtherId(clue, work) &&
				compareCreators(clue, work) !== 'different' &&
				titlesOf(clue).some(title => isCalled(work, title))
		)
		// Sources date a film by its festival or by its release.
		const apart = (years: number) => likely.filter(work => yearsApart(clue, work) === years)
		const nearby = apart(1).filter(work => !hasOwnRow(clue, work))
		return soleOf(apart(0), nearby) ?? ask(possible)
	}

	return { titlesOf, judge }
}
