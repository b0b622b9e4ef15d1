import { countryName, perMedium, type ProfileChange, type User } from '@tercet/contract'
import { servicesIn } from '../availability/services.ts'
import type { Catalogue } from '../catalogue/catalogue.ts'
import { toInstant } from '../platform/clock.ts'
import { toFlag, toJson } from '../platform/database/columns.ts'
import { unique } from '../platform/lists.ts'
import type { Platform } from '../platform/platform.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Account } from './account.ts'
import { serviceFilterState } from './serviceFilter.ts'
import { deleteUser, updateUser, withAccount } from './users.ts'

export const createProfiles = ({ db }: Platform, catalogue: Catalogue) => {
	const isOffered = (serviceId: string, country: string) =>
		servicesIn(catalogue.snapshot().directory, country).some(({ id }) => id === serviceId)

	const present = (account: Account): User => {
		const { droppedOffers, bulletinDate, ...shown } = account
		return {
			...shown,
			createdAt: toInstant(account.createdAt),
			serviceFilter: serviceFilterState(account, catalogue.snapshot().directory)
		}
	}

	return {
		present,

		update: (userId: string, change: ProfileChange) =>
			withAccount(db, userId, (transaction, account) => {
				const next = { ...account, ...change }
				const favouriteGenres = perMedium(medium =>
					unique(change.favouriteGenres?.[medium] ?? account.favouriteGenres[medium])
				)
				return updateUser(transaction, userId, {
					displayName: next.displayName,
					country: next.country,
					timeZone: next.timeZone,
					favouriteGenres: toJson(favouriteGenres),
					onlyMyServices: toFlag(next.onlyMyServices),
					onboardingDone: toFlag(next.onboardingDone),
					...(next.country !== account.country && {
						serviceIds: toJson(account.serviceIds.filter(id => isOffered(id, next.country)))
					}),
					// Due at once, so that the bulletin job works out 04:00 in the new zone.
					...(next.timeZone !== account.timeZone && { bulletinDueAt: 0 })
				})
			}).then(present),

		setServices: (userId: string, serviceIds: string[]) =>
			withAccount(db, userId, (transaction, { country }) => {
				const unknown = serviceIds.find(id => !isOffered(id, country))
				if (unknown) {
					const detail = `“${unknown}” is not among the services for ${countryName(country)}.`
					throw new Refusal(400, 'unknown-service', detail)
				}
				return updateUser(transaction, userId, { serviceIds: toJson(unique(serviceIds)) })
			}).then(present),

		remove: (userId: string) => deleteUser(db, userId)
	}
}
