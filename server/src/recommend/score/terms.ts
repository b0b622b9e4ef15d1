import { SCORE_WEIGHTS } from '@tercet/contract'
import { addRow, emptyRowSet, hasRow } from '../rowSet.ts'
import { createAudiencePenalty } from './audience.ts'
import { amountAt, sharedWithDislikes, tallyLikes } from './evidence.ts'
import { bestGenreMatch, genreMatch } from './genreMatch.ts'
import type { Outlook } from './outlook.ts'
import { lengthOf, nearnessInYears, overlap } from './profile.ts'
import { saturate } from './saturate.ts'
import { regardForStanding, timeliness } from './variety.ts'

export interface Terms {
	total: number
	genre: number
	similarity: number
	editor: number
}

/** The part of similarity that a work earns by being unlike what someone disliked. */
const UNLIKE = { weight: 0.1, half: 0.3, traits: 0.6, genres: 0.1, tones: 0.3 }

const ROUNDING = 1e-9

/** A work that few have rated, or that they rated badly, is a poor bet however well its tags match. */
const credence = (popularity: number, acclaim: number) =>
	Math.min(0.2 + 3 * popularity, 0.1 + 2.6 * acclaim, 1)

const weigh = (genre: number, similarity: number, editor: number) =>
	SCORE_WEIGHTS.genre * genre +
	SCORE_WEIGHTS.similarity * similarity +
	SCORE_WEIGHTS.editor * editor

/** The three terms for one person and medium. It is good until the next scorer is made. */
export const createScorer = (outlook: Outlook) => {
	const { taste, constants, leaning, served, boosts, likedGenres, likedTones, likedEra } = outlook
	const { index, affinities } = taste
	const { themes, ties, learned } = tallyLikes(outlook)
	const dislikedTraits = sharedWithDislikes(outlook)
	const getAudiencePenalty = createAudiencePenalty(taste, outlook.medium, leaning)
	const regard = regardForStanding(served)
	const boosted = emptyRowSet(index.ids.length)
	for (const row of boosts.keys()) addRow(boosted, row)
	const isTrained = affinities.favour.length > 0

	const standing = (popularity: number, acclaim: number) =>
		regard * (constants.popularity * popularity + constants.acclaim * acclaim)

	const sharing = (theme = 0, tie = 0) =>
		constants.themes * saturate(theme, constants.themesHalf) +
		constants.ties * saturate(tie, constants.tiesHalf)

	const resembling = (genres: number, tones: number, era: number) =>
		constants.genres * genres + constants.tones * tones + constants.era * era

	const following = (link = 0, favour = 0) =>
		constants.learned * saturate(link, constants.learnedHalf) + constants.favour * favour

	const bestGenre = bestGenreMatch(leaning, constants) + ROUNDING
	const bestUnlike = outlook.disliked.length > 0 ? UNLIKE.weight : 0
	const bestEra = Math.sqrt(Math.max(...likedEra))
	const bestResemblance = resembling(lengthOf(likedGenres), lengthOf(likedTones), bestEra)

	/** No row in this block of 32 has a higher total. */
	const ceilingOf = (block: number) => {
		const popularity = index.peaks.popularity[block] ?? 0
		const acclaim = index.peaks.acclaim[block] ?? 0
		const content = sharing(themes.peaks[block], ties.peaks[block]) + bestResemblance
		const crowd = isTrained ? following(learned.peaks[block], affinities.favourPeaks[block]) : 0
		const editor = boosted[block] ? 1 : standing(popularity, acclaim)
		return weigh(bestGenre, credence(popularity, acclaim) * content + crowd + bestUnlike, editor)
	}

	/** Null as soon as it is clear that the total is below `floor`. */
	const termsOf = (row: number, floor: number): Terms | null => {
		const popularity = index.popularity[row] ?? 0
		const acclaim = index.acclaim[row] ?? 0
		const belief = credence(popularity, acclaim)
		const unboosted = standing(popularity, acclaim)
		const editor = unboosted + (hasRow(boosted, row) ? (boosts.get(row) ?? 0) * (1 - unboosted) : 0)
		const shared = sharing(amountAt(themes, row), amountAt(ties, row))
		const crowd = isTrained ? following(amountAt(learned, row), affinities.favour[row]) : 0
		const atBest = belief * (shared + bestResemblance) + crowd + bestUnlike
		if (weigh(bestGenre, atBest, editor) < floor) return null

		const genres = index.genres[row] ?? 0
		const tones = index.tones[row] ?? 0
		const era = nearnessInYears(likedEra, index.year[row] ?? 0)
		const resemblance = resembling(overlap(likedGenres, genres), overlap(likedTones, tones), era)
		const likeness = belief * (shared + resemblance) + crowd
		if (weigh(bestGenre, likeness + bestUnlike, editor) < floor) return null

		const match = genreMatch(leaning, constants, genres) * (1 - getAudiencePenalty(row))
		if (weigh(match, likeness + bestUnlike + ROUNDING, editor) < floor) return null

		const likeDislikes =
			UNLIKE.traits * saturate(dislikedTraits(row), UNLIKE.half) +
			UNLIKE.genres * overlap(outlook.dislikedGenres, genres) ** 2 +
			UNLIKE.tones * overlap(outlook.dislikedTones, tones)
		const timely = timeliness(taste, served, row)
		const genre = timely * match
		const similarity = timely * Math.min(likeness + bestUnlike * (1 - likeDislikes), 1)
		const total = weigh(genre, similarity, editor)
		return total < floor ? null : { total, genre, similarity, editor }
	}

	return { ceilingOf, termsOf }
}
