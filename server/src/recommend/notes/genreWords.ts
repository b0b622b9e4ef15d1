import type { Genre, Medium } from '@tercet/contract'
import type { CatalogueWork } from '../../catalogue/work.ts'
import { BOOKISH, FACTUAL } from '../kinship.ts'

/** The genre's name in a sentence, and the word for one work, with `#` for its medium's noun. */
type Words = readonly [name: string, one: string]

// In the order in which they best describe a work: an animated war drama is first of all animated.
const WORDS: Record<Genre, Words> = {
	documentary: ['documentaries', 'documentary'],
	reality: ['reality TV', 'reality series'],
	comics: ['comics', 'comic'],
	poetry: ['poetry', 'book'],
	nonfiction: ['non-fiction', 'work of non-fiction'],
	animation: ['animation', 'animated #'],
	western: ['westerns', 'western'],
	biography: ['biography', 'biographical #'],
	horror: ['horror', 'horror #'],
	'science-fiction': ['science fiction', 'science fiction #'],
	fantasy: ['fantasy', 'fantasy'],
	war: ['war stories', 'war #'],
	comedy: ['comedy', 'comedy'],
	thriller: ['thrillers', 'thriller'],
	mystery: ['mysteries', 'mystery'],
	crime: ['crime stories', 'crime story'],
	romance: ['romance', 'romance'],
	history: ['history', 'historical #'],
	family: ['family viewing', 'family #'],
	action: ['action', 'action #'],
	adventure: ['adventure', 'adventure'],
	'young-adult': ['young adult fiction', 'young adult #'],
	classics: ['the classics', 'classic'],
	drama: ['drama', 'drama'],
	music: ['music on screen', 'music #']
}

const BOOKSHOP_WORDS: Partial<Record<Genre, Words>> = {
	comedy: ['humour', 'comedy'],
	drama: ['literary fiction', 'novel'],
	family: ['children’s books', 'children’s book'],
	music: ['books on music', 'book']
}

const wordsFor = (genre: Genre, medium: Medium) =>
	(medium === 'book' ? BOOKSHOP_WORDS[genre] : undefined) ?? WORDS[genre]

export const genreName = (genre: Genre, medium: Medium) => wordsFor(genre, medium)[0]

const TELLING_ORDER = Object.keys(WORDS) as Genre[]

export const mostTelling = (genres: readonly Genre[]) =>
	TELLING_ORDER.find(genre => genres.includes(genre))

/** "thriller", "animated series". */
export const genreNoun = (genre: Genre | undefined, medium: Medium, called: string = medium) =>
	genre ? wordsFor(genre, medium)[1].replace('#', called) : called

/** Sources list the main genres first, but call almost anything a drama. */
const leadingGenres = (genres: readonly Genre[]) =>
	genres.filter(genre => genre !== 'drama').slice(0, 2)

/** These give a work's audience, format or seriousness, and hold at any position in its list. */
const UNRANKED_GENRES: Genre[] = [
	...BOOKISH,
	...FACTUAL,
	'animation',
	'comics',
	'drama',
	'family',
	'poetry'
]
const DARK_GENRES: Genre[] = ['crime', 'thriller', 'mystery', 'horror', 'war']

/** Someone who asks for comedy should be told when it comes with a body count. */
const OVERRIDING_GENRES: Partial<Record<Genre, Genre[]>> = {
	comedy: DARK_GENRES,
	romance: [...DARK_GENRES, 'action']
}

/** Whether `genre` is too small a part of a work with these `genres` to say what kind it is. */
export const isMinorGenre = (genre: Genre, genres: readonly Genre[]) => {
	if (UNRANKED_GENRES.includes(genre)) return false
	const earlier = genres
		.slice(0, genres.indexOf(genre))
		.filter(other => !UNRANKED_GENRES.includes(other))
	return earlier.length > 1 || earlier.some(other => OVERRIDING_GENRES[genre]?.includes(other))
}

