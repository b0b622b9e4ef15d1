import type { Medium } from '@tercet/contract'

export interface Constants {
	// Genre match
	/** How far Culture DNA counts beside the genres that someone chose. */
	dnaTrust: number
	/** The part of the term that only a chosen genre can earn. */
	favourite: number
	genreHalf: number

	// Similarity: the most that each signal can add, and the amount of it that adds half of that
	/** A like fades as (1 + steps ago) to the power of minus this. */
	recency: number
	genres: number
	tones: number
	era: number
	themes: number
	themesHalf: number
	ties: number
	tiesHalf: number
	tiesFading: number
	learned: number
	learnedHalf: number
	favour: number

	// The editor term of a work that no editor chose
	popularity: number
	acclaim: number
}

/** No public ratings cover series or taste across media, so these were set by reading bulletins. */
const UNTRIED: Constants = {
	dnaTrust: 0.25,
	favourite: 0.05,
	genreHalf: 0.006,
	recency: 0.3,
	genres: 0.14,
	tones: 0.14,
	era: 0.02,
	themes: 0.24,
	themesHalf: 0.25,
	ties: 0.15,
	tiesHalf: 0.2,
	tiesFading: 0.05,
	learned: 0.17,
	learnedHalf: 0.15,
	favour: 0.04,
	popularity: 0.26,
	acclaim: 0.14
}

// The rest were tuned on public ratings, as far as those reach: see docs/measurements/ranking.md.
const FILM_SHORT: Constants = {
	dnaTrust: 0.15,
	favourite: 0.024,
	genreHalf: 0.003,
	recency: 0.48,
	genres: 0.015,
	tones: 0.14,
	era: 0.1,
	themes: 0.16,
	themesHalf: 0.3,
	ties: 0.15,
	tiesHalf: 0.2,
	tiesFading: 0.05,
	learned: 0.16,
	learnedHalf: 0.2,
	favour: 0.11,
	popularity: 0.36,
	acclaim: 0.2
}

const FILM_LONG: Constants = {
	dnaTrust: 0.64,
	favourite: 0.019,
	genreHalf: 0.0031,
	recency: 0.84,
	genres: 0.035,
	tones: 0.12,
	era: 0.13,
	themes: 0.15,
	themesHalf: 0.25,
	ties: 0.12,
	tiesHalf: 0.1,
	tiesFading: 0.1,
	learned: 0.4,
	learnedHalf: 0.19,
	favour: 0.012,
	popularity: 0.32,
	acclaim: 0.12
}

const BOOK_SHORT: Constants = {
	dnaTrust: 0.15,
	favourite: 0.028,
	genreHalf: 0.0071,
	recency: 0.83,
	genres: 0.022,
	tones: 0.14,
	era: 0.024,
	themes: 0.1,
	themesHalf: 0.6,
	ties: 0.087,
	tiesHalf: 0.024,
	tiesFading: 0.019,
	learned: 0.34,
	learnedHalf: 0.035,
	favour: 0.25,
	popularity: 0.36,
	acclaim: 0.2
}

const BOOK_LONG: Constants = {
	dnaTrust: 0.85,
	favourite: 0.024,
	genreHalf: 0.0032,
	recency: 0.72,
	genres: 0.02,
	tones: 0.1,
	era: 0.12,
	themes: 0.16,
	themesHalf: 0.4,
	ties: 0.29,
	tiesHalf: 0.27,
	tiesFading: 0.63,
	learned: 0.4,
	learnedHalf: 0.049,
	favour: 0.058,
	popularity: 0.11,
	acclaim: 0.098
}

const CONSTANTS: Record<Medium, { short: Constants; long: Constants }> = {
	film: { short: FILM_SHORT, long: FILM_LONG },
	series: {
		short: UNTRIED,
		long: { ...UNTRIED, dnaTrust: 0.55, recency: 0.7, era: 0.05, tiesHalf: 0.1 }
	},
	book: { short: BOOK_SHORT, long: BOOK_LONG }
}

/** What a work of another medium counts for, beside one of the medium being ranked. */
export const OTHER_MEDIUM = 0.5

const SHORT_HISTORY = 5
const LONG_HISTORY = 25

const NAMES = Object.keys(UNTRIED) as (keyof Constants)[]

const between = (from: Constants, to: Constants, progress: number) => {
	const blend = { ...UNTRIED }
	for (const name of NAMES) blend[name] = from[name] + progress * (to[name] - from[name])
	return blend
}

/** The constants slide from one set to the next as someone's history in the medium grows. */
export const constantsFor = (medium: Medium, historyLength: number) => {
	const { short, long } = CONSTANTS[medium]
	if (historyLength <= SHORT_HISTORY) return between(UNTRIED, short, historyLength / SHORT_HISTORY)
	const progress = (historyLength - SHORT_HISTORY) / (LONG_HISTORY - SHORT_HISTORY)
	return between(short, long, Math.min(progress, 1))
}
