import type { AccountTables } from '../../accounts/tables.ts'
import type { AvailabilityTables } from '../../availability/tables.ts'
import type { BulletinTables } from '../../bulletin/tables.ts'
import type { CatalogueTables } from '../../catalogue/tables.ts'
import type { EditorialTables } from '../../editorial/tables.ts'
import type { GameTables } from '../../game/tables.ts'
import type { LearningTables } from '../../learning/tables.ts'
import type { ReportTables } from '../../reports/tables.ts'
import type { SharingTables } from '../../sharing/tables.ts'
import type { TasteTables } from '../../taste/tables.ts'
import type { TransferTables } from '../../transfer/tables.ts'

export interface Tables
	extends
		AccountTables,
		AvailabilityTables,
		BulletinTables,
		CatalogueTables,
		EditorialTables,
		GameTables,
		LearningTables,
		ReportTables,
		SharingTables,
		TasteTables,
		TransferTables {
	rateLimits: { key: string; uses: number; resetsAt: number }
	jobLeases: { name: string; dueAt: number }
}
