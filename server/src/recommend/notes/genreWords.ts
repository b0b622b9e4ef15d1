import type { Genre, Medium } from '@tercet/contract'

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

/** "thriller", "animated series". For works of two media, `called` is a word that suits both. */
export const genreNoun = (genre: Genre | undefined, medium: Medium, called: string = medium) => {
	if (!genre) return called
	return (called === medium ? wordsFor(genre, medium) : WORDS[genre])[1].replace('#', called)
}

/** Sources list the main genre first, but call almost anything a drama. */
export const mainGenre = (genres: readonly Genre[]) =>
	genres.includes('nonfiction')
		? 'nonfiction'
		: (genres.find(genre => genre !== 'drama') ?? genres[0])
