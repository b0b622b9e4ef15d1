import type { CatalogueWork } from '../../catalogue/work.ts'
import type { Explained } from '../explain.ts'

export interface NoteSubject {
	pick: Explained
	work: CatalogueWork
	/** The works of `pick.likedIds`. */
	liked: readonly CatalogueWork[]
}

/** One true reason for a pick, in each of the ways that it can be said. None has a full stop. */
export interface Reason {
	/** For a result row. */
	line: string
	/** Whole sentences, which read well before or after one about the work. */
	sentences: string[]
	/** Openings that a noun phrase for the work completes. */
	leadIns: string[]
}

export type LikeReason = (subject: NoteSubject, liked: CatalogueWork) => Reason | null
