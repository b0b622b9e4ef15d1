import { Refusal } from '../refusal.ts'

export interface Row {
	/** Where to find it: the line of JSON Lines, the place in a JSON array, or the sheet's row. */
	number: number
	/** By column, spelled as the layout spells it. Those of a CSV file are trimmed text. */
	cells: Record<string, unknown>
	/** The keys of a JSON row that the layout does not read, if there are any. */
	unknownColumns?: string[]
	/** Why the row could not be read. It then has no cells. */
	fault?: string
}

/** A kind of file, known by its header whatever the case, spacing or punctuation. */
export interface FileLayout {
	/** The columns that a file must have to be of this kind. */
	columns: readonly string[]
	optionalColumns?: readonly string[]
	/** Columns that show a file to be of some other kind. */
	foreignColumns?: readonly string[]
}

export interface Table<Layout> {
	layout: Layout
	rows: AsyncIterable<Row>
}

const foldColumn = (name: string) => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '')

export const findLayout = <Layout extends FileLayout>(
	layouts: readonly Layout[],
	header: string[]
) => {
	const present = new Set(header.map(foldColumn))
	const has = (column: string) => present.has(foldColumn(column))
	return layouts.find(layout => layout.columns.every(has) && !layout.foreignColumns?.some(has))
}

/** Gives the layout's spelling of a column, or nothing for a column that it does not read. */
export const columnSpeller = ({ columns, optionalColumns = [] }: FileLayout) => {
	const names = new Set([...columns, ...optionalColumns])
	const byFolded = new Map([...names].map(name => [foldColumn(name), name]))
	return (name: string) => (names.has(name) ? name : byFolded.get(foldColumn(name)))
}

/** Names what the nearest layout misses, where one is near. */
export const unknownLayout = (layouts: readonly FileLayout[], headers: string[][]) => {
	const [nearest] = headers
		.map(header => new Set(header.map(foldColumn)))
		.flatMap(present =>
			layouts.map(({ columns }) => {
				const missing = columns.filter(column => !present.has(foldColumn(column)))
				return { missing, found: columns.length - missing.length }
			})
		)
		.filter(({ found, missing }) => missing.length > 0 && found > missing.length)
		.sort((a, b) => b.found - a.found)
	const detail = nearest
		? `The file lacks these columns: ${nearest.missing.join(', ')}.`
		: 'The file’s columns match no layout that Tercet reads.'
	return new Refusal(400, 'unknown_layout', detail)
}
