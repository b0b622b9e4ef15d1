import { GENRE_IDS, MEDIA, type Medium } from '@tercet/contract'
import { addAt } from '../lists.ts'
import { addOverBits, type ByBit, countBits, genreMask, zeroByBit } from '../masks.ts'
import type { Taste } from '../taste.ts'
import { type Constants, OTHER_MEDIUM } from './constants.ts'
import { lengthOf, overlap } from './profile.ts'
import { saturate } from './saturate.ts'
import type { Served } from './variety.ts'

export interface GenreLeaning {
	/** Those chosen for this medium or, failing that, for the others. */
	favourites: number
	/** Each genre's share of their taste, less for the genres of recent picks. */
	shares: ByBit
	/** How much of the term a work in each genre loses for being more of the same. */
	weariness: ByBit
	/** False until they have chosen a genre or enjoyed a work. */
	isKnown: boolean
}

const WEARINESS = 0.002
/** With nothing known of someone, every work is half a match. */
const UNKNOWN_MATCH = 0.5
/** Choosing more genres than this does not thin out each one's share. */
const MOST_DIVIDED = 5
const EVERY_GENRE = genreMask(GENRE_IDS)

export const genreLeaning = (
	{ person, histories }: Taste,
	medium: Medium,
	{ dnaTrust }: Constants,
	served: Served
): GenreLeaning => {
	const chosen = person.favouriteGenres
	const favourites = genreMask(chosen[medium]) || genreMask(MEDIA.flatMap(from => chosen[from]))
	const points = zeroByBit()
	for (const from of MEDIA) {
		const weight = from === medium ? 1 : OTHER_MEDIUM
		histories[from].genrePoints.forEach((own, genre) => addAt(points, genre, weight * own))
	}
	const allPoints = points.reduce((sum, each) => sum + Math.max(each, 0), 0)
	const isKnown = favourites !== 0 || allPoints > 0
	const trust = favourites !== 0 && allPoints > 0 ? dnaTrust : Number(allPoints > 0)

	const shares = points.map(each => (each > 0 ? (trust * each) / allPoints : 0))
	const stated = isKnown ? favourites : EVERY_GENRE
	addOverBits(shares, stated, (1 - trust) / Math.min(countBits(stated), MOST_DIVIDED))
	return {
		favourites,
		shares: shares.map((share, genre) => share / (1 + (served.genres[genre] ?? 0))),
		weariness: served.genres.map(times => WEARINESS * Math.min(times, 5) ** 2),
		isKnown
	}
}

const matchOf = (
	leaning: GenreLeaning,
	constants: Constants,
	share: number,
	isFavourite: boolean
) => {
	const { favourite, genreHalf } = constants
	const match = (1 - favourite) * saturate(share, genreHalf) + (isFavourite ? favourite : 0)
	return leaning.isKnown ? match : UNKNOWN_MATCH * match
}

/**
 * It saturates, so that every work in a loved genre scores near 1 and the other terms decide among
 * them. Listing many genres gains a work little.
 */
export const genreMatch = (leaning: GenreLeaning, constants: Constants, genres: number) => {
	const isFavourite = (genres & leaning.favourites) !== 0
	const match = matchOf(leaning, constants, overlap(leaning.shares, genres), isFavourite)
	return match * (1 - overlap(leaning.weariness, genres))
}

export const bestGenreMatch = (leaning: GenreLeaning, constants: Constants) =>
	matchOf(leaning, constants, lengthOf(leaning.shares), leaning.favourites !== 0)
