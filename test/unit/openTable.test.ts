import { Readable } from 'node:stream'
import { windows1252fromString } from '@exodus/bytes/single-byte.js'
import { openTable } from '@tercet/server/platform/files/openTable.ts'
import { batchesOf } from '@tercet/server/platform/lists.ts'
import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test } from 'vitest'

const LAYOUTS = [{ columns: ['Title', 'Release year', 'Note'] }]

const read = async (input: string | Buffer | Readable) => {
	const table = await openTable(
		input instanceof Readable ? input : Readable.from(Buffer.from(input)),
		LAYOUTS
	)
	const rows = []
	for await (const row of table.rows) rows.push(row)
	return { rows, cells: rows.map(({ cells }) => cells), isCutOff: table.isCutOff() }
}

const CLEAN = 'Title,Release year,Note\nAmélie,2001,"a, b; c"\n'

test.each([
	['nothing odd', CLEAN],
	['semicolons', 'Title;Release year;Note\nAmélie;2001;"a, b; c"'],
	['tabs and CRLF', 'Title\tRelease year\tNote\r\nAmélie\t2001\ta, b; c\r\n'],
	['mixed line ends', CLEAN.replace('\n', '\r\n')],
	['a byte-order mark', `\uFEFF${CLEAN}`],
	['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
	['another header style and order', 'NOTE,extra, release_year ,title\n"a, b; c",x,2001, Amélie\n'],
	['a title and empty rows', `My films\n\n${CLEAN.replace('\n', '\n,,\n\n')}\n`],
	['a JSON array', '[{"title": "Amélie", "releaseYear": "2001", "note": "a, b; c"}]'],
	['JSON Lines', '\n{"title": "Amélie", "releaseYear": "2001", "note": "a, b; c"}\r\n']
])('reads a file with %s', async (_, file) => {
	expect((await read(file)).cells).toEqual([
		{ Title: 'Amélie', 'Release year': '2001', Note: 'a, b; c' }
	])
})

test('reads the letters that Windows-1252 has and Latin-1 lacks', async () => {
	const { cells } = await read(Buffer.from(windows1252fromString(`${CLEAN}Cœur d’or – “€5”,,`)))
	expect(cells.map(({ Title }) => Title)).toEqual(['Amélie', 'Cœur d’or – “€5”'])
})

test('streams a file that is too large to decode whole', async () => {
	const row = Buffer.from(`Zoë,2001,${'a'.repeat(60_000)}\n`)
	const cutInALetter = [row.subarray(0, 3), row.subarray(3)]
	const chunks = [Buffer.from(`\uFEFF${CLEAN}`), ...Array(550).fill(cutInALetter).flat()]
	const { cells } = await read(Readable.from(chunks))
	expect(cells.map(({ Title }) => Title)).toEqual(['Amélie', ...Array(550).fill('Zoë')])
})

test('gives back any cells, wherever the stream is broken', async () => {
	const unit = fc.constantFrom('a', 'é', '漢', '🎬', '"', ',', ';', '\n', ' ', '\u2028')
	const cell = fc.string({ unit, maxLength: 12 }).map(text => `<${text}>`)
	const row = fc.record({ Title: cell, 'Release year': cell, Note: cell })
	const writers = [
		rows => Papa.unparse(rows),
		rows => Papa.unparse(rows, { delimiter: ';', newline: '\n' }),
		rows => JSON.stringify(rows),
		rows => rows.map(each => JSON.stringify(each)).join('\n')
	]
	const roundTrip = fc.asyncProperty(
		row,
		row,
		fc.constantFrom(...writers),
		fc.integer({ min: 200, max: 5000 }),
		async (one, other, write, size) => {
			const rows = Array.from({ length: 1000 }, (_, index) => (index % 3 ? one : other))
			const chunks = batchesOf([...Buffer.from(write(rows))], size).map(bytes => Buffer.from(bytes))
			expect(JSON.stringify((await read(Readable.from(chunks))).cells)).toBe(JSON.stringify(rows))
		}
	)
	await fc.assert(roundTrip, { seed: 3, numRuns: 30 })
})

test('names a ragged row by its number, and notices a file that stops in one', async () => {
	expect(await read(`${CLEAN}a,b,c,d\nshort\n`)).toMatchObject({
		rows: [
			{ number: 2 },
			{ number: 3, fault: expect.stringContaining('4 cells') },
			{ number: 4, fault: expect.any(String) }
		],
		isCutOff: false
	})
	expect((await read(`${CLEAN}Heat,19`)).isCutOff).toBe(true)
})

test.each([
	['', 'empty_file', /empty/],
	['Title,Note\nHeat,a\n', 'unknown_layout', /lacks these columns: Release year/],
	[`${CLEAN}Heat,1995,"never`, 'unreadable_file', /row 3 is never closed/],
	['[{"title": "Heat"', 'unreadable_file', /cut off/]
])('refuses %j', async (file, code, message) => {
	await expect(read(file)).rejects.toMatchObject({ code, message: expect.stringMatching(message) })
})
