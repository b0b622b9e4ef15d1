import { SCORE_WEIGHTS } from '@tercet/contract'
import { addRow, emptyRowSet, hasRow } from '../rowSet.ts'
import { gatherEvidence } from './evidence.ts'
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
export const UNLIKE = { weight: 0.1, half: 0.3 }

const weigh = (genre: number, similarity: number, editor: number) =>
	SCORE_WEIGHTS.genre * genre +
	SCORE_WEIGHTS.similarity * similarity +
	SCORE_WEIGHTS.editor * editor

const ROUNDING = 1e-9

/**
 * Gives a function from a row to its terms, good until the next scorer is made. It returns null as
 * soon as the total cannot reach `floor`, by taking each part not yet worked out at its best.
 */
export const createScorer = (outlook: Outlook) => {
	const { taste, constants, leaning, served, boosts, likedGenres, likedTones, likedEra } = outlook
	const { ids, genres, tones, year, popularity, acclaim } = taste.index
	const { favour } = taste.affinities
	const { themes, ties, learned, disliked } = gatherEvidence(outlook)
	const boosted = emptyRowSet(ids.length)
	for (const row of boosts.keys()) addRow(boosted, row)

	const regard = regardForStanding(served)
	const bestGenre = bestGenreMatch(leaning, constants) + ROUNDING
	const bestUnlike = outlook.disliked.length > 0 ? UNLIKE.weight : 0
	const bestResemblance =
		constants.genres * lengthOf(likedGenres) +
		constants.tones * lengthOf(likedTones) +
		constants.era * Math.sqrt(likedEra.reduce((most, each) => Math.max(most, each)))

	return (row: number, floor: number): Terms | null => {
		const standing =
			regard *
			(constants.popularity * (popularity[row] ?? 0) + constants.acclaim * (acclaim[row] ?? 0))
		const boost = hasRow(boosted, row) ? (boosts.get(row) ?? 0) : 0
		const editor = standing + boost * (1 - standing)
		const shared =
			constants.themes * saturate(themes[row] ?? 0, constants.themesHalf) +
			constants.ties * saturate(ties[row] ?? 0, constants.tiesHalf) +
			constants.learned * saturate(learned[row] ?? 0, constants.learnedHalf) +
			(row < favour.length ? constants.favour * (favour[row] ?? 0) : 0)
		if (weigh(bestGenre, shared + bestResemblance + bestUnlike, editor) < floor) return null

		const ownGenres = genres[row] ?? 0
		const match = genreMatch(leaning, constants, ownGenres)
		if (weigh(match + ROUNDING, shared + bestResemblance + bestUnlike, editor) < floor) return null

		const ownTones = tones[row] ?? 0
		const resemblance =
			constants.genres * overlap(likedGenres, ownGenres) +
			constants.tones * overlap(likedTones, ownTones) +
			constants.era * nearnessInYears(likedEra, year[row] ?? 0)
		if (weigh(match + ROUNDING, shared + resemblance + bestUnlike, editor) < floor) return null

		const likeDislikes =
			0.6 * saturate(disliked[row] ?? 0, UNLIKE.half) +
			0.1 * overlap(outlook.dislikedGenres, ownGenres) ** 2 +
			0.3 * overlap(outlook.dislikedTones, ownTones)
		const timely = timeliness(taste, served, row)
		const genre = timely * match
		const similarity = timely * Math.min(shared + resemblance + bestUnlike * (1 - likeDislikes), 1)
		const total = weigh(genre, similarity, editor)
		return total < floor ? null : { total, genre, similarity, editor }
	}
}
