import type { Genre, Tone, Work } from '@tercet/contract'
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

/** Defaults for a picture that stands for no real work. */
export const BLANK_WORK = {
	year: null,
	seasons: null,
	creators: [],
	subcategories: [],
	tones: [],
	keywords: []
}

/** Seeded by what the work is rather than by its id, so every server's copy is drawn alike. */
export const seedOf = (work: CoverWork) => [work.medium, work.title, work.year].join()

export const diceFor = (work: CoverWork, purpose: string) =>
	createDice(`${purpose},${seedOf(work)}`)

const USUAL_TONE: Partial<Record<Genre, Tone>> = {
	action: 'exciting',
	adventure: 'epic',
	animation: 'whimsical',
	biography: 'moving',
	comedy: 'funny',
	comics: 'exciting',
	crime: 'gritty',
	drama: 'moving',
	family: 'warm',
	fantasy: 'dreamlike',
	history: 'epic',
	horror: 'scary',
	music: 'stylish',
	mystery: 'atmospheric',
	reality: 'light',
	romance: 'romantic',
	'science-fiction': 'atmospheric',
	thriller: 'tense',
	war: 'bleak',
	western: 'nostalgic',
	'young-adult': 'bittersweet'
}

/** Imported works often come without tones, and then their genres stand in. */
export const tonesOf = ({ tones, genres }: CoverWork) =>
	tones.length ? tones : genres.flatMap(genre => USUAL_TONE[genre] ?? [])
