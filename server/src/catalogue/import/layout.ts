import { z } from 'zod'
import type { FileLayout, Row } from '../../platform/files/row.ts'
import type { Statement } from '../merge/record.ts'
import { describeError } from './report.ts'

export const STAGES = ['ids', 'works', 'untranslated', 'offers'] as const

export interface ReadingContext {
	/** Goodreads shelf names by id, which one file of an import leaves for another. */
	shelfNames: Map<number, string>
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
	/** Files are read in this order, so that each match is made on the most that can be known. */
	stage: (typeof STAGES)[number]
	/** The reader throws a `ZodError` for a bad row. */
	createReader: (context: ReadingContext) => Reader<Row['cells']>
}

/** A layout is its columns, each with the rule that reads it, and what a row of them states. */
export const defineLayout = <Shape extends z.ZodRawShape>(layout: {
	name: string
	stage?: Layout['stage']
	cells: Shape
	knownBy: (keyof Shape & string)[]
	/** Skips a row for any bad cell. Otherwise a bad cell that the row can do without is left out. */
	isStrict?: boolean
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
			const parse = (cells: Row['cells']) => {
				const { data, error } = Cells.safeParse(cells)
				if (!error) return data
				const bad = error.issues.map(({ path }) => path[0])
				const good = Object.entries(cells).filter(([column]) => !bad.includes(column))
				const rest = Cells.safeParse(Object.fromEntries(good))
				if (layout.isStrict || rest.error) throw error
				context.warn(describeError(error))
				return rest.data
			}
			return { read: cells => read(parse(cells)), finish }
		}
	}
}
