import type { OfferType } from '@tercet/contract'
import { groupOffers, ungroupOffers, type WorkOffer } from '../work.ts'
import type { DatedStatement } from './record.ts'

export const shelfOf = (offer: { serviceId: string; country: string; type: OfferType }) =>
	`${offer.serviceId} ${offer.country} ${offer.type}`

/** The whole snapshot in force for each shelf: a service, a country and a type of offer. */
export type SnapshotsByShelf = Map<string, { asOf: string; listing: string }>

/** For each shelf the newest word stands, and on one date the most trusted, which comes first. */
export const mergeOffers = (statements: DatedStatement[], snapshots: SnapshotsByShelf) => {
	const newest = new Map<string, { offer: WorkOffer; ended: boolean }>()
	const originals = new Set<string>()
	const consider = (shelf: string, offer: WorkOffer, ended: boolean) => {
		if (offer.asOf > (newest.get(shelf)?.offer.asOf ?? '')) newest.set(shelf, { offer, ended })
	}

	for (const { origin, source, offers = [], endedOffers = [] } of statements) {
		for (const offer of ungroupOffers(endedOffers)) consider(shelfOf(offer), offer, true)
		for (const offer of ungroupOffers(offers)) {
			const shelf = shelfOf(offer)
			if (origin === 'listing' && snapshots.get(shelf)?.listing !== source) continue
			if (offer.basis === 'original') originals.add(shelf)
			consider(shelf, offer, false)
		}
	}

	return groupOffers(
		[...newest].flatMap(([shelf, { offer, ended }]) => {
			if (ended) return []
			// Snapshots miss titles far more often than a service drops its own.
			if (originals.has(shelf)) return { ...offer, basis: 'original' }
			return offer.asOf < (snapshots.get(shelf)?.asOf ?? '') ? [] : offer
		})
	)
}
