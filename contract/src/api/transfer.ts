import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { LIMITS } from '../limits.ts'
import { Id, Instant } from '../values.ts'
import { ExportFile } from './exportFile.ts'
import { InteractionKind } from './interactions.ts'
import { Work } from './works.ts'

export const HistorySource = z.enum([
	'letterboxd',
	'goodreads',
	'storygraph',
	'imdb',
	'netflix',
	'tercet'
])
export type HistorySource = z.infer<typeof HistorySource>

/** The right file to bring from each source, and where to find it. */
export const HISTORY_SOURCES: Record<HistorySource, { name: string; file: string; where: string }> =
	{
		letterboxd: {
			name: 'Letterboxd',
			file: 'Letterboxd’s ZIP',
			where: 'Settings › Data › Export your data'
		},
		goodreads: {
			name: 'Goodreads',
			file: 'Goodreads’ library export (CSV)',
			where: 'My Books › Import and export › Export Library'
		},
		storygraph: {
			name: 'StoryGraph',
			file: 'StoryGraph’s CSV',
			where: 'Manage Account › Export StoryGraph Library'
		},
		imdb: {
			name: 'IMDb',
			file: 'IMDb’s ratings or watchlist CSV',
			where: 'Your ratings or Your Watchlist › Export'
		},
		netflix: {
			name: 'Netflix',
			file: 'Netflix’s viewing history CSV',
			where: 'Account › Profiles › Viewing activity › Download all'
		},
		tercet: { name: 'Tercet', file: 'a Tercet export', where: 'Account › Export your data' }
	}

export const DateOrder = z.enum(['day-first', 'month-first'])
export type DateOrder = z.infer<typeof DateOrder>

export const SkipReason = z.enum([
	'unfinished',
	'unknown-status',
	'episode',
	'unsupported-type',
	'supplemental',
	'too-short',
	'other-profile',
	'unrated',
	'no-title',
	'unreadable'
])
export type SkipReason = z.infer<typeof SkipReason>

const Kinds = z.array(InteractionKind)

export const MatchedTitle = z.object({ work: Work, kinds: Kinds })
export type MatchedTitle = z.infer<typeof MatchedTitle>

export const UnmatchedTitle = z.object({
	key: z.int().describe('Names it in `choices` when applying'),
	title: z.string(),
	year: z.int().nullable(),
	creator: z.string().nullable(),
	kinds: Kinds,
	reason: z.enum(['ambiguous', 'not-in-catalogue']),
	choices: z.array(Work).describe('The works that an ambiguous title may mean')
})
export type UnmatchedTitle = z.infer<typeof UnmatchedTitle>

export const SkippedRows = z.object({
	reason: SkipReason,
	count: z.int(),
	examples: z.array(z.string())
})
export type SkippedRows = z.infer<typeof SkippedRows>

export const ImportPreview = z.object({
	id: z.string(),
	sources: z.array(HistorySource),
	profiles: z.array(z.string()).describe('Those in the file. With several, send one as `profile`'),
	profile: z.string().nullable(),
	dateOrder: DateOrder.nullable().describe('The order taken, where the file does not settle it'),
	restoresProfile: z.boolean().describe('Whether it brings another account’s name and choices'),
	counts: z.object({
		matched: z.int(),
		known: z.int().describe('Matched works to which it adds nothing'),
		ambiguous: z.int(),
		missing: z.int()
	}),
	matched: z.array(MatchedTitle),
	unmatched: z.array(UnmatchedTitle),
	skipped: z.array(SkippedRows),
	ignoredFiles: z.array(z.string())
})
export type ImportPreview = z.infer<typeof ImportPreview>

export const ImportOptions = z.object({
	profile: z.string().trim().max(200).optional(),
	dateOrder: DateOrder.optional(),
	limit: z.coerce
		.number<number>()
		.int()
		.min(0)
		.optional()
		.describe('The most titles to list as matched, ambiguous or missing. All still apply')
})
export type ImportOptions = z.infer<typeof ImportOptions>

export const ImportDecisions = z.object({
	choices: z
		.record(z.string(), Id)
		.optional()
		.describe('From an ambiguous title’s key to its work'),
	keepProfile: z.boolean().optional().describe('Leaves the name, country, genres and services')
})
export type ImportDecisions = z.infer<typeof ImportDecisions>

export const AppliedImport = z.object({
	id: z.string(),
	sources: z.array(HistorySource),
	appliedAt: Instant,
	added: z.int().describe('Works that gained an interaction'),
	waiting: z.int().describe('Titles kept until the catalogue has them')
})
export type AppliedImport = z.infer<typeof AppliedImport>

export const ExportFormat = z.enum(['json', 'csv'])
export type ExportFormat = z.infer<typeof ExportFormat>

export const EXPORT_TYPES = { json: 'application/json', csv: 'text/csv' } as const

export const exportName = (day: string, format: ExportFormat) => `tercet-${day}.${format}`

const params = z.object({ id: Id })

export const transferEndpoints = {
	previewImport: {
		method: 'POST',
		path: '/v1/me/imports',
		summary: 'Read history files and say what they would add, changing nothing',
		access: 'user',
		upload: LIMITS.historyUpload,
		body: ImportOptions.extend({ file: z.array(z.file(), 'Attach one or more files.') }),
		reply: ImportPreview
	},
	applyImport: {
		method: 'POST',
		path: '/v1/me/imports/:id/apply',
		summary: 'Apply a preview, all or nothing. Repeating it is harmless',
		access: 'user',
		params,
		body: ImportDecisions.nullish(),
		reply: AppliedImport
	},
	listImports: {
		method: 'GET',
		path: '/v1/me/imports',
		summary: 'The imports that can be undone, newest first',
		access: 'user',
		reply: z.object({ imports: z.array(AppliedImport) })
	},
	undoImport: {
		method: 'DELETE',
		path: '/v1/me/imports/:id',
		summary: 'Take back all that an import did, keeping what the person changed since',
		access: 'user',
		params
	},
	exportMe: {
		method: 'GET',
		path: '/v1/me/export',
		summary: 'All of the caller’s data as JSON, or their history as CSV',
		access: 'user',
		download: true,
		query: z.object({ format: ExportFormat.default('json') }),
		reply: ExportFile
	},
	listArrivals: {
		method: 'GET',
		path: '/v1/me/arrivals',
		summary: 'Watchlist titles that have reached the caller’s services, until they are seen',
		access: 'user',
		reply: z.object({ works: z.array(Work) })
	},
	markArrivalsSeen: {
		method: 'POST',
		path: '/v1/me/arrivals/seen',
		summary: 'Say that these arrivals were shown',
		access: 'user',
		body: z.object({ workIds: z.array(Id).max(100) })
	}
} as const satisfies Record<string, Endpoint>
