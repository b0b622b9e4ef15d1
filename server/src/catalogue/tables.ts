import type { Medium } from '@tercet/contract'
import type { Json } from '../platform/database/columns.ts'
import type { Identity } from './merge/identity.ts'
import type { Statement } from './merge/record.ts'
import type { StoredWork } from './work.ts'

export interface CatalogueTables {
	/** One row. Raising `turn` locks the catalogue until the transaction ends. */
	catalogueState: { id: number; turn: number; version: string; starter: string | null }
	sourceRecords: {
		source: string
		key: string
		workId: string
		asOf: string | null
		turn: number
		statement: Json<Statement>
	}
	/** Has a row for every `workId`, also those that no source has described yet. */
	workIdentities: { id: string; identity: Json<Identity> }
	workKeys: { key: string; workId: string }
	/** Works whose records changed since their last merge. */
	staleWorks: { id: string }
	works: { id: string; medium: Medium; work: Json<StoredWork> }
	workAliases: { id: string; workId: string }
}
