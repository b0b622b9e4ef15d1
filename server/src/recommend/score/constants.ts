import type { Medium } from '@tercet/contract'

const SCREEN_SHORT = {
	dnaTrust: 0.25,
	genreHalf: 0.012,
	favourite: 0.02,
	recency: 0.3,
	genres: 0.05,
	tones: 0.08,
	era: 0.03,
	themes: 0.2,
	themesHalf: 0.25,
	ties: 0.15,
	tiesHalf: 0.2,
	learned: 0.15,
	learnedHalf: 0.15,
	favour: 0.02,
	popularity: 0.3,
	acclaim: 0.14
}

export type Constants = typeof SCREEN_SHORT

export const CONSTANTS = {
	screen: {
		short: SCREEN_SHORT,
		long: {
			...SCREEN_SHORT,
			dnaTrust: 0.7,
			recency: 0.7,
			era: 0.1,
			learned: 0.3,
			tiesHalf: 0.08,
			popularity: 0.24,
			themes: 0.15,
			ties: 0.12
		}
	},
	book: {
		short: { ...SCREEN_SHORT, acclaim: 0.07, favour: 0.08, era: 0.01 },
		long: {
			...SCREEN_SHORT,
			dnaTrust: 0.7,
			recency: 0.9,
			era: 0.04,
			learned: 0.2,
			learnedHalf: 0.08,
			tiesHalf: 0.08,
			popularity: 0.14,
			acclaim: 0.06
		}
	}
}

export const SHAPE = {
	seen: 0.35,
	otherMedium: 0.5,
	eraYears: 5,
	genreSpread: 0.5,
	anchors: 60,
	themes: 40
}

export const TIE_WEIGHTS = { story: 3, franchise: 1.5, creator: 1, cast: 0.2 }

export const TRAINING = { together: 2, before: 0.4, reach: 15, shrink: 5, popularityDiscount: 0.5 }

const SHORT_HISTORY = 5
const LONG_HISTORY = 25

/** The constants slide from one set to the other as a history grows. */
export const constantsFor = (medium: Medium, historyLength: number): Constants => {
	const { short, long } = CONSTANTS[medium === 'book' ? 'book' : 'screen']
	if (historyLength <= SHORT_HISTORY) return short
	if (historyLength >= LONG_HISTORY) return long
	const progress = (historyLength - SHORT_HISTORY) / (LONG_HISTORY - SHORT_HISTORY)
	const blend = { ...short }
	for (const name of Object.keys(blend) as (keyof Constants)[]) {
		blend[name] += progress * (long[name] - short[name])
	}
	return blend
}
