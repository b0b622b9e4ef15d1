import type { Medium, OfferType, Work } from '@tercet/contract'

export interface WorkOffer {
	country: string
	serviceId: string
	type: OfferType
	/** The date of the source, not of the import. */
	asOf: string
}

/** All that the catalogue knows of a work: the merge of its source records. */
export interface CatalogueWork extends Omit<Work, 'availability'> {
	/** Its ids elsewhere, such as `imdb:tt0209144`. */
	externalIds: string[]
	alternativeTitles: string[]
	/** Summaries other than the one shown, kept for search. */
	otherSummaries: string[]
	/** A noun phrase for notes, such as "a revenge story told backwards". */
	pitch: string | null
	countries: string[]
	adapts: { medium: Medium; title: string; creator: string | null } | null
	/** The public's mean rating out of 10, and how many gave one. */
	rating: number | null
	ratingCount: number | null
	/** False without a plot summary or a genre: such a work can be found but is never picked. */
	recommendable: boolean
	retired: boolean
	offers: WorkOffer[]
}
