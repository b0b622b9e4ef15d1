import type { WizardAnswers } from '@tercet/contract'
import { unique } from '../platform/lists.ts'
import {
	addAll,
	countRows,
	emptyRowSet,
	hasRow,
	keepOnly,
	type RowSet
} from '../recommend/rowSet.ts'
import type { WorkIndex } from '../recommend/workIndex.ts'
import { shelvesOf } from './shelves.ts'

/** The wizard's answers as sets of rows. */
export const conditionsOf = (index: WorkIndex, answers: WizardAnswers) => {
	const { inGenre, inSubcategory, ofLength } = shelvesOf(index)
	const genres = unique(answers.genres).map(inGenre)
	const subcategories = unique(answers.subcategories ?? []).map(inSubcategory)
	const chosen = [...genres, ...subcategories]

	/** With none chosen, every row will do. */
	const inAnyOf = (shelves: RowSet[]) => {
		const rows = emptyRowSet(index.ids.length)
		for (const shelf of shelves) addAll(rows, shelf)
		return shelves.length > 0 ? rows : index.pickable
	}
	const conditions = {
		genre: inAnyOf(genres),
		subcategory: inAnyOf(subcategories),
		length: ofLength(answers.medium, answers)
	}

	const meeting = (candidates: RowSet, ...names: (keyof typeof conditions)[]) => {
		const rows = candidates.slice()
		for (const name of names) keepOnly(rows, conditions[name])
		return rows
	}

	return {
		meeting,

		matchesAmong: (candidates: RowSet) => {
			const rows = meeting(candidates, 'genre', 'subcategory', 'length')
			return { rows, total: countRows(rows) }
		},

		/** How many of the chosen genres and subcategories a row has. */
		fit: (row: number) => {
			let met = 0
			for (const shelf of chosen) if (hasRow(shelf, row)) met++
			return met
		}
	}
}
