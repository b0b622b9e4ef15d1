import { FULL_IMPACT } from '../language/text/textIndex.ts'
import { addAt } from '../recommend/lists.ts'
import {
	addOverBits,
	countBits,
	FAMILY_MASK,
	genreMask,
	sumOverBits,
	toneMask,
	zeroByBit
} from '../recommend/masks.ts'
import { addRow, emptyRowSet, hasRow } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import type { Understanding } from './understanding.ts'

const WEIGHTS = {
	genres: 1.3,
	tones: 1,
	keywords: 1.2,
	clash: 0.3,
	forChildren: 0.7,
	popularity: 0.5,
	acclaim: 0.5
}

const LIGHT = {
	genres: genreMask(['comedy', 'family', 'animation']),
	tones: toneMask(['cosy', 'funny', 'gentle', 'light', 'uplifting', 'warm', 'whimsical'])
}
const HEAVY = {
	genres: genreMask(['horror', 'thriller', 'war', 'crime']),
	tones: toneMask(['bleak', 'dark', 'eerie', 'gritty', 'sad', 'scary', 'tense', 'violent'])
}

/** How much of what is wanted a work has, from 0 to 1. The first label that it has counts most. */
const shareOf = <Id>(wanted: Map<Id, number>, maskOf: (ids: Id[]) => number) => {
	const weights = zeroByBit()
	for (const [id, weight] of wanted) addOverBits(weights, maskOf([id]), weight ** 2)
	const all = maskOf([...wanted.keys()])
	const scale = Math.max(0, ...wanted.values()) / Math.sqrt(sumOverBits(weights, all) || 1)
	return (mask: number) => scale * Math.sqrt(sumOverBits(weights, mask & all))
}

/** Someone who wants only warmth is not asking for a warm film about a massacre, and the reverse. */
const clashesWith = (mood: Understanding) => {
	const [genres, tones] = [genreMask([...mood.genres.keys()]), toneMask([...mood.tones.keys()])]
	const shunsHeavy = (toneMask(mood.avoided.tones) & HEAVY.tones) !== 0
	const isLight = (tones & LIGHT.tones) !== 0
	const isHeavy = (tones & HEAVY.tones) !== 0
	if (isHeavy ? isLight : !isLight && !shunsHeavy) return { genres: 0, tones: 0 }
	const opposite = isHeavy ? LIGHT : HEAVY
	return { genres: opposite.genres & ~genres, tones: opposite.tones }
}

/** How well each row suits a mood by its labels. One that is ruled out or unrelated gets -Infinity. */
export const createFit = (index: WorkIndex, mood: Understanding) => {
	const { avoided, keywords } = mood
	const [avoidedGenres, avoidedTones] = [genreMask(avoided.genres), toneMask(avoided.tones)]
	const avoidedRows = emptyRowSet(index.ids.length)
	for (const { rows } of avoided.keywords) for (const row of rows) addRow(avoidedRows, row)

	const aboutness = new Float32Array(index.ids.length)
	for (const { rows, impacts } of keywords) {
		rows.forEach((row, at) =>
			addAt(aboutness, row, (impacts[at] ?? 0) / FULL_IMPACT / Math.sqrt(keywords.length))
		)
	}
	const [genreShare, toneShare] = [shareOf(mood.genres, genreMask), shareOf(mood.tones, toneMask)]
	const clash = clashesWith(mood)
	const forChildren = mood.genres.has('family') ? 0 : FAMILY_MASK
	const wantsAnything = mood.genres.size + mood.tones.size + keywords.length === 0

	return (row: number) => {
		const genres = index.genres[row] ?? 0
		const tones = index.tones[row] ?? 0
		if (genres & avoidedGenres || tones & avoidedTones || hasRow(avoidedRows, row)) return -Infinity
		if (mood.isFamilyOnly && !(genres & FAMILY_MASK)) return -Infinity
		const match =
			WEIGHTS.genres * genreShare(genres) +
			WEIGHTS.tones * toneShare(tones) +
			WEIGHTS.keywords * (aboutness[row] ?? 0)
		if (match === 0 && !wantsAnything) return -Infinity
		return (
			match -
			(row >= index.spans.book.start && genres & forChildren ? WEIGHTS.forChildren : 0) -
			WEIGHTS.clash * (countBits(genres & clash.genres) + countBits(tones & clash.tones)) +
			WEIGHTS.popularity * Math.sqrt(index.popularity[row] ?? 0) +
			WEIGHTS.acclaim * (index.acclaim[row] ?? 0)
		)
	}
}
