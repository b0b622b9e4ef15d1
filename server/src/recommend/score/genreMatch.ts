import { GENRE_IDS, MEDIA, type Medium } from '@tercet/contract'
import { addOverBits, type ByBit, countBits, genreMask, sumOverBits, zeroByBit } from '../masks.ts'
import type { Taste } from '../taste.ts'
import { type Constants, SHAPE } from './constants.ts'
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

const RESTING = 1
const WEARINESS = 0.004
/** With nothing known of someone, every work is half a match. */
const UNKNOWN_MATCH = 0.5

const sum = (values: ByBit) => values.reduce((total, value) => total + value, 0)

export const genreLeaning = (
	{ person, histories }: Taste,
	medium: Medium,
	{ dnaTrust }: Constants,
	served: Served
): GenreLeaning => {
	const chosen = person.favouriteGenres
	const favourites = genreMask(chosen[medium]) || genreMask(MEDIA.flatMap(from => chosen[from]))
	const shares = zeroByBit().map((_, genre) => {
		let points = 0
		for (const from of MEDIA) {
			points +=
				(histories[from].genrePoints[genre] ?? 0) * (from === medium ? 1 : SHAPE.otherMedium)
		}
		return Math.max(points, 0)
	})
	const points = sum(shares)
	const isKnown = favourites !== 0 || points > 0
	let trust = favourites === 0 ? 1 : dnaTrust
	if (points === 0) trust = 0
	else shares.set(shares.map(share => (trust * share) / points))

	const stated = isKnown ? favourites : genreMask(GENRE_IDS)
	addOverBits(shares, stated, (1 - trust) / Math.min(countBits(stated), 5))
	return {
		favourites,
		shares: shares.map((share, genre) => share / (1 + RESTING * (served.genres[genre] ?? 0))),
		weariness: served.genres.map(times => WEARINESS * Math.min(times, 5) ** 2),
		isKnown
	}
}

/**
 * It saturates, so that every work in a loved genre scores near 1 and the other terms decide among
 * them. Listing many genres gains a work little.
 */
export const genreMatch = (leaning: GenreLeaning, constants: Constants, genres: number) => {
	if (genres === 0) return 0
	const count = countBits(genres)
	const share = sumOverBits(leaning.shares, genres) / Math.sqrt(count)
	const match =
		((1 - constants.favourite) * share) / (share + constants.genreHalf) +
		(genres & leaning.favourites ? constants.favourite : 0)
	const freshness = 1 - sumOverBits(leaning.weariness, genres) / Math.sqrt(count)
	return match * freshness * (leaning.isKnown ? 1 : UNKNOWN_MATCH)
}
