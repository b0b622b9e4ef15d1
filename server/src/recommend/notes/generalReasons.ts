import type { Genre } from '@tercet/contract'
import { billingOf, praiseOf } from './facts.ts'
import { genreName, genreNoun, kindOf, mainGenre, plainNounOf } from './genreWords.ts'
import { isUnsaid, particularOf } from './premise.ts'
import { listOf, withArticle } from './prose.ts'
import type { NoteSubject, Wordings } from './reason.ts'
import { fewTopics, formsOf, sureTopicsOf, tellingTones } from './themeWords.ts'

// Reasons that need no liked work.

/** In the work's own order, which has the genre that describes it best first. */
const inOwnOrder = ({ work }: NoteSubject, genres: readonly Genre[]) =>
	work.genres.filter(genre => genres.includes(genre))

/** What can be said of a work that its pitch or premise has not said. */
const extrasOf = (subject: NoteSubject) => {
	const { work } = subject
	const unsaid = (words: string) => isUnsaid(words, work)
	return {
		unsaid,
		tones: tellingTones(work).filter(unsaid).slice(0, 2),
		// An import's theme may be a figure of speech in its summary, and here no like bears it out.
		topics: work.pitch ? listOf(fewTopics(sureTopicsOf(work).filter(unsaid))) : '',
		praise: praiseOf(subject),
		billing: billingOf(work, particularOf(work))
	}
}

const thoseThatApply = (...wordings: (string | undefined)[]) =>
	wordings.filter((wording): wording is string => Boolean(wording))

const DARK_LEADS = new Set<Genre | undefined>(['crime', 'thriller', 'mystery', 'horror', 'war'])

/** Someone who asks for comedy should be told when it comes with a body count. */
const isOnlySeasoning = (genre?: Genre, lead?: Genre) =>
	(genre === 'comedy' || genre === 'romance') && DARK_LEADS.has(lead)

const secondaryGenre = ({ work }: NoteSubject, name: string): Wordings => {
	const kind = withArticle(genreNoun(work.genres[0], work.medium, plainNounOf(work)))
	return {
		closers: [
			`It is ${kind} first, but has something for your taste in ${name}`,
			`Though mainly ${kind}, it should please the part of you that likes ${name}`
		],
		openers: [`Here is ${kind} with something for your taste in ${name}`]
	}
}

export const favouriteGenre = (subject: NoteSubject): Wordings | null => {
	const { pick, work } = subject
	const genres = inOwnOrder(subject, pick.favouriteGenres)
	const [name, second] = genres.map(genre => genreName(genre, work.medium))
	if (!name) return null
	const { unsaid, tones, topics, praise, billing } = extrasOf(subject)
	const form = formsOf(work, genres[0]).find(unsaid)
	if (!second && isOnlySeasoning(genres[0], work.genres[0])) return secondaryGenre(subject, name)
	return {
		closers: thoseThatApply(
			second
				? `It brings together two of your favourite genres, ${name} and ${second}`
				: `It is here because you count ${name} among your favourites`,
			tones[0] && `You asked for ${name}, and this is the ${tones.join(', ')} kind`,
			praise && `It is ${praise}, and squarely within your taste for ${name}`,
			topics && `It answers your taste for ${name}, with ${topics} among its themes`,
			`This one is for the part of you that likes ${name}`,
			`Your taste for ${name} put it first today`,
			praise && `Anyone who likes ${name}, as you do, should know this one`
		),
		openers: thoseThatApply(
			form && `You asked for ${name}, so here is ${withArticle(form)}`,
			second
				? `You like ${name} and ${second}, and this has both`
				: `Since you like ${name}, try this`,
			billing && `For your taste in ${name}, try this one ${billing}`
		)
	}
}

export const habitualGenre = (subject: NoteSubject): Wordings | null => {
	const [genre] = inOwnOrder(subject, subject.pick.habitualGenres)
	const name = genre && genreName(genre, subject.work.medium)
	if (!name) return null
	const { tones, praise, billing } = extrasOf(subject)
	return {
		closers: thoseThatApply(
			`It is here because you have made time for ${name} before`,
			tones[0] && `You are no stranger to ${name}, and this is the ${tones.join(', ')} kind`,
			`What you have watched and read suggests a taste for ${name}`,
			praise && `It is ${praise}, and you know your way around ${name}`
		),
		openers: thoseThatApply(
			`You have made time for ${name} before, so try this`,
			billing && `Today it is back to ${name}, and this one ${billing}`
		)
	}
}

const introduced = (subject: NoteSubject) => {
	const { praise, billing } = extrasOf(subject)
	return withArticle(thoseThatApply(praise, kindOf(subject.work), billing).join(' '))
}

export const editorsChoice = (subject: NoteSubject): Wordings | null => {
	if (subject.pick.boost === 0) return null
	return {
		closers: [
			'It is one of this week’s featured works',
			`It is ${introduced(subject)}, featured on Tercet this week`
		],
		openers: [`From this week’s featured works comes ${introduced(subject)}`]
	}
}

export const changeOfGenre = (subject: NoteSubject): Wordings | null => {
	if (!subject.pick.known.genres) return null
	const praise = praiseOf(subject)
	return {
		closers: thoseThatApply(
			praise && `It lies outside your usual genres, but it is ${praise}`,
			'Take it as a change from your usual genres'
		),
		openers: [
			'Today’s pick ventures outside your usual genres',
			'For a change from your usual genres, try this'
		]
	}
}

/** For someone of whom nothing is known, genres take turns and reputation decides within them. */
export const firstGuess = (subject: NoteSubject): Wordings => {
	const { work } = subject
	const genre = mainGenre(work.genres)
	const name = genre ? genreName(genre, work.medium) : 'something new'
	const { tones, topics, praise } = extrasOf(subject)
	return {
		closers: thoseThatApply(
			praise ? `It is ${praise}, and a good way into ${name}` : `Take it as a way into ${name}`,
			tones[0] && `Start here if you like things ${listOf(tones)}`,
			`Consider it a test of your appetite for ${name}`,
			praise === 'widely admired' ? 'It is so widely admired that the odds are in its favour' : '',
			topics
				? `Try it for what it makes of ${topics}`
				: 'Say what you think of it, and tomorrow’s pick will be closer'
		),
		openers: thoseThatApply(
			`Today brings ${introduced(subject)}`,
			`To find out how you feel about ${name}, try this`,
			praise && `This ${kindOf(work)} is here on the strength of its reputation`
		)
	}
}
