import type { Medium, OfferType, Work } from '@tercet/contract'

export interface WorkOffer {
	country: string
	serviceId: string
	type: OfferType
	/** The date of the source, not of the import. */
	asOf: string
	/** `original` for a service's own production, or else the source that listed it. */
	basis?: string
}

/** Offers that differ only by country. A work can have hundreds, so they are stored this way. */
export interface OfferGroup extends Omit<WorkOffer, 'country'> {
	countries: string[]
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

export interface StoredWork extends Omit<CatalogueWork, 'offers'> {
	offers: OfferGroup[]
}

export const ungroupOffers = (groups: OfferGroup[]): WorkOffer[] =>
	groups.flatMap(({ countries, serviceId, type, asOf, basis }) =>
		countries.map(country => ({ country, serviceId, type, asOf, basis }))
	)

/** The result is in a fixed order, so equal offers are stored as equal text. */
export const groupOffers = (offers: Iterable<WorkOffer>): OfferGroup[] => {
	const groups = new Map<string, OfferGroup>()
	for (const { country, serviceId, type, asOf, basis } of offers) {
		const key = `${serviceId} ${type} ${asOf} ${basis ?? ''}`
		const group = groups.get(key)
		if (group) group.countries.push(country)
		else groups.set(key, { serviceId, type, asOf, basis, countries: [country] })
	}
	for (const { countries } of groups.values()) countries.sort()
	return [...groups].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, group]) => group)
}
