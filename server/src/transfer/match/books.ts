import type { Clue } from '@tercet/contract'
import {
	normaliseTitle,
	schemeOf,
	splitSeriesSuffix,
	withoutSubtitle
} from '../../catalogue/names.ts'
import { namesOf } from '../../catalogue/namesakes.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'
import { compareCreators } from './screen.ts'
import { ask, soleOf, yearsApart, type Rules } from './verdict.ts'

/** A subtitle that makes another book of it, and not another edition. */
const ANOTHER_BOOK =
	/\b(vol(ume)?|part|book|no)\.? (\d|one|two|three|[ivx]+\b)|#\d|graphic|manga|comic|adaptation|the play\b|companion|guide( to|$)|workbook|journal\b|screenplay|box(ed)? set|trilogy|sequel|prequel|novella/i

/** Sources file a collection under its first book's title too. */
const COLLECTION = / \/ | and (other|selected) |^the complete |box(ed)? set|trilogy:|omnibus/i

/** "Sapiens: A Brief History" describes its book, whereas "The Stand: Captain Trips" names another. */
const DESCRIPTION = /^(: an? | \(|[,;] or)|( \S+){4}/i

const titlesOf = (clue: Clue) => {
	const { title } = splitSeriesSuffix(clue.title)
	return unique([title, withoutSubtitle(title)])
}

const subtitleOf = (title: string) => title.slice(withoutSubtitle(title).length)

const isSameBook = (subtitles: string[], yearsBetween?: number) =>
	!subtitles.some(subtitle => ANOTHER_BOOK.test(subtitle)) &&
	(yearsBetween === undefined
		? subtitles.every(subtitle => DESCRIPTION.test(subtitle))
		: yearsBetween <= 1)

const isAnotherPart = (clue: Clue, work: CatalogueWork) => {
	const { franchise } = splitSeriesSuffix(clue.title)
	if (!franchise || !work.franchise) return false
	const isSameSeries = normaliseTitle(franchise.name) === normaliseTitle(work.franchise.name)
	return isSameSeries && franchise.position !== work.franchise.position
}

/** An ISBN belongs to one edition, so most books are found by title with author. */
export const BOOK_RULES: Rules = {
	titlesOf,

	judge(clue, { withId, titled }) {
		const { title, isCollection } = splitSeriesSuffix(clue.title)
		const books = (works: CatalogueWork[]) => works.filter(({ medium }) => medium === 'book')
		const namesakes = books(unique(titlesOf(clue).flatMap(titled)))
		const mayBeByAuthor = (work: CatalogueWork) => compareCreators(clue, work) !== 'different'

		// A damaged ISBN can still add up, and then leads to a stranger's book.
		const identified = (clue.externalIds ?? []).map(id =>
			books(withId(id)).filter(
				work => schemeOf(id) !== 'isbn' || mayBeByAuthor(work) || namesakes.includes(work)
			)
		)
		const byId = soleOf(...identified)
		if (byId) return byId

		const possible = namesakes.filter(work => mayBeByAuthor(work) && !isAnotherPart(clue, work))
		const byAuthor = possible.filter(
			work =>
				compareCreators(clue, work) === 'shared' &&
				COLLECTION.test(work.title) === COLLECTION.test(title)
		)
		const named = (wanted: string, names: (work: CatalogueWork) => string[]) =>
			byAuthor.filter(work => names(work).map(normaliseTitle).includes(normaliseTitle(wanted)))
		const isEdition = (work: CatalogueWork) =>
			!isCollection &&
			isSameBook([title, work.title].map(subtitleOf).filter(Boolean), yearsApart(clue, work))
		const butForSubtitle = unique([
			...named(withoutSubtitle(title), namesOf),
			...named(title, work => [withoutSubtitle(work.title)])
		])

		return (
			soleOf(
				named(title, work => [work.title]),
				named(title, namesOf),
				butForSubtitle.filter(isEdition)
			) ?? ask(possible)
		)
	}
}
