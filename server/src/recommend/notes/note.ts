import { MEDIA, type Medium, type Score } from '@tercet/contract'
import { describeFromFacts } from './facts.ts'
import {
	changeOfGenre,
	editorsChoice,
	favouriteGenre,
	firstGuess,
	habitualGenre
} from './generalReasons.ts'
import { premiseOf } from './premise.ts'
import { asSentence, inTurn } from './prose.ts'
import { citing, type LikeReason, type NoteSubject, type Wordings } from './reason.ts'
import { scoreInWords } from './scoreInWords.ts'
import { LIKENESSES, reasonsOf, TIES } from './tiers.ts'

/** Where several likes counted, they take turns to be named. */
const reasonFromLikes = (subject: NoteSubject, tiers: LikeReason[][]) => {
	for (const tier of tiers) {
		const reasons: Wordings[] = reasonsOf(tier, subject)
		// A genre shared with a like is no better a reason than a favourite one.
		const favourite = tier === LIKENESSES.at(-1) && favouriteGenre(subject)
		const reason = inTurn(favourite ? [...reasons, favourite] : reasons, subject.pick.row)
		if (reason) return reason
	}
	return undefined
}

/** Only a hard tie is worth naming a like that another of the day's notes has named. */
const bestReason = (subject: NoteSubject, otherNotes: string): Wordings => {
	const unnamed = subject.liked.filter(
		liked => !otherNotes.includes(citing(subject.work, liked).short)
	)
	return (
		reasonFromLikes(subject, TIES) ??
		reasonFromLikes({ ...subject, liked: unnamed }, LIKENESSES) ??
		reasonFromLikes(subject, LIKENESSES) ??
		habitualGenre(subject) ??
		editorsChoice(subject) ??
		changeOfGenre(subject) ??
		firstGuess(subject)
	)
}

/** Closers and openers take turns, so that neighbouring days differ in shape too. */
const wordingFor = ({ closers, openers }: Wordings, turn: number) => {
	const count = Math.max(closers.length, openers.length)
	const alternating = Array.from({ length: count }, (_, place) => [closers[place], openers[place]])
	const text = inTurn(alternating.flat().filter(Boolean), turn) ?? ''
	return { text, opens: openers.includes(text) }
}

type Wording = ReturnType<typeof wordingFor>

const withPitch = (pitch: string, { text, opens }: Wording) => {
	if (!opens) return [pitch, text]
	return `${text}${pitch}`.includes(': ') ? [text, pitch] : [`${text}: ${pitch}`]
}

const withPremise = (premise: string, { text, opens }: Wording, medium: Medium) => {
	if (opens) return [text, premise]
	if (/\b[Tt]h(is|e) (film|series|book)\b/.test(premise)) return [premise, text]
	// After a sentence from the story, "it" could mean anything in it.
	return [premise, text.replace(/^It (?=is an? )/, 'This ').replace(/^It /, `This ${medium} `)]
}

const sentencesFor = (subject: NoteSubject, reason: Wordings, turn: number) => {
	const { work } = subject
	if (work.pitch) return withPitch(work.pitch, wordingFor(reason, turn))
	const premise = premiseOf(work)
	if (premise) return withPremise(premise, wordingFor(reason, turn), work.medium)
	const closer = inTurn(reason.closers, turn) ?? ''
	return [describeFromFacts(subject, closer), closer]
}

/** `day` varies the wording: pass the bulletin date as a count of days. */
export const writeNote = (
	subject: NoteSubject,
	day: number,
	otherNotes: readonly string[] = []
): { note: string; score: Score } => {
	const turn = day + MEDIA.indexOf(subject.work.medium)
	const sentences = sentencesFor(subject, bestReason(subject, otherNotes.join(' ')), turn)
	return { note: sentences.map(asSentence).join(' '), score: scoreInWords(subject) }
}
