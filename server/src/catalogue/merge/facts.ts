import { uniqueBy } from '../../platform/lists.ts'
import { deriveSubcategories } from './derive/subcategories.ts'
import { deriveTones } from './derive/tones.ts'
import { voteOnGenres } from './genres.ts'
import { describesWork, isCurated, type Facts, type Origin, type Statement } from './record.ts'
import { chooseSummary } from './summaries.ts'

/** Past this, a source has given the length of the whole run. */
const LONGEST_EPISODE_MIN = 150

/** Past its opening, a blurb turns to praise and to the author's other books. */
const PLOT_CHARACTERS_READ = 600

/** Sources write an unknown number as 0 and an unknown list as empty. */
export const isStated = (value: unknown) =>
	Array.isArray(value) ? value.length > 0 : Boolean(value)

const firstOf = <Field extends keyof Facts>(statements: Statement[], field: Field) =>
	statements.find(statement => isStated(statement[field]))?.[field]

const ignoringCase = (text: string) => text.toLowerCase()

const votesOf = (statement?: Statement) => statement?.ratingCount ?? 0

/** The starter's figures are rounded and TMDB's are scaled, so the largest real count comes first. */
const chooseRating = (statements: Statement[]) => {
	const rated = statements.filter(
		({ rating, ratingCount }) => (rating ?? ratingCount) !== undefined
	)
	const own = rated.find(({ origin }) => origin === 'editor' || origin === 'operator')
	const starter = rated.find(({ origin }) => origin === 'starter')
	const [counted] = rated
		.filter(
			each => !isCurated(each) && each.origin !== 'tmdb' && votesOf(each) > votesOf(starter) / 2
		)
		.sort((a, b) => votesOf(b) - votesOf(a))
	const chosen = own ?? counted ?? rated.find(({ rating }) => rating)
	return { rating: chosen?.rating ?? null, ratingCount: chosen?.ratingCount ?? null }
}

const chooseFigures = (curated: Statement[], imported: Statement[]) => {
	const stated = (field: 'year' | 'runtimeMin' | 'seasons' | 'episodeMin' | 'pages') =>
		imported.map(statement => statement[field] ?? 0).filter(Boolean)
	const ascending = (field: 'year' | 'seasons') => stated(field).sort((a, b) => a - b)
	// An edition is no older than its book, and a series only gains seasons.
	const year = imported[0]?.origin === 'google-books' ? ascending('year')[0] : stated('year')[0]
	const episodeMin = stated('episodeMin').find(minutes => minutes <= LONGEST_EPISODE_MIN)
	return {
		year: firstOf(curated, 'year') ?? year ?? null,
		runtimeMin: firstOf(curated, 'runtimeMin') ?? stated('runtimeMin')[0] ?? null,
		seasons: firstOf(curated, 'seasons') ?? ascending('seasons').at(-1) ?? null,
		episodeMin: firstOf(curated, 'episodeMin') ?? episodeMin ?? null,
		pages: firstOf(curated, 'pages') ?? stated('pages')[0] ?? null
	}
}

/** IMDb bills a series' whole run. JustWatch bills its latest season, and sometimes a namesake's. */
const SERIES_CAST_ORIGINS: Origin[] = ['imdb', 'tvmaze']

const chooseCast = (curated: Statement[], imported: Statement[]) => {
	const preferred = SERIES_CAST_ORIGINS.flatMap(origin =>
		imported.filter(statement => statement.medium === 'series' && statement.origin === origin)
	)
	return firstOf([...curated, ...preferred, ...imported], 'cast') ?? []
}

/** Labels are derived only where no curated record gives any, be it an empty list. */
const chooseLabels = (statements: Statement[], year: number | null, countries: string[]) => {
	const curated = statements.filter(isCurated)
	const given = <Field extends 'subcategories' | 'tones'>(field: Field) =>
		firstOf(curated, field) ?? curated.find(statement => statement[field])?.[field]

	const genres = firstOf(curated, 'genres') ?? voteOnGenres(statements)
	const keywords = uniqueBy(
		statements.flatMap(each => each.keywords ?? []),
		ignoringCase
	)
	const evidence = {
		medium: statements[0]?.medium,
		year,
		countries,
		genres,
		episodeMin: firstOf(statements, 'episodeMin'),
		keywords: keywords.map(ignoringCase),
		plot: statements
			.map(({ summary = '' }) => summary.slice(0, PLOT_CHARACTERS_READ))
			.join(' ')
			.toLowerCase()
	}
	const subcategories = given('subcategories') ?? deriveSubcategories(evidence)
	const tones = given('tones') ?? deriveTones(evidence, subcategories)
	return { genres, subcategories, tones, keywords }
}

/** Takes the statements with the most trusted first. */
export const mergeFacts = (statements: Statement[]): Facts => {
	const curated = statements.filter(isCurated)
	const imported = statements.filter(statement => !isCurated(statement))
	const describing = statements.filter(describesWork)
	const leading = describing.find(({ untranslated }) => !untranslated) ?? describing[0]
	const title = leading?.title ?? ''
	const titles = statements.flatMap(each => [
		each.title ?? title,
		...(each.alternativeTitles ?? [])
	])
	const figures = chooseFigures(curated, imported)
	const countries = firstOf(statements, 'countries') ?? []
	const { hasPlot, ...summaries } = chooseSummary(statements)
	// Book sources list translators and illustrators as authors, after the real one.
	const credited = firstOf(imported, 'creators')?.slice(0, leading?.medium === 'book' ? 1 : 3)
	return {
		title,
		alternativeTitles: uniqueBy([title, ...titles], ignoringCase).slice(1),
		...figures,
		...chooseLabels(statements, figures.year, countries),
		creators: firstOf(curated, 'creators') ?? credited ?? [],
		cast: chooseCast(curated, imported),
		countries,
		franchise: firstOf(statements, 'franchise') ?? null,
		adapts: firstOf(statements, 'adapts') ?? null,
		pitch: firstOf(statements, 'pitch') ?? null,
		...summaries,
		posterUrl: firstOf(statements, 'posterUrl') ?? null,
		...chooseRating(statements),
		recommendable: hasPlot && leading?.recommendable !== false,
		retired: firstOf(statements, 'retired') ?? false
	}
}
