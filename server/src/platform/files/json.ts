import { pipeline, Readable } from 'node:stream'
import { streamArray, type StreamArrayItem } from 'stream-json/streamers/stream-array.js'
import { peek } from './peek.ts'
import {
	columnSpeller,
	findLayout,
	unknownLayout,
	type FileLayout,
	type Row,
	type Table
} from './row.ts'

const ROWS_TO_FIND_LAYOUT = 30

const toRow = (number: number, value: unknown): Row =>
	typeof value === 'object' && value !== null && !Array.isArray(value)
		? { number, cells: value as Row['cells'] }
		: { number, cells: {}, fault: 'It is not a JSON object.' }

const parseLine = (number: number, line: string): Row => {
	try {
		return toRow(number, JSON.parse(line))
	} catch {
		return { number, cells: {}, fault: 'It is not valid JSON.' }
	}
}

// Not node:readline, which also ends a line at U+2028, a character that JSON strings may hold.
export async function* readJsonLines(text: AsyncIterable<string>): AsyncIterable<Row> {
	let number = 0
	let unfinished = ''
	for await (const chunk of text) {
		const [first = '', ...others] = chunk.split(/\r?\n|\r(?=\{)/)
		const lines = [unfinished + first, ...others]
		unfinished = lines.pop() ?? ''
		for (const line of lines) {
			number += 1
			if (line.trim()) yield parseLine(number, line)
		}
	}
	if (unfinished.trim()) yield parseLine(number + 1, unfinished)
}

export async function* readJsonArray(text: AsyncIterable<string>): AsyncIterable<Row> {
	const parser = streamArray.withParserAsStream({ streamValues: false })
	const items: AsyncIterable<StreamArrayItem> = pipeline(
		Readable.from(text),
		parser,
		() => undefined
	)
	for await (const { key, value } of items) yield toRow(key + 1, value)
}

async function* respell(rows: AsyncIterable<Row>, layout: FileLayout): AsyncIterable<Row> {
	const spell = columnSpeller(layout)
	for await (const row of rows) {
		const cells: Row['cells'] = {}
		const unknownColumns: string[] = []
		for (const [name, value] of Object.entries(row.cells)) {
			const column = spell(name)
			if (column) cells[column] = value
			else unknownColumns.push(name)
		}
		yield { ...row, cells, ...(unknownColumns.length > 0 && { unknownColumns }) }
	}
}

/** JSON has no header, so the keys of the first objects stand for one. */
export const openJson = async <Layout extends FileLayout>(
	rows: AsyncIterable<Row>,
	layouts: readonly Layout[]
): Promise<Table<Layout>> => {
	const { first, all } = await peek(rows, ({ length }) => length === ROWS_TO_FIND_LAYOUT)
	const header = first.flatMap(({ cells }) => Object.keys(cells))
	const layout = findLayout(layouts, header)
	if (!layout) throw unknownLayout(layouts, [header])
	return { layout, rows: respell(all, layout) }
}
