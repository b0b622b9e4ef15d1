import type { FavouriteGenres, User } from '@tercet/contract'
import type { Generated } from 'kysely'
import type { Flag, Json } from '../platform/database/columns.ts'
import type { DroppedOffer } from './account.ts'

export interface AccountTables {
	users: {
		id: string
		authSubject: string
		email: string
		displayName: string
		country: string
		timeZone: string
		role: User['role']
		createdAt: number
		onboardingDone: Flag
		favouriteGenres: Json<FavouriteGenres>
		serviceIds: Json<string[]>
		onlyMyServices: Flag
		droppedOffers: Json<DroppedOffer[]>
		bulletinDate: string | null
		bulletinDueAt: Generated<number>
	}
	signInCodes: { addressDigest: string; codeDigest: string; tries: number; expiresAt: number }
	signIns: { tokenHash: string; userId: string; lastUsedAt: number }
}
