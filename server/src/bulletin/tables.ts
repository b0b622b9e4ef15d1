import type { BulletinEntry, Medium, Score } from '@tercet/contract'
import type { Flag, Json } from '../platform/database/columns.ts'

export interface EntryRow {
	userId: string
	date: string
	medium: Medium
	workId: string
	editorNote: string
	/** The editor's note that the text was copied from, or null for a generated one. */
	noteId: string | null
	score: Json<Score>
	state: BulletinEntry['state']
	fromOtherServices: Flag
	createdAt: number
	/** Why this is no longer the pick of its day, or null while it is. */
	replaced: 'asked-for-another' | 'no-longer-allowed' | null
}

export interface BulletinTables {
	bulletinEntries: EntryRow
}
