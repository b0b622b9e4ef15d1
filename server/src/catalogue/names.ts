// Only Latin accents go: in other scripts a mark can be all that tells two words apart.
export const fold = (text: string) =>
	text
		.normalize('NFKD')
		.replace(/[\u0300-\u036f]/g, '')
		.toLowerCase()

const NOT_A_LETTER = /[^\p{L}\p{M}\p{N}]+/gu

/** One spelling for a title, whatever its case, accents, punctuation or leading article. */
export const normaliseTitle = (title: string) =>
	fold(title.trim())
		.replaceAll('&', 'and')
		.replace(/^(the|an?)\s+/, '')
		.replace(NOT_A_LETTER, '') || title.trim()

const articleOf = (title: string) => /^\W*(the|an?)\s/.exec(fold(title))?.[1]

/** Lookups ignore a leading article, but "Batman" is not "The Batman". */
export const isSameTitle = (a: string, b: string) =>
	a === b || (normaliseTitle(a) === normaliseTitle(b) && articleOf(a) === articleOf(b))

/** "J.K. Rowling" and "Joanne Rowling" both give "j rowling". */
export const normalisePerson = (name: string) => {
	const words = fold(name)
		.replace(/['’]|,? (jr|sr|ii|iii|ph\.?d|m\.?d)\.?$|^(sir|dame) /g, '')
		.split(NOT_A_LETTER)
		.filter(Boolean)
	return words.length > 1 ? `${words[0]?.[0] ?? ''} ${words.at(-1) ?? ''}` : words.join('')
}

export const withoutSubtitle = (title: string) => title.split(/: | \(|[,;] or,? /)[0] ?? title

const SERIES_SUFFIX = /^(.+?)\s*\(([^()#]+?)[,;\s]*#\s*(\d+(?:\.\d+)?)(\s*[-–]\s*#?\d+)?[^()]*\)$/

/** Reads "Dune (Dune, #1)". A range such as "#1-3" is a collection, and has no position. */
export const splitSeriesSuffix = (text: string) => {
	const [, title, name, position, range] = SERIES_SUFFIX.exec(text.trim()) ?? []
	if (!title || !name) return { title: text.trim(), franchise: null, isCollection: false }
	const franchise = { name: name.trim(), position: range ? null : Number(position) }
	return { title, franchise, isCollection: Boolean(range) }
}

const checksum = (digits: string, weightAt: (index: number) => number) =>
	Array.from(digits).reduce(
		(sum, digit, index) => sum + (digit === 'X' ? 10 : Number(digit)) * weightAt(index),
		0
	)

const isbn13Checksum = (digits: string) => checksum(digits, index => (index % 2 ? 3 : 1)) % 10

/** The ISBN-13 for either form, even one whose leading zeros a spreadsheet dropped. */
export const normaliseIsbn = (text: string) => {
	const digits = text.toUpperCase().replace(/[.,]00?$|[\s=".,-]/g, '')
	if (/^97[89]\d{10}$/.test(digits)) return isbn13Checksum(digits) === 0 ? digits : null
	if (!/^\d{6,9}[\dX]$/.test(digits)) return null
	const isbn10 = digits.padStart(10, '0')
	if (checksum(isbn10, index => 10 - index) % 11 !== 0) return null
	const stem = `978${isbn10.slice(0, 9)}`
	return `${stem}${(10 - isbn13Checksum(stem)) % 10}`
}

/** The `imdb` of `imdb:tt0209144`. Ids with no prefix share the empty scheme. */
export const schemeOf = (externalId: string) =>
	externalId.slice(0, Math.max(externalId.indexOf(':'), 0))
