import { genreName } from './genreWords.ts'
import { listOf } from './prose.ts'
import type { NoteSubject, Reason } from './reason.ts'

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

export const favouriteGenre = (subject: NoteSubject): Reason | null => {
	const { pick, work } = subject
	const [name, second] = pick.favouriteGenres.map(genre => genreName(genre, work.medium))
	if (!name) return null
	const both = second ? `${name} and ${second}` : name
	const [tone] = work.tones.filter(each => !['funny', 'romantic', 'scary'].includes(each))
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
				: `Your taste for ${both} put it first today`,
			`One for the side of you that chose ${name}`
		],
		leadIns: [
			`For your taste in ${both}, here is`,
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

export const standing = (subject: NoteSubject): Reason => {
	const reputation = reputationOf(subject)
	if (subject.pick.known.genres) {
		const outside = 'outside your usual genres'
		return {
			line: reputation ? `${reputation}, though ${outside}` : `A step ${outside}`,
			sentences: [
				reputation ? `It lies ${outside}, but it is ${reputation}` : `This one lies ${outside}`,
				'Take it as a change from your usual genres'
			],
			leadIns: [`From ${outside} comes`, 'For a change from your usual genres, try']
		}
	}
	if (!reputation) {
		return {
			line: 'A place to start',
			sentences: [
				'Take it as a first guess at your taste',
				'Rate it either way and tomorrow’s pick will be closer',
				'It is a guess for now, until you have liked something'
			],
			leadIns: ['While your taste is still a blank page, try', 'As a place to start, here is']
		}
	}
	return {
		line: reputation,
		sentences: [
			`It is ${reputation}, which makes it a fair guess until you have liked something`,
			`${reputation}, it is a good test of your taste`,
			`This one is ${reputation}; rate it either way and tomorrow’s pick will be closer`,
			`It is here on reputation, being ${reputation}`
		],
		leadIns: [
			`${reputation}, and so a good place to start:`,
			`Until your own taste shows, here is something ${reputation}:`,
			`Chosen because it is ${reputation}:`
		]
	}
}

export const editorsChoice = ({ pick }: NoteSubject): Reason | null =>
	pick.boost > 0
		? {
				line: 'An editors’ choice',
				sentences: ['It is one of Tercet’s current editorial choices'],
				leadIns: ['From Tercet’s current editorial choices comes']
			}
		: null
