import type { ExportFile, HistorySource } from '@tercet/contract'
import type { Updateable } from 'kysely'
import type { DroppedOffer } from '../accounts/account.ts'
import type { AccountTables } from '../accounts/tables.ts'
import type { EntryRow } from '../bulletin/tables.ts'
import type { Entry, MarkedWork } from './entry.ts'

/** What another account's export brings besides its history, with works as this server knows them. */
export interface Belongings {
	profile: ExportFile['profile']
	droppedOffers: DroppedOffer[]
	picks: Pick<EntryRow, 'date' | 'medium' | 'workId' | 'editorNote' | 'score'>[]
	receivedShares: { token: string; openedAt: number }[]
}

/** All that is kept of an upload between its preview and its applying. */
export interface ImportPlan {
	sources: HistorySource[]
	catalogueVersion: string
	matched: MarkedWork[]
	/** Each one's position is its key. */
	unmatched: (Entry & { choiceIds: string[] })[]
	belongings?: Belongings
	/** The file holds several profiles and none was chosen, so there is nothing to apply. */
	awaitsProfile: boolean
}

type UserColumns = Updateable<AccountTables['users']>

/** What restoring belongings changed, for an undo. */
export interface Restoration {
	profile: { before: UserColumns; after: UserColumns }
	picks: Pick<EntryRow, 'date' | 'workId'>[]
	shareIds: string[]
}
