import type { Availability, Offer } from '@tercet/contract'
import type { Account } from '../accounts/account.ts'
import type { CatalogueWork, WorkOffer } from '../catalogue/work.ts'
import { nameFromId, type ServiceDirectory } from './services.ts'

type Viewer = Pick<Account, 'country' | 'droppedOffers'>

const newest = (dates: string[]) => dates.sort().at(-1) ?? null

const isDropped = (workId: string, offer: WorkOffer, { droppedOffers }: Viewer) =>
	droppedOffers.some(
		dropped =>
			dropped.workId === workId &&
			dropped.serviceId === offer.serviceId &&
			dropped.country === offer.country &&
			dropped.date >= offer.asOf
	)

export const availabilityOf = (
	work: Pick<CatalogueWork, 'id' | 'medium' | 'year' | 'offers'>,
	viewer: Viewer | undefined,
	directory: ServiceDirectory
): Availability | null => {
	if (work.medium === 'book') return null
	if (!viewer) return { state: 'unknown', country: null, asOf: null, offers: [] }

	const { country } = viewer
	const services = directory[country] ?? []
	const offers = work.offers
		.filter(offer => offer.country === country && !isDropped(work.id, offer, viewer))
		.map(({ serviceId, type, asOf }): Offer => {
			const service = services.find(({ id }) => id === serviceId)
			const serviceName = service?.name ?? nameFromId(serviceId)
			return { serviceId, serviceName, logoUrl: service?.logoUrl ?? null, type, asOf }
		})
	if (offers.length > 0) {
		return { state: 'available', country, asOf: newest(offers.map(({ asOf }) => asOf)), offers }
	}

	// Only a whole catalogue, taken once the work was out, can show that it is not there.
	const asOf = newest(services.flatMap(({ snapshotAsOf }) => snapshotAsOf ?? []))
	return asOf && (work.year ?? 0) <= Number(asOf.slice(0, 4))
		? { state: 'unavailable', country, asOf, offers }
		: { state: 'unknown', country, asOf: null, offers }
}
