import { sql } from 'kysely'
import { isPostgres, type Database } from '../platform/database/connect.ts'
import type { Tables } from '../platform/database/tables.ts'

const ROWS_AT_A_TIME = 500

type Table = keyof Tables

/** The tables of a SQLite database, each after those that it refers to. */
export const listTables = async (sqlite: Database) => {
	const ordered = new Set<Table>()
	const add = async (table: Table) => {
		if (ordered.has(table)) return
		const parents = sql<{ table: Table }>`select "table" from pragma_foreign_key_list(${table})`
		for (const parent of (await parents.execute(sqlite)).rows) await add(parent.table)
		ordered.add(table)
	}
	for (const { name } of await sqlite.introspection.getTables()) await add(name as Table)
	return [...ordered]
}

async function* readRows(transaction: Database, table: Table) {
	const everything = transaction.selectFrom(table).selectAll()
	if (!isPostgres(transaction)) {
		yield* everything.stream()
		return
	}
	await sql`declare copying no scroll cursor for ${everything}`.execute(transaction)
	const fetchMore = () => sql<object>`fetch ${sql.lit(ROWS_AT_A_TIME)} copying`.execute(transaction)
	for (let { rows } = await fetchMore(); rows.length > 0; { rows } = await fetchMore()) yield* rows
	await sql`close copying`.execute(transaction)
}

/** Makes `to` hold exactly what `from` held at one instant, or else leaves it as it was. */
export const copyTables = (tables: Table[], from: Database, to: Database) =>
	from.transaction().execute(source =>
		to.transaction().execute(async target => {
			if (isPostgres(source)) {
				await sql`set transaction isolation level repeatable read`.execute(source)
			}
			for (const table of tables.toReversed()) await target.deleteFrom(table).execute()
			for (const table of tables) {
				const batch: object[] = []
				const flush = () => target.insertInto(table).values(batch.splice(0)).execute()
				for await (const row of readRows(source, table)) {
					if (batch.push(row) === ROWS_AT_A_TIME) await flush()
				}
				if (batch.length > 0) await flush()
			}
		})
	)
