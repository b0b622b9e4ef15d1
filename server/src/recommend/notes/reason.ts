import type { Genre } from '@tercet/contract'
import { withoutSubtitle } from '../../catalogue/names.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'
import type { Explained } from '../explain.ts'

export interface NoteSubject {
	pick: Explained
	work: CatalogueWork
	/** The works of `pick.likedIds`. */
	liked: readonly CatalogueWork[]
}

/** One true reason for a pick, in each of the ways that it can be said. None has a full stop. */
export interface Wordings {
	/** Sentences that follow one about the work. */
	closers: string[]
	/** Sentences that lead up to it. */
	openers: string[]
	/** Set if the reason says what kind of work this is. A description may add only forms of these genres. */
	namedGenres?: readonly Genre[]
}

export interface Reason extends Wordings {
	/** For a result row. */
	line: string
}

export type LikeReason = (subject: NoteSubject, liked: CatalogueWork) => Reason | null

const LONG_TITLE = 40

/** A liked work's title, told apart from the pick's, and the same with the reminder that they liked it. */
export const citing = (work: CatalogueWork, liked: CatalogueWork) => {
	const version = liked.medium === work.medium && liked.year ? liked.year : liked.medium
	const hasLongSubtitle = liked.medium === 'book' && liked.title.length > LONG_TITLE
	const short = hasLongSubtitle ? withoutSubtitle(liked.title) : liked.title
	const hasArticle = /^(?:The|An?) /.test(short)
	const inFull =
		hasArticle && version === liked.year ? `${short} (${version})` : `the ${version} ${short}`
	const title = short === work.title ? inFull : short
	const isPlain = liked.medium === work.medium || title === inFull
	return { short, title, named: `${title}, ${isPlain ? 'which' : `a ${liked.medium}`} you liked` }
}
