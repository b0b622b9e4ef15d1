import type { FavouriteGenres, InteractionKind } from '@tercet/contract'
import type { DroppedOffer } from '../accounts/account.ts'

export interface ServiceFilter {
	country: string
	serviceIds: readonly string[]
	/** Only those still in force: the index does not hold the dates of offers. */
	droppedOffers: readonly Omit<DroppedOffer, 'date'>[]
}

export interface TimedInteraction {
	workId: string
	kind: InteractionKind
	at: number
}

/** How far an editor's choice lifts the editor term from the work's acclaim towards 1. */
export const EDITOR_BOOSTS = { note: 1, weeklyList: 0.08 }

/** All that ranking is told about someone. */
export interface Person {
	favouriteGenres: FavouriteGenres
	/** Those now on, in any order. */
	interactions: readonly TimedInteraction[]
	/** Their bulletin picks of the last 60 days, replaced ones too. Today's are 0 days ago. */
	recentPicks: readonly { workId: string; daysAgo: number }[]
	serviceFilter: ServiceFilter | null
	/** A value of `EDITOR_BOOSTS` by work id. */
	boosts: ReadonlyMap<string, number>
	/** Breaks ties. */
	seed: string
}
