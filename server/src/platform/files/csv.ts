import { Readable } from 'node:stream'
import Papa from 'papaparse'
import {
	columnSpeller,
	findLayout,
	unknownLayout,
	type FileLayout,
	type Row,
	type Table
} from './row.ts'

const SEPARATORS = [',', ';', '\t', '|']
const ROWS_TO_FIND_HEADER = 30

type Chunk = Papa.ParseResult<string[]>

async function* parseChunks(
	text: AsyncIterable<string>,
	dialect: Pick<Papa.ParseConfig, 'delimiter' | 'newline'>
): AsyncIterable<Chunk> {
	const input = Readable.from(text)
	const chunks = new Readable({ objectMode: true, highWaterMark: 2, read: () => input.resume() })
	chunks.once('close', () => input.destroy())
	Papa.parse<string[]>(input, {
		...dialect,
		chunk: ({ data, errors }) => {
			if (!chunks.push({ data, errors })) input.pause()
		},
		complete: () => chunks.push(null),
		error: error => chunks.destroy(error)
	})
	yield* chunks as AsyncIterable<Chunk>
}

const isBlank = (cell: string) => cell.trim() === ''

/**
 * A spreadsheet whose separator is ";" puts each line of a comma-separated file in column A, split
 * only at semicolons, and saves it as such. Returns the values of the original line.
 */
const unwrapRow = (values: string[]) => {
	const line = values.slice(0, values.findLastIndex(value => !isBlank(value)) + 1).join(';')
	return Papa.parse<string[]>(line.trim(), { delimiter: ',', newline: '\n' }).data[0] ?? []
}

/** Unwraps every row if `isPadded`, or else only those that are a single value. */
async function* unwrapChunks(
	chunks: AsyncIterable<Chunk>,
	isPadded: boolean
): AsyncIterable<Chunk> {
	for await (const chunk of chunks) {
		const data = chunk.data.map(values =>
			isPadded || values.length === 1 ? unwrapRow(values) : values
		)
		yield { ...chunk, data }
	}
}

async function* readRows(
	chunks: AsyncIterable<Chunk>,
	layout: FileLayout,
	header: string[],
	headerNumber: number
): AsyncIterable<Row> {
	const columns = header.map(columnSpeller(layout))
	const width = header.findLastIndex(name => !isBlank(name)) + 1
	const toRow = (number: number, values: string[]): Row => {
		const cells: Row['cells'] = {}
		if (values.length < width || !values.slice(header.length).every(isBlank)) {
			return { number, cells, fault: `It has ${values.length} cells, and the header ${width}.` }
		}
		columns.forEach((column, index) => {
			if (column) cells[column] ??= values[index]?.trim()
		})
		return { number, cells }
	}

	let number = 0
	for await (const { data, errors } of chunks) {
		const unclosed = errors.find(({ code }) => code === 'MissingQuotes')
		for (const values of data) {
			number += 1
			if (number <= headerNumber || values.every(isBlank)) continue
			if (header.every((name, index) => name === values[index])) continue
			if (unclosed && values === data.at(-1)) {
				throw new Error(`a quote opened in row ${number} is never closed`)
			}
			yield toRow(number, values)
		}
	}
}

/** The separator is the one under which some early row reads as a known header. */
export const openCsv = <Layout extends FileLayout>(
	opening: string,
	text: AsyncIterable<string>,
	layouts: readonly Layout[]
): Table<Layout> => {
	const tried: string[][] = []
	// Ending rows at LF serves CRLF and a mix of the two as well, since cells are trimmed.
	const newline = opening.split(/\r(?!\n)/).length > opening.split('\n').length ? '\r' : '\n'
	for (const delimiter of SEPARATORS) {
		const { data } = Papa.parse<string[]>(opening, {
			delimiter,
			newline,
			preview: ROWS_TO_FIND_HEADER
		})
		for (const [index, header] of data.entries()) {
			const layout = findLayout(layouts, header)
			if (layout) {
				const isPadded = delimiter === ',' && /;\s*$/.test(header.at(-1) ?? '')
				const parsed = parseChunks(text, { delimiter: isPadded ? ';' : delimiter, newline })
				const chunks = delimiter === ',' ? unwrapChunks(parsed, isPadded) : parsed
				return { layout, rows: readRows(chunks, layout, header, index + 1) }
			}
			tried.push(header)
		}
	}
	throw unknownLayout(layouts, tried)
}
