import { GENRE_IDS, type Genre } from '@tercet/contract'
import { namesOf } from '../language/text/fields.ts'
import { phraseOf } from '../language/text/words.ts'
import { genreMask, toneMask } from '../recommend/masks.ts'

const NAMES = GENRE_IDS.flatMap(genre =>
	namesOf(genre).map(name => ({ genre, phrase: phraseOf(name) }))
)

const genresWhere = (isNamed: (phrase: string) => boolean) =>
	genreMask(NAMES.filter(({ phrase }) => isNamed(phrase)).map(({ genre }) => genre))

export const genresCalled = (phrase: string) => genresWhere(each => each === phrase)

const GENRE_BY_ADJECTIVE = new Map<string, Genre>([
	['funny', 'comedy'],
	['historical', 'history'],
	['romantic', 'romance'],
	['scary', 'horror']
])
const VIOLENCE = /^(?:violen(?:t|ce)|gor[ey])$/

const getDeniedMasks = (word: string) => {
	const genre = GENRE_BY_ADJECTIVE.get(word)
	return {
		genres: genre ? genreMask([genre]) : genresCalled(phraseOf(word)),
		tones: VIOLENCE.test(word) ? toneMask(['violent']) : 0
	}
}

/** Only at the end of a clause: "a boy with no family left" denies no genre. */
const DENIAL =
	/\b(?:not|(?:is|are|was)n['’]?t|without|(?<=but |, )no) (?:an? |too )?([\w-]+(?: fiction)?)(?= *(?:$|[,.;)]|(?:one|but|and|about|where)\b))|\blive[- ]action\b/gi

const THE_YOUNG = /\b(?:kid|child(?:ren|hood)?|teen(?:ager?)?|ya|young adult|school|boy|girl)s?\b/i

/** The genres that a description names, and those it denies: "zombies, but not a comedy". */
export const readGenres = (text: string) => {
	let deniedGenres = 0
	let deniedTones = 0
	const rest = text.replace(DENIAL, (denial, name: string | undefined) => {
		const { genres, tones } = getDeniedMasks(name?.toLowerCase() ?? 'animation')
		deniedGenres |= genres
		deniedTones |= tones
		return genres || tones ? '' : denial
	})
	const said = phraseOf(rest)
	return {
		genres: genresWhere(phrase => said.includes(phrase)),
		deniedGenres,
		deniedTones,
		isAboutTheYoung: THE_YOUNG.test(rest),
		rest
	}
}
