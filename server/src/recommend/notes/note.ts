import { MEDIA, type Medium, type Score } from '@tercet/contract'
import { describeFromFacts } from './facts.ts'
import {
	changeOfGenre,
	citeMinorGenre,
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
		citeMinorGenre(subject) ??
		reasonFromLikes(subject, LIKENESSES) ??
		habitualGenre(subject) ??
		editorsChoice(subject) ??
		changeOfGenre(subject) ??
		firstGuess(subject)
	)
}

/** Each medium starts at a different offset, so that one wording does not recur within a day or two. */
const chooseForDay = (texts: readonly string[], day: number, medium: Medium) =>
	inTurn(texts, day + Math.round((MEDIA.indexOf(medium) * texts.length) / MEDIA.length)) ?? ''

/** Closers and openers take turns, so that neighbouring days differ in shape too. */
const chooseWording = ({ closers, openers }: Wordings, day: number, medium: Medium) => {
	const count = Math.max(closers.length, openers.length)
	const alternating = Array.from({ length: count }, (_, index) => [closers[index], openers[index]])
	const text = chooseForDay(
		alternating.flat().filter(each => each !== undefined),
		day,
		medium
	)
	return { text, opens: openers.includes(text) }
}

type Wording = ReturnType<typeof chooseWording>

const withPitch = (pitch: string, { text, opens }: Wording) => {
	if (!opens) return [pitch, text]
	return `${text}${pitch}`.includes(': ') ? [text, pitch] : [`${text}: ${pitch}`]
}

const withPremise = (premise: string, { text, opens }: Wording, medium: Medium) => {
	if (opens) return [text, premise]
	// After a sentence from the story, "it" could mean anything in it.
	return [premise, text.replace(/^It (?=is an? )/, 'This ').replace(/^It /, `This ${medium} `)]
}

const NAMES_THE_MEDIUM = /^This |\b[Tt]h(is|e) (film|series|book)\b/

const writeSentences = (subject: NoteSubject, reason: Wordings, day: number) => {
	const { work } = subject
	if (work.pitch) return withPitch(work.pitch, chooseWording(reason, day, work.medium))
	const premise = premiseOf(work)
	const closer = chooseForDay(reason.closers, day, work.medium)
	if (!premise) return [describeFromFacts(subject, closer, reason.namedGenres), closer]
	// An opener would give "try this. This film follows".
	if (NAMES_THE_MEDIUM.test(premise)) return [premise, closer]
	return withPremise(premise, chooseWording(reason, day, work.medium), work.medium)
}

/** `day` varies the wording: pass the bulletin date as a count of days. */
export const writeNote = (
	subject: NoteSubject,
	day: number,
	otherNotes: readonly string[] = []
): { note: string; score: Score } => {
	const sentences = writeSentences(subject, bestReason(subject, otherNotes.join(' ')), day)
	return { note: sentences.map(asSentence).join(' '), score: scoreInWords(subject) }
}
