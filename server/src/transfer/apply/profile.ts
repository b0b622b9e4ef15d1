import { updateUser } from '../../accounts/users.ts'
import type { Account } from '../../accounts/account.ts'
import { readServiceDirectory } from '../../availability/directory.ts'
import { servicesIn } from '../../availability/services.ts'
import { toFlag, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { withDroppedOffer } from '../../reports/droppedOffers.ts'
import type { Belongings, Restoration } from '../plan.ts'

type Columns = Restoration['profile']['after']

const readUser = (db: Database, userId: string): Promise<Columns> =>
	db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow()

const only = (columns: Columns, isWanted: (name: keyof Columns) => boolean): Columns =>
	Object.fromEntries(Object.entries(columns).filter(([name]) => isWanted(name as keyof Columns)))

// Due at once, so that the bulletin job works out 04:00 in whatever zone is now theirs.
const RESCHEDULED = { bulletinDueAt: 0 }

export const restoreProfile = async (
	transaction: Database,
	account: Account,
	{ profile, droppedOffers }: Belongings
): Promise<Restoration['profile']> => {
	const { displayName, country, timeZone, onlyMyServices } = { ...account, ...profile }
	const offered = servicesIn(await readServiceDirectory(transaction), country).map(({ id }) => id)
	const after = {
		displayName,
		country,
		timeZone,
		onlyMyServices: toFlag(onlyMyServices),
		favouriteGenres: toJson({ ...account.favouriteGenres, ...profile.favouriteGenres }),
		serviceIds: toJson([...new Set(profile.serviceIds)].filter(id => offered.includes(id))),
		droppedOffers: toJson(
			droppedOffers.reduce(
				(all, offer) => withDroppedOffer({ ...account, droppedOffers: all }, offer),
				account.droppedOffers
			)
		)
	}
	const before = only(await readUser(transaction, account.id), name => name in after)
	const onboardingDone = toFlag(account.onboardingDone || Boolean(profile.onboardingDone))
	await updateUser(transaction, account.id, { ...after, ...RESCHEDULED, onboardingDone })
	return { before, after }
}

/** Whatever the person has changed since stays as they left it. */
export const revertProfile = async (
	transaction: Database,
	userId: string,
	{ before, after }: Restoration['profile']
) => {
	const current = await readUser(transaction, userId)
	// Services belong to a country, so the two go back together or not at all.
	const isUntouched = (name: keyof Columns) =>
		name === 'country' || name === 'serviceIds'
			? current.country === after.country && current.serviceIds === after.serviceIds
			: current[name] === after[name]
	await updateUser(transaction, userId, { ...only(before, isUntouched), ...RESCHEDULED })
}
