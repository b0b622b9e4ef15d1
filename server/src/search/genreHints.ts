import { GENRE_IDS } from '@tercet/contract'
import { namesOf } from '../language/text/fields.ts'
import { phraseOf } from '../language/text/words.ts'
import { genreMask } from '../recommend/masks.ts'

const NAMES = GENRE_IDS.flatMap(genre =>
	namesOf(genre).map(name => ({ genre, phrase: phraseOf(name) }))
)

const genresWhere = (isNamed: (phrase: string) => boolean) =>
	genreMask(NAMES.filter(({ phrase }) => isNamed(phrase)).map(({ genre }) => genre))

export const genresCalled = (phrase: string) => genresWhere(each => each === phrase)

/** Only at the end of a clause: "a boy with no family left" denies no genre. */
const DENIAL =
	/\b(?:not|(?:is|was)n['’]?t|without|(?<=but |, )no) (?:an? )?([\w-]+(?: fiction)?)(?= *(?:$|[,.;)]|(?:one|but|and|about|where)\b))|\blive[- ]action\b/gi

const THE_YOUNG = /\b(?:kid|child(?:ren|hood)?|teen(?:ager?)?|ya|young adult|school|boy|girl)s?\b/i

/** The genres that a description names, and those it denies: "zombies, but not a comedy". */
export const readGenres = (text: string) => {
	let deniedGenres = 0
	const rest = text.replace(DENIAL, (denial, name: string | undefined) => {
		const denied = genresCalled(phraseOf(name ?? 'animation'))
		deniedGenres |= denied
		return denied ? '' : denial
	})
	const said = phraseOf(rest)
	return {
		genres: genresWhere(phrase => said.includes(phrase)),
		deniedGenres,
		isAboutTheYoung: THE_YOUNG.test(rest),
		rest
	}
}
