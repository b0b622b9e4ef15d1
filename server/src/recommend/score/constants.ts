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

// The rest were tuned on public ratings: see docs/measurements/ranking.md.
const FILM_SHORT: Constants = {
	dnaTrust: 0.2,
	favourite: 0.03,
	genreHalf: 0.004,
	recency: 0.5,
	genres: 0.025,
	tones: 0.14,
	era: 0.06,
	themes: 0.16,
	themesHalf: 0.3,
	ties: 0.15,
	tiesHalf: 0.2,
	tiesFading: 0.05,
	learned: 0.17,
	learnedHalf: 0.18,
	favour: 0.08,
	popularity: 0.36,
	acclaim: 0.18
}

const FILM_LONG: Constants = {
	dnaTrust: 0.52,
	favourite: 0.02,
	genreHalf: 0.004,
	recency: 0.9,
	genres: 0.025,
	tones: 0.12,
	era: 0.16,
	themes: 0.15,
	themesHalf: 0.25,
	ties: 0.12,
	tiesHalf: 0.1,
	tiesFading: 0.1,
	learned: 0.36,
	learnedHalf: 0.14,
	favour: 0.015,
	popularity: 0.25,
	acclaim: 0.12
}

const BOOK_SHORT: Constants = {
	dnaTrust: 0.41,
	favourite: 0.023,
	genreHalf: 0.004,
	recency: 0.6,
	genres: 0.016,
	tones: 0.14,
	era: 0.006,
	themes: 0.1,
	themesHalf: 0.48,
	ties: 0.067,
	tiesHalf: 0.048,
	tiesFading: 0.05,
	learned: 0.33,
	learnedHalf: 0.08,
	favour: 0.22,
	popularity: 0.34,
	acclaim: 0.17
}

const BOOK_LONG: Constants = {
	dnaTrust: 0.8,
	favourite: 0.017,
	genreHalf: 0.0045,
	recency: 0.95,
	genres: 0.02,
	tones: 0.1,
	era: 0.14,
	themes: 0.28,
	themesHalf: 0.58,
	ties: 0.25,
	tiesHalf: 0.2,
	tiesFading: 0.5,
	learned: 0.3,
	learnedHalf: 0.044,
	favour: 0.023,
	popularity: 0.12,
	acclaim: 0.12
}

export const CONSTANTS: Record<Medium, { short: Constants; long: Constants }> = {
	film: { short: FILM_SHORT, long: FILM_LONG },
	series: {
		short: UNTRIED,
		long: { ...UNTRIED, dnaTrust: 0.55, recency: 0.7, era: 0.05, tiesHalf: 0.1 }
	},
	book: { short: BOOK_SHORT, long: BOOK_LONG }
}

export const SHAPE = { seen: 0.35, otherMedium: 0.5, eraYears: 4, anchors: 30 }

export const TIE_WEIGHTS = { story: 4, franchise: 3, creator: 1, cast: 0.2 }

export const TRAINING = { together: 3, before: 0.2, reach: 20, shrink: 3, popularityDiscount: 0.5 }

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
