import type { Account } from '../accounts/account.ts'
import { readAccountByEmail, updateUser } from '../accounts/users.ts'
import type { Database } from '../platform/database/connect.ts'

/** No route leads here. Each request reads the role afresh, so a change holds from the next one. */
export const setRole = async (db: Database, email: string, role: Account['role']) =>
	updateUser(db, (await readAccountByEmail(db, email)).id, { role })
