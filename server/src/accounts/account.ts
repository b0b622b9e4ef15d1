import type { FavouriteGenres, User } from '@tercet/contract'

/** An offer that one person found to be gone. It counts again once a later source lists it. */
export interface DroppedOffer {
	workId: string
	country: string
	serviceId: string
	date: string
}

/** A user as the server knows them. One row holds it all, because every request reads it. */
export interface Account {
	id: string
	email: string
	displayName: string
	country: string
	timeZone: string
	role: User['role']
	createdAt: number
	onboardingDone: boolean
	favouriteGenres: FavouriteGenres
	serviceIds: string[]
	onlyMyServices: boolean
	droppedOffers: DroppedOffer[]
	/** The date of their newest bulletin. */
	bulletinDate: string | null
}
