import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Medium } from '@tercet/contract'
import { SHIPPED_DATA_DIR } from '../installation.ts'
import { isSameTitle } from './names.ts'
import type { CatalogueWork } from './work.ts'

const FAMOUS_FROM_RATINGS = 10_000
const WORDS_OF_A_RARE_TITLE = 4

const SHARED_TITLES = JSON.parse(
	readFileSync(join(SHIPPED_DATA_DIR, 'namesakes.json'), 'utf8')
) as Partial<Record<Medium, string[]>>

export const namesOf = (work: CatalogueWork) => [work.title, ...work.alternativeTitles]

export const isCalled = (work: CatalogueWork, title: string) =>
	namesOf(work).some(name => isSameTitle(name, title))

export const bestKnownFirst = (works: CatalogueWork[]) =>
	works.toSorted((a, b) => (b.ratingCount ?? 0) - (a.ratingCount ?? 0))

/** A bare "Ivy" more likely means some work that the catalogue lacks than its "Ivy" of 1947. */
export const isEasilyMistaken = ({ title, ratingCount }: CatalogueWork) =>
	(ratingCount ?? 0) < FAMOUS_FROM_RATINGS &&
	title.replace(/^(the|an?) /i, '').split(' ').length < WORDS_OF_A_RARE_TITLE

/** The starter catalogue holds one "Godzilla", and the world several. */
export const hasNamesake = (work: CatalogueWork, medium: Medium) =>
	SHARED_TITLES[medium]?.includes(work.title) ?? false
