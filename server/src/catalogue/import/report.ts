import { ZodError } from 'zod'
import type { MergeCounts } from '../merge/mergeStale.ts'

const ROWS_NAMED_PER_REASON = 20
const REASONS_KEPT = 50

/** For each reason, how many rows it applies to and the first of their numbers. */
export type RowsByReason = Map<string, { count: number; rows: number[] }>

export interface FileReport {
	file: string
	layout: string | null
	/** The service whose whole catalogue the file is. */
	serviceId: string | null
	rows: number
	/** Records that began a work, joined or updated one, or wait for one to be described. */
	added: number
	merged: number
	waiting: number
	skipped: RowsByReason
	warnings: RowsByReason
	/** What became of the file as a service's catalogue. */
	availability: string | null
	/** Why the file, or part of it, was not imported. */
	error: string | null
}

export interface ImportReport {
	files: FileReport[]
	works: MergeCounts
}

export const createFileReport = (file: string, serviceId: string | null = null): FileReport => ({
	file,
	layout: null,
	serviceId,
	rows: 0,
	added: 0,
	merged: 0,
	waiting: 0,
	skipped: new Map(),
	warnings: new Map(),
	availability: null,
	error: null
})

export const noteRow = (notes: RowsByReason, reason: string, row: number) => {
	const key = notes.has(reason) || notes.size < REASONS_KEPT ? reason : 'Other reasons.'
	const note = notes.get(key) ?? { count: 0, rows: [] }
	note.count += 1
	if (note.rows.length < ROWS_NAMED_PER_REASON) note.rows.push(row)
	notes.set(key, note)
}

export const countRows = (notes: RowsByReason) =>
	[...notes.values()].reduce((sum, { count }) => sum + count, 0)

export const describeError = (error: unknown) => {
	if (error instanceof ZodError) {
		return error.issues
			.slice(0, 3)
			.map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
			.join('; ')
	}
	if (!(error instanceof Error)) return String(error)
	return 'code' in error && error.code === 'ENOENT' ? 'The file is missing.' : error.message
}
