import { open } from 'node:fs/promises'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import { ZodError } from 'zod'
import { openTable, type OpenTable } from '../../platform/files/openTable.ts'
import type { Table } from '../../platform/files/row.ts'
import { Refusal } from '../../platform/refusal.ts'
import type { Layout, Reading, ReadingContext } from './layout.ts'
import { LAYOUTS } from './layouts/index.ts'
import { tercetLayout } from './layouts/tercet.ts'
import { countRows, describeError, noteRow, type FileReport } from './report.ts'

/** Opens a data file, gzipped or not, for as long as `use` runs. */
export const withDataFile = async <Result>(
	path: string,
	use: (table: OpenTable<Layout>) => Result | Promise<Result>,
	onProgress?: (fraction: number) => void
) => {
	const handle = await open(path)
	const file = handle.createReadStream()
	try {
		const stats = await handle.stat()
		if (stats.isDirectory()) {
			throw new Refusal(400, 'not_a_file', 'This is a folder. Name its manifest or its files.')
		}
		const bytes = /\.gz$/i.test(path)
			? pipeline(file, createGunzip({ chunkSize: 65_536 }), () => undefined)
			: file
		const table = await openTable(bytes, LAYOUTS)
		file.on('data', () => onProgress?.(file.bytesRead / stats.size))
		return await use(table)
	} finally {
		file.destroy()
	}
}

/** What the rows state. A bad row is skipped and named in the report. */
export async function* readStatements(
	{ layout, rows }: Table<Layout>,
	shelfNames: ReadingContext['shelfNames'],
	report: FileReport,
	findRowError: (reading: Reading) => string | undefined
): AsyncIterable<Reading> {
	let current = 0
	const warn = (message: string) => noteRow(report.warnings, message, current)
	const { read, finish } = layout.createReader({ shelfNames, warn })
	for await (const { number, cells, fault, unknownColumns = [] } of rows) {
		current = number
		report.rows += 1
		if (fault) {
			noteRow(report.skipped, fault, number)
			continue
		}
		// Published layouts have many columns that are not read. In our own, one is likely a typo.
		if (layout === tercetLayout) {
			for (const name of unknownColumns)
				warn(`“${name}” is not a field that Tercet knows, and was left out.`)
		}
		try {
			const reading = read(cells)
			const rowError = reading && findRowError(reading)
			if (rowError) noteRow(report.skipped, rowError, number)
			else if (reading) yield reading
		} catch (error) {
			if (!(error instanceof ZodError)) throw error
			noteRow(report.skipped, describeError(error), number)
		}
	}
	if (report.rows > 0 && countRows(report.skipped) === report.rows) {
		const [reason = ''] = report.skipped.keys()
		throw new Refusal(400, 'no_good_rows', `None of its rows could be read. ${reason}`)
	}
	yield* finish?.() ?? []
}
