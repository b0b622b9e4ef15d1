import type { HistorySource } from '@tercet/contract'
import type { Json } from '../platform/database/columns.ts'
import type { TasteTables } from '../taste/tables.ts'
import type { Entry } from './entry.ts'
import type { ImportPlan, Restoration } from './plan.ts'

export type StoredInteraction = TasteTables['interactions']

export interface TransferTables {
	importPreviews: { id: string; userId: string; createdAt: number; plan: Json<ImportPlan> }
	/** The interactions that an import wrote carry its id, until the person changes them. */
	imports: {
		id: string
		userId: string
		sources: Json<HistorySource[]>
		appliedAt: number
		added: number
		waiting: number
		/** The catalogue that the waiting entries were last tried against. */
		catalogueVersion: string
		restoration: Json<Restoration> | null
		/** The rows that it took the place of, which an undo puts back. */
		overwritten: Json<StoredInteraction[]>
		waitingEntries: Json<Entry[]>
	}
	/** The watchlist's titles that were off the person's services, and have not been shown since. */
	awaitedWorks: { userId: string; workIds: Json<string[]> }
}
