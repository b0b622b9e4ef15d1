import { MEDIA, type Score } from '@tercet/contract'
import { editorsChoice, favouriteGenre, habitualGenre, standing } from './generalReasons.ts'
import { pairedByPeople, sameGenre, sameSubject, sameTone } from './likenessReasons.ts'
import { describeFromFacts, premiseOf } from './particulars.ts'
import { asSentence, capitalised, inTurn } from './prose.ts'
import type { NoteSubject, Reason } from './reason.ts'
import { scoreInWords } from './scoreInWords.ts'
import { sameCreator, sameFranchise, sameStar, sameStory } from './tieReasons.ts'

export type { NoteSubject }

/** The most telling first. */
const LIKE_REASONS = [
	sameStory,
	sameFranchise,
	sameCreator,
	sameSubject,
	sameStar,
	pairedByPeople,
	sameTone,
	sameGenre
]

const reasonFor = (subject: NoteSubject): Reason => {
	for (const likeReason of LIKE_REASONS) {
		for (const liked of subject.liked) {
			const reason = likeReason(subject, liked)
			if (reason) return reason
		}
	}
	return (
		favouriteGenre(subject) ?? habitualGenre(subject) ?? editorsChoice(subject) ?? standing(subject)
	)
}

/** Each draft is a note's one or two sentences. Neighbouring drafts differ in shape. */
const draftsFor = ({ work }: NoteSubject, { sentences, leadIns }: Reason) => {
	const { pitch } = work
	if (pitch) {
		return sentences.flatMap((sentence, position) => {
			const leadIn = leadIns[position]
			const fits =
				leadIn && !(leadIn.endsWith(':') && `${leadIn.slice(0, -1)}${pitch}`.includes(':'))
			return fits ? [[pitch, sentence], [`${leadIn} ${pitch}`]] : [[pitch, sentence]]
		})
	}
	const premise = premiseOf(work)
	return sentences.map((sentence, position) => {
		if (!premise) return [describeFromFacts(work, sentence), sentence]
		return position === 1 ? [sentence, premise] : [premise, sentence]
	})
}

/** One true line for a result row. */
export const writeReason = (subject: NoteSubject): string => capitalised(reasonFor(subject).line)

/** `turn` varies the wording: pass the bulletin date as a count of days. */
export const writeNote = (subject: NoteSubject, turn: number): { note: string; score: Score } => {
	const drafts = draftsFor(subject, reasonFor(subject))
	const draft = inTurn(drafts, turn + 2 * MEDIA.indexOf(subject.work.medium)) ?? []
	return { note: draft.map(asSentence).join(' '), score: scoreInWords(subject) }
}
