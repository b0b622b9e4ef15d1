import { type Medium, SUBCATEGORY_IDS } from '@tercet/contract'
import { listAt } from '../lists.ts'
import { FAMILY_MASK, genreMask, sumOverBits } from '../masks.ts'
import type { Taste } from '../taste.ts'
import type { WorkIndex } from '../workIndex.ts'
import type { GenreLeaning } from './genreMatch.ts'

/** The fraction of the genre term that a work loses if it was made for another audience. */
const MISMATCH_PENALTY = { childrensBook: 0.1, adultAnimation: 0.3 }

/** Adults also read the children's books that have one of these genres. */
const ALL_AGES_MASK = genreMask(['classics', 'fantasy', 'young-adult'])
const ADULT_ANIMATION_INDEX = SUBCATEGORY_IDS.indexOf('adult-animation')

const isOnlyForChildren = (index: WorkIndex, row: number) =>
	((index.genres[row] ?? 0) & (FAMILY_MASK | ALL_AGES_MASK)) === FAMILY_MASK

const isAdultAnimation = (index: WorkIndex, row: number) =>
	listAt(index.subcategories, row).includes(ADULT_ANIMATION_INDEX)

/** Returns a function that gives the fraction of the genre term that a row loses. */
export const createAudiencePenalty = (
	{ index, histories }: Taste,
	medium: Medium,
	{ favourites, isKnown }: GenreLeaning
): ((row: number) => number) => {
	const choseFamily = (favourites & FAMILY_MASK) !== 0

	if (medium === 'book') {
		// Adults enjoy family films, so only the history of books counts.
		const readsChildrensBooks =
			choseFamily || sumOverBits(histories.book.genrePoints, FAMILY_MASK) > 0
		if (!isKnown || readsChildrensBooks) return () => 0
		return row => (isOnlyForChildren(index, row) ? MISMATCH_PENALTY.childrensBook : 0)
	}

	const enjoysAdultAnimation = () =>
		[histories.film, histories.series].some(({ enjoyed }) =>
			enjoyed.some(row => isAdultAnimation(index, row))
		)
	if (!choseFamily || enjoysAdultAnimation()) return () => 0
	return row => (isAdultAnimation(index, row) ? MISMATCH_PENALTY.adultAnimation : 0)
}
