import type { Ranked } from './rank.ts'
import type { Taste } from './taste.ts'

/** A ranked work and what counted for it. */
export interface Explained extends Ranked {
	/** The liked works that counted most, strongest first. */
	likedIds: string[]
}

export const explain = ({ index, liked }: Taste, ranked: Ranked): Explained => ({
	...ranked,
	likedIds: liked
		.filter(row => (index.genres[row] ?? 0) & (index.genres[ranked.row] ?? 0))
		.slice(0, 2)
		.flatMap(row => index.ids[row] ?? [])
})
