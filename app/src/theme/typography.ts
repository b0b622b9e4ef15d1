import { Platform } from 'react-native'

/** A phone falls back on its own font. A browser has to be told to, or it takes Times. */
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name)

/** PostScript names, which both phones resolve. Never combine them with `fontWeight`. */
export const FONTS = {
	regular: family('Inter-Regular'),
	medium: family('Inter-Medium'),
	semiBold: family('Inter-SemiBold'),
	bold: family('Inter-Bold'),
	serif: family('Fraunces-SemiBold'),
	serifItalic: family('Fraunces-Italic')
} as const

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
	fontFamily,
	fontSize,
	lineHeight
})

export const TYPE = {
	brand: face(FONTS.serif, 46, 56),
	character: face(FONTS.serif, 28, 36),
	title: face(FONTS.bold, 28, 34),
	section: face(FONTS.semiBold, 22, 28),
	heading: face(FONTS.semiBold, 18, 24),
	rowTitle: face(FONTS.medium, 18, 23),
	prose: face(FONTS.regular, 16, 23),
	note: face(FONTS.serifItalic, 16, 23),
	reason: face(FONTS.serifItalic, 14, 20),
	button: face(FONTS.semiBold, 15, 20),
	row: face(FONTS.medium, 15, 20),
	control: face(FONTS.medium, 14, 19),
	body: face(FONTS.regular, 14, 20),
	meta: face(FONTS.regular, 13, 18),
	badge: face(FONTS.semiBold, 12, 16),
	hint: face(FONTS.regular, 12, 16)
}

/** Every screen is laid out for text of up to twice the size. */
export const LARGEST_TEXT = 2

export const ROOT_FONT_SIZE = 16

/** Phones scale text by the person's setting. A browser does so only for sizes given in rem. */
export const scalableInBrowser = (points: number, most: number) =>
	`min(${points / ROOT_FONT_SIZE}rem, ${points * most}px)`

export type TextVariant = keyof typeof TYPE
