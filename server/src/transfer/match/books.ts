import type { Clue } from '@tercet/contract'
import { present } from '../../catalogue/import/cells.ts'
import {
	normaliseTitle,
	schemeOf,
	splitSeriesSuffix,
	withoutSubtitle
} from '../../catalogue/names.ts'
import { isCalled, namesOf } from '../../catalogue/namesakes.ts'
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

/** A subtitle that describes an edition, even after the name of a series. */
const EDITION = /^: an? |\bedition\b/i

const subtitleOf = (title: string) => title.slice(withoutSubtitle(title).length)

/** Reads "The Hunger Games: Catching Fire" as a series and a volume, which it may or may not be. */
const splitVolume = (title: string) => {
	const [, seriesName, volumeTitle] = /^(.+?): (.+)$/.exec(title) ?? []
	return seriesName && volumeTitle ? { seriesName, volumeTitle } : undefined
}

const isInSeries = ({ franchise }: CatalogueWork, seriesName: string) =>
	Boolean(franchise && normaliseTitle(franchise.name).startsWith(normaliseTitle(seriesName)))

const titlesOf = (clue: Clue) => {
	const { title } = splitSeriesSuffix(clue.title)
	return unique([title, withoutSubtitle(title)])
}

/** Whether the clue's subtitle may name another volume of the series that `work` belongs to. */
const mayBeOtherVolume = (clue: Clue, work: CatalogueWork) => {
	const { title, franchise } = splitSeriesSuffix(clue.title)
	const volume = splitVolume(title)
	if (!volume || !isInSeries(work, volume.seriesName) || EDITION.test(subtitleOf(title)))
		return false
	return franchise?.position !== work.franchise?.position
}

const isSameBook = (subtitles: string[], yearsBetween?: number) =>
	!subtitles.some(subtitle => ANOTHER_BOOK.test(subtitle)) &&
	(yearsBetween === undefined
		? subtitles.every(subtitle => DESCRIPTION.test(subtitle))
		: yearsBetween <= 1)

const isAnotherPart = (clue: Clue, work: CatalogueWork) => {
	const { title, franchise } = splitSeriesSuffix(clue.title)
	if (!franchise || !work.franchise) return false
	// Editions renumber a series, as Narnia's do, so a title of its own outweighs the position.
	const hasOwnTitle = !normaliseTitle(title).startsWith(normaliseTitle(franchise.name))
	if (hasOwnTitle && isCalled(work, title)) return false
	const isSameSeries = normaliseTitle(franchise.name) === normaliseTitle(work.franchise.name)
	return isSameSeries && franchise.position !== work.franchise.position
}

/** An ISBN belongs to one edition, so most books are found by title with author. */
export const BOOK_RULES: Rules = {
	titlesOf: clue => [
		...titlesOf(clue),
		...present(splitVolume(splitSeriesSuffix(clue.title).title)?.volumeTitle)
	],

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
			!mayBeOtherVolume(clue, work) &&
			isSameBook([title, work.title].map(subtitleOf).filter(Boolean), yearsApart(clue, work))
		const butForSubtitle = unique([
			...named(withoutSubtitle(title), namesOf),
			...named(title, work => [withoutSubtitle(work.title)])
		])

		const volume = splitVolume(title)
		const byVolumeTitle = volume
			? books(titled(volume.volumeTitle)).filter(
					work =>
						compareCreators(clue, work) === 'shared' &&
						isInSeries(work, volume.seriesName) &&
						isCalled(work, volume.volumeTitle)
				)
			: []

		return (
			soleOf(
				named(title, work => [work.title]),
				named(title, namesOf),
				byVolumeTitle,
				butForSubtitle.filter(isEdition)
			) ?? ask(possible)
		)
	}
}
