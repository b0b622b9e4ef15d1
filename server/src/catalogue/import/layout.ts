import { z } from 'zod'
import type { FileLayout, Row } from '../../platform/files/row.ts'
import type { Statement } from '../merge/record.ts'

export interface ReadingContext {
	/** Goodreads shelf names by id, which one file of an import leaves for another. */
	shelfNames: Map<string, string>
	/** Tells the operator of something left out of a row that was otherwise read. */
	warn: (message: string) => void
}

export interface Reading extends Statement {
	/** The countries that the row itself names for the file's service. */
	listedIn?: string[]
}

interface Reader<Cells> {
	read: (cells: Cells) => Reading | undefined
	/** For a layout that spreads one work over many rows: the works, once all are read. */
	finish?: () => Iterable<Reading>
}

export interface Layout extends FileLayout {
	name: string
	/** Files are read in this order, so that ids are known before titles have to be compared. */
	stage: 'ids' | 'works' | 'offers'
	/** The reader throws a `ZodError` for a bad row. */
	createReader: (context: ReadingContext) => Reader<Row['cells']>
}

/** A layout is its columns, each with the rule that reads it, and what a row of them states. */
export const defineLayout = <Shape extends z.ZodRawShape>(layout: {
	name: string
	stage?: Layout['stage']
	cells: Shape
	knownBy: (keyof Shape & string)[]
	createReader: (context: ReadingContext) => Reader<z.output<z.ZodObject<Shape>>>
}): Layout => {
	const Cells = z.object(layout.cells)
	return {
		name: layout.name,
		stage: layout.stage ?? 'works',
		columns: layout.knownBy,
		optionalColumns: Object.keys(layout.cells),
		createReader: context => {
			const { read, finish } = layout.createReader(context)
			return { read: cells => read(Cells.parse(cells)), finish }
		}
	}
}
