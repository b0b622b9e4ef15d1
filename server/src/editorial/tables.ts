import type { Genre } from '@tercet/contract'
import type { Flag, Json } from '../platform/database/columns.ts'

export interface ListRow {
	id: string
	title: string
	theme: string
	weekStart: string
	workIds: Json<string[]>
	state: 'draft' | 'published'
	/** Who is credited. It empties when their account is deleted. */
	editorId: string | null
	/** A draft goes with this account. A published list has no owner, and so stays. */
	draftOwnerId: string | null
	version: number
	createdAt: number
}

export interface NoteRow {
	id: string
	editorId: string
	date: string
	lastDate: string
	/** The segment: a country, a favourite genre or, with neither, everyone. */
	country: string | null
	genre: Genre | null
	workId: string
	text: string
	/** The row stays, because bulletins already made find their author through it. */
	withdrawn: Flag
	version: number
	createdAt: number
}

export interface EditorialTables {
	curatedLists: ListRow
	editorNotes: NoteRow
	editorStamps: { editorId: string; stamp: string }
}
