import type { InteractionKind } from '@tercet/contract'
import type { Flag } from '../platform/database/columns.ts'

export interface TasteTables {
	/** A row that is off stays, so that an older change arriving late cannot turn it back on. */
	interactions: {
		id: string
		userId: string
		workId: string
		kind: InteractionKind
		isOn: Flag
		createdAt: number
	}
	receivedChanges: { userId: string; id: string; receivedAt: number }
}
