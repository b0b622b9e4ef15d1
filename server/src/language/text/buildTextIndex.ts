import { normaliseTitle } from '../../catalogue/names.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { unique } from '../../platform/lists.ts'
import { addAt } from '../../recommend/lists.ts'
import { inCodeOrder, packDictionary } from './dictionary.ts'
import { titlesOf } from './fields.ts'
import { nationalityIn, nationalityOf } from './nationalities.ts'
import { FULL_IMPACT, type TextIndex } from './textIndex.ts'
import { withDigits } from './words.ts'
import { createWorkReader, type Reading } from './workReader.ts'

/** BM25's constants (Robertson and Zaragoza, 2009). A long record is mostly a well-known work. */
const SATURATION = 1.2
const LENGTH_PENALTY = 0.4
/** A record shorter than this gains nothing by its shortness. */
const SHORT_RECORD = 30

/** Turns each work's terms into each term's works. */
const invert = (readings: Map<number, Reading>, positions: Int32Array) => {
	const starts = new Int32Array(positions.length + 1)
	for (const { terms } of readings.values()) {
		for (const term of terms) addAt(starts, (positions[term] ?? 0) + 1, 1)
	}
	let total = 0
	starts.set(starts.map(count => (total += count)))

	const values = new Int32Array(total)
	const impacts = new Uint8Array(total)
	const free = starts.slice()
	for (const [row, { terms, mentions }] of [...readings].sort(([a], [b]) => a - b)) {
		const length = (terms.length * readings.size) / total
		const half = SATURATION * (1 - LENGTH_PENALTY + LENGTH_PENALTY * length)
		terms.forEach((term, at) => {
			const position = positions[term] ?? 0
			const [slot, count] = [free[position] ?? 0, mentions[at] ?? 0]
			free[position] = slot + 1
			values[slot] = row
			impacts[slot] = Math.ceil((FULL_IMPACT * count) / (count + half))
		})
	}
	return { postings: { starts, values }, impacts }
}

export const buildTextIndex = async (
	works: AsyncIterable<{ work: CatalogueWork; row: number }>,
	rowCount: number
): Promise<TextIndex> => {
	const { read, termNumbers, wordNumbers, subjects } = createWorkReader()
	const readings = new Map<number, Reading>()
	const titles: { title: string; row: number }[] = []
	const logLengths = new Float32Array(rowCount)
	const nationalities = new Uint8Array(rowCount)
	for await (const { work, row } of works) {
		const reading = read(work)
		readings.set(row, reading)
		logLengths[row] = Math.log(Math.max(reading.terms.length / SHORT_RECORD, 1))
		nationalities[row] = nationalityIn(nationalityOf(work).join())
		const spelt = titlesOf(work)
			.flatMap(title => [title, withDigits(title)])
			.map(normaliseTitle)
		for (const title of unique(spelt)) titles.push({ title, row })
	}
	titles.sort((a, b) => inCodeOrder(a.title, b.title))

	const terms = [...termNumbers.keys()].sort()
	const positions = new Int32Array(terms.length)
	for (const [position, term] of terms.entries()) positions[termNumbers.get(term) ?? 0] = position
	const timesSubject = new Uint16Array(terms.length)
	for (const number of subjects) addAt(timesSubject, positions[number] ?? 0, 1)
	const { postings, impacts } = invert(readings, positions)

	return {
		workCount: readings.size,
		terms: packDictionary(terms),
		postings,
		impacts,
		timesSubject,
		subjectShare: subjects.length / impacts.length,
		spellings: packDictionary([...wordNumbers.keys()].sort()),
		logLengths,
		nationalities,
		titles: packDictionary(titles.map(({ title }) => title)),
		titleRows: Int32Array.from(titles, ({ row }) => row)
	}
}
