import { SCORE_WEIGHTS } from '@tercet/contract'
import { addRow, emptyRowSet, hasRow } from '../rowSet.ts'
import type { Evidence } from './evidence.ts'
import { genreMatch } from './genreMatch.ts'
import type { Outlook } from './outlook.ts'
import { nearnessInYears, overlap } from './profile.ts'
import { timeliness } from './variety.ts'

export interface Terms {
	total: number
	genre: number
	similarity: number
	editor: number
}

/** The part of similarity that a work earns by being unlike what someone disliked. */
export const UNLIKE = { weight: 0.1, half: 0.3 }

/** Rises from 0 towards 1, and is halfway at `half`. */
export const saturate = (amount: number, half: number) => amount / (amount + half)

const weigh = (genre: number, similarity: number, editor: number) =>
	SCORE_WEIGHTS.genre * genre +
	SCORE_WEIGHTS.similarity * similarity +
	SCORE_WEIGHTS.editor * editor

const sharedWithLikes = ({ constants, taste }: Outlook, evidence: Evidence, row: number) => {
	const { favour } = taste.affinities
	return (
		constants.themes * saturate(evidence.themes[row] ?? 0, constants.themesHalf) +
		constants.ties * saturate(evidence.ties[row] ?? 0, constants.tiesHalf) +
		constants.learned * saturate(evidence.learned[row] ?? 0, constants.learnedHalf) +
		(row < favour.length ? constants.favour * (favour[row] ?? 0) : 0)
	)
}

const resemblance = (outlook: Outlook, evidence: Evidence, row: number) => {
	const { constants, taste } = outlook
	const genres = taste.index.genres[row] ?? 0
	const tones = taste.index.tones[row] ?? 0
	const toLikes =
		constants.genres * overlap(outlook.likedGenres, genres) +
		constants.tones * overlap(outlook.likedTones, tones) +
		constants.era * nearnessInYears(outlook.likedEra, taste.index.year[row] ?? 0)
	if (outlook.disliked.length === 0) return toLikes
	const toDislikes =
		0.7 * saturate(evidence.disliked[row] ?? 0, UNLIKE.half) +
		0.15 * overlap(outlook.dislikedGenres, genres) ** 2 +
		0.15 * overlap(outlook.dislikedTones, tones)
	return toLikes + UNLIKE.weight * (1 - toDislikes)
}

/** The editor term of a work that no editor has chosen. */
const standing = ({ constants, taste: { index } }: Outlook, row: number) =>
	constants.popularity * (index.popularity[row] ?? 0) +
	constants.acclaim * (index.acclaim[row] ?? 0)

export const termsOf = (outlook: Outlook, evidence: Evidence, row: number): Terms => {
	const { taste, leaning, constants, served, boosts } = outlook
	const timely = timeliness(taste, served, row)
	const genre = timely * genreMatch(leaning, constants, taste.index.genres[row] ?? 0)
	const likeness = sharedWithLikes(outlook, evidence, row) + resemblance(outlook, evidence, row)
	const similarity = timely * Math.min(likeness, 1)
	const unboosted = standing(outlook, row)
	const editor = unboosted + (boosts.get(row) ?? 0) * (1 - unboosted)
	return { total: weigh(genre, similarity, editor), genre, similarity, editor }
}

/** A quick test that passes every row whose total could reach `floor`, and few others. */
export const createSieve = (outlook: Outlook, evidence: Evidence) => {
	const { constants, boosts, leaning, taste } = outlook
	const mostResemblance =
		constants.genres * Math.hypot(...outlook.likedGenres) +
		constants.tones * Math.hypot(...outlook.likedTones) +
		constants.era * Math.sqrt(Math.max(...outlook.likedEra)) +
		(outlook.disliked.length > 0 ? UNLIKE.weight : 0) +
		1e-9
	const boosted = emptyRowSet(taste.index.ids.length)
	for (const row of boosts.keys()) addRow(boosted, row)
	return (row: number, floor: number) => {
		const similarity = sharedWithLikes(outlook, evidence, row) + mostResemblance
		const editor = hasRow(boosted, row) ? 1 : standing(outlook, row)
		if (weigh(1, similarity, editor) < floor) return false
		const genre = genreMatch(leaning, constants, taste.index.genres[row] ?? 0)
		return weigh(genre, similarity, editor) >= floor
	}
}
