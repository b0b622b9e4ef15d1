import { basename } from 'node:path'
import type { Clue } from '@tercet/contract'
import { ZodError } from 'zod'
import { openTable, type OpenTable } from '../../platform/files/openTable.ts'
import type { Row } from '../../platform/files/row.ts'
import { Refusal } from '../../platform/refusal.ts'
import { withAdvice } from './advice.ts'
import { createTimeReader, likeliestOrder, settleOrder } from './dates.ts'
import type { HistoryLayout, Line } from './layout.ts'
import { LAYOUTS } from './layouts/index.ts'
import type { FileReading, HistoryRecord, ReadingContext } from './record.ts'

const LONGEST_NAME = 400
const MOST_CREATORS = 5
/** Right-to-left locales put these invisible characters in titles and dates. */
const BIDI_MARKS = /\p{Bidi_Control}/gu

const tidy = (text: string) =>
	text
		.slice(0, LONGEST_NAME)
		.replace(/[\s\p{Cc}]+/gu, ' ')
		.trim()

const tidyClue = (clue: Clue): Clue => ({
	...clue,
	title: tidy(clue.title),
	originalTitle: clue.originalTitle && tidy(clue.originalTitle),
	creators: clue.creators?.slice(0, MOST_CREATORS).map(tidy).filter(Boolean)
})

const readLine = (layout: HistoryLayout, { number, cells, fault }: Row, path: string): Line => {
	try {
		if (!fault) {
			const cell = (name: string) =>
				typeof cells[name] === 'string' ? cells[name].normalize().replace(BIDI_MARKS, '') : ''
			const line = layout.read(cell, path)
			const clue = tidyClue(line.clue)
			const isNamed = Boolean(clue.title) || Boolean(clue.externalIds?.length)
			return { ...line, clue, says: isNamed ? line.says : 'no-title' }
		}
	} catch (error) {
		if (!(error instanceof ZodError)) throw error
	}
	return { clue: { title: `Row ${number} of ${tidy(basename(path))}` }, says: 'unreadable' }
}

const readLines = async (table: OpenTable<HistoryLayout>, path: string, countRow: () => void) => {
	const lines: Line[] = []
	for await (const row of table.rows) {
		countRow()
		lines.push(readLine(table.layout, row, path))
	}
	if (table.isCutOff()) {
		throw new Refusal(400, 'unreadable_file', 'The file is cut off in the middle of its last row.')
	}
	return lines
}

export const readTable = async (
	path: string,
	text: string,
	{ now, timeZone, country, dateOrder }: ReadingContext,
	countRow: () => void
): Promise<FileReading> => {
	const table = await openTable(text, LAYOUTS).catch((error: unknown) => {
		throw withAdvice(error, path)
	})
	const { source } = table.layout
	const lines = await readLines(table, path, countRow).catch((error: unknown) => {
		throw withAdvice(error, path, source)
	})

	const dates = lines.flatMap(({ says }) =>
		typeof says === 'string' ? [] : (says[0]?.dates ?? [])
	)
	const settled = settleOrder(dates, now, source === 'netflix')
	const assumedOrder = dateOrder ?? likeliestOrder(dates, country)
	const readTime = createTimeReader(settled ?? assumedOrder, timeZone, now)

	const toRecord = ({ says, ...line }: Line): HistoryRecord => {
		if (typeof says === 'string') return { ...line, marks: [], skip: says }
		const marks = says.map(({ dates, ...mark }) => ({
			...mark,
			at: dates.reduce<number | null>((time, date) => time ?? readTime(date), null)
		}))
		return { ...line, marks }
	}
	return { source, records: lines.map(toRecord), dateOrder: settled ? undefined : assumedOrder }
}
