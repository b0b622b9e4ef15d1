import type { Medium } from '@tercet/contract'
import { COVER_CENTRE } from './design'
import type { Palette } from './palettes'
import { across, box, repeat, roundBox } from './paths'
import { fill, type Layer } from './scene'
import type { CoverWork } from './work'

const TOP = -150 * COVER_CENTRE
const MOST_SEASON_BARS = 12

/** What tells the media apart at a glance: a strip of film, a bar for each season, a spine. */
export const TRIM: Record<Medium, (palette: Palette, work: CoverWork) => Layer[]> = {
	film: ({ deep, paper }) => [
		fill(deep, box(-51, TOP + 143.5, 102, 8)),
		fill(
			paper,
			across(-47.5, 44.5, 5.75, x => roundBox(x, TOP + 145.6, 3, 2.3, 0.6)),
			0.55
		)
	],
	series: ({ ink }, { seasons }) => [
		fill(
			ink,
			repeat(Math.min(seasons || 1, MOST_SEASON_BARS), season =>
				roundBox(season * 7 - 41.5, TOP + 8, 5.5, 1.6, 0.8)
			),
			0.75
		)
	],
	book: () => [
		fill('#000000', box(-51, TOP, 5.5, 150), 0.26),
		fill('#ffffff', box(-45.5, TOP, 0.9, 150), 0.3)
	]
}
