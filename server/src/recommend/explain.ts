import { type Genre, GENRE_IDS } from '@tercet/contract'
import { strengthOfLink } from './affinities.ts'
import { addTraits, amountHeld } from './indexing/traits.ts'
import { countBits, genreMask } from './masks.ts'
import type { Ranked } from './rank.ts'
import { type Anchor, forTies } from './score/anchors.ts'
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

const cosine = (masks: Int32Array, row: number, other: number) => {
	const [own, theirs] = [masks[row] ?? 0, masks[other] ?? 0]
	return countBits(own & theirs) / Math.sqrt(countBits(own) * countBits(theirs) || 1)
}

/** What one like would have given to the similarity of `row` by itself. */
const contributionTo = ({ taste: { index, affinities }, constants }: Outlook, row: number) => {
	const ownThemes = addTraits(new Map(), index.themes, row, 1)
	const ownTies = addTraits(new Map(), index.ties, row, 1)
	return (anchor: Anchor) => {
		const { row: liked, weight } = anchor
		const theme = weight * amountHeld(index.themes, liked, ownThemes)
		const tie = forTies(anchor, constants).weight * amountHeld(index.ties, liked, ownTies)
		const link = weight * strengthOfLink(affinities, liked, row)
		const content =
			constants.themes * saturate(theme, constants.themesHalf) +
			constants.ties * saturate(tie, constants.tiesHalf) +
			constants.genres * weight * cosine(index.genres, row, liked) +
			constants.tones * weight * cosine(index.tones, row, liked)
		const learned = constants.learned * saturate(link, constants.learnedHalf)
		return {
			workId: index.ids[liked] ?? '',
			amount: content + learned,
			isPaired: learned > content
		}
	}
}

export const explain = (taste: Taste, ranked: Ranked): Explained => {
	const { index, verdicts } = taste
	const { row } = ranked
	const outlook = outlookOf(taste, mediumOf(index, row))
	const likes = outlook.liked
		.filter(anchor => verdicts.get(anchor.row) === 'liked')
		.map(contributionTo(outlook, row))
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
