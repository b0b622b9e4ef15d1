import type { Genre } from '@tercet/contract'
import { getOptionalBilling, praiseOf } from './facts.ts'
import { listForms } from './formWords.ts'
import { genreName, isMinorGenre, kindOf, mainGenre } from './genreWords.ts'
import { isUnsaid, particularOf } from './premise.ts'
import { listOf, withArticle } from './prose.ts'
import type { NoteSubject, Wordings } from './reason.ts'
import { fewTopics, sureTopicsOf, tellingTones } from './themeWords.ts'

// Reasons that need no liked work.

/** Those of `genres` that define the work, in its own order, except that drama says least and is last. */
const listMajorGenres = ({ work }: NoteSubject, genres: readonly Genre[]) =>
	work.genres
		.filter(genre => genres.includes(genre) && !isMinorGenre(genre, work.genres))
		.sort((a, b) => Number(a === 'drama') - Number(b === 'drama'))

/** What can be said of a work that its pitch or premise has not said. */
const extrasOf = (subject: NoteSubject) => {
	const { work } = subject
	const unsaid = (words: string) => isUnsaid(words, work)
	const particular = particularOf(work)
	return {
		unsaid,
		tones: tellingTones(work).filter(unsaid).slice(0, 2),
		// An import's theme may be a figure of speech in its summary, and here no like bears it out.
		topics: work.pitch ? listOf(fewTopics(sureTopicsOf(work).filter(unsaid))) : '',
		praise: praiseOf(subject),
		// A description from plain facts has the billing already.
		billing: particular && getOptionalBilling(work, particular)
	}
}

const thoseThatApply = (...wordings: (string | false | undefined)[]) =>
	wordings.filter((wording): wording is string => Boolean(wording))

/** For a work whose only favourite genres are minor ones, so that `favouriteGenre` gives null. */
export const citeMinorGenre = (subject: NoteSubject): Wordings | null => {
	const { pick, work } = subject
	const genre = work.genres.find(each => pick.favouriteGenres.includes(each))
	if (!genre) return null
	const name = genreName(genre, work.medium)
	const kind = kindOf(work, work.genres.slice(0, work.genres.indexOf(genre)))
	return {
		namedGenres: [],
		closers: [
			`It is ${withArticle(kind)} first, but has something for your taste in ${name}`,
			`Though mainly ${withArticle(kind)}, it should also suit your taste for ${name}`,
			`You like ${name}, and this ${kind} leans that way too`
		],
		openers: [`Here is ${withArticle(kind)} with something for your taste in ${name}`]
	}
}

export const favouriteGenre = (subject: NoteSubject): Wordings | null => {
	const { pick, work } = subject
	const namedGenres = listMajorGenres(subject, pick.favouriteGenres).slice(0, 2)
	const [name, second] = namedGenres.map(genre => genreName(genre, work.medium))
	if (!name) return null
	const { unsaid, tones, topics, praise, billing } = extrasOf(subject)
	const isLeading = namedGenres[0] === work.genres[0]
	const form = listForms(work, namedGenres.slice(0, 1)).find(({ noun }) => unsaid(noun))
	return {
		namedGenres,
		closers: thoseThatApply(
			second
				? `It brings together two of your favourite genres, ${name} and ${second}`
				: `It is here because you count ${name} among your favourites`,
			tones[0] && `You asked for ${name}, and this is the ${tones.join(', ')} kind`,
			isLeading && praise && `It is ${praise}, and squarely within your taste for ${name}`,
			topics && `It answers your taste for ${name}, with ${topics} among its themes`,
			billing && `You like ${name}, so today brings this one ${billing}`,
			`Your taste for ${name} put it first today`,
			isLeading &&
				praise === 'widely admired' &&
				`Anyone who likes ${name}, as you do, should know this one`
		),
		openers: thoseThatApply(
			form && `You asked for ${name}, so here is ${withArticle(form.noun)}`,
			second
				? `You like ${name} and ${second}, and this has both`
				: `Since you like ${name}, try this`,
			billing && `For your taste in ${name}, try this one ${billing}`
		)
	}
}

export const habitualGenre = (subject: NoteSubject): Wordings | null => {
	const { habitualGenres } = subject.pick
	const genre = listMajorGenres(subject, habitualGenres)[0] ?? habitualGenres[0]
	if (!genre) return null
	// The habit may come from films alone, so a drama is not called literary fiction here.
	const name = genreName(genre, genre === 'drama' ? 'film' : subject.work.medium)
	const { tones, praise, billing } = extrasOf(subject)
	return {
		namedGenres: [genre],
		closers: thoseThatApply(
			`It is here because you have made time for ${name} before`,
			tones[0] && `You are no stranger to ${name}, and this is the ${tones.join(', ')} kind`,
			`Your past choices suggest a taste for ${name}`,
			praise && `It is ${praise}, and you are no stranger to ${name}`
		),
		openers: thoseThatApply(
			`You have made time for ${name} before, so try this`,
			billing && `For a return to ${name}, try this one ${billing}`
		)
	}
}

const introduced = (subject: NoteSubject) => {
	const { praise, billing } = extrasOf(subject)
	return withArticle(thoseThatApply(praise, kindOf(subject.work), billing).join(' '))
}

export const editorsChoice = (subject: NoteSubject): Wordings | null => {
	const { pick, work } = subject
	if (pick.boost === 0) return null
	return {
		namedGenres: work.genres,
		closers: [
			'It is one of this week’s featured titles',
			`It is ${introduced(subject)}, featured on Tercet this week`
		],
		openers: [`From this week’s featured titles comes ${introduced(subject)}`]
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
		namedGenres: genre && [genre],
		closers: thoseThatApply(
			praise ? `It is ${praise}, and a good way into ${name}` : `Take it as a way into ${name}`,
			tones[1] && `Start here if you like things ${listOf(tones)}`,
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