export const mainGenre = (genres: readonly Genre[]) =>
	genres.includes('nonfiction') ? 'nonfiction' : (mostTelling(genres.slice(0, 2)) ?? genres[0])

/** The words that can stand before each noun: a "crime thriller", but no "comic horror". */
const PAIRS: [Genre, Partial<Record<Genre, string>>][] = [
	['documentary', { crime: 'crime', war: 'war', history: 'historical', music: 'music' }],
	[
		'comedy',
		{ animation: 'animated', horror: 'horror', crime: 'crime', action: 'action', family: 'family' }
	],
	[
		'thriller',
		{ 'science-fiction': 'science fiction', crime: 'crime', action: 'action', mystery: 'mystery' }
	],
	[
		'adventure',
		{
			animation: 'animated',
			'science-fiction': 'science fiction',
			fantasy: 'fantasy',
			family: 'family'
		}
	],
	['fantasy', { animation: 'animated', family: 'children’s', 'young-adult': 'young adult' }],
	['romance', { history: 'historical', classics: 'classic', 'young-adult': 'young adult' }],
	['mystery', { history: 'historical', classics: 'classic' }],
	['drama', { war: 'war', crime: 'crime', history: 'historical', romance: 'romantic' }]
]

const NOT_A_NOVEL: Genre[] = [...FACTUAL, 'biography', 'poetry', 'comics', 'family']

export const plainNounOf = ({ medium, genres, subcategories }: CatalogueWork) =>
	medium === 'book' &&
	!genres.some(genre => NOT_A_NOVEL.includes(genre)) &&
	!subcategories.includes('anthology')
		? 'novel'
		: medium

const nounFor = (
	work: CatalogueWork,
	genres: readonly Genre[],
	main: Genre | undefined,
	called?: string
) => {
	for (const [head, modifiers] of PAIRS) {
		if (!genres.includes(head) || (head === 'drama' && work.medium === 'book')) continue
		const partner = main === head ? genres.find(genre => modifiers[genre]) : main
		const modifier = partner && modifiers[partner]
		if (modifier) return `${modifier} ${head}`
	}
	return genreNoun(main, work.medium, called ?? plainNounOf(work))
}

/** "crime thriller", "horror novel". `genres` limits which of the work's own are used. */
export const kindOf = (work: CatalogueWork, genres: readonly Genre[] = work.genres) => {
	const kind = nounFor(work, genres, mainGenre(genres))
	return kind === 'novel' ? plainNounOf(work) : kind
}

const ACROSS_MEDIA: Partial<Record<Genre, string>> = {
	animation: 'work of animation',
	biography: 'life story',
	drama: 'drama',
	family: 'story for all ages',
	history: 'slice of history',
	music: 'story with music in it'
}

export const isFactual = ({ genres }: CatalogueWork) =>
	genres.some(genre => FACTUAL.includes(genre))

/** What two works can both be called, if a leading genre of one leads the other too. */
export const sharedKind = (
	work: CatalogueWork,
	other: CatalogueWork,
	{ orDrama }: { orDrama: boolean }
) => {
	// A documentary about a climb is not an action film, whatever it is listed under.
	if (isFactual(work) !== isFactual(other)) return undefined
	const shared = work.genres.filter(genre => other.genres.includes(genre))
	// Pulp Fiction is a comedy too, but not one that leads to Jane Austen.
	const defining = other.genres.find(genre => genre !== 'drama' && !BOOKISH.includes(genre))
	if (defining && !shared.includes(defining)) return undefined
	const leading = leadingGenres(work.genres).filter(genre =>
		leadingGenres(other.genres).includes(genre)
	)
	const main = mostTelling(leading) ?? (orDrama && shared.includes('drama') ? 'drama' : undefined)
	if (!main || (isFactual(work) && !FACTUAL.includes(main))) return undefined
	if (work.medium === other.medium) return nounFor(work, shared, main)
	const noun = nounFor(work, shared, main, 'story')
	return noun === genreNoun(main, work.medium, 'story') ? (ACROSS_MEDIA[main] ?? noun) : noun
}
