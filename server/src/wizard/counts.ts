import {
	GENRE_IDS,
	genresOfferedFor,
	LENGTH_PRESETS,
	subcategoriesUnder,
	SUBCATEGORY_IDS,
	type WizardAnswers,
	type WizardCounts
} from '@tercet/contract'
import { addOverBits, zeroByBit } from '../recommend/masks.ts'
import { rowsIn, type RowSet } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { boundsOf, conditionsOf, isWithin } from './conditions.ts'

export const countMatches = (
	index: WorkIndex,
	candidates: RowSet,
	answers: WizardAnswers
): WizardCounts => {
	const { medium } = answers
	const { hasGenre, hasSubcategory, hasLength } = conditionsOf(index, answers)
	const { starts, values } = index.subcategories
	const byGenre = zeroByBit()
	const bySubcategory = SUBCATEGORY_IDS.map(id => ({ id, count: 0 }))
	const lengths = LENGTH_PRESETS[medium].map(limits => ({
		limits,
		bounds: boundsOf(index, medium, limits),
		count: 0
	}))
	let total = 0

	for (const row of rowsIn(candidates)) {
		const genre = hasGenre(row)
		const subcategory = hasSubcategory(row)
		const length = hasLength(row)
		if (genre && subcategory && length) total++
		if (subcategory && length) addOverBits(byGenre, index.genres[row] ?? 0, 1)
		if (genre && subcategory) {
			for (const preset of lengths) if (isWithin(preset.bounds, row)) preset.count++
		}
		if (genre && length) {
			for (let at = starts[row] ?? 0; at < (starts[row + 1] ?? 0); at++) {
				const tally = bySubcategory[values[at] ?? 0]
				if (tally) tally.count++
			}
		}
	}

	const offered = subcategoriesUnder(answers.genres)
	return {
		total,
		genres: genresOfferedFor(medium).map(id => ({
			id,
			count: byGenre[GENRE_IDS.indexOf(id)] ?? 0
		})),
		subcategories: bySubcategory.filter(({ id }) => offered.includes(id)),
		lengths: lengths.map(({ limits, count }) => ({ limits, count }))
	}
}
