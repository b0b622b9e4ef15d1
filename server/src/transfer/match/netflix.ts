import type { Clue, Medium } from '@tercet/contract'
import { hasNamesake, isCalled, isEasilyMistaken } from '../../catalogue/namesakes.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { groupBy, unique } from '../../platform/lists.ts'
import { readEpisode, readSubseries, readTag } from './netflixTitles.ts'
import { ask, soleOf, yearsApart, type Rules, type Shelves } from './verdict.ts'

const FILM_WORD = /\b(movie|film)\b/i
/** Under one name, this many different rows are episodes and not a few films of a franchise. */
const ROWS_OF_A_SERIES = 4

const isOnNetflix = ({ offers }: CatalogueWork) =>
	offers.some(({ serviceId }) => serviceId === 'netflix')

const versionFrom = (country: string, works: CatalogueWork[]) => {
	const known = works.filter(({ countries }) => countries.includes(country))
	if (known.length > 0) return known
	// Of two versions, the one that is not the British original is the American remake.
	const isBritish = ({ countries }: CatalogueWork) => countries.includes('GB')
	const isPair = country === 'US' && works.length === 2 && works.some(isBritish)
	return isPair ? works.filter(({ countries }) => countries.length === 0) : []
}

/** Nothing if no work has that name. With no year, a remake and its original are a question. */
const judgeName = (name: string, media: Medium[], { titled }: Shelves) => {
	const { title, country, year } = readTag(name)
	const namesakes = unique([name, title].flatMap(titled)).filter(
		work => media.includes(work.medium) && (yearsApart({ year }, work) ?? 0) <= 1
	)
	if (namesakes.length === 0) return undefined
	const called = (wanted: string) => namesakes.filter(work => isCalled(work, wanted))
	const tagged = country ? versionFrom(country, called(title)) : called(title)
	const isShared = (work: CatalogueWork) => media.some(medium => hasNamesake(work, medium))
	if (title === name && called(name).some(isShared)) return ask(called(name))
	return soleOf(called(name), tagged) ?? ask(namesakes)
}

/**
 * Netflix gives only a line of text, so the file's other rows serve as evidence. So does a work's
 * absence from Netflix, where the catalogue holds a listing of all that Netflix has.
 */
export const createNetflixRules = (clues: Clue[], hasListing: boolean): Rules => {
	const rowsByName = groupBy(
		clues.flatMap(({ naming, title }) =>
			naming === 'netflix-play'
				? readEpisode(title).names.map(name => ({ name, subseries: readSubseries(title, name) }))
				: []
		),
		({ name }) => name
	)
	const rowsUnder = (name: string) => rowsByName.get(name)?.length ?? 0

	/** Names under which some row is plainly an episode, or several differently named parts are. */
	const confirmedNames = new Set(
		[...rowsByName].flatMap(([name, rows]) => {
			const parts = new Set(rows.map(({ subseries }) => subseries))
			return parts.has(undefined) || parts.size >= ROWS_OF_A_SERIES ? name : []
		})
	)

	/** "Spider-Man: Far from Home" is no episode of "Spider-Man", though the catalogue lack it. */
	const mayBeFilm = (text: string, name: string, series: CatalogueWork, { titled }: Shelves) => {
		if (rowsUnder(name) >= ROWS_OF_A_SERIES) return false
		if (FILM_WORD.test(text.slice(name.length))) return true
		if (isOnNetflix(series)) return false
		const isElsewhere = series.offers.length > 0 && rowsUnder(name) === 1
		return isElsewhere || titled(name).some(({ medium }) => medium === 'film')
	}

	const judgeText: Rules['judge'] = ({ title, naming }, shelves) => {
		const isPlay = naming === 'netflix-play'
		const whole = judgeName(title, isPlay ? ['film'] : ['film', 'series'], shelves)
		if (whole) return whole

		const { names, isEpisode } = readEpisode(title)
		for (const name of names) {
			const verdict = judgeName(name, ['series'], shelves)
			if (!verdict) continue
			const { work } = verdict
			// "Monster: The Ed Gein Story: Mother!" is no episode of "Monster".
			const subseries = confirmedNames.has(name) ? undefined : readSubseries(title, name)
			if (work && subseries) return { ...ask([work]), heading: `${name}: ${subseries}` }
			const isDoubtful = work && !isEpisode && (!isPlay || mayBeFilm(title, name, work, shelves))
			return isDoubtful ? ask([work]) : { ...verdict, heading: name }
		}
		const heading = isEpisode
			? names.at(-1)
			: names.find(name => rowsUnder(name) >= ROWS_OF_A_SERIES)
		return { ...ask(shelves.titled(title).filter(({ medium }) => medium === 'series')), heading }
	}

	return {
		titlesOf: ({ title }) =>
			[title, ...readEpisode(title).names].flatMap(name => [name, readTag(name).title]),

		judge(clue, shelves) {
			const { work, ...verdict } = judgeText(clue, shelves)
			const isUnlikely = work && hasListing && !isOnNetflix(work) && isEasilyMistaken(work)
			return { ...verdict, ...(isUnlikely ? ask([work]) : { work }) }
		}
	}
}
