import { randomUUID } from 'node:crypto'
import { perMedium, type FavouriteGenres } from '@tercet/contract'
import { sql, type Selectable, type Updateable } from 'kysely'
import { fromJson, toJson } from '../platform/database/columns.ts'
import { isPostgres, type Database } from '../platform/database/connect.ts'
import { Refusal } from '../platform/refusal.ts'
import type { Account, DroppedOffer } from './account.ts'
import type { AccountTables } from './tables.ts'

type Users = AccountTables['users']

const authSubject = (email: string) => `email:${email}`

export const toAccount = (row: Selectable<Users>): Account => ({
	id: row.id,
	email: row.email,
	displayName: row.displayName,
	country: row.country,
	timeZone: row.timeZone,
	role: row.role,
	createdAt: row.createdAt,
	onboardingDone: row.onboardingDone === 1,
	favouriteGenres: fromJson(row.favouriteGenres),
	serviceIds: fromJson(row.serviceIds),
	onlyMyServices: row.onlyMyServices === 1,
	droppedOffers: fromJson(row.droppedOffers),
	bulletinDate: row.bulletinDate
})

export const readAccountByEmail = async (db: Database, email: string) => {
	const row = await db
		.selectFrom('users')
		.selectAll()
		.where('authSubject', '=', authSubject(email))
		.executeTakeFirst()
	if (!row) throw new Refusal(404, 'unknown-account', 'Nobody has signed in with that address.')
	return toAccount(row)
}

export const findOrCreateAccount = async (
	db: Database,
	newcomer: Pick<Account, 'email' | 'country' | 'timeZone' | 'createdAt'>
) => {
	await db
		.insertInto('users')
		.values({
			...newcomer,
			id: randomUUID(),
			authSubject: authSubject(newcomer.email),
			displayName: '',
			role: 'user',
			onboardingDone: 0,
			favouriteGenres: toJson<FavouriteGenres>(perMedium(() => [])),
			serviceIds: toJson<string[]>([]),
			onlyMyServices: 1,
			droppedOffers: toJson<DroppedOffer[]>([])
		})
		.onConflict(conflict => conflict.doNothing())
		.execute()
	return readAccountByEmail(db, newcomer.email)
}

/** Holds the accounts until the transaction ends, so that one person's changes take turns. */
export const lockAccounts = async (transaction: Database, ids: string[]) => {
	const rows = await transaction
		.selectFrom('users')
		.selectAll()
		.where('id', 'in', ids)
		.orderBy('id')
		.$if(isPostgres(transaction), query => query.forUpdate())
		.execute()
	return rows.map(toAccount)
}

/** Runs a transaction on the account as it is now, which may differ from the request's copy. */
export const withAccount = <Result>(
	db: Database,
	id: string,
	change: (transaction: Database, account: Account) => Promise<Result>
) =>
	db.transaction().execute(async transaction => {
		const [account] = await lockAccounts(transaction, [id])
		if (!account) throw new Refusal(401, 'signed-out', 'This account has been deleted.')
		return change(transaction, account)
	})

export const updateUser = async (db: Database, id: string, columns: Updateable<Users>) =>
	toAccount(
		await db
			.updateTable('users')
			.set(columns)
			.where('id', '=', id)
			.returningAll()
			.executeTakeFirstOrThrow()
	)

/** Every row that names the person goes with it, by cascade, in one statement. */
export const deleteUser = (db: Database, id: string) =>
	db.transaction().execute(async transaction => {
		// Two cascades can reach the same rows in opposite orders and deadlock, so they are serialised.
		if (isPostgres(transaction)) {
			await sql`select pg_advisory_xact_lock(hashtext('delete-user'))`.execute(transaction)
		}
		await transaction.deleteFrom('users').where('id', '=', id).execute()
	})
