import { genreLabel, type Score } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import type { Explained } from '../explain.ts'

export interface NoteSubject {
	pick: Explained
	work: CatalogueWork
	/** The works of `pick.likedIds`. */
	liked: readonly CatalogueWork[]
}

export const writeReason = ({ work, liked: [liked] }: NoteSubject): string =>
	liked
		? `Because you liked ${liked.title}`
		: work.genres.map(genre => genreLabel(genre, work.medium)).join(', ')

/** `turn` varies the wording: pass the bulletin date as a count of days. */
export const writeNote = (subject: NoteSubject, turn: number): { note: string; score: Score } => {
	const { terms } = subject.pick
	const reason = writeReason(subject)
	return {
		note: `${reason}. ${turn % 2 ? 'Try' : 'Here is'} ${subject.work.pitch ?? subject.work.title}.`,
		score: {
			total: terms.total,
			genre: { value: terms.genre, text: 'How well its genres match yours.' },
			similarity: { value: terms.similarity, text: 'How close it is to what you liked.' },
			editor: { value: terms.editor, text: 'How well regarded it is.' }
		}
	}
}
