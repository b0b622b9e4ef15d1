import type { Account, DroppedOffer } from '../accounts/account.ts'
import type { CatalogueWork } from '../catalogue/work.ts'
import { Refusal } from '../platform/refusal.ts'

/** Every request reads them with the account, so the oldest give way. */
const MOST_KEPT = 50

export const offerToDrop = (
	work: CatalogueWork | undefined,
	{ country, serviceId, date }: Omit<DroppedOffer, 'workId'>
): DroppedOffer => {
	const offers = work?.offers.filter(
		offer => offer.country === country && offer.serviceId === serviceId
	)
	if (!work || !offers?.length) {
		throw new Refusal(400, 'unknown-offer', 'We do not list that work on that service.')
	}
	// A source may be dated ahead of this server's day, and must not bring the offer straight back.
	const latest = offers.reduce((day, { asOf }) => (asOf > day ? asOf : day), date)
	return { workId: work.id, country, serviceId, date: latest }
}

export const withDroppedOffer = ({ droppedOffers }: Account, dropped: DroppedOffer) => {
	const others = droppedOffers.filter(
		({ workId, country, serviceId }) =>
			workId !== dropped.workId || country !== dropped.country || serviceId !== dropped.serviceId
	)
	return [...others, dropped].slice(-MOST_KEPT)
}
