import { type Genre, GENRE_IDS } from '@tercet/contract'
import { linksFrom } from './affinities.ts'
import type { Traits } from './indexing/traits.ts'
import { listAt } from './lists.ts'
import { countBits, genreMask } from './masks.ts'
import type { Ranked } from './rank.ts'
import type { Anchor } from './score/anchors.ts'
import { type Outlook, outlookOf } from './score/outlook.ts'
import { saturate } from './score/saturate.ts'
import type { Taste } from './taste.ts'
import { mediumOf } from './workIndex.ts'

/** A ranked work and what counted for it. */
export interface Explained extends Ranked {
	/** The liked works that counted most, strongest first. */
	likedIds: string[]
	/** Those of `likedIds` that counted mainly because people here pair them with this work. */
	pairedIds: string[]
	/** Its genres that they chose, and the others that their history leans to, strongest first. */
	favouriteGenres: Genre[]
	habitualGenres: Genre[]
	/** Whether they have chosen a genre or enjoyed a work yet, and whether they have rated any. */
	known: { genres: boolean; likes: boolean; dislikes: boolean }
	boost: number
	popularity: number
	acclaim: number
}

const MOST_CITED = 3
/** A like that gave less than this share of what the strongest gave is not worth naming. */
const WORTH_CITING = 0.5
const HABIT_SHARE = 0.04

const sharedWeights = ({ ofWork, weights }: Traits, row: number, other: number) => {
	const own = listAt(ofWork, row)
	const shared: number[] = []
	for (const trait of listAt(ofWork, other))
		if (own.includes(trait)) shared.push(weights[trait] ?? 0)
	return shared
}

const cosine = (masks: Int32Array, row: number, other: number) => {
	const [own, theirs] = [masks[row] ?? 0, masks[other] ?? 0]
	return countBits(own & theirs) / Math.sqrt(countBits(own) * countBits(theirs) || 1)
}

/** What one like would have given to the work's similarity by itself. */
const contribution = ({ taste, constants }: Outlook, row: number, anchor: Anchor) => {
	const { themes, ties, genres, tones, ids } = taste.index
	const { links, strengths } = taste.affinities
	const { start, end } = linksFrom(taste.affinities, anchor.row)
	const link = links.values.subarray(start, end).indexOf(row)
	const strength = link < 0 ? 0 : (strengths[start + link] ?? 0)
	const theme =
		sharedWeights(themes, row, anchor.row).reduce((sum, weight) => sum + weight ** 2, 0) *
		(themes.scales[row] ?? 0) *
		(themes.scales[anchor.row] ?? 0)
	const tie = sharedWeights(ties, row, anchor.row).reduce((sum, weight) => sum + weight, 0)
	const content =
		constants.themes * saturate(anchor.weight * theme, constants.themesHalf) +
		constants.ties * saturate(anchor.weight * tie, constants.tiesHalf) +
		constants.genres * anchor.weight * cosine(genres, row, anchor.row) +
		constants.tones * anchor.weight * cosine(tones, row, anchor.row)
	const learned = constants.learned * saturate(anchor.weight * strength, constants.learnedHalf)
	return { workId: ids[anchor.row] ?? '', amount: content + learned, isPaired: learned > content }
}

export const explain = (taste: Taste, ranked: Ranked): Explained => {
	const { index, verdicts } = taste
	const { row } = ranked
	const outlook = outlookOf(taste, mediumOf(index, row))
	const likes = outlook.liked
		.filter(anchor => verdicts.get(anchor.row) === 'liked')
		.map(anchor => contribution(outlook, row, anchor))
		.sort((a, b) => b.amount - a.amount)
	const least = WORTH_CITING * (likes[0]?.amount ?? 0)
	const cited = likes.slice(0, MOST_CITED).filter(like => like.amount > least)

	const { favourites, shares, isKnown } = outlook.leaning
	const shareOf = (genre: Genre) => shares[GENRE_IDS.indexOf(genre)] ?? 0
	const isFavourite = (genre: Genre) => (genreMask([genre]) & favourites) !== 0
	const genres = GENRE_IDS.filter(
		(_, bit) => isKnown && (index.genres[row] ?? 0) & (1 << bit)
	).sort((a, b) => shareOf(b) - shareOf(a))
	return {
		...ranked,
		likedIds: cited.map(like => like.workId),
		pairedIds: cited.filter(like => like.isPaired).map(like => like.workId),
		favouriteGenres: genres.filter(isFavourite),
		habitualGenres: genres.filter(genre => !isFavourite(genre) && shareOf(genre) >= HABIT_SHARE),
		known: { genres: isKnown, likes: likes.length > 0, dislikes: outlook.disliked.length > 0 },
		boost: outlook.boosts.get(row) ?? 0,
		popularity: index.popularity[row] ?? 0,
		acclaim: index.acclaim[row] ?? 0
	}
}
