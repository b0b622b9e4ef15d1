import type { Clue } from '@tercet/contract'
import {
	normaliseTitle,
	schemeOf,
	splitSeriesSuffix,
	withoutSubtitle
} from '../../catalogue/names.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'
import { compareCreators } from './screen.ts'
import { ask, namesOf, soleOf, yearsApart, type Rules } from './verdict.ts'

/** A subtitle that makes another book of it, and not another edition. */
const ANOTHER_BOOK =
	/\b(vol(ume)?|part|book|no)\.? (\d|one|two|three|[ivx]+\b)|graphic|manga|companion|guide to|workbook|journal\b|screenplay|box(ed)? set|trilogy|sequel|prequel|novella/i

const titlesOf = (clue: Clue) => {
	const { title } = splitSeriesSuffix(clue.title)
	return unique([title, withoutSubtitle(title)])
}

const subtitleOf = (title: string) => title.slice(withoutSubtitle(title).length)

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
		const byAuthor = possible.filter(work => compareCreators(clue, work) === 'shared')
		const named = (wanted: string, names: (work: CatalogueWork) => string[]) =>
			byAuthor.filter(work => names(work).map(normaliseTitle).includes(normaliseTitle(wanted)))
		const isEdition = (work: CatalogueWork) =>
			!isCollection &&
			(yearsApart(clue, work) ?? 0) <= 1 &&
			![title, work.title].some(name => ANOTHER_BOOK.test(subtitleOf(name)))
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
