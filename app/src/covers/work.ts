import type { Work } from '@tercet/contract'
import { createDice } from './dice'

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

/** Seeded by what the work is rather than by its id, so every server's copy is drawn alike. */
export const diceFor = (work: CoverWork, purpose: string) =>
	createDice([purpose, work.medium, work.title, work.year].join())
