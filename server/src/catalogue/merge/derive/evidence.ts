import type { Genre, Medium } from '@tercet/contract'

/** What subcategories and tones are derived from. Keywords and plot are in lower case. */
export interface Evidence {
	medium: Medium | undefined
	year: number | null
	countries: string[]
	genres: Genre[]
	episodeMin: number | null | undefined
	keywords: string[]
	plot: string
}

/** Matches any of the alternatives as whole words, singular or plural. */
export const phrases = (alternatives: string) => new RegExp(`\\b(?:${alternatives})s?\\b`)
