import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { Cursor, Day, Id, pageOf } from '../values.ts'
import { correctionEndpoints } from './corrections.ts'
import { EditorList, editorListEndpoints } from './editorLists.ts'
import { EditorNote, editorNoteEndpoints } from './editorNotes.ts'
import { CuratedList } from './lists.ts'
import { ProblemReport, ReportState } from './reports.ts'
import { Work } from './works.ts'

export const Fortnight = z.object({
	days: z.array(z.object({ date: Day, notes: z.int() })),
	notes: z.array(EditorNote),
	weeks: z.array(
		z.object({
			weekStart: Day,
			lists: z.array(EditorList),
			standIn: CuratedList.nullable().describe('Tercet’s own list, if it will show')
		})
	),
	reports: z.object({ new: z.int(), inProgress: z.int() })
})
export type Fortnight = z.infer<typeof Fortnight>

/** Only the operator sees a reporter's address. */
export const EditorReport = ProblemReport.extend({
	reporter: ProblemReport.shape.reporter.omit({ email: true }),
	work: Work.nullable()
})
export type EditorReport = z.infer<typeof EditorReport>

export const editorialEndpoints = {
	getFortnight: {
		method: 'GET',
		path: '/v1/editor/fortnight',
		summary: 'The coming 14 days: their notes, their weeks’ lists, and the reports that wait',
		access: 'editor',
		reply: Fortnight
	},
	...editorNoteEndpoints,
	...editorListEndpoints,
	getReports: {
		method: 'GET',
		path: '/v1/editor/reports',
		summary: 'Problem reports, newest first',
		access: 'editor',
		query: z.object({ state: ReportState.optional(), cursor: Cursor.optional() }),
		reply: pageOf(EditorReport)
	},
	moveReport: {
		method: 'PATCH',
		path: '/v1/editor/reports/:id',
		summary: 'Move a report to another state',
		access: 'editor',
		params: z.object({ id: Id }),
		body: z.object({ state: ReportState }),
		reply: ProblemReport.pick({ id: true, state: true })
	},
	...correctionEndpoints
} as const satisfies Record<string, Endpoint>
