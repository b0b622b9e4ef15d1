import { MEDIA, type Score } from '@tercet/contract'
import { describeFromFacts } from './facts.ts'
import {
	changeOfGenre,
	editorsChoice,
	favouriteGenre,
	firstGuess,
	habitualGenre,
	meritsOf
} from './generalReasons.ts'
import { pairedByPeople, sameGenre, sameSubject, sameTones } from './likenessReasons.ts'
import { premiseOf } from './premise.ts'
import { asSentence, capitalised, inTurn } from './prose.ts'
import type { LikeReason, NoteSubject, Reason } from './reason.ts'
import { scoreInWords } from './scoreInWords.ts'
import { sameCreator, sameFranchise, sameStar, sameStory } from './tieReasons.ts'

export type { NoteSubject }

/** The most telling first. Within a tier, one reason is as good as another. */
const TIERS: LikeReason[][] = [
	[sameStory],
	[sameFranchise],
	[sameCreator],
	[sameSubject, pairedByPeople],
	[sameStar, sameTones],
	[sameGenre]
]

const reasonsOf = (kinds: LikeReason[], subject: NoteSubject) =>
	kinds.flatMap(kind =>
		subject.liked.flatMap(liked => {
			const reason = kind(subject, liked)
			return reason ? { ...reason, restsOn: [kind, liked.id] } : []
		})
	)

const generalReason = (subject: NoteSubject) =>
	favouriteGenre(subject) ??
	habitualGenre(subject) ??
	editorsChoice(subject) ??
	changeOfGenre(subject) ??
	firstGuess(subject)

/** Where several likes counted, they take turns to be named. */
const bestReason = (subject: NoteSubject): Reason => {
	for (const tier of TIERS) {
		const reason = inTurn(reasonsOf(tier, subject), subject.pick.row)
		if (reason) return reason
	}
	return generalReason(subject)
}

/** The pitch opens the note one day and closes it the next. */
const withPitch = (pitch: string, { sentences, leadIns }: Reason, turn: number) => {
	const drafts = sentences.flatMap((sentence, position) => {
		const joined = leadIns.slice(position, position + 1).map(leadIn => `${leadIn} ${pitch}`)
		const readable = joined.filter(text => text.split(': ').length <= 2)
		return [[pitch, sentence], ...readable.map(text => [text])]
	})
	return inTurn(drafts, turn) ?? []
}

const REASON_FIRST_EVERY = 5

const withoutPitch = ({ work }: NoteSubject, { sentences }: Reason, turn: number) => {
	const sentence = inTurn(sentences, turn) ?? ''
	const premise = premiseOf(work)
	if (!premise) return [describeFromFacts(work, sentence), sentence]
	// Beside a sentence from the story, "it" could mean anything in it.
	const reason = premise.startsWith('This ')
		? sentence
		: sentence.replace(/^It /, `This ${work.medium} `).replace(/^This \w+ is (an?) /, 'This is $1 ')
	return turn % REASON_FIRST_EVERY === 0 ? [reason, premise] : [premise, reason]
}

/** One true line for each row of a list, avoiding the kinds of reason and likes used above it. */
export const writeReasons = (subjects: readonly NoteSubject[]) => {
	const used: unknown[] = []
	const repeats = ({ restsOn }: { restsOn: unknown[] }) =>
		used.filter(each => restsOn.includes(each)).length
	return subjects.map(subject => {
		const others = [generalReason(subject).line, ...meritsOf(subject)]
			.map((line, kind) => ({ line, restsOn: [kind, line] }))
			.filter(({ line }) => line)
		const best = [...reasonsOf(TIERS.flat(), subject), ...others].reduce((leader, next) =>
			repeats(next) < repeats(leader) - 1 ? next : leader
		)
		used.push(...best.restsOn)
		return { work: subject.work, reason: capitalised(best.line) }
	})
}

/** `day` varies the wording: pass the bulletin date as a count of days. */
export const writeNote = (subject: NoteSubject, day: number): { note: string; score: Score } => {
	const { pitch, medium } = subject.work
	const reason = bestReason(subject)
	const turn = day + 2 * MEDIA.indexOf(medium)
	const sentences = pitch ? withPitch(pitch, reason, turn) : withoutPitch(subject, reason, turn)
	return { note: sentences.map(asSentence).join(' '), score: scoreInWords(subject) }
}
