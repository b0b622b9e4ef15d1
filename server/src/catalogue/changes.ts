import { randomUUID } from 'node:crypto'
import type { Database } from '../platform/database/connect.ts'

type Write<Result> = (transaction: Database, turn: number) => Promise<Result>

/** Writes while no other process can change the catalogue. Joins the caller's transaction. */
export const withCatalogueLock = <Result>(db: Database, write: Write<Result>) => {
	const lockAndWrite = async (transaction: Database) => {
		const { turn } = await transaction
			.updateTable('catalogueState')
			.set(column => ({ turn: column('turn', '+', 1) }))
			.returning('turn')
			.executeTakeFirstOrThrow()
		return write(transaction, turn)
	}
	return db.isTransaction ? lockAndWrite(db) : db.transaction().execute(lockAndWrite)
}

export interface Plan<Result> {
	result: Result
	write?: Write<unknown>
}

/**
 * Does the reading and thinking before it takes the lock, so a live server waits only for the
 * writes. If another process changed the catalogue meanwhile, it plans again under the lock.
 */
export const planAndWrite = async <Result>(
	db: Database,
	makePlan: (db: Database) => Promise<Plan<Result>>
) => {
	const before = await db.selectFrom('catalogueState').select('turn').executeTakeFirstOrThrow()
	const hoped = await makePlan(db)
	if (!hoped.write) return hoped.result
	return withCatalogueLock(db, async (transaction, turn) => {
		const { result, write } = turn === before.turn + 1 ? hoped : await makePlan(transaction)
		await write?.(transaction, turn)
		return result
	})
}

export const renewCatalogueVersion = (db: Database) =>
	db.updateTable('catalogueState').set({ version: randomUUID() }).execute()
