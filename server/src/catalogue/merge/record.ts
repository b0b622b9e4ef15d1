import type { Medium } from '@tercet/contract'
import type { CatalogueWork, OfferGroup } from '../work.ts'

/** Where records come from, the most trusted first. */
export const ORIGINS = [
	'editor',
	'operator',
	'starter',
	'justwatch',
	'tmdb',
	'goodreads',
	'tvmaze',
	'imdb',
	'google-books',
	'wikipedia',
	'octopus',
	'listing',
	'derived'
] as const

export type Origin = (typeof ORIGINS)[number]

export type Facts = Omit<CatalogueWork, 'id' | 'medium' | 'externalId' | 'externalIds' | 'offers'>

/** What one source says about one work. */
export interface Statement extends Partial<Facts> {
	origin: Origin
	medium: Medium
	externalIds: string[]
	/** Adds to a work that another record describes, and never makes one. */
	supplement?: boolean
	/** The title may be in the original language, so the director can stand in for it. */
	untranslated?: boolean
	/** The ids that the work had where it was exported, the current one first. */
	exportedIds?: string[]
	offers?: OfferGroup[]
	endedOffers?: OfferGroup[]
}

export interface SourceRecord {
	/** Unique within its source: a later record with the same key replaces this one. */
	key: string
	asOf: string | null
	statement: Statement
	/** Given where the work is known, and needs no matching. */
	workId?: string
}

export interface DatedStatement extends Statement {
	source: string
	asOf: string | null
	turn: number
}

/** Written for Tercet, in its own taxonomy, and so taken as it stands. */
export const isCurated = ({ origin }: Statement) =>
	origin === 'editor' || origin === 'operator' || origin === 'starter'

export const describesWork = ({ title, supplement }: Statement) => Boolean(title) && !supplement

/** The id that the row's own source gave it: our format has it first, and the layouts list it last. */
export const ownIdOf = (statement: Statement) =>
	statement.externalIds.at(isCurated(statement) ? 0 : -1)

export const recordKey = (statement: Statement) => {
	const { medium, title, year, creators } = statement
	const author = medium === 'book' ? creators?.[0] : undefined
	return `${medium} ${ownIdOf(statement) ?? [title, year, author].join(' ').trim()}`
}
