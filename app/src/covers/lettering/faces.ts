import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** Widths are hundredths of an em, rounded up from the font's own advances. */
const face = (family: string, leading: number, lettersByWidth: Record<number, string>) => ({
	family,
	leading,
	widths: new Map(
		Object.entries(lettersByWidth).flatMap(([width, letters]) =>
			Array.from(letters, letter => [letter, Number(width) / 100])
		)
	)
})

export type Face = ReturnType<typeof face>

export const BEBAS = face('BebasNeue-Regular', 1, {
	20: " ',.:;I’",
	25: '!',
	30: '()-J[]–',
	35: '"FL',
	40: '$+/0123456789?CEGOPQSTVYZ',
	45: '#&*ABDHKNRUXØ',
	50: '…',
	55: 'M',
	60: '%W'
})

export const INTER = face('Inter-Bold', 1.12, {
	25: ' ',
	30: 'Iijlı',
	35: "!',.:;’",
	40: '()/[]ft',
	45: '1r',
	50: '-–',
	60: '"*7?FJLaceksvxz',
	65: '#23569EPbdghnopquyø',
	70: '$&+048BRSTZ',
	75: 'ACDHKUVXY',
	80: 'GNOQ',
	90: 'w',
	95: 'Mm',
	105: '%W…ЖМФШЩЫЮжшщю'
})

export const FRAUNCES = face('Fraunces-SemiBold', 1.14, {
	25: " '’",
	30: ',.:;',
	35: '![ijlı',
	40: '"()]ft',
	45: '-I',
	50: '/1rsz',
	55: '7?Jce–',
	60: '+35agovxyø',
	65: '$*24689FLSZbdhknpqu',
	70: '#0EPTY',
	75: 'ABCVX',
	80: '%DGKNOQRU',
	85: 'w',
	90: 'H',
	95: 'M…',
	100: '&m',
	110: 'W'
})

// Other scripts may be set in a font of the system's, so these allow for a broad one.
const ALPHABETS_END = 0x900
const ALPHABET_WIDTH = 0.8
const SYLLABLE_WIDTH = 1.1

export const lettersOf = (text: string) => Array.from(splitGraphemes(text))

const letterWidth = (letter: string, { widths }: Face) =>
	widths.get(letter) ??
	widths.get(letter.normalize('NFD').charAt(0)) ??
	(letter.charCodeAt(0) < ALPHABETS_END ? ALPHABET_WIDTH : SYLLABLE_WIDTH)

/** In ems. Known before layout, so a cover is right in its first frame. */
export const measure = (text: string, face: Face) =>
	lettersOf(text).reduce((width, letter) => width + letterWidth(letter, face), 0)
