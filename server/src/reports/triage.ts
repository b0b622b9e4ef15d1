import { Id, type ProblemReport, type ReportState } from '@tercet/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import { readWorks } from '../catalogue/works.ts'
import { toInstant } from '../platform/clock.ts'
import { cutPage, readCursor } from '../platform/cursor.ts'
import type { Database } from '../platform/database/connect.ts'
import { Refusal } from '../platform/refusal.ts'

const PAGE_SIZE = 50

const Position = z.tuple([z.int(), Id])

/** Everyone's reports, newest first. For staff only. */
export const listReports = async (
	db: Database,
	{ state, cursor }: { state?: ReportState; cursor?: string }
) => {
	const after = readCursor(cursor, Position)
	let query = db
		.selectFrom('problemReports as report')
		.innerJoin('users', 'users.id', 'report.userId')
		.selectAll('report')
		.select(['displayName', 'email', 'country'])
		.orderBy('report.createdAt', 'desc')
		.orderBy('report.id', 'desc')
		.limit(PAGE_SIZE + 1)
	if (state) query = query.where('state', '=', state)
	if (after)
		query = query.where(sql<boolean>`(report."createdAt", report.id) < (${sql.join(after)})`)

	const { page, next } = cutPage(await query.execute(), PAGE_SIZE, row => [row.createdAt, row.id])
	const works = await readWorks(
		db,
		page.flatMap(({ workId }) => workId ?? [])
	)
	const items = page.map(
		({ userId, displayName, email, country, workId, ...report }): ProblemReport => {
			const work = workId && works.get(workId)
			return {
				...report,
				createdAt: toInstant(report.createdAt),
				reporter: { displayName, email, country },
				work: work ? { id: work.id, title: work.title } : null
			}
		}
	)
	return { items, next }
}

export const setReportState = async (db: Database, id: string, state: ReportState) => {
	const report = await db
		.updateTable('problemReports')
		.set({ state })
		.where('id', '=', id)
		.returning(['id', 'state'])
		.executeTakeFirst()
	if (!report) throw new Refusal(404, 'unknown-report', 'There is no report with that id.')
	return report
}
