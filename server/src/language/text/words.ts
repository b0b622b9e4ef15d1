import { stemmer } from 'stemmer'
import { fold } from '../../catalogue/names.ts'

export const WORD = /[\p{L}\p{M}\p{N}]+(?:['’]\p{L}+)*/gu

const STOP_WORDS = new Set(
	`a about after again all also am an and any anyone anything are as at be because been before being
	but by can cant could did didnt do does doesnt dont each for from get gets got had has have he her
	here hers him himself his how i if im in into is isnt it its ive just me might more most much my
	no nor not of off on once one only onto or other our out over own really same she should so some
	someone something such than that the their them then there these they this those through to too
	up us very was we were what when where which while who whom whose why will with would you your`.split(
		/\s+/
	)
)

/** Lower case, without accents, possessives or apostrophes. */
export const wordsOf = (text: string): string[] =>
	fold(text)
		.replace(/['’](s\b)?/g, '')
		.match(WORD) ?? []

export const isStopWord = (word: string) => STOP_WORDS.has(word)

export const contentWordsOf = (text: string) => wordsOf(text).filter(word => !isStopWord(word))

/** The stemmer conflates these with "animated", "university", "even", "new", "long", "pine" and "box". */
const NOT_STEMMED = /^(animal|anime|universe|evening|news|longing|pining|boxing)s?$/

/** People speak of a guy or a mum where a summary has a man or a mother. */
const SAME_AS = new Map(
	Object.entries({
		guy: 'man',
		guys: 'man',
		children: 'child',
		dad: 'father',
		mom: 'mother',
		mum: 'mother'
	})
)

/** What the index holds for a word: "tattoos" and "tattooed" are one term. */
export const termOf = (word: string) =>
	SAME_AS.get(word) ??
	NOT_STEMMED.exec(word)?.[1] ??
	stemmer(word.replace(/(?<=^|^wo|.{3})men$/, 'man'))

const DIGITS = new Map(
	[
		'two three four five six seven eight nine ten eleven twelve thirteen',
		'ii iii iv v vi vii viii ix'
	].flatMap(names => names.split(' ').map((name, place) => [name, String(place + 2)]))
)

/** A title as people type it: "The Godfather Part II" is "The Godfather 2". */
export const withDigits = (title: string) =>
	title
		.replace(WORD, word => DIGITS.get(word.toLowerCase()) ?? word)
		.replace(/\b(?:part|vol\.?|chapter) (?=\d)/i, '')

/** Neighbours as one term, so that "time travel" counts for more than its two words apart. */
export const pairOf = (first = '', second = '') => `${first} ${second}`

/** A text's terms between spaces, so that `includes` finds one phrase in another. */
export const phraseOf = (text: string) => ` ${contentWordsOf(text).map(termOf).join(' ')} `
