import {
	genresOfferedFor,
	LENGTH_PRESETS,
	subcategoriesUnder,
	SUBCATEGORY_IDS,
	type WizardAnswers,
	type WizardCounts
} from '@tercet/contract'
import { countShared, type RowSet } from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { conditionsOf } from './conditions.ts'
import { shelvesOf } from './shelves.ts'

/** For each choice on offer, how many works would match with the other answers as they are. */
export const countMatches = (
	index: WorkIndex,
	candidates: RowSet,
	answers: WizardAnswers
): WizardCounts => {
	const { medium } = answers
	const { inGenre, inSubcategory, ofLength } = shelvesOf(index)
	const { meeting, matchesAmong } = conditionsOf(index, answers)
	const anyGenre = meeting(candidates, 'subcategory', 'length')
	const anySubcategory = meeting(candidates, 'genre', 'length')
	const anyLength = meeting(candidates, 'genre', 'subcategory')
	const offered = subcategoriesUnder(answers.genres)
	return {
		total: matchesAmong(candidates).total,
		genres: genresOfferedFor(medium).map(id => ({ id, count: countShared(anyGenre, inGenre(id)) })),
		subcategories: SUBCATEGORY_IDS.filter(id => offered.includes(id)).map(id => ({
			id,
			count: countShared(anySubcategory, inSubcategory(id))
		})),
		lengths: LENGTH_PRESETS[medium].map(limits => ({
			limits,
			count: countShared(anyLength, ofLength(medium, limits))
		}))
	}
}
