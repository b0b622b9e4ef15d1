import { pipeline, Readable } from 'node:stream'
import iconv from 'iconv-lite'
import { Refusal } from '../refusal.ts'
import { openCsv } from './csv.ts'
import { openJson, readJsonArray, readJsonLines } from './json.ts'
import { peek } from './peek.ts'
import type { FileLayout, Row, Table } from './row.ts'

const OPENING_CHARACTERS = 32_000

const toRefusal = (error: unknown) => {
	if (error instanceof Refusal) return error
	const cause = error instanceof Error ? error.message : String(error)
	return new Refusal(400, 'unreadable_file', `The file is damaged or cut off: ${cause}.`)
}

async function* refuseDamage(rows: AsyncIterable<Row>) {
	try {
		yield* rows
	} catch (error) {
		throw toRefusal(error)
	}
}

const open = async <Layout extends FileLayout>(bytes: Readable, layouts: readonly Layout[]) => {
	// A failure anywhere in the pipeline reaches whoever reads its end.
	const decoded = pipeline(bytes, iconv.decodeStream('utf8'), () => undefined)
	const { first, all: text } = await peek(
		decoded as AsyncIterable<string>,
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
	input: Readable | Buffer,
	layouts: readonly Layout[]
): Promise<Table<Layout>> => {
	try {
		const bytes = Buffer.isBuffer(input) ? Readable.from(input) : input
		const { layout, rows } = await open(bytes, layouts)
		return { layout, rows: refuseDamage(rows) }
	} catch (error) {
		throw toRefusal(error)
	}
}
