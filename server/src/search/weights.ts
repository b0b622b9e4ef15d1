import type { Query } from './query.ts'

/** What each sign adds to the log-odds that a work is the one meant. */
export const WEIGHTS = {
	/** A word counts for being there, for how often, and for being a usual subject. */
	presence: 1.4,
	frequency: { theme: 2.5, description: 0.6 },
	subject: 0.7,
	substituteTerm: 2.5,
	pairs: 1.5,
	similarity: 6,
	title: 22,
	/** Of several works with one title, the best known is meant unless a hint says otherwise. */
	famousTitle: 25,
	popularity: { theme: 6.5, description: 4.5 },
	otherMedium: -4.5,
	nationality: { theme: 4, description: 2 },
	years: { theme: 5, description: 2.1 },
	genre: { theme: 2.5, description: 1 },
	denied: -4,
	/** A book about a boy or a girl was mostly written for one. */
	bookForAdults: -2,
	sequel: -1.5,
	/** Whoever describes a cartoon or a documentary usually says that it is one. */
	unsaidForm: -1,
	/** A long record matches more words by chance. */
	length: -0.8
}

/** From 0 for a theme of one or two words to 1 for a description of five. */
export const detailOf = ({ terms }: Query) => Math.min(Math.max(terms.length - 2, 0) / 3, 1)

export const weightFor = (query: Query, { theme, description }: typeof WEIGHTS.years) =>
	theme + detailOf(query) * (description - theme)
