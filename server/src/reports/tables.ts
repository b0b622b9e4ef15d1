import type { ReportCategory, ReportState } from '@tercet/contract'

export interface ReportTables {
	problemReports: {
		id: string
		userId: string
		category: ReportCategory
		text: string
		screen: string | null
		appVersion: string
		workId: string | null
		state: ReportState
		createdAt: number
	}
}
