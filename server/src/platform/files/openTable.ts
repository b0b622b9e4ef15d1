import { pipeline, Readable } from 'node:stream'
import { DecodeStream } from 'encoding-sniffer'
import { ensureString } from 'ensure-string'
import { Refusal } from '../refusal.ts'
import { openCsv } from './csv.ts'
import { openJson, readJsonArray, readJsonLines } from './json.ts'
import { peek } from './peek.ts'
import type { FileLayout, Row, Table } from './row.ts'

const OPENING_CHARACTERS = 32_000
const SLICE_CHARACTERS = 65_536

/** UTF-8, unless a byte-order mark says UTF-16. */
export const UNICODE = { transportLayerEncodingLabel: 'utf-8' }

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

/** A whole file may also be in Windows-1252. A failure in a pipeline reaches whoever reads its end. */
const decode = (input: Readable | Uint8Array): AsyncIterable<string> =>
	input instanceof Readable
		? pipeline(input, new DecodeStream(UNICODE), () => undefined)
		: Readable.from(slicesOf(ensureString(input)))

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
	input: Readable | Uint8Array,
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
