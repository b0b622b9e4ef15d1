import { lockAccounts } from '../../accounts/users.ts'
import { catalogueVersion } from '../../catalogue/works.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { marksFor, type Entry, type MarkedWork } from '../entry.ts'
import { importsBehind } from '../importRows.ts'
import { matchEntries } from '../match/matchEntries.ts'
import { prepareChanges } from './changes.ts'

const settle = async (db: Database, id: string, version: string) => {
	const read = (reader: Database) =>
		reader.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst()
	const before = await read(db)
	if (!before) return

	const found: MarkedWork[] = []
	const left: Entry[] = []
	for await (const [entry, { work }] of matchEntries(db, fromJson(before.waitingEntries))) {
		if (work) found.push({ workId: work.id, marks: marksFor(work, entry.marks) })
		else left.push(entry)
	}

	await db.transaction().execute(async transaction => {
		const [account] = await lockAccounts(transaction, [before.userId])
		const row = await read(transaction)
		if (!account || row?.catalogueVersion !== before.catalogueVersion) return
		const changes = await prepareChanges(transaction, { id, account, now: row.appliedAt }, found)
		await changes.write(transaction)
		await transaction
			.updateTable('imports')
			.set({
				catalogueVersion: version,
				added: row.added + changes.added,
				overwritten: toJson([...fromJson(row.overwritten), ...changes.overwritten]),
				waiting: left.length,
				waitingEntries: toJson(left)
			})
			.where('id', '=', id)
			.execute()
	})
}

/** Applies the kept rows whose work the catalogue has gained, as part of their own import. */
export const settleWaiting = async (db: Database) => {
	const version = await catalogueVersion(db)
	for (const { id } of await importsBehind(db, version).execute()) await settle(db, id, version)
}
