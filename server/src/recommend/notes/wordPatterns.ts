// Patterns from comma-separated lists of regular expression fragments.

const joinAlternatives = (words: string) => `(?:${words.trim().split(/,\s+/).join('|')})`

export const matchAnyWord = (words: string, flags = 'i') =>
	new RegExp(`\\b${joinAlternatives(words)}\\b`, flags)

export const matchFirstWord = (words: string) => new RegExp(`^${joinAlternatives(words)}\\b`)
