import { mainCreators } from '../kinship.ts'
import { genreName, genreNoun, mainGenre } from './genreWords.ts'
import { listOf, withArticle } from './prose.ts'
import type { NoteSubject, Reason } from './reason.ts'
import { qualified, tellingTone } from './themeWords.ts'

// Reasons that need no liked work.

/** "widely read and highly rated", as far as the figures bear it out; otherwise empty. */
export const reputationOf = ({ pick, work }: NoteSubject) => {
	const isKnown = pick.popularity >= 0.6 && (work.ratingCount ?? 0) >= 10_000
	const isAdmired = pick.acclaim >= 0.5 && (work.rating ?? 0) >= 7.5
	return listOf([
		...(isKnown ? [work.medium === 'book' ? 'widely read' : 'widely seen'] : []),
		...(isAdmired ? ['highly rated'] : [])
	])
}

/** Lines on the work's own merits, for a row whose reasons have all been given. Some may be empty. */
export const meritsOf = (subject: NoteSubject) => {
	const { genres, tones, medium } = subject.work
	const noun = genreNoun(mainGenre(genres), medium)
	const reputation = reputationOf(subject)
	const makers = listOf(mainCreators(subject.work))
	const tone = tellingTone(tones)
	return [
		reputation && withArticle(`${reputation} ${noun}`),
		makers && withArticle(`${qualified(noun, tone)} from ${makers}`)
	]
}

export const favouriteGenre = (subject: NoteSubject): Reason | null => {
	const { pick, work } = subject
	const [name, second] = pick.favouriteGenres.map(genre => genreName(genre, work.medium))
	if (!name) return null
	const both = second ? `${name} and ${second}` : name
	const tone = tellingTone(work.tones)
	const reputation = reputationOf(subject)
	return {
		line: tone ? `${tone}, and suits your taste for ${both}` : `Suits your taste for ${both}`,
		sentences: [
			second
				? `It falls where two of your favourite genres meet: ${both}`
				: `It is here because you count ${name} among your favourites`,
			tone
				? `You asked for ${name}, and this is the ${tone} kind`
				: `This one answers your taste for ${name}`,
			reputation
				? `${reputation}, it suits your taste for ${both}`
				: `Your taste for ${both} helped it to the top today`,
			`One for the side of you that chose ${name}`
		],
		leadIns: [
			`For your taste in ${both}:`,
			tone ? `Something ${tone} for a fan of ${name}:` : `One for a fan of ${name}:`,
			`Since you asked for ${name}, try`
		]
	}
}

export const habitualGenre = ({ pick, work }: NoteSubject): Reason | null => {
	const [genre] = pick.habitualGenres
	if (!genre) return null
	const name = genreName(genre, work.medium)
	return {
		line: `You have made time for ${name} before`,
		sentences: [
			`It is here because you have made time for ${name} before`,
			`What you have marked so far points towards ${name}`
		],
		leadIns: [`You have made time for ${name} before, so try`]
	}
}

export const editorsChoice = ({ pick }: NoteSubject): Reason | null => {
	if (pick.boost === 0) return null
	return {
		line: 'Featured on Tercet this week',
		sentences: ['It is one of this week’s featured works'],
		leadIns: ['Featured on Tercet this week:']
	}
}

export const changeOfGenre = (subject: NoteSubject): Reason | null => {
	if (!subject.pick.known.genres) return null
	const reputation = reputationOf(subject)
	const outside = 'outside your usual genres'
	return {
		line: reputation ? `${reputation}, though ${outside}` : `A step ${outside}`,
		sentences: [
			reputation ? `It lies ${outside}, but it is ${reputation}` : `This one lies ${outside}`,
			'Take it as a change from your usual genres',
			`Today’s pick ventures ${outside}`
		],
		leadIns: [`From ${outside}:`, 'For a change from your usual genres, try']
	}
}

/** For someone of whom nothing is known, genres take turns and reputation decides within them. */
export const firstGuess = (subject: NoteSubject): Reason => {
	const { genres, tones, medium } = subject.work
	const genre = mainGenre(genres)
	const name = genre ? genreName(genre, medium) : 'something new'
	const tone = tellingTone(tones)
	const reputation = reputationOf(subject)
	const praise = reputation.split(' and ').at(-1)
	const kind = withArticle([praise, genreNoun(genre, medium)].join(' ').trim())
	return {
		line: reputation || `${kind} to start from`,
		sentences: [
			reputation
				? `It is ${reputation}, which makes it a fair guess until you have liked something`
				: 'It is a guess until you have liked something',
			`Consider it a test of your appetite for ${name}`,
			`Genres take turns until you choose some, and today it is ${name}`,
			`It is ${kind} to go on with; rate it either way and tomorrow’s pick will be closer`
		],
		leadIns: [
			`${kind} to start from:`,
			`To find out how you feel about ${name}, try`,
			`Something ${tone ?? 'to try'}, while your taste is still a blank page:`
		]
	}
}
