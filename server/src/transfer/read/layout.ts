import type { Clue, HistorySource, InteractionKind, SkipReason } from '@tercet/contract'
import type { FileLayout } from '../../platform/files/row.ts'

/** A mark whose dates are still as written, the best first: their order is settled file by file. */
export interface Said {
	kind: InteractionKind
	dates: string[]
	rank?: number
}

/** What one row says, or why it says nothing. */
export interface Line {
	clue: Clue
	says: Said[] | SkipReason
	profile?: string
}

export interface HistoryLayout<Column extends string = string> extends FileLayout {
	source: HistorySource
	columns: readonly Column[]
	optionalColumns?: readonly Column[]
	/** A missing column reads as empty. A `ZodError` spoils only its own row. */
	read: (cell: (column: NoInfer<Column>) => string, path: string) => Line
}

export const defineLayout = <const Column extends string>(
	layout: HistoryLayout<Column>
): HistoryLayout => layout

export const said = (kinds: InteractionKind[], dates: string[], rank?: number): Said[] =>
	kinds.map(kind => ({ kind, dates, rank }))
