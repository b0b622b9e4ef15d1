import type { InteractionKind } from '@tercet/contract'
import { ratingOutOf } from '../../catalogue/import/cells.ts'

/** The bounds are out of ten. No rating, or one of zero, gives null. */
const opinionReader = (top: number, likedFrom: number, dislikedTo: number) => {
	const Rating = ratingOutOf(top)
	return (text: string): InteractionKind[] | null => {
		const rating = Rating.parse(text)
		if (!rating) return null
		if (rating >= likedFrom) return ['like']
		return rating <= dislikedTo ? ['dislike'] : []
	}
}

export const opinionOfStars = opinionReader(5, 8, 4)

export const opinionOutOfTen = opinionReader(10, 7, 4)
