import type { Clue } from '@tercet/contract'
import { bestKnownFirst } from '../../catalogue/namesakes.ts'
import type { CatalogueWork } from '../../catalogue/work.ts'

/** A sure match, or else the works worth asking about. A wrong match is worse than none. */
export interface Verdict {
	work?: CatalogueWork
	choices: CatalogueWork[]
	/** The name to list it under where the row's own says too much, as an episode's does. */
	heading?: string
}

/** The catalogue's works under the ids and titles that the rules asked for. */
export interface Shelves {
	withId: (externalId: string) => CatalogueWork[]
	titled: (title: string) => CatalogueWork[]
}

/** How one way of naming works is matched. */
export interface Rules {
	titlesOf: (clue: Clue) => string[]
	judge: (clue: Clue, shelves: Shelves) => Verdict
}

const MOST_CHOICES = 5

export const ask = (works: CatalogueWork[]): Verdict => ({
	choices: bestKnownFirst(works).slice(0, MOST_CHOICES)
})

/** Sure only if the best tier that has any work has just one. */
export const soleOf = (...tiers: CatalogueWork[][]): Verdict | undefined => {
	const best = tiers.find(({ length }) => length > 0)
	return best && (best.length === 1 ? { work: best[0], choices: [] } : ask(best))
}

export const yearsApart = ({ year }: Pick<Clue, 'year'>, work: CatalogueWork) =>
	year && work.year ? Math.abs(year - work.year) : undefined
