import type { CultureDna, InteractionKind } from '@tercet/contract'
import type { Flag, Json } from '../platform/database/columns.ts'

export interface TasteTables {
	/** A row that is off stays, so that an older change arriving late cannot turn it back on. */
	interactions: {
		id: string
		userId: string
		workId: string
		kind: InteractionKind
		isOn: Flag
		/** When it was last set, on or off. */
		createdAt: number
		/** When it was last turned on other than by an undo, which is the date that people see. */
		since: number | null
	}
	receivedChanges: { userId: string; id: string; receivedAt: number }
	dnaSnapshots: {
		userId: string
		/** Rises with each change to the person's interactions. */
		revision: number
		/** Null when no interaction has come since it was computed. */
		dueAt: number | null
		/** What else it rests on: the release, the catalogue, the time zone and the month. */
		basis: string | null
		dna: Json<CultureDna> | null
	}
}
