import type { ReportState } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import type { Platform } from '../platform/platform.ts'
import { listReports, setReportState } from '../reports/triage.ts'

export const createReportDesk = ({ db }: Platform, catalogue: Catalogue) => ({
	async page(editor: Account, query: Parameters<typeof listReports>[1]) {
		const { items, next } = await listReports(db, query)
		const works = await catalogue.read(items.flatMap(({ work }) => work?.id ?? []))
		return {
			items: items.map(report => {
				const work = report.work && works.get(report.work.id)
				return { ...report, work: work ? catalogue.present(work, editor) : null }
			}),
			next
		}
	},

	move: (id: string, state: ReportState) => setReportState(db, id, state)
})
