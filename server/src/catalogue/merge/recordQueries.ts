import { queryInBatches } from '../../platform/database/batches.ts'
import { fromJson, toJson } from '../../platform/database/columns.ts'
import type { Database } from '../../platform/database/connect.ts'
import { groupBy, unique } from '../../platform/lists.ts'
import { moveInteractions } from '../../taste/moveInteractions.ts'
import type { CatalogueTables } from '../tables.ts'
import { hasGrown, keysOf } from './identity.ts'
import { MOST_NAMESAKES, type Candidate } from './matcher.ts'

export const readRecords = async (db: Database, source: string, keys: string[]) => {
	const rows = await queryInBatches(keys, batch =>
		db
			.selectFrom('sourceRecords')
			.select(['key', 'workId', 'asOf', 'statement'])
			.where('source', '=', source)
			.where('key', 'in', batch)
	)
	return new Map(rows.map(row => [row.key, row]))
}

export const readIdentities = async (db: Database, ids: string[]): Promise<Candidate[]> => {
	const rows = await queryInBatches(ids, batch =>
		db.selectFrom('workIdentities').selectAll().where('id', 'in', batch)
	)
	return rows.map(({ id, identity }) => ({ id, identity: fromJson(identity) }))
}

/** The works under any of these keys or ids, and which of the ids are aliases. */
export const readCandidates = async (db: Database, keys: string[], ids: string[]) => {
	const keyed = await queryInBatches(unique(keys), batch =>
		db.selectFrom('workKeys').selectAll().where('key', 'in', batch)
	)
	const aliases = await queryInBatches(ids, batch =>
		db.selectFrom('workAliases').selectAll().where('id', 'in', batch)
	)
	const telling = [...groupBy(keyed, ({ key }) => key).values()].filter(
		({ length }) => length <= MOST_NAMESAKES
	)
	const found = [...telling.flat(), ...aliases].map(({ workId }) => workId)
	return {
		known: await readIdentities(db, unique([...ids, ...found])),
		aliases: new Map(aliases.map(({ id, workId }) => [id, workId]))
	}
}

export const saveRecords = (db: Database, rows: CatalogueTables['sourceRecords'][]) =>
	queryInBatches(rows, batch =>
		db
			.insertInto('sourceRecords')
			.values(batch)
			.onConflict(conflict =>
				conflict.columns(['source', 'key']).doUpdateSet(row => ({
					workId: row.ref('excluded.workId'),
					asOf: row.ref('excluded.asOf'),
					turn: row.ref('excluded.turn'),
					statement: row.ref('excluded.statement')
				}))
			)
	)

/** Writes the identities that differ from the `known` ones, with the keys they gained. */
export const saveIdentities = async (db: Database, works: Candidate[], known: Candidate[]) => {
	const before = new Map(known.map(({ id, identity }) => [id, identity]))
	const changed = works.filter(({ id, identity }) => hasGrown(identity, before.get(id)))
	await queryInBatches(changed, batch =>
		db
			.insertInto('workIdentities')
			.values(batch.map(({ id, identity }) => ({ id, identity: toJson(identity) })))
			.onConflict(conflict =>
				conflict.column('id').doUpdateSet(row => ({ identity: row.ref('excluded.identity') }))
			)
	)
	const gainedKeys = changed.flatMap(({ id, identity }) => {
		const earlier = before.get(id)
		const held = earlier ? keysOf(earlier) : []
		return keysOf(identity).flatMap(key => (held.includes(key) ? [] : { key, workId: id }))
	})
	await queryInBatches(gainedKeys, batch =>
		db
			.insertInto('workKeys')
			.values(batch)
			.onConflict(conflict => conflict.doNothing())
	)
}

export const saveAliases = (db: Database, aliases: CatalogueTables['workAliases'][]) =>
	queryInBatches(aliases, batch =>
		db
			.insertInto('workAliases')
			.values(batch)
			.onConflict(conflict => conflict.doNothing())
	)

/** Hands a work's records to the work it proved to be. Its id lives on as an alias. */
export const absorbWork = async (db: Database, { id, identity }: Candidate, workId: string) => {
	await db.updateTable('sourceRecords').set({ workId }).where('workId', '=', id).execute()
	await db.deleteFrom('workIdentities').where('id', '=', id).execute()
	await queryInBatches(keysOf(identity), keys =>
		db.deleteFrom('workKeys').where('key', 'in', keys).where('workId', '=', id)
	)
	if (!identity.described) return
	await db.updateTable('workAliases').set({ workId }).where('workId', '=', id).execute()
	await saveAliases(db, [{ id, workId }])
	await moveInteractions(db, id, workId)
}

export const markStale = (db: Database, ids: string[]) =>
	queryInBatches(ids, batch =>
		db
			.insertInto('staleWorks')
			.values(batch.map(id => ({ id })))
			.onConflict(conflict => conflict.doNothing())
	)
