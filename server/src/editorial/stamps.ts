import { randomUUID } from 'node:crypto'
import type { Account } from '../accounts/account.ts'
import { withAccount } from '../accounts/users.ts'
import type { Database } from '../platform/database/connect.ts'

// Each editor has a stamp that changes with whatever they save, so that any process can tell in one
// tiny read whether its copy of the schedule is current. A deleted editor's stamp goes with their
// notes, which tells it too.

/** Every change to a note or a list goes through here. */
export const changeSchedule = <Result>(
	db: Database,
	editor: Account,
	change: (transaction: Database) => Promise<Result>
) =>
	withAccount(db, editor.id, async transaction => {
		const stamp = randomUUID()
		await transaction
			.insertInto('editorStamps')
			.values({ editorId: editor.id, stamp })
			.onConflict(conflict => conflict.column('editorId').doUpdateSet({ stamp }))
			.execute()
		return change(transaction)
	})

export const createStampReader = (db: Database) => {
	const query = db.selectFrom('editorStamps').select('stamp').orderBy('editorId').compile()
	return async () => (await db.executeQuery(query)).rows.map(({ stamp }) => stamp).join()
}
