export const SPACE = {
	small: 5,
	gutter: 10,
	inset: 15,
	large: 20,
	column: 20,
	section: 40
} as const

export const RADIUS = { control: 6, panel: 16, sheet: 20, round: 999 } as const

export const POSTER_WIDTH = { compact: 32, row: 80, shelf: 93, detail: 120, wide: 220 } as const

export const posterHeight = (width: number) => Math.round(width * 1.5)

/** The least height and width of anything that can be tapped. */
export const TARGET = 44

/** On wider screens the app sits in a centred column of this width. */
export const COLUMN_WIDTH = 820

/** The maximum width of a form, an article or a sheet. A wider column gets tablet layouts. */
export const NARROW_WIDTH = 576

export const MOTION_MS = 200
