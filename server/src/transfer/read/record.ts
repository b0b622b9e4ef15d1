import type { Clue, DateOrder, ExportFile, HistorySource, SkipReason } from '@tercet/contract'
import type { Mark } from '../entry.ts'

/** A row with its dates read. */
export interface HistoryRecord {
	clue: Clue
	marks: Mark[]
	skip?: SkipReason
	profile?: string
}

export interface FileReading {
	source: HistorySource
	records: HistoryRecord[]
	/** The order taken for dates that could be read either way. */
	dateOrder?: DateOrder
	exported?: ExportFile
}

export interface ReadingContext {
	now: number
	timeZone: string
	country: string
	profile?: string
	dateOrder?: DateOrder
}
