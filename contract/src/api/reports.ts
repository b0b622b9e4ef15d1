import { z } from 'zod'
import type { Endpoint } from '../endpoint.ts'
import { LIMITS } from '../limits.ts'
import { typedText } from '../text.ts'
import { Id, Instant } from '../values.ts'
import { ServiceId } from './availability.ts'

export const ReportCategory = z.enum(['bug', 'wrong_data', 'suggestion', 'other'])
export type ReportCategory = z.infer<typeof ReportCategory>

export const REPORT_CATEGORY_LABELS: Record<ReportCategory, string> = {
	bug: 'Bug',
	wrong_data: 'Wrong data',
	suggestion: 'Suggestion',
	other: 'Other'
}

export const ReportState = z.enum(['new', 'in_progress', 'closed'])
export type ReportState = z.infer<typeof ReportState>

export const NewReport = z.object({
	category: ReportCategory,
	text: typedText(LIMITS.reportText),
	appVersion: typedText({ min: 1, max: 100 }),
	screen: typedText({ min: 0, max: 100 }).nullish(),
	workId: Id.optional().describe('The work that it is about'),
	goneFrom: ServiceId.optional().describe(
		'A service that no longer has the work. The caller is not shown that offer again.'
	)
})
export type NewReport = z.infer<typeof NewReport>

export const ProblemReport = z.object({
	id: z.string(),
	category: ReportCategory,
	text: z.string(),
	screen: z.string().nullable(),
	appVersion: z.string(),
	state: ReportState,
	createdAt: Instant,
	reporter: z.object({ displayName: z.string(), email: z.string(), country: z.string() }),
	work: z.object({ id: z.string(), title: z.string() }).nullable()
})
export type ProblemReport = z.infer<typeof ProblemReport>

export const reportEndpoints = {
	reportProblem: {
		method: 'POST',
		path: '/v1/reports',
		summary: 'Report a problem',
		access: 'user',
		body: NewReport,
		reply: ProblemReport.pick({ id: true, state: true })
	}
} as const satisfies Record<string, Endpoint>
