import type { Medium, OfferType } from '@tercet/contract'

export interface AvailabilityTables {
	/** Services that the operator added or renamed. The rest ship in `services.json`. */
	services: { id: string; country: string; name: string; logoUrl: string | null }
	/** The newest whole catalogue held for a service in a country. */
	serviceSnapshots: {
		serviceId: string
		country: string
		type: OfferType
		asOf: string
		/** The source of the records that list its titles. */
		listing: string
		titles: number
	}
	/** Why the last reading failed. The country is empty for a file that names its own. */
	snapshotErrors: { serviceId: string; country: string; error: string; failedAt: number }
	offerCounts: {
		serviceId: string
		country: string
		type: OfferType
		medium: Medium
		asOf: string
		works: number
	}
}
