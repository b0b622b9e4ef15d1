import { Refusal } from '../refusal.ts'
import { openCsv } from './csv.ts'
import { openJson, readJsonArray, readJsonLines } from './json.ts'
import { peek } from './peek.ts'
import type { FileLayout, Row, Table } from './row.ts'
import { decodeStream, decodeText } from './text.ts'

const OPENING_CHARACTERS = 32_000
const SLICE_CHARACTERS = 65_536

/** Up to this size a file may have been through a spreadsheet, and is decoded whole. */
const SMALL_FILE_BYTES = 32_000_000

type Input = string | AsyncIterable<Uint8Array>

export interface OpenTable<Layout> extends Table<Layout> {
	/** Once the rows are read: whether the file stopped in the middle of its last one. */
	isCutOff: () => boolean
}

const toRefusal = (error: unknown) => {
	if (error instanceof Refusal) return error
	const cause = error instanceof Error ? error.message : String(error)
	return new Refusal(400, 'unreadable_file', `The file is damaged or cut off: ${cause}.`)
}

function* slicesOf(text: string) {
	for (let start = 0; start < text.length; start += SLICE_CHARACTERS)
		yield text.slice(start, start + SLICE_CHARACTERS)
}

async function* decode(input: Input): AsyncIterable<string> {
	if (typeof input === 'string') return yield* slicesOf(input)
	const isLarge = (chunks: Uint8Array[]) =>
		chunks.reduce((total, { length }) => total + length, 0) > SMALL_FILE_BYTES
	const { first, all } = await peek(input, isLarge)
	yield* isLarge(first) ? decodeStream(all) : slicesOf(decodeText(Buffer.concat(first.splice(0))))
}

const open = async <Layout extends FileLayout>(
	decoded: AsyncIterable<string>,
	layouts: readonly Layout[]
) => {
	const { first, all: text } = await peek(
		decoded,
		chunks => chunks.join('').length > OPENING_CHARACTERS
	)
	const opening = first.join('')
	if (!opening.trim()) throw new Refusal(400, 'empty_file', 'The file is empty.')
	if (/^\s*\[\s*[{\]]/.test(opening)) return openJson(readJsonArray(text), layouts)
	if (/^[ \t]*\{\s*"[^"]/m.test(opening)) return openJson(readJsonLines(text), layouts)
	return openCsv(opening, text, layouts)
}

/**
 * Streams CSV, a JSON array or JSON Lines as rows of the first layout that fits its header.
 * A bad row comes with its `fault`; a bad file throws a `Refusal`, here or while its rows are read.
 */
export const openTable = async <Layout extends FileLayout>(
	input: Input,
	layouts: readonly Layout[]
): Promise<OpenTable<Layout>> => {
	const decoded = decode(input)
	let lastChunk = ''
	let lastRow: Row | undefined

	async function* readText() {
		for await (const chunk of decoded) yield (lastChunk = chunk)
	}

	async function* readRows(rows: AsyncIterable<Row>) {
		try {
			for await (const row of rows) yield (lastRow = row)
		} catch (error) {
			throw toRefusal(error)
		}
	}

	try {
		const { layout, rows } = await open(readText(), layouts)
		const isCutOff = () => Boolean(lastRow?.fault) && !lastChunk.endsWith('\n')
		return { layout, rows: readRows(rows), isCutOff }
	} catch (error) {
		throw toRefusal(error)
	}
}
