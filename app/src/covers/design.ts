import type { Work } from '@tercet/contract'
import { createDice } from './dice'
import { dunes, forest, mountains, sea, skyline } from './motifs/land'
import { PALETTES, PALETTES_BY_TONE, USUAL_TONE } from './palettes'
import type { Frame } from './scene'

export type CoverWork = Pick<
	Work,
	| 'medium'
	| 'title'
	| 'year'
	| 'seasons'
	| 'creators'
	| 'genres'
	| 'subcategories'
	| 'tones'
	| 'keywords'
>

/** Seeded by what the work is rather than by its id, so every server draws it alike. */
const diceFor = (work: CoverWork, purpose: string) =>
	createDice([purpose, work.medium, work.title, work.year].join())

export const choosePalette = (work: CoverWork) => {
	const dice = diceFor(work, 'palette')
	const tones = [...work.tones, ...work.genres.flatMap(genre => USUAL_TONE[genre] ?? [])]
	const [first = 'reflective', second = first] = tones
	return PALETTES[dice.pick(PALETTES_BY_TONE[dice.pick([first, first, second])])]
}

export const drawWork = (work: CoverWork, frame: Frame) => {
	const dice = diceFor(work, 'drawing')
	return dice.pick([dunes, forest, mountains, sea, skyline])({
		...frame,
		...choosePalette(work),
		dice
	})
}
