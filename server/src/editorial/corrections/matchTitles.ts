import { MOST_PASTED_TITLES } from '@tercet/contract'
import { findByTitles } from '../../catalogue/lookup.ts'
import {
	bestKnownFirst,
	hasNamesake,
	isCalled,
	isEasilyMistaken
} from '../../catalogue/namesakes.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { readWorks } from '../../catalogue/works.ts'
import type { Database } from '../../platform/database/connect.ts'
import { unique } from '../../platform/lists.ts'
import { Refusal } from '../../platform/refusal.ts'
import { looksLikeDate, readingsOf, type Reading } from './readings.ts'

/** Anything longer is prose, and is not worth taking apart. */
const LONGEST_LINE = 200
const MOST_OFFERED = 5

const fitsExactly = (work: CatalogueWork, { title, year }: Reading) =>
	isCalled(work, title) && (year === undefined || Math.abs((work.year ?? 0) - year) <= 1)

const linesOf = (text: string) => {
	const lines = unique(text.split(/[\r\n]+/).map(line => line.replace(/\s+/g, ' ').trim()))
	if (lines.filter(Boolean).length > MOST_PASTED_TITLES) {
		throw new Refusal(
			400,
			'too-many-titles',
			`Paste at most ${MOST_PASTED_TITLES} lines at a time.`
		)
	}
	return lines.filter(Boolean).map(line => line.slice(0, LONGEST_LINE))
}

/** Finds each line's film or series. A wrong match is worse than none, so doubt is left to the editor. */
export const matchTitles = async (db: Database, text: string) => {
	const lines = linesOf(text).map(line => ({ line, readings: readingsOf({ title: line }) }))
	const ids = await findByTitles(
		db,
		lines.flatMap(({ readings }) => readings.map(({ title }) => title))
	)
	const works = await readWorks(db, [...ids.values()].flat())
	const namesakesOf = ({ title, medium }: Reading) =>
		(ids.get(title) ?? [])
			.flatMap(id => works.get(id) ?? [])
			.filter(work => (medium ? work.medium === medium : work.medium !== 'book'))

	return lines.flatMap(({ line, readings }) => {
		const reading = readings.find(each => namesakesOf(each).length > 0)
		if (!reading) return looksLikeDate(line) ? [] : { line, works: [], certain: false }
		const namesakes = bestKnownFirst(namesakesOf(reading))
		const exact = namesakes.filter(work => fitsExactly(work, reading))
		const needsYear =
			reading.year === undefined &&
			exact.some(work => isEasilyMistaken(work) || hasNamesake(work, work.medium))
		const certain = exact.length === 1 && !needsYear && !looksLikeDate(line)
		const offered = certain ? exact : unique([...exact, ...namesakes]).slice(0, MOST_OFFERED)
		return { line, works: offered, certain }
	})
}
